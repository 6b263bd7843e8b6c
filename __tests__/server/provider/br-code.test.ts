import {
  getPixPayloadInfo,
  isValidPixPayload,
} from '@brazilian-utils/brazilian-utils';
import {brCode} from '../../../dev/server/provider/br-code';

const codeFor = changes =>
  brCode({
    chargeId: 'a'.repeat(32),
    amountCents: 5000,
    merchant: 'Vai Rolar Teste',
    town: 'Recife',
    ...changes,
  });

test('an independent reader accepts every code, also when its CRC begins with zeros', () => {
  const codes = Array.from({length: 2000}, (_, index) =>
    codeFor({amountCents: index + 1}),
  );

  expect(codes.filter(code => !/6304[0-9A-F]{4}$/.test(code))).toEqual([]);
  expect(codes.filter(code => !isValidPixPayload(code))).toEqual([]);
  expect(codes.some(code => /630400..$/.test(code))).toBe(true);
});

test.each([
  ['São Paulo', 'SAO PAULO'],
  ['Foz do Iguaçu', 'FOZ DO IGUACU'],
  ['São João da Boa Vista', 'SAO JOAO DA BOA'],
])('%s is written in plain ASCII', (town, merchantCity) => {
  const code = codeFor({town});

  expect(code).toMatch(/^[ -~]+$/);
  expect(getPixPayloadInfo(code)).toMatchObject({merchantCity});
});

test('no bank could pay it, since its host can never exist', () => {
  expect(getPixPayloadInfo(codeFor({})).url).toMatch(/^[^/]+\.invalid\//);
});
