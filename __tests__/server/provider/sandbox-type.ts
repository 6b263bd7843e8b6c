import type {UsdtNetwork} from '@vairolar/core/rules/payouts';
import type {Card, Payments, Webhook} from '../../../server/src/ports/payments';
import type {Payouts} from '../../../server/src/ports/payouts';

/** An adapter, and the things that only its provider's test environment can do. */
export type Sandbox = {
  payments: Payments;
  payouts: Payouts;
  /** Pays a PIX charge as a payer's bank would. */
  payPix: (charge: {chargeId: string; pixCode: string}) => Promise<unknown>;
  /** A genuine webhook about a charge that has been paid. */
  webhookAbout: (chargeId: string) => Promise<Webhook>;
  cards: {approved: Card; declined: Card};
  pixKeys: {accepted: string; refused: string};
  usdtAddresses: Record<UsdtNetwork, string>;
  close: () => Promise<unknown>;
};
