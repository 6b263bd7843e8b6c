import {addDays} from 'date-fns/addDays';
import type {Context} from '../../context';
import type {Db, Row} from '../../db/connection';
import {loadTableState} from '../../db/tables/table-state';
import {kindNamed} from '../../notices/kinds/kinds';
import {noticeLetter} from '../../notices/notice-letter';
import {noticesToWord, wordNotice} from '../../notices/wording';

/** How long a notice waits for a mail server that is down. */
const GIVE_UP_DAYS = 2;

const hasTurnedFalse = async (db: Db, now: Date, notice: Row<'notices'>) => {
  const {stillHolds} = kindNamed(notice.kind);
  return (
    stillHolds &&
    notice.tableId &&
    !stillHolds(await loadTableState(db, now, notice.tableId), notice)
  );
};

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
    !(await hasTurnedFalse(db, now, row))
  ) {
    await mail.send({
      id,
      to: row.email,
      ...noticeLetter(notice, row, settings),
    });
  }
  await db
    .updateTable('notices')
    .set({mailAt: null, bulkMailAt: null})
    .where('id', '=', id)
    .execute();
};
