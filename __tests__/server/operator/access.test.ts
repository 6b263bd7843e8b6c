import {
  askForCode,
  browserOf,
  signInOperator,
} from '../../support/server/operator';
import {HOUR, OLGA, OTTO, worldPerTest} from '../../support/server/world';

const world = worldPerTest();

const SENT_AWAY = {status: 303, location: '/operator/sign-in'};

test("every page sends a stranger to sign in, and a user's token is no use", async () => {
  const user = await world.signUp({email: OLGA});
  const browser = browserOf(world);
  browser.cookies.operator = user.token;

  for (const path of ['', '/log', '/refunds', `/users/${user.id}`]) {
    expect(await browser.open(path)).toMatchObject(SENT_AWAY);
  }
  expect((await user.request('GET', '/operator')).statusCode).toBe(303);
});

test('the sign-in form answers the same for an operator and for anyone', async () => {
  const stranger = 'someone@example.com';
  const browser = browserOf(world);
  const {page, code} = await askForCode(world, browser, OLGA);
  const wrong = code === '000000' ? '000001' : '000000';
  const unnamed = ({status, text}) => [status, text.replace(/\S+@\S+/, '')];

  expect(unnamed(await browser.submit('/sign-in', {email: stranger}))).toEqual(
    unnamed(page),
  );
  for (let tries = 0; tries < 6; tries++) {
    expect(
      unnamed(await browser.submit('/code', {email: stranger, code: wrong})),
    ).toEqual(
      unnamed(await browser.submit('/code', {email: OLGA, code: wrong})),
    );
  }
  expect(world.mailTo(stranger)).toEqual([]);
  expect((await browser.submit('/code', {email: OLGA, code})).status).toBe(400);
});

test('the cookie is HttpOnly and SameSite, and only its hash is stored', async () => {
  const browser = browserOf(world);
  const {code} = await askForCode(world, browser, OLGA);

  const {cookies} = await browser.submit('/code', {email: OLGA, code});

  expect(cookies).toMatchObject([
    {httpOnly: true, sameSite: 'Lax', path: '/operator'},
  ]);
  const {rowCount} = await world.store.query(
    'select from operator_tokens where hash = sha256($1)',
    [Buffer.from(cookies[0].value)],
  );
  expect(rowCount).toBe(1);
  expect((await browser.open()).status).toBe(200);
});

test('signing out ends the token on the server', async () => {
  const olga = await signInOperator(world);
  const {operator} = olga.cookies;

  await olga.submit('/sign-out');
  olga.cookies.operator = operator;

  expect(await olga.open()).toMatchObject(SENT_AWAY);
});

test('after eight hours a decision is handed back unapplied', async () => {
  const user = await world.signUp();
  const olga = await signInOperator(world);
  await world.advance(8 * HOUR);

  const page = await olga.manage(user, 'mark_founder');

  expect(page).toMatchObject({
    status: 401,
    text: expect.stringContaining('I read both sides'),
  });
  expect((await user.get('/me')).isFounder).toBe(false);
});

test('someone taken out of the settings is out at their next request', async () => {
  const olga = await signInOperator(world);
  jest.replaceProperty(world.settings, 'OPERATOR_EMAILS', [OTTO]);

  expect(await olga.open()).toMatchObject(SENT_AWAY);
});

test("a form without its own browser's token changes nothing", async () => {
  const user = await world.signUp();
  const olga = await signInOperator(world);
  const {html} = await (await signInOperator(world, OTTO)).open();

  for (const _csrf of ['', /name="_csrf" value="([^"]+)"/.exec(html)[1]]) {
    const page = await olga.act(`/users/${user.id}`, 'mark_founder', user.id, {
      _csrf,
    });
    expect(page.status).toBe(403);
  }
  expect((await user.get('/me')).isFounder).toBe(false);
});
