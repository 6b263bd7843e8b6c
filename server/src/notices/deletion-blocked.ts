import {reason} from '../rules/refusal';
import {formatInstant} from './format-instant';

/** Why an account cannot go yet, and until when. Without a date, it waits for an operator. */
export const deletionBlocked = (clearsAt: Date | null, timeZone: string) =>
  clearsAt
    ? reason(
        409,
        'held_payments',
        `Ainda há pagamentos retidos. Com as sessões confirmadas, deve dar para excluir a conta a partir de ${formatInstant(clearsAt, timeZone, 'pt')}.`,
        `Payments are still held. Once the sessions are confirmed, you should be able to delete the account from ${formatInstant(clearsAt, timeZone, 'en')}.`,
      )
    : reason(
        409,
        'open_dispute',
        'Há uma contestação aberta. Dá para excluir a conta depois que a equipe decidir e nenhum pagamento estiver retido.',
        'A dispute is open. You can delete the account once our team has decided it and no payment is held.',
      );
