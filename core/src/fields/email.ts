import * as v from 'valibot';
import {problem} from '../language';
import {tidy} from './text';

const notAnAddress = problem(
  'Digite um e-mail como nome@exemplo.com.',
  'Type an e-mail like name@example.com.',
);

export const email = v.pipe(
  v.string(),
  v.transform(tidy),
  v.toLowerCase(),
  v.maxLength(254, notAnAddress),
  v.check(
    text => text.indexOf('@') === text.lastIndexOf('@'),
    problem('Digite um e-mail só.', 'Type only one e-mail address.'),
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
  v.transform(typed => tidy(typed).replace(/[\s-]/g, '')),
  v.regex(
    new RegExp(`^\\d{${CODE_LENGTH}}$`),
    problem('O código tem seis dígitos.', 'The code has six digits.'),
  ),
);
