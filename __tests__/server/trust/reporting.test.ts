import {report, signInOperator} from '../../support/server/operator';
import {campaign} from '../../support/server/scenes';
import {worldPerTest} from '../../support/server/world';
import {photo, upload} from '../own-data/photos';

const world = worldPerTest();

test('an operator reads each reported wording of an answer once, however it was edited', async () => {
  const {gm, player, table} = await campaign(world);
  const asked = await player.post(`/tables/${table.id}/questions`, {
    body: 'Any cats?',
  });
  const say = answer => gm.put(`/questions/${asked.id}/answer`, {answer});
  let filed;
  for (const answer of ['First insult', 'First insult', 'Second insult']) {
    await say(answer);
    filed = await report(player, 'question', asked);
  }
  await say('Two of them');

  const {text} = await (
    await signInOperator(world)
  ).open(`/reports/${filed.id}`);

  expect(text.match(/(First|Second) insult/g).sort()).toEqual([
    'First insult',
    'Second insult',
  ]);
  expect(text).toContain('Two of them');
});

test("a table's reported texts outlive an edit, but not their author's account", async () => {
  const {gm, player, table} = await campaign(world, {
    description: 'Pay me outside',
  });
  const {id} = await report(player, 'table', table);
  const olga = await signInOperator(world);
  const shown = async () =>
    (await olga.open(`/reports/${id}`)).text.match(/Pay me outside/g);
  expect(await shown()).toHaveLength(1);

  await world.db.updateTable('gameTables').set({description: 'Dice'}).execute();
  expect(await shown()).toHaveLength(1);

  await gm.delete('/me');
  expect(await shown()).toBeNull();
});

test('a reported avatar is kept for the operator until the decision', async () => {
  const [user, reporter] = [await world.signUp(), await world.signUp()];
  const {avatarUrl} = await upload(user, await photo().png().toBuffer());
  const filed = await report(reporter, 'user', user);
  await user.delete('/me/avatar');
  const olga = await signInOperator(world);
  const statusOf = async path =>
    (await world.guest.request('GET', path)).statusCode;

  const [copy] = (await olga.open(`/reports/${filed.id}`)).html.match(
    /\/avatars\/[^"]+/,
  );
  expect(await statusOf(copy)).toBe(200);
  expect(await statusOf(new URL(avatarUrl).pathname)).toBe(404);

  await olga.judge(filed);
  expect(await statusOf(copy)).toBe(404);
});

test("a GM's block neither stops a report of their table nor shows in its reply", async () => {
  const {gm, table} = await campaign(world, {players: 0});
  const user = await world.signUp();
  await gm.put(`/me/blocks/${user.id}`);
  expect((await report(user, 'table', table)).blockable.id).toBe(gm.id);

  await user.put(`/me/blocks/${gm.id}`);
  expect((await report(user, 'table', table)).blockable).toBeNull();
});

test('a repeat for a new cause reaches the operator', async () => {
  const [user, reporter] = [await world.signUp(), await world.signUp()];
  for (const kind of ['spam', 'danger', 'other']) {
    await report(reporter, 'user', user, {kind, reason: 'Again'});
  }
  expect(await world.db.selectFrom('reports').select('kind').execute()).toEqual(
    [{kind: 'danger'}],
  );
});
