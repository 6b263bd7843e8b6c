import {devSettings} from '../../dev/server/dev-settings';
import {readSettings} from '../../server/src/settings';

const DATABASE_URL = 'postgres://localhost/vairolar';

test('each missing setting is named', () => {
  for (const name of [
    'DATABASE_URL',
    'PUBLIC_URL',
    'SECRET_KEY',
    'SMTP_URL',
    'MAIL_FROM',
    'COMPANY_NAME',
    'COMPANY_CONTACT',
  ]) {
    expect(() => readSettings({[name]: ''})).toThrow(`${name}: is not set`);
  }
});

test.each([
  ['DATABASE_URL', 'mysql://root:hunter2@localhost/x'],
  ['PORT', 'eighty'],
  ['SECRET_KEY', 'hunter2'],
  ['OPERATOR_EMAILS', 'ana@example.com, hunter2'],
  ['PUBLIC_URL', 'https://example.com/hunter2'],
])('a bad %s is named, and its value is not repeated', (name, value) => {
  const read = () => devSettings({DATABASE_URL, [name]: value});
  expect(read).toThrow(new RegExp(`^${name}: `));
  expect(read).not.toThrow(value);
});
