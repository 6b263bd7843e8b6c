import {reason} from '../refusal';

export const WRONG_CODE = reason(
  400,
  'wrong_code',
  'Código errado. Confira e tente de novo.',
  'Wrong code. Check it and try again.',
  'code',
);

export const CODE_EXPIRED = reason(
  400,
  'code_expired',
  'Esse código expirou ou já foi usado. Peça um novo.',
  'That code has expired or been used. Ask for a new one.',
  'code',
);

export const OUT_OF_TRIES = reason(
  400,
  'out_of_tries',
  'Muitas tentativas erradas. Peça um código novo.',
  'Too many wrong tries. Ask for a new code.',
  'code',
);

export const TOO_MANY_CODES = reason(
  429,
  'too_many_codes',
  'Já enviamos vários códigos. Use o último ou tente mais tarde.',
  'We have sent several codes. Use the latest, or try again later.',
);

export const MAILBOX_REFUSED = reason(
  400,
  'mailbox_refused',
  'Esse e-mail não recebe mensagens. Confira o endereço.',
  'That address does not take mail. Check it.',
  'email',
);

export const MAIL_DOWN = reason(
  503,
  'mail_unavailable',
  'Não conseguimos enviar o e-mail agora. Tente de novo em instantes.',
  'We could not send the e-mail just now. Try again in a moment.',
);
