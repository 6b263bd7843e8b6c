import {randomUUID} from 'node:crypto';
import {report, signInOperator} from '../../support/server/operator';
import {campaign} from '../../support/server/scenes';
import {HOUR, OLGA, OTTO, worldPerTest} from '../../support/server/world';
import {writeMessage, writeQuestion} from './posts';

const world = worldPerTest();

const allReports = () =>
  world.db.selectFrom('reports').selectAll().orderBy('number').execute();

test('only what the reporter has seen can be reported', async () => {
  const {gm, player, table, sessions} = await campaign(world);
  const stranger = await world.signUp();
  const before = await writeMessage(world, table, gm, 1);
  await player.post(`/memberships/${player.membership.id}/leave`);
  await world.advance(HOUR);

  for (const unseen of [
    [stranger, 'message', before],
    [stranger, 'session', sessions[0]],
    [stranger, 'question', await writeQuestion(world, table, player)],
    [stranger, 'review', {id: randomUUID()}],
    [player, 'message', await writeMessage(world, table, gm, 2)],
  ]) {
    await expect(report(...unseen)).rejects.toMatchObject({status: 404});
  }
  await expect(report(gm, 'table', table)).rejects.toMatchObject({
    code: 'own_content',
  });

  await report(player, 'message', before);
  await report(player, 'session', sessions[0]);
  await report(
    stranger,
    'question',
    await writeQuestion(world, table, player, {published: true}),
  );
  expect((await allReports()).map(row => row.accusedId)).toEqual(
    Array(3).fill(gm.id),
  );
});

test('a repeat makes one report and loses no new words, up to a rate', async () => {
  const {gm, player} = await campaign(world);
  const say = reason => report(player, 'user', gm, {reason});

  await Promise.all(Array.from({length: 19}, () => say('He shouted')));
  await say('And again today');

  expect(await allReports()).toMatchObject([
    {reason: 'He shouted\n\nAnd again today'},
  ]);
  await expect(say('More')).rejects.toMatchObject({status: 429});
});

test('"something else" needs a text', async () => {
  const {gm, player} = await campaign(world);

  await expect(
    report(player, 'user', gm, {kind: 'other'}),
  ).rejects.toMatchObject({fields: {reason: 'Say what happened.'}});
});

test('a reported message is shown among its neighbours, and no others', async () => {
  const {gm, player, table} = await campaign(world);
  const messages = [];
  for (let number = 1; number <= 13; number++) {
    messages.push(
      await writeMessage(world, table, gm, number, `line ${number}`),
    );
  }
  const {id} = await report(player, 'message', messages[6]);

  const {text} = await (await signInOperator(world)).open(`/reports/${id}`);

  expect(text.match(/(?<=line )\d+/g).join()).toBe('2,3,4,5,6,7,8,9,10,11,12');
  expect(text).toContain('Reported line 7');
});

test('reports on one thing are dismissed together, once all were read', async () => {
  const {gm, players, table} = await campaign(world, {players: 2});
  const first = await report(players[0], 'table', table);
  await report(players[1], 'table', table);
  const heardBefore = await gm.notices();
  const olga = await signInOperator(world);
  expect((await olga.open('/reports')).text).toMatch(/Reports 1 .*2 reports/);

  expect((await olga.judge(first, [], {seen: 1})).status).toBe(409);
  expect(
    (await olga.judge(first, [], {seen: 2, action: 'uphold_report'})).text,
  ).toContain('Tick at least one measure');
  await olga.judge(first, [], {seen: 2});

  expect(await allReports()).toMatchObject(
    Array(2).fill({status: 'dismissed'}),
  );
  expect(await players[1].notices('report_dismissed')).toHaveLength(1);
  expect(await gm.notices()).toEqual(heardBefore);
});

test('of two operators deciding a report at once, one wins', async () => {
  const {gm, player} = await campaign(world);
  const filed = await report(player, 'user', gm);
  const olga = await signInOperator(world);
  const otto = await signInOperator(world, OTTO);

  const pages = await Promise.all([
    olga.judge(filed),
    otto.judge(filed, ['suspend']),
  ]);

  expect(pages.map(page => page.status).sort()).toEqual([303, 409]);
  expect(
    (await world.store.query('select from operator_actions')).rowCount,
  ).toBe(1);
});

test('an operator neither decides their own report nor learns who reported them', async () => {
  const herself = await world.signUp({email: OLGA});
  const other = await world.signUp({displayName: 'Zuleica'});
  const against = await report(other, 'user', herself);
  const hers = await report(herself, 'user', other);
  const olga = await signInOperator(world);

  for (const page of [
    await olga.open(`/reports/${against.id}`),
    await olga.judge(against),
  ]) {
    expect(page.status).toBe(403);
    expect(page.text).not.toContain('Zuleica');
  }
  expect((await olga.judge(hers, ['suspend'])).status).toBe(403);
  expect(await allReports()).toMatchObject(Array(2).fill({status: 'open'}));
});
