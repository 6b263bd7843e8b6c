import type {UsdtNetwork} from '@vairolar/core/rules/payouts';
import type {Finding, Outcome} from './outcome';

export type PayoutOrder = {payoutId: string; amountCents: number} & (
  | {method: 'pix'; pixKey: string}
  | {
      method: 'usdt';
      address: string;
      network: UsdtNetwork;
      usdtMillionths: number;
    }
);

export type Payouts = {
  /** What one USDT costs, in millionths of a real. */
  quote: (network: UsdtNetwork) => Promise<Outcome<{rateMillionths: number}>>;
  /** Sends at most once for an id. */
  send: (order: PayoutOrder) => Promise<Outcome<{externalRef: string}>>;
  get: (payoutId: string) => Promise<Finding<{externalRef: string}>>;
};
