import * as v from 'valibot';
import {problem} from '../language';
import {tidy} from './text';

const notAnAddress = problem(
  'Digite um e-mail como nome@exemplo.com.',
  'Type an e-mail like name@example.com.',
);

/** Pasted addresses come as "Name <address>", as a link, or from the end of a sentence. */
const bareAddress = (typed: string) =>
  tidy(typed)
    .replace(/^[^@<>]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:|[.,;]$/gi, '');

export const email = v.pipe(
  v.string(),
  v.transform(bareAddress),
  v.toLowerCase(),
  v.maxLength(
    254,
    problem(
      'Um e-mail tem no máximo 254 caracteres.',
      'An e-mail address has at most 254 characters.',
    ),
  ),
  v.check(
    text => text.indexOf('@') === text.lastIndexOf('@'),
    problem('Digite um e-mail só.', 'Type only one e-mail address.'),
  ),
  v.check(
    text => !/[^!-~]/.test(text),
    problem(
      'Digite o e-mail sem espaços nem acentos.',
      'Type the e-mail without spaces or accents.',
    ),
  ),
  v.rfcEmail(notAnAddress),
  v.regex(
    /\.[a-z][a-z0-9-]+$/,
    problem(
      'Falta o final do domínio, como .com ou .com.br.',
      'The domain has no ending, such as .com.',
    ),
  ),
);

export const CODE_LENGTH = 6;

export const emailedCode = v.pipe(
  v.string(),
  v.transform(typed => tidy(typed).replace(/[\s.\u2010-\u2015-]/g, '')),
  v.regex(
    new RegExp(`^\\d{${CODE_LENGTH}}$`),
    problem('O código tem seis dígitos.', 'The code has six digits.'),
  ),
);
