import type {Expression} from 'kysely';
import {NOT_A_MEMBER, refuseIf} from '../../rules/refusal';
import type {Db} from '../connection';
import {notFound} from '../find';

/** The GM and accepted members of a table, as a subquery. */
export const groupAt = (db: Db, tableId: string) =>
  db
    .selectFrom('gameTables')
    .select('gmId as userId')
    .where('id', '=', tableId)
    .unionAll(
      db
        .selectFrom('memberships')
        .select('userId')
        .where('tableId', '=', tableId)
        .where('status', '=', 'accepted'),
    );

/** Answers the table, or refuses someone who is not in its group. */
export const enterChat = async (db: Db, tableId: string, userId: string) => {
  const {isInGroup, ...table} = await db
    .selectFrom('gameTables')
    .select(eb => [
      'title',
      'gmId',
      eb(eb.val(userId), 'in', groupAt(db, tableId)).as('isInGroup'),
    ])
    .where('id', '=', tableId)
    .executeTakeFirstOrThrow(notFound);
  refuseIf(!isInGroup && NOT_A_MEMBER);
  return table;
};

/** Zero for a chat with no message. Works as a subquery too. */
export const lastNumberAt = (db: Db, tableId: string | Expression<string>) =>
  db
    .selectFrom('messages')
    .select(eb =>
      eb.fn.coalesce(eb.fn.max('number'), eb.lit(0)).as('lastNumber'),
    )
    .where('tableId', '=', tableId);
