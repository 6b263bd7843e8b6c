import {MAX_SESSIONS_AHEAD} from '@vairolar/core/fields/calendar';
import {reason} from '../refusal';

export const SESSION_CANCELLED = reason(
  409,
  'session_cancelled',
  'Esta sessão foi cancelada.',
  'This session was cancelled.',
);

export const SESSION_CONFIRMED = reason(
  409,
  'session_confirmed',
  'Esta sessão já foi confirmada.',
  'This session has been confirmed.',
);

export const SESSION_STARTED = reason(
  409,
  'session_started',
  'Esta sessão já começou.',
  'This session has started.',
);

export const SESSION_NOT_STARTED = reason(
  409,
  'session_not_started',
  'Esta sessão ainda não começou.',
  'This session has not started yet.',
);

export const SESSION_ENDED = reason(
  409,
  'session_ended',
  'Esta sessão já terminou.',
  'This session has ended.',
);

export const SESSION_NOT_ENDED = reason(
  409,
  'session_not_ended',
  'Esta sessão ainda não terminou.',
  'This session has not ended yet.',
);

export const ALREADY_DONE = reason(
  409,
  'already_done',
  'Isso já foi feito.',
  'That has been done already.',
);

export const NOT_ACCEPTED = reason(
  409,
  'not_accepted',
  'O pagamento abre quando o mestre aceitar seu pedido.',
  'Payment opens once the GM accepts your request.',
);

export const NOTHING_TO_PAY = reason(
  409,
  'nothing_to_pay',
  'Não há nada a pagar por esta sessão.',
  'There is nothing to pay for this session.',
);

export const ALREADY_PAID = reason(
  409,
  'already_paid',
  'Você já pagou esta sessão.',
  'You have paid for this session.',
);

export const TOO_FAR_TO_PAY = reason(
  409,
  'too_far_ahead',
  'Dá para pagar uma sessão até 60 dias antes.',
  'A session can be paid up to 60 days ahead.',
);

export const PAY_TO_RETURN = reason(
  409,
  'pay_to_return',
  'Pague a sessão para voltar a ela.',
  'Pay for the session to come back to it.',
);

export const NO_HELD_PAYMENT = reason(
  409,
  'no_held_payment',
  'Você não tem pagamento retido nesta sessão.',
  'You have no payment held for this session.',
);

export const QUORUM_NOT_AT_RISK = reason(
  409,
  'quorum_not_at_risk',
  'Esta sessão não será cancelada por falta de jogadores.',
  'This session will not be cancelled for lack of players.',
);

export const startsInThePast = (field: string) =>
  reason(
    400,
    'in_the_past',
    'Esse horário já passou. Escolha uma data futura.',
    'That time has passed. Choose one in the future.',
    field,
  );

export const startsTooLate = (field: string) =>
  reason(
    400,
    'too_far_ahead',
    'Escolha uma data dentro dos próximos dois anos.',
    'Choose a date within the next two years.',
    field,
  );

export const TIME_TAKEN = reason(
  409,
  'time_taken',
  'A mesa já tem uma sessão nesse horário.',
  'The table already has a session at that time.',
  'date',
);

export const TOO_MANY_SESSIONS = reason(
  409,
  'too_many_sessions',
  `Uma mesa pode ter até ${MAX_SESSIONS_AHEAD} sessões marcadas.`,
  `A table can have up to ${MAX_SESSIONS_AHEAD} sessions to come.`,
  'schedule.count',
);

export const PAYMENTS_PAUSED = reason(
  409,
  'payments_paused',
  'Os pagamentos desta mesa estão pausados. Sua vaga continua guardada.',
  'Payments at this table are paused. Your seat is kept.',
);
