import {addDays} from 'date-fns/addDays';
import type {Context} from '../../context';
import {noticeLetter} from '../../notices/notice-letter';
import {stillHolds} from '../../notices/still-holds';
import {noticesToWord, wordNotice} from '../../notices/wording';

/** How long a notice waits for a mail server that is down. */
const GIVE_UP_DAYS = 2;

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
  const now = clock.now();
  if (
    row.email &&
    !isMuted &&
    now < addDays(row.createdAt, GIVE_UP_DAYS) &&
    (await stillHolds(db, now, row))
  ) {
    await mail.send({to: row.email, ...noticeLetter(notice, row, settings)});
  }
  await db
    .updateTable('notices')
    .set({mailAt: null, bulkMailAt: null})
    .where('id', '=', id)
    .execute();
};
