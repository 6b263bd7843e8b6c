import type {Withdrawal} from '@vairolar/core/api/money/payouts';
import {formatCents} from '@vairolar/core/rules/money';
import type {Context} from '../../context';
import {transact} from '../../db/transaction';
import {lockWallet, queuePayout} from '../../money/payouts';
import {providerOf} from '../../money/provider';
import {ID_TAKEN, reason, refuseIf} from '../../rules/refusal';

const aboveBalance = (availableCents: number) =>
  reason(
    409,
    'above_balance',
    `Você tem ${formatCents(availableCents, 'pt')} disponíveis para saque.`,
    `You have ${formatCents(availableCents, 'en')} available to withdraw.`,
    'amountCents',
  );

export const withdraw = async (
  ctx: Context,
  gmId: string,
  {id, amountCents}: Withdrawal,
) => {
  providerOf(ctx);
  return transact(ctx, async work => {
    const wallet = await lockWallet(work, gmId);
    const earlier =
      id &&
      (await work.db
        .selectFrom('payouts')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst());
    if (earlier) {
      refuseIf(
        (earlier.gmId !== gmId || earlier.amountCents !== amountCents) &&
          ID_TAKEN,
      );
      return earlier;
    }
    refuseIf(
      amountCents > wallet.availableCents &&
        aboveBalance(wallet.availableCents),
    );
    return queuePayout(work, wallet, {id, amountCents, origin: 'manual'});
  });
};
