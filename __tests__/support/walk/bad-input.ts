import fc from 'fast-check';
import {verbatim} from './send';

const nested = (depth, inner = []) =>
  depth ? nested(depth - 1, [inner]) : inner;
const DEEP_JSON = '['.repeat(10_000) + ']'.repeat(10_000);

const BAD_TEXTS = ['Ana\0Lu', 'Ana\ud800Lu', '9'.repeat(20_000)];
const BAD_NUMBERS = [2 ** 31, Number.MAX_SAFE_INTEGER, 1e300, -1, 0.5, 5e-324];

const ANYTHING = [
  ...[undefined, null, true, 0, '', ' ', [], {}, ['a', 'b'], [null]],
  ...[{length: 1e9}, nested(500), Array(5000).fill(1)],
  ...[
    '-1',
    '1e999',
    'NaN',
    '9'.repeat(15),
    '2099-12-31',
    '2000-01',
    '2027-02-30',
  ],
  ...["'; --", '%_\\', '{a,"b}', '<b>', '__proto__', 'constructor', '\udc00'],
  `a${'\u0301'.repeat(3000)}`,
  '00000000-0000-0000-0000-000000000000',
  ...[verbatim('1e999'), verbatim(DEEP_JSON), ...BAD_TEXTS, ...BAD_NUMBERS],
];

export const draw = (values, count, seed) =>
  fc.sample(fc.shuffledSubarray(values, {minLength: count, maxLength: count}), {
    seed,
    numRuns: 1,
  })[0];

/** Always the worst for a field's own type and an object, and then a seeded draw from all the rest. */
export const badValuesFor = (valid, seed) => [
  ...({string: BAD_TEXTS, number: BAD_NUMBERS}[typeof valid] ?? [
    verbatim(DEEP_JSON),
  ]),
  {toString: 1},
  ...draw(ANYTHING, 2, seed),
  ...fc.sample(fc.jsonValue({maxDepth: 2, stringUnit: 'binary'}), {
    seed,
    numRuns: 1,
  }),
];

const typed = (type, ...bodies) =>
  bodies.map(body => ({headers: {'content-type': type}, body}));

export const BAD_BODIES = [
  ...typed(
    'application/json',
    ...['', 'null', '"text"', '{"a":', '{"__proto__":{"a":1}}', DEEP_JSON],
    Buffer.from([0xff, 0xfe, 0]),
  ),
  ...typed('application/x-www-form-urlencoded', '%=%&a[b]=%00'),
  ...typed('multipart/form-data; boundary=cut', '--cut\r\nbroken'),
  ...typed('text/plain', 'Ana\0Lu'),
];

export const BAD_HEADERS = [
  {
    'accept-language': `${'x,'.repeat(2000)}en`,
    'x-forwarded-for': '?'.repeat(400),
  },
  {authorization: `Bearer ${'%00'.repeat(2000)}`},
  {cookie: 'operator=%00%; _csrf=%', range: 'bytes=9999999-'},
];

export const BAD_PAYLOADS = [
  undefined,
  null,
  7,
  'text',
  [],
  Buffer.alloc(9),
  nested(500),
];
