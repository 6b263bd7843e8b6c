import {isValidCnpj} from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import {isValidCpf} from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import {isValidMobilePhone} from '@brazilian-utils/brazilian-utils/is-valid-mobile-phone';
import * as v from 'valibot';
import {problem} from '../language';
import {email} from './email';
import {tidy} from './text';

export const PIX_KEY_KINDS = [
  'cpf',
  'cnpj',
  'phone',
  'email',
  'random',
] as const;
export type PixKeyKind = (typeof PIX_KEY_KINDS)[number];

const unpunctuated = v.pipe(
  v.string(),
  v.transform(typed => tidy(typed).replace(/[\s().,/\u2010-\u2015-]/g, '')),
);

const wrongCheckDigits = problem(
  'Os dígitos verificadores não batem. Confira o número.',
  'The check digits do not match. Check the number.',
);

/** Eleven digits can be both a CPF and a mobile, and then only their grouping shows a wrong kind. */
const notGroupedAs = (groupings: string[]) => (typed: string) =>
  !groupings.includes(String(typed.match(/\d+/g)?.map(group => group.length)));

const cpf = v.pipe(
  v.string(),
  v.check(
    notGroupedAs([
      '2,5,4',
      '2,4,5',
      '2,3,3,3',
      '2,1,4,4',
      '2,1,8',
      '2,9',
      '7,4',
    ]),
    problem(
      'Isso parece um celular. Troque o tipo de chave ou confira o CPF.',
      'This looks like a mobile number. Change the key type or check the CPF.',
    ),
  ),
  unpunctuated,
  v.regex(
    /^\d{11}$/,
    problem('Um CPF tem 11 dígitos.', 'A CPF has 11 digits.'),
  ),
  v.check(
    digits => new Set(digits).size > 1,
    problem(
      'Um CPF não pode ter só dígitos repetidos.',
      'A CPF cannot be all repeated digits.',
    ),
  ),
  v.check(isValidCpf, wrongCheckDigits),
);

const cnpj = v.pipe(
  unpunctuated,
  v.regex(
    /^[a-z\d]{12}\d\d$/i,
    problem(
      'Um CNPJ tem 14 caracteres e termina em dois dígitos.',
      'A CNPJ has 14 characters and ends in two digits.',
    ),
  ),
  v.toUpperCase(),
  v.check(text => isValidCnpj(text, {version: 2}), wrongCheckDigits),
);

// 55 is also an area code, so a bare 55 is the country only when a whole number follows.
const DIALLING_PREFIX = /^(?:\+550?|(?:(?:00)?550?|0\d\d|0)(?=\d{11}$))/;

const phone = v.pipe(
  v.string(),
  v.check(
    notGroupedAs(['3,3,3,2', '9,2']),
    problem(
      'Isso parece um CPF. Troque o tipo de chave ou confira o celular.',
      'This looks like a CPF. Change the key type or check the number.',
    ),
  ),
  unpunctuated,
  v.transform(number => number.replace(DIALLING_PREFIX, '')),
  v.check(
    number => !number.startsWith('+'),
    problem(
      'Use um celular do Brasil (+55).',
      'Use a Brazilian mobile number (+55).',
    ),
  ),
  v.regex(
    /^\d{11}$/,
    problem(
      'Digite o DDD e os nove dígitos, como (11) 91234-5678.',
      'Type the area code and nine digits, like (11) 91234-5678.',
    ),
  ),
  v.check(
    number => isValidMobilePhone(number, {version: 2}),
    problem(
      'Esse celular não existe. Confira o DDD e o número.',
      'That is not a mobile number. Check it and its area code.',
    ),
  ),
  v.transform(number => `+55${number}`),
);

const emailKey = v.pipe(
  email,
  v.maxLength(
    77,
    problem(
      'Uma chave PIX de e-mail tem no máximo 77 caracteres.',
      'A PIX e-mail key has at most 77 characters.',
    ),
  ),
);

const random = v.pipe(
  unpunctuated,
  v.toLowerCase(),
  v.regex(
    /^[\da-f]{32}$/,
    problem(
      'Uma chave aleatória tem 32 letras e números. Copie-a inteira do app do banco.',
      'A random key has 32 letters and digits. Copy all of it from your bank app.',
    ),
  ),
  v.transform(hex => hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')),
);

/** Each kind of key as people type it, to the form that Pix registers. */
export const PIX_KEYS: Record<PixKeyKind, v.GenericSchema<string>> = {
  cpf,
  cnpj,
  phone,
  email: emailKey,
  random,
};
