import {email, emailedCode} from '@vairolar/core/fields/email';
import {cleaned, expectRefusal} from './checking';

describe('an e-mail address', () => {
  test.each([
    [' Mestre@Example.com ', 'mestre@example.com'],
    ['mestre+rpg@example.com', 'mestre+rpg@example.com'],
    ['ANA.LUIZA_92@EXAMPLE.COM.BR\n', 'ana.luiza_92@example.com.br'],
    ["d'avila@example.com", "d'avila@example.com"],
    ['\u202amestre@example.com\u202c\u00a0', 'mestre@example.com'],
    ['mailto:mestre@example.com', 'mestre@example.com'],
    ['Zé da Silva <Ze@example.com>', 'ze@example.com'],
    ['mestre@example.com. ', 'mestre@example.com'],
  ])('%j means %s', (typed, address) => {
    expect(cleaned(email, typed)).toBe(address);
  });

  const noEnding = {pt: /final do domínio/, en: /domain has no ending/};
  const several = {pt: /um e-mail só/, en: /only one/};
  const spaceOrAccent = {pt: /espaços nem acentos/, en: /spaces or accents/};
  const notAnAddress = {pt: /nome@exemplo/, en: /name@example/};

  test.each([
    ['mestre@example', noEnding],
    ['mestre@example.c', noEnding],
    ['a@example.com, b@example.com', several],
    ['Ana <a@example.com>, Bia <b@example.com>', several],
    ['joão@example.com', spaceOrAccent],
    ['mestre@example. com', spaceOrAccent],
    ['mestre@example.com\r\nSubject: oi', spaceOrAccent],
    ['mestre@example,com', notAnAddress],
    ['mestre.example.com', notAnAddress],
    ['', notAnAddress],
  ])('%j is refused with its cause', (typed, cause) => {
    expectRefusal(email, typed, cause);
  });

  test.each([243, 100_000])('%i letters before the @ are too many', length => {
    expectRefusal(email, `${'a'.repeat(length)}@example.com`, {
      pt: /no máximo 254/,
      en: /at most 254/,
    });
  });
});

describe('an e-mailed code', () => {
  test.each([
    '012345',
    '012 345',
    '012345\n',
    '012-345',
    '012\u2011345',
    '012.345',
    '0 1 2 3 4 5',
    '\u200e012\u00a0345',
  ])('%j is read with its leading zero', typed => {
    expect(cleaned(emailedCode, typed)).toBe('012345');
  });

  test.each(['', '12345', '0123456', 'O12345'])(
    '%j is not six digits',
    typed => {
      expectRefusal(emailedCode, typed, {pt: /seis dígitos/, en: /six digits/});
    },
  );
});
