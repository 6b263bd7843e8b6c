import {campaign} from '../../support/server/scenes';
import {DAY, HOUR, worldPerTest} from '../../support/server/world';
import {gmWith, sentCents, suspend} from '../payouts/earnings';

const world = worldPerTest({
  env: {COMPANY_NAME: 'Dados & <Cia>', COMPANY_CONTACT: 'oi@example.com'},
});

const submit = async (step, form) =>
  (
    await world.guest.request(
      'POST',
      `/delete-account${step}`,
      String(new URLSearchParams(form)),
      {
        'content-type': 'application/x-www-form-urlencoded',
      },
    )
  ).body;

const review = async ({email}) => {
  await submit('', {email: ` ${email.toUpperCase()} `});
  const html = await submit('/code', {email, code: world.codeFor(email)});
  return {html, pass: /name="pass" value="([^"]+)"/.exec(html)?.[1]};
};

test.each([
  ['/terms', 'pt'],
  ['/terms', 'en'],
  ['/privacy', 'pt'],
  ['/privacy', 'en'],
])('%s in %s names the company and is for adults', async (path, language) => {
  const {body} = await world.guest.request('GET', path, undefined, {
    'accept-language': language,
  });
  expect(body).toContain('Dados &amp; &lt;Cia&gt;');
  expect(body).toContain('oi@example.com');
  expect(body).toContain(language === 'pt' ? '18 anos' : 'aged 18');
});

test('anyone can write to the company from the contact page', async () => {
  const {body} = await world.guest.request('GET', '/contact');
  expect(body).toContain('href="mailto:oi@example.com"');
});

test('only someone who reads the mailbox learns whether it has an account', async () => {
  const user = await world.signUp();
  const answerTo = async email =>
    (
      (await submit('', {email})) +
      (await submit('/code', {
        email,
        code: world.codeFor(email) === '000000' ? '111111' : '000000',
      }))
    )
      .replaceAll('<wbr>', '')
      .replaceAll(email, '');
  const answer = await answerTo(user.email);
  expect(answer).toContain('Wrong code');
  expect(await answerTo('nobody@example.com')).toBe(answer);
  expect((await review({email: 'nobody@example.com'})).html).toContain(
    'no account',
  );
});

test('after too many codes, the last can still be typed', async () => {
  const {email} = await world.signUp();
  let page;
  for (let asked = 0; asked < 6; asked++) {
    page = await submit('', {email});
  }
  expect(page).toContain('Use the latest');
  expect(page).toContain('name="code"');
  expect(await submit('/code', {email, code: world.codeFor(email)})).toContain(
    'name="pass"',
  );
});

test('an address may break before its @ and dots, and stays text', async () => {
  const html = await submit('/code', {email: '<i>.ana@example.com', code: ''});
  expect(html).toContain('We sent a six-digit code to <span');
  expect(html).toContain('&lt;i&gt;<wbr>.ana<wbr>@example<wbr>.com.</span>');
});

test('a pass deletes only its own account, and only for half an hour', async () => {
  const [user, other] = [await world.signUp(), await world.signUp()];
  const {pass} = await review(user);
  for (const wrong of ['', pass.replace(user.id, other.id)]) {
    expect(await submit('/confirm', {pass: wrong})).toContain('expired');
  }
  await world.advance(HOUR);
  expect(await submit('/confirm', {pass})).toContain('expired');
  expect((await user.get('/me')).id).toBe(user.id);
  expect((await other.get('/me')).id).toBe(other.id);
});

test('the page says what blocks a deletion, and until when', async () => {
  const {player} = await campaign(world, {
    paid: true,
    priceCents: 5000,
    title: '<b>Mina</b>',
  });
  const {html, pass} = await review(player);
  expect(pass).toBeUndefined();
  expect(html).toContain('&lt;b&gt;Mina');
  expect(html).toContain('Sunday, 17 January at 22:00');
});

test('the page asks where a balance should go, and a suspension still holds it', async () => {
  const gm = await gmWith(world, 5000, {});
  await suspend(world, gm, world.clock.now());
  const {html, pass} = await review(gm);
  expect(html).toContain('Tell us where to send it');
  expect(
    await submit('/confirm', {pass, kind: 'cpf', destination: '123'}),
  ).toMatch(/value="123"[^>]+aria-invalid="true"/);

  const form = {pass, kind: 'cpf', destination: '123.456.789-09'};
  expect(await submit('/confirm', form)).toContain('Account deleted');
  expect(await submit('/confirm', form)).toContain('Account deleted');
  await world.advance(HOUR);
  expect(await sentCents(world)).toEqual([]);
  await suspend(world, gm, null);
  await world.advance(HOUR);
  expect(await sentCents(world)).toEqual([5000]);
});

test.each([
  ['it is lifted', 'suspended_at = null'],
  ['two years have passed', "deleted_at = deleted_at - interval '2 years'"],
])('a suspension outlives a deletion until %s', async (_, change) => {
  const user = await world.signUp();
  const stored = () =>
    world.db.selectFrom('users').select(['email', 'emailHash']).execute();
  await suspend(world, user, world.clock.now());
  const {html, pass} = await review(user);
  expect(html).toContain('cannot sign up again for two years');
  await submit('/confirm', {pass});

  for (const wait of [HOUR, DAY]) {
    await expect(world.signIn(user.email)).rejects.toMatchObject({
      code: 'suspended',
    });
    await world.advance(wait);
  }
  expect(await stored()).toEqual([{email: null, emailHash: expect.anything()}]);

  await world.store.query(`update users set ${change}`);
  await world.advance(DAY + HOUR);
  expect(await stored()).toEqual([{email: null, emailHash: null}]);
  expect((await world.signIn(user.email)).id).not.toBe(user.id);
});
