import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {transact} from '../../../server/src/db/transaction';
import {tell} from '../../../server/src/notices/tell';
import {smtpMail} from '../../../server/src/smtp-mail';
import {CITIES} from '../../support/server/forms';
import {DAY, HOUR, MINUTE, worldPerTest} from '../../support/server/world';
import {gather} from '../chat/group';

const world = worldPerTest({env: {LOG_LEVEL: 'silent'}});

// The first letter is always the sign-in code.
const subjectsFor = user =>
  world
    .mailTo(user.email)
    .slice(1)
    .map(({subject}) => subject.split(' · ')[0]);

const cutMail = () =>
  jest.spyOn(world.mail, 'send').mockRejectedValue(new Error('ECONNREFUSED'));

test("with the app closed, the reminder comes by e-mail in the reader's language and zone", async () => {
  const gm = await world.signUp({displayName: 'Ivo'});
  const player = await world.signUp({language: 'pt', cityId: CITIES.rioBranco});
  const table = await world.openTable(gm);
  await world.seat(gm, table, player);
  await world.advance(MINUTE);

  await world.goTo(table.sessions[0].startsAt, -HOUR);

  expect(world.mailTo(player.email).at(-1)).toEqual({
    id: expect.any(String),
    to: player.email,
    subject: 'Está quase na hora · A Mina Perdida',
    text: [
      'Oi, Ana!\n',
      '“A Mina Perdida” começa sexta, 15 de janeiro, às 17:00.\n',
      `Abrir a mesa:\nhttp://localhost/t/${table.id}\n`,
      '-- \nVai Rolar · Vai Rolar Jogos Ltda. · contato@example.com',
      'Para não receber e-mails como este, desligue o assunto em Configurações, no app.',
    ].join('\n'),
  });
  expect(world.mailTo(gm.email).at(-1).text).toContain(
    'Hi, Ivo!\n\n“A Mina Perdida” starts on Friday, 15 January at 19:00.',
  );
});

test('a muted topic reaches the inbox but is not e-mailed', async () => {
  const {ana, table} = await gather(world);
  await ana.put('/me/preferences', {mutedTopics: ['reminders']});
  await world.advance(MINUTE);

  await world.goTo(table.sessions[0].startsAt, -DAY);

  expect(await ana.notices('reminder_24h')).toHaveLength(1);
  expect(subjectsFor(ana)).toEqual(['Request accepted!']);
});

test.each([
  [
    'goes after other mail that was written later',
    2,
    ['A table opened for you'],
  ],
  ['is dropped once its table has no dates', 1, []],
])('an alert %s', async (_, count, alerts) => {
  const {gm, ana, table} = await gather(world, {
    schedule: {repeat: 'weekly', count},
  });
  await world.advance(MINUTE);
  await transact(world.ctx, work =>
    tell(work, [ana.id], 'table_alert', {tableId: table.id}),
  );
  world.clock.set(world.clock.now().getTime() + MINUTE);
  await gm.post(`/sessions/${table.sessions[0].id}/cancel`);

  await world.advance(HOUR);
  await world.advance(HOUR);

  expect(subjectsFor(ana).slice(1)).toEqual(['Session cancelled', ...alerts]);
});

test('a letter waits while mail is down, and goes once when it is back', async () => {
  const {ana} = await gather(world);
  const cut = cutMail();
  await world.advance(MINUTE);
  await world.advance(HOUR);
  expect(subjectsFor(ana)).toEqual([]);

  cut.mockRestore();
  await world.advance(HOUR);
  await world.advance(HOUR);

  expect(subjectsFor(ana)).toEqual(['Request accepted!']);
});

test('a letter that is sent again has the same Message-ID, and no other letter has it', async () => {
  await gather(world);
  const tries = [[], []];
  let hasFailed = false;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, _, done) => {
      tries[+hasFailed].push((await simpleParser(stream)).messageId);
      done(hasFailed ? null : new Error('Taken, but not acknowledged'));
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
  jest
    .spyOn(world.mail, 'send')
    .mockImplementation(smtpMail({...world.settings, SMTP_URL}).send);

  await world.advance(MINUTE);
  hasFailed = true;
  await world.advance(HOUR);
  smtp.close();

  const {rows} = await world.store.query('select id from notices order by id');
  const expected = rows.map(({id}) => `<${id}@example.com>`);
  expect(expected).not.toEqual([]);
  expect(tries.map(ids => ids.sort())).toEqual([expected, expected]);
});

test('a reminder that waited too long for mail is not sent late', async () => {
  const {ana, table} = await gather(world);
  const {startsAt} = table.sessions[0];
  await world.advance(MINUTE);
  const cut = cutMail();
  await world.goTo(startsAt, -DAY);

  cut.mockRestore();
  await world.goTo(startsAt, -HOUR);

  expect(subjectsFor(ana)).toEqual(['Request accepted!', 'Almost time']);
});

test.each([
  ['gm', 'move', {date: '2027-01-20', time: '19:00'}, ['Session moved']],
  ['gm', 'cancel', {}, ['Session cancelled']],
  ['ana', 'skip', {}, []],
])(
  'a reminder that waited for mail is dropped when %s chose to %s meanwhile',
  async (who, action, body, subjects) => {
    const group = await gather(world);
    const [session] = group.table.sessions;
    await world.advance(MINUTE);
    const cut = cutMail();
    await world.goTo(session.startsAt, -DAY);
    await group[who].post(`/sessions/${session.id}/${action}`, body);

    cut.mockRestore();
    await world.advance(HOUR);

    expect(subjectsFor(group.ana)).toEqual(['Request accepted!', ...subjects]);
  },
);

test('a call to pay that waited for mail goes only to those who still owe', async () => {
  const {ana, bia, table} = await gather(world, {priceCents: 5000});
  const cut = cutMail();
  await world.advance(19 * HOUR);
  await world.pay(ana, table.sessions[0]);

  cut.mockRestore();
  await world.advance(HOUR);

  expect(subjectsFor(ana)).not.toContain('Payment due');
  expect(subjectsFor(bia)).toContain('Payment due');
});
