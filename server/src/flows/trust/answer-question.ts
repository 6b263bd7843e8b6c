import type {Answer} from '@vairolar/core/api/trust/questions';
import type {Context} from '../../context';
import {areEstranged} from '../../db/trust/blocks';
import {notFound} from '../../db/find';
import {transact} from '../../db/transaction';
import {tell} from '../../notices/tell';
import {NOT_THE_GM, refuseIf} from '../../rules/refusal';

/** The asker is told of the first answer only, so editing it is no way to pester them. */
export const answerQuestion = (
  ctx: Context,
  gmId: string,
  id: string,
  answer: Answer,
) =>
  transact(ctx, async work => {
    const {db, now} = work;
    const question = await db
      .selectFrom('questions as q')
      .innerJoin('gameTables as t', 't.id', 'q.tableId')
      .select(['q.userId', 'q.tableId', 'q.answeredAt', 't.gmId'])
      .where('q.id', '=', id)
      .where('q.removedAt', 'is', null)
      .forNoKeyUpdate('q')
      .executeTakeFirstOrThrow(notFound);
    refuseIf(question.gmId !== gmId && NOT_THE_GM);

    const {userId, tableId, answeredAt} = question;
    await db
      .updateTable('questions')
      .set({...answer, answeredAt: answeredAt ?? now})
      .where('id', '=', id)
      .execute();
    if (!answeredAt && !(await areEstranged(db, gmId, userId))) {
      await tell(work, [userId], 'question_answered', {tableId});
    }
  });
