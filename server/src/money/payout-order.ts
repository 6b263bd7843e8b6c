import type {PayoutOrder} from '../ports/payouts';
import type {Payout} from './payouts';

/** Whole millionths of a USDT, rounded down. The product outgrows a double from about R$9,000. */
export const usdtFor = (amountCents: number, rateMillionths: number) =>
  Number((BigInt(amountCents) * 10n ** 10n) / BigInt(rateMillionths));

/** Made from the committed row alone, so that every retry sends the very same order. */
export const orderOf = (payout: Payout): PayoutOrder => {
  const {method, destination, network, usdtMillionths} = payout;
  const order = {payoutId: payout.providerRef, amountCents: payout.amountCents};
  if (destination && method === 'pix') {
    return {...order, method, pixKey: destination};
  }
  if (destination && network && usdtMillionths !== null) {
    return {
      ...order,
      method: 'usdt',
      address: destination,
      network,
      usdtMillionths,
    };
  }
  throw new Error(`Payout ${payout.id} has no committed order`);
};
