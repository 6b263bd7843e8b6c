import {randomBytes} from 'node:crypto';
import type {Context} from '../context';
import {PAYMENTS_UNAVAILABLE, reason, Refusal} from '../rules/refusal';

const TIME_OUT_MS = 12_000;
const UNKNOWN = {outcome: 'unknown'} as const;

export const PROVIDER_SILENT = reason(
  503,
  'provider_silent',
  'O serviço de pagamentos não respondeu. Nada foi cobrado; tente de novo.',
  'The payment service did not answer. Nothing was charged; try again.',
);

/** An id to give the provider: 32 letters and digits, valid as a Pix txid or refund id. */
export const newProviderRef = () => randomBytes(16).toString('hex');

export const providerOf = ({payments, payouts}: Context) => {
  if (!payments || !payouts) {
    throw new Refusal(PAYMENTS_UNAVAILABLE);
  }
  return {payments, payouts};
};

/** Calls the provider, never inside a transaction. A time-out or a throw is an unknown outcome. */
export const askProvider = async <Answer>(
  ctx: Context,
  call: (provider: ReturnType<typeof providerOf>) => Promise<Answer>,
) => {
  const provider = providerOf(ctx);
  let timer: NodeJS.Timeout | undefined;
  const timeOut = new Promise<typeof UNKNOWN>(resolve => {
    timer = setTimeout(resolve, TIME_OUT_MS, UNKNOWN);
  });
  try {
    return await Promise.race([call(provider), timeOut]);
  } catch (error) {
    // An adapter's message may quote a card or a key.
    ctx.log.warn({error: (error as Error).name}, 'provider call failed');
    return UNKNOWN;
  } finally {
    clearTimeout(timer);
  }
};
