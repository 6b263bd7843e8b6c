import type {Context} from '../../context';
import {anyOf} from '../../db/any-of';
import {askProvider} from '../../money/provider';
import type {Webhook} from '../../ports/payments';
import {reason, Refusal} from '../../rules/refusal';

const NOT_GENUINE = reason(
  401,
  'bad_webhook',
  'Não foi possível verificar o webhook.',
  'The webhook could not be verified.',
);

/** A webhook only makes its charges due for a look-up. Answers their payments' ids. */
export const noteWebhook = async (ctx: Context, webhook: Webhook) => {
  const chargeIds = await askProvider(ctx, ({payments}) =>
    payments.verifyWebhook(webhook),
  );
  if (!Array.isArray(chargeIds)) {
    throw new Refusal(NOT_GENUINE);
  }
  const payments = await ctx.db
    .updateTable('payments')
    .set({checkAt: ctx.clock.now()})
    .where('providerRef', '=', anyOf(chargeIds))
    .returning('id')
    .execute();
  return payments.map(payment => payment.id);
};
