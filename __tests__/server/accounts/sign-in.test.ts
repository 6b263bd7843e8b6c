import {sql} from 'kysely';
import {clientOf} from '../../support/server/client';
import {DAY, MINUTE, worldPerTest} from '../../support/server/world';

const world = worldPerTest({env: {LOG_LEVEL: 'silent'}});
const email = 'mestre@example.com';

const askForCode = async () => {
  await world.guest.post('/auth/code', {email});
  return world.codeFor(email);
};
const verify = code => world.guest.post('/auth/verify', {email, code});
const otherThan = (...codes) =>
  ['111111', '222222', '333333'].find(code => !codes.includes(code));

test('a user is first-time until the profile is saved, however the address is typed', async () => {
  await world.guest.post('/auth/code', {email: ' Mestre@Example.com '});
  const spaced = world.codeFor(email).replace(/^.../, '$& ');
  expect(await verify(spaced)).toMatchObject({firstTime: true, user: {email}});

  const user = await world.signUp({email});
  expect(await verify(await askForCode())).toMatchObject({
    firstTime: false,
    user: {id: user.id},
  });
});

test('the first code still works after asking for a second, and then neither does', async () => {
  const [first, second] = [await askForCode(), await askForCode()];

  expect(await verify(first)).toHaveProperty('token');
  await expect(verify(first)).rejects.toMatchObject({code: 'code_expired'});
  await expect(verify(second)).rejects.toMatchObject({code: 'code_expired'});
});

test('five wrong tries, across codes, end every live code', async () => {
  const first = await askForCode();
  for (let tries = 0; tries < 4; tries++) {
    await expect(verify(otherThan(first))).rejects.toMatchObject({
      code: 'wrong_code',
      fields: {code: expect.any(String)},
    });
  }
  const second = await askForCode();
  await expect(verify(otherThan(first, second))).rejects.toMatchObject({
    code: 'out_of_tries',
  });

  await expect(verify(second)).rejects.toMatchObject({code: 'code_expired'});
  expect(await verify(await askForCode())).toHaveProperty('token');
});

test('tries made at the same moment are each counted, and a code signs in once', async () => {
  const code = await askForCode();
  const guesses = await Promise.allSettled(
    Array.from({length: 9}, () => verify(otherThan(code))),
  );
  expect(
    guesses.filter(({reason}) => reason.code === 'wrong_code'),
  ).toHaveLength(4);

  const fresh = await askForCode();
  const uses = await Promise.allSettled([
    verify(fresh),
    verify(fresh),
    verify(fresh),
  ]);
  expect(uses.filter(({status}) => status === 'fulfilled')).toHaveLength(1);
});

test('a code lives ten minutes', async () => {
  const code = await askForCode();
  await world.advance(10 * MINUTE);
  await expect(verify(code)).rejects.toMatchObject({
    status: 400,
    code: 'code_expired',
  });
});

test('an address is sent five codes in a quarter of an hour', async () => {
  for (let sent = 0; sent < 5; sent++) {
    await askForCode();
  }
  await expect(askForCode()).rejects.toMatchObject({status: 429});
  await world.advance(15 * MINUTE);
  expect(await verify(await askForCode())).toHaveProperty('token');
});

test('a mail server that is down is reported, and uses up no sends', async () => {
  const send = jest
    .spyOn(world.mail, 'send')
    .mockRejectedValue(new Error('down'));
  for (let tries = 0; tries < 6; tries++) {
    await expect(askForCode()).rejects.toMatchObject({
      code: 'mail_unavailable',
    });
  }
  send.mockRestore();
  expect(await verify(await askForCode())).toHaveProperty('token');
});

test('codes and tokens are not stored as they are', async () => {
  const {token} = await verify(await askForCode());
  const code = await askForCode();
  const {rows} =
    await sql`select code_hash as stored from emailed_codes union all select hash from tokens`.execute(
      world.db,
    );

  expect(rows).toHaveLength(2);
  for (const {stored} of rows) {
    expect([
      stored.includes(code),
      stored.includes(token),
      stored.toString('base64url') === token,
    ]).toEqual([false, false, false]);
  }
});

test('a token ends after 90 days unused, and use keeps it alive', async () => {
  const user = await world.signUp();
  const wait = days =>
    world.clock.set(world.clock.now().getTime() + days * DAY);
  for (const days of [89, 89]) {
    wait(days);
    expect(await user.get('/me')).toMatchObject({id: user.id});
  }
  wait(90);
  await expect(user.get('/me')).rejects.toMatchObject({status: 401});
});

test('signing out ends one token, or all of them', async () => {
  const [phone, tablet, spare] = [
    await world.signIn(email),
    await world.signIn(email),
    await world.signIn(email),
  ];

  await phone.post('/auth/sign-out');
  await expect(phone.get('/me')).rejects.toMatchObject({status: 401});

  await tablet.post('/auth/sign-out', {everywhere: true});
  await expect(spare.get('/me')).rejects.toMatchObject({status: 401});
});

test.each([
  ['pt-BR,pt;q=0.9,en;q=0.8', /seu código/, /Entre de novo/],
  ['en-US', /your Vai Rolar code/, /Sign in again/],
  ['de', /seu código/, /Entre de novo/],
])(
  'mail and refusals follow Accept-Language: %s',
  async (language, subject, message) => {
    const visitor = clientOf(world.app, undefined, language);
    await visitor.post('/auth/code', {email});

    expect(world.mailTo(email)[0].subject).toMatch(subject);
    await expect(visitor.get('/me')).rejects.toThrow(message);
  },
);
