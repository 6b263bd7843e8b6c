import type {Bilingual} from '@vairolar/core/language';

/** Why something may not be done. With `field`, the message also stands under that field. */
export type Reason = Bilingual & {status: number; code: string; field?: string};

export const reason = (
  status: number,
  code: string,
  pt: string,
  en: string,
  field?: string,
): Reason => ({status, code, pt, en, field});

export class Refusal extends Error {
  constructor(
    readonly why: Reason,
    /** Sent along with the code and message. */
    readonly extra: object = {},
  ) {
    super(why.code);
  }
}

/** Rules answer a reason or nothing; a flow turns the reason into a refusal. */
export type Verdict = Reason | false | null | undefined;

export const refuseIf = (verdict: Verdict) => {
  if (verdict) {
    throw new Refusal(verdict);
  }
};

export const SIGNED_OUT = reason(
  401,
  'signed_out',
  'Entre de novo para continuar.',
  'Sign in again to continue.',
);

export const NOT_FOUND = reason(
  404,
  'not_found',
  'Isso não existe ou não está mais disponível.',
  'This does not exist or is no longer available.',
);

export const NOT_THE_GM = reason(
  403,
  'not_the_gm',
  'Só quem mestra esta mesa pode fazer isso.',
  "Only this table's GM can do that.",
);

export const NOT_A_MEMBER = reason(
  403,
  'not_a_member',
  'Só quem tem vaga nesta mesa pode fazer isso.',
  'Only players with a seat at this table can do that.',
);

export const ID_TAKEN = reason(
  409,
  'id_taken',
  'Este identificador já foi usado para outra coisa.',
  'This id has been used for something else.',
);

export const TOO_MANY = reason(
  429,
  'too_many_requests',
  'Muitas tentativas em pouco tempo. Espere um pouco e tente de novo.',
  'Too many attempts in a short time. Wait a little and try again.',
);

export const PAYMENTS_UNAVAILABLE = reason(
  409,
  'payments_unavailable',
  'Pagamentos indisponíveis. Mesas gratuitas funcionam normalmente.',
  'Payments unavailable. Free tables work as usual.',
);
