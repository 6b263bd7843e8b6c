import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import type {NewMessage} from '@vairolar/core/api/messages/chat';
import type {Context} from '../../context';
import {enterChat, lastNumberAt} from '../../db/tables/chat';
import {lockName} from '../../db/lock-name';
import {transact} from '../../db/transaction';
import {ID_TAKEN, Refusal} from '../../rules/refusal';

export const sendMessage = (ctx: Context, userId: string, sent: NewMessage) =>
  transact(ctx, async work => {
    const {db, now} = work;
    const {tableId, body} = sent;
    const id = sent.id ?? randomUUID();
    await enterChat(db, tableId, userId);
    // Not the table's own lock, or chat would wait for payments and they for chat.
    await lockName(work, `chat ${tableId}`);

    const stored = await db
      .insertInto('messages')
      .values({
        id,
        tableId,
        userId,
        body,
        number: sql`${lastNumberAt(db, tableId)} + 1`,
        createdAt: now,
      })
      .onConflict(conflict => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (stored) {
      return {row: stored, isNew: true};
    }
    const earlier = await db
      .selectFrom('messages')
      .selectAll()
      .where(eb => eb.and({id, tableId, userId}))
      .executeTakeFirstOrThrow(() => new Refusal(ID_TAKEN));
    return {row: earlier, isNew: false};
  });
