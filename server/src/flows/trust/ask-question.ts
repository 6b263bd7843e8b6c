import {randomUUID} from 'node:crypto';
import type {NewQuestion} from '@vairolar/core/api/trust/questions';
import type {Context} from '../../context';
import {lockName} from '../../db/lock-name';
import {tableToAskAt} from '../../db/trust/questions';
import {transact} from '../../db/transaction';
import {tell} from '../../notices/tell';
import {whyNotAsk} from '../../rules/questions';
import {ID_TAKEN, reason, Refusal, refuseIf} from '../../rules/refusal';

const MAX_UNANSWERED = 3;

const TOO_MANY_UNANSWERED = reason(
  409,
  'too_many_unanswered',
  `Você já tem ${MAX_UNANSWERED} perguntas sem resposta nesta mesa. Espere o mestre responder.`,
  `You already have ${MAX_UNANSWERED} unanswered questions at this table. Wait for the GM to answer.`,
);

export const askQuestion = (
  ctx: Context,
  userId: string,
  tableId: string,
  {id = randomUUID(), body}: NewQuestion,
) =>
  transact(ctx, async work => {
    const {db, now} = work;
    await lockName(work, `questions:${userId}`);
    const table = await tableToAskAt(db, userId, tableId);
    const own = db
      .selectFrom('questions')
      .select('id')
      .where('userId', '=', userId)
      .where('tableId', '=', tableId);
    if (await own.where('id', '=', id).executeTakeFirst()) {
      return {id};
    }
    refuseIf(whyNotAsk(table, userId));
    const unanswered = await own
      .where('answeredAt', 'is', null)
      .where('removedAt', 'is', null)
      .execute();
    refuseIf(unanswered.length >= MAX_UNANSWERED && TOO_MANY_UNANSWERED);

    await tell(work, [table.gmId], 'question_asked', {
      tableId,
      actorId: userId,
    });
    return db
      .insertInto('questions')
      .values({id, tableId, userId, body, createdAt: now})
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal(ID_TAKEN));
  });
