import {walletChange} from '@vairolar/core/api/money/wallet';
import {usdtAddress} from '@vairolar/core/fields/usdt-address';
import {cleaned, problemsOf} from '../fields/checking';

const TRON = 'TY9g7ZQBfjtXmcKE5hveWEYwUBgYtU6GGS';
const ETHEREUM = '0xF34D8F12ef3853C8d1E9eb458Fcf1c55D7629eBf';
const RANDOM = '123e4567-e89b-42d3-a456-426614174000';

describe('a PIX key', () => {
  test.each([
    ['cpf', '123.456.789-09', '12345678909'],
    ['cpf', ' 12345678909 ', '12345678909'],
    ['cpf', '119.876.543-74', '11987654374'],
    ['cnpj', '11.222.333/0001-81', '11222333000181'],
    ['cnpj', '12.abc.345/01de-35', '12ABC34501DE35'],
    ['phone', '(11) 90000-0001', '+5511900000001'],
    ['phone', '(11) 98765-4374', '+5511987654374'],
    ['phone', '+55 11 900000001', '+5511900000001'],
    ['phone', '+55 (011) 9 0000-0001', '+5511900000001'],
    ['phone', '5511900000001', '+5511900000001'],
    ['phone', '011900000001', '+5511900000001'],
    ['phone', '0 15 11 90000-0001', '+5511900000001'],
    ['phone', '\u202a+55 11 90000\u20110001\u202c', '+5511900000001'],
    ['phone', '(55) 90000-0001', '+5555900000001'],
    ['phone', '055 90000-0001', '+5555900000001'],
    ['email', ' Mestre@Example.COM ', 'mestre@example.com'],
    ['random', RANDOM.toUpperCase(), RANDOM],
    ['random', RANDOM.replaceAll('-', ''), RANDOM],
  ])('of kind %s typed as %j means %s', (pixKeyKind, typed, pixKey) => {
    const onPhone = cleaned(walletChange, {pixKeyKind, pixKey: typed});
    expect(onPhone).toEqual({pixKeyKind, pixKey});
    expect(cleaned(walletChange, onPhone)).toEqual(onPhone);
  });

  test.each([
    ['cpf', '123.456.789-00', /verificadores/, /check digits/],
    ['cpf', '333.333.333-33', /repetidos/, /repeated/],
    ['cpf', '(11) 98765-4374', /parece um celular/, /like a mobile/],
    ['cpf', '11 987654374', /parece um celular/, /like a mobile/],
    ['cpf', '11 9876-54374', /parece um celular/, /like a mobile/],
    ['cpf', '11 987 654 374', /parece um celular/, /like a mobile/],
    ['cpf', undefined, /11 dígitos/, /11 digits/],
    ['cnpj', '11222333000182', /verificadores/, /check digits/],
    ['phone', '119.876.543-74', /parece um CPF/, /like a CPF/],
    ['phone', '(11) 61234-5678', /não existe/, /not a mobile/],
    ['phone', '900000001', /DDD/, /area code/],
    ['phone', '+55 900000001', /DDD/, /area code/],
    ['phone', '(20) 90000-0001', /DDD/, /area code/],
    ['phone', '+1 190 000 0001', /Brasil/, /Brazilian/],
    ['email', 'mestre@example', /domínio/, /domain/],
    ['email', `${'a'.repeat(60)}@${'b'.repeat(13)}.com`, /77/, /77/],
    ['random', RANDOM.slice(0, -1), /32/, /32/],
  ])('of kind %s typed as %j is refused', (pixKeyKind, pixKey, pt, en) => {
    for (const [language, cause] of Object.entries({pt, en})) {
      expect(problemsOf(walletChange, {pixKeyKind, pixKey}, language)).toEqual({
        pixKey: expect.stringMatching(cause),
      });
    }
  });

  test('is refused without its kind', () => {
    expect(problemsOf(walletChange, {pixKey: '12345678909'})).toEqual({
      pixKeyKind: 'Choose the kind of PIX key.',
    });
  });
});

describe('a USDT address', () => {
  test.each([
    [` ${TRON}\n`, TRON],
    [ETHEREUM, ETHEREUM],
    [ETHEREUM.toLowerCase(), ETHEREUM],
    [ETHEREUM.toUpperCase(), ETHEREUM],
  ])('typed as %j means %s', (typed, address) => {
    expect(cleaned(usdtAddress, typed)).toBe(address);
  });

  test.each([
    ['TY9g7ZQBfjaXmcKE5hveWEYwUBgYtU6GGS', /checksum/],
    [TRON.slice(0, -1), /34 characters/],
    ['0xF34D8F12Ef3853C8d1E9eb458Fcf1c55D7629eBf', /checksum/],
    ['0x123', /40 characters/],
    ['TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t', /not a wallet/],
    ['T9yD14Nj9j7xAB4dbGeiX9h8unkKHxuWwb', /not a wallet/],
    ['0xdac17f958d2ee523a2206206994597c13d831ec7', /not a wallet/],
    [`0x${'0'.repeat(40)}`, /not a wallet/],
    ['bc1qexample', /starts with/],
  ])('typed as %j is refused', (typed, cause) => {
    expect(problemsOf(usdtAddress, typed)).toEqual({
      '': expect.stringMatching(cause),
    });
  });

  test.each([TRON, ETHEREUM])(
    '%s is refused with a slip at any position',
    address => {
      const slips = [...address].map(
        (letter, at) =>
          address.slice(0, at) +
          (letter === '2' ? '3' : '2') +
          address.slice(at + 1),
      );
      expect(slips.filter(slip => !problemsOf(usdtAddress, slip)[''])).toEqual(
        [],
      );
    },
  );
});
