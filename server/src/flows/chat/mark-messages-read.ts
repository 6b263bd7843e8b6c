import {sql} from 'kysely';
import type {Context} from '../../context';
import {enterChat, lastNumberAt} from '../../db/tables/chat';

/** The mark never goes back, nor past the last message. */
export const markMessagesRead = async (
  {db}: Context,
  userId: string,
  tableId: string,
  upToNumber: number,
) => {
  await enterChat(db, tableId, userId);
  await db
    .insertInto('readMarks')
    .values({
      userId,
      tableId,
      number: sql`least(${upToNumber}, ${lastNumberAt(db, tableId)})`,
    })
    .onConflict(conflict =>
      conflict.columns(['userId', 'tableId']).doUpdateSet({
        number: sql`greatest(read_marks.number, excluded.number)`,
      }),
    )
    .execute();
};
