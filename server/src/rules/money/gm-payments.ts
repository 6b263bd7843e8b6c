import {NOT_FOUND, NOT_THE_GM, reason} from '../refusal';
import type {SessionPayment} from '../tables/table-state';

export const NOT_HELD = reason(
  409,
  'not_held',
  'Só dá para reembolsar um pagamento enquanto ele está retido.',
  'A payment can only be refunded while it is held.',
);

const IN_DISPUTE = reason(
  409,
  'in_dispute',
  'Este pagamento foi contestado. Quem decide é a equipe do Vai Rolar.',
  'This payment is in dispute, so the Vai Rolar team decides on it.',
);

/** Only its payer and its GM may learn that a payment exists. */
export const whyNotItsGm = (
  payment: Pick<SessionPayment, 'gmId' | 'userId'>,
  userId: string,
) =>
  payment.gmId !== userId &&
  (payment.userId === userId ? NOT_THE_GM : NOT_FOUND);

export const whyNotFavour = ({status, disputeStatus}: SessionPayment) =>
  (status !== 'held' && NOT_HELD) || (disputeStatus === 'open' && IN_DISPUTE);
