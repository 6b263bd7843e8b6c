import {addDays} from 'date-fns/addDays';
import type {Context} from '../../context';
import type {Row} from '../../db/connection';
import {noticeLetter} from '../../notices/notice-letter';
import {noticesToWord, wordNotice} from '../../notices/wording';
import {reminderTimes} from '../../rules/reminders';

const GIVE_UP_DAYS = 2;

/** How long a notice waits for a mail server that is down. */
const staleAt = ({kind, startsAt, createdAt}: Row<'notices'>) =>
  (startsAt &&
    reminderTimes(startsAt).find(reminder => reminder.kind === kind)
      ?.staleAt) ??
  addDays(createdAt, GIVE_UP_DAYS);

export const mailNotice = async (
  {db, mail, clock, settings}: Context,
  id: string,
) => {
  const row = await noticesToWord(db).where('n.id', '=', id).executeTakeFirst();
  if (!row) {
    return;
  }
  const notice = wordNotice(row, row.language);
  const isMuted = notice.topic && row.mutedTopics.includes(notice.topic);
  if (row.email && !isMuted && clock.now() < staleAt(row)) {
    await mail.send({to: row.email, ...noticeLetter(notice, row, settings)});
  }
  await db
    .updateTable('notices')
    .set({mailAt: null})
    .where('id', '=', id)
    .execute();
};
