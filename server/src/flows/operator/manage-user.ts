import type {Context} from '../../context';
import {transact} from '../../db/transaction';
import {tell} from '../../notices/tell';
import {Refusal} from '../../rules/refusal';
import {closeAsOperator} from '../../steps/operator/close-as-operator';
import {refuseIfParty} from '../../steps/operator/impartiality';
import {logAction, type Warrant} from '../../steps/operator/log-action';
import {ALREADY_DECIDED} from '../../steps/operator/stale-reasons';
import {setSuspended} from '../../steps/operator/suspension';

/** A fee is fixed when its payment is held, so this touches later payments only. */
export const markFounder = (
  ctx: Context,
  warrant: Warrant,
  userId: string,
  isFounder: boolean,
) =>
  transact(ctx, async work => {
    await refuseIfParty(work, warrant, [userId]);
    await work.db
      .updateTable('users')
      .set({isFounder})
      .where('id', '=', userId)
      .where('isFounder', '<>', isFounder)
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal(ALREADY_DECIDED));
    const change = isFounder ? 'mark' : 'unmark';
    await tell(work, [userId], `founder_${change}ed`);
    await logAction(work, warrant, `${change}_founder`, {userId});
  });

export const markSuspended = (
  ctx: Context,
  warrant: Warrant,
  userId: string,
  suspends: boolean,
) => transact(ctx, work => setSuspended(work, warrant, userId, suspends));

export const closeUsersTable = (
  ctx: Context,
  warrant: Warrant,
  tableId: string,
) => transact(ctx, work => closeAsOperator(work, warrant, tableId));
