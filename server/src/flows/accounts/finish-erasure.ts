import {addDays} from 'date-fns/addDays';
import type {Context} from '../../context';
import {transact} from '../../db/transaction';
import {eraseContact} from '../../steps/accounts/erase-contact';
import {eraseTraces} from '../../steps/accounts/erase-traces';
import {keepSuspension} from '../../steps/accounts/lasting-suspension';

/** Erases what had to outlive a deletion, and whatever a request still in flight wrote after it. */
export const finishErasure = (ctx: Context, userId: string) =>
  transact(ctx, async work => {
    const {db, now} = work;
    // Someone who reports a danger and then leaves is still heard.
    const openReport = await db
      .selectFrom('reports')
      .select('id')
      .where('reporterId', '=', userId)
      .where('status', '=', 'open')
      .executeTakeFirst();
    await eraseTraces(work, userId);
    const isSuspended = await keepSuspension(ctx, work, userId);
    if (await eraseContact(work, userId)) {
      await db
        .updateTable('users')
        .set({eraseAt: openReport || isSuspended ? addDays(now, 1) : null})
        .where('id', '=', userId)
        .execute();
    }
  });
