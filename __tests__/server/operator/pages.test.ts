import {randomUUID} from 'node:crypto';
import {
  dispute,
  endedSession,
  report,
  signInOperator,
} from '../../support/server/operator';
import {campaign} from '../../support/server/scenes';
import {HOUR, OLGA, worldPerTest} from '../../support/server/world';

const world = worldPerTest();

test('disputes are grouped by session, oldest first', async () => {
  const paid = {players: 2, paid: true, priceCents: 5000};
  const later = await campaign(world, {...paid, title: 'Later'});
  const sooner = await campaign(world, {...paid, title: 'Sooner'});
  await world.goTo(later.sessions[0].startsAt, 3 * HOUR);
  for (const player of [sooner.player, later.player, sooner.players[1]]) {
    await dispute(player);
    await world.advance(HOUR);
  }

  const {text} = await (await signInOperator(world)).open();

  expect(text).toMatch(
    /Disputes 2 .*Sooner R\$100\.00.*2 disputes.*Later R\$50\.00.*1 dispute/,
  );
});

test('a case shows amounts, both accounts, attendance, confirmations and changes', async () => {
  const {gm, players, sessions} = await campaign(world, {
    players: 2,
    paid: true,
    priceCents: 5000,
  });
  const [ana, bia] = players;
  const session = `/sessions/${sessions[0].id}`;
  await gm.post(`${session}/move`, {date: '2027-01-15', time: '20:00'});
  await world.goTo(sessions[0].startsAt, 4 * HOUR);
  await gm.put(`${session}/attendance/${ana.id}`, {status: 'absent'});
  await gm.post(`${session}/confirm`);
  await bia.post(`${session}/confirm`);
  await dispute(ana, 'I came at seven');
  await gm.post(`/payments/${ana.payment.id}/dispute/answer`, {
    answer: 'We began at eight',
  });

  const {text} = await (await signInOperator(world, OLGA, 'pt')).open(session);

  for (const fact of [
    'Retido R$ 100,00 Em contestação R$ 50,00 Parte do mestre R$ 90,00',
    'I came at seven',
    'We began at eight',
    'Faltou Contestou',
    'Confirmou que rolou',
    'O mestre confirmou em 15/01/2027, 23:00',
    'Remarcada de 15/01/2027, 19:00 para 15/01/2027, 20:00',
  ]) {
    expect(text).toContain(fact);
  }
});

test('a refused reason comes back in its field, with the problem', async () => {
  const {player} = await endedSession(world);
  await dispute(player);
  const reason = 'long '.repeat(401);

  const page = await (
    await signInOperator(world)
  ).decide(player.payment, 'refund', {reason});

  expect(page.status).toBe(400);
  expect(page.html).toMatch(/<details open>/);
  expect(page.html).toContain(`>${reason}</textarea>`);
  expect(page.text).toContain('Use at most 2000 characters.');
});

test('what people type stays text on every page', async () => {
  const markup = '"></textarea><i>x</i>';
  const {gm, player, table, session} = await endedSession(world, 1, {
    title: markup,
    description: markup,
  });
  await world.db.updateTable('users').set({displayName: markup}).execute();
  await dispute(player, markup);
  const {id} = await report(player, 'table', table, {reason: markup});
  const olga = await signInOperator(world);
  const pages = [await olga.open()];
  await olga.decide(player.payment, 'refund', {reason: markup});
  pages.push(await olga.decide(player.payment, 'refund', {reason: markup}));

  for (const path of [
    `/sessions/${session.id}`,
    '/reports',
    `/reports/${id}`,
    `/users?q=${encodeURIComponent(markup)}`,
    `/users/${gm.id}`,
    '/log',
  ]) {
    pages.push(await olga.open(path));
  }
  for (const {html} of pages) {
    expect(html).toContain('&lt;i&gt;x');
    expect(html).not.toContain('<i>');
  }
});

test('a user is found by e-mail, or by the start of a name without accents', async () => {
  const joao = await world.signUp({
    displayName: 'João Ávila',
    email: 'j@example.com',
  });
  await world.signUp({displayName: 'Joana'});
  const olga = await signInOperator(world);
  const found = async q =>
    (await olga.open(`/users?q=${encodeURIComponent(q)}`)).html.match(
      /(?<=users\/)[\w-]{36}/g,
    ) ?? [];

  for (const typed of [' J@Example.com ', 'JOAO  a', 'joão']) {
    expect(await found(typed)).toEqual([joao.id]);
  }
  expect(await found('jo')).toHaveLength(2);
  expect(await found('%')).toEqual([]);
  expect((await olga.open('/users?q=a%00')).text).toContain(
    'control character',
  );
  for (const id of ['nobody', randomUUID()]) {
    expect((await olga.open(`/users/${id}`)).status).toBe(404);
  }
});

test('a founding member pays no fee from the mark until it is taken away', async () => {
  const {gm, player, sessions} = await campaign(world, {priceCents: 5000});
  const olga = await signInOperator(world);

  await olga.manage(gm, 'mark_founder');
  expect((await world.pay(player, sessions[0])).feeCents).toBe(0);
  await olga.manage(gm, 'unmark_founder');
  expect((await world.pay(player, sessions[1])).feeCents).toBe(500);
});

test('an operator cannot mark themselves a founding member', async () => {
  const herself = await world.signUp({email: OLGA});

  const page = await (
    await signInOperator(world)
  ).manage(herself, 'mark_founder');

  expect(page.text).toContain('You are a party to this');
  expect((await herself.get('/me')).isFounder).toBe(false);
});

test("the log is paged, newest first, and stores no user's name or address", async () => {
  const user = await world.signUp({displayName: 'Zuleica'});
  const olga = await signInOperator(world);
  for (let step = 0; step < 31; step++) {
    await olga.act(
      `/users/${user.id}`,
      step % 2 ? 'unmark_founder' : 'mark_founder',
      user.id,
      {reason: `step ${step}`},
    );
  }

  const first = await olga.open('/log');
  const second = await olga.open(`/log${/\?after=\d+/.exec(first.html)[0]}`);

  expect(first.text).toContain(`Zuleica step 30 ${OLGA} · 8 Jan 2027, 09:00`);
  expect(first.text.match(/step \d+/g)).toHaveLength(30);
  expect(second.text.match(/step \d+/g)).toEqual(['step 0']);
  const stored = await world.db
    .selectFrom('operatorActions')
    .selectAll()
    .execute();
  expect(JSON.stringify(stored)).not.toMatch(
    new RegExp(`Zuleica|${user.email}`),
  );
});
