import {randomUUID} from 'node:crypto';
import {campaign} from '../../support/server/scenes';
import {worldPerTest} from '../../support/server/world';
import {block, itemsAt} from './play';

const world = worldPerTest();

const scene = async () => {
  const {gm, table} = await campaign(world, {players: 0});
  const path = `/tables/${table.id}/questions`;
  return {
    gm,
    table,
    path,
    bia: await world.signUp({displayName: 'Bia Curiosa'}),
    other: await world.signUp(),
    ask: (user, id?) => user.post(path, {id, body: 'Precisa de ficha?'}),
    answer: ({id}, published, user = gm) =>
      user.put(`/questions/${id}/answer`, {answer: 'Não precisa.', published}),
  };
};

test('the GM is told of a question, and a private answer reaches only its asker', async () => {
  const {gm, table, path, bia, other, ask, answer} = await scene();
  const question = await ask(bia);

  expect(await gm.notices('question_asked')).toMatchObject([
    {screen: 'questions', tableId: table.id},
  ]);
  expect(await gm.get(`${path}?only=unanswered`)).toMatchObject({
    items: [{asker: {id: bia.id}}],
    unanswered: 1,
    actions: ['answer'],
  });
  await expect(answer(question, true, bia)).rejects.toMatchObject({
    status: 403,
  });

  await answer(question, false);
  expect(await itemsAt(bia, path)).toMatchObject([
    {answer: 'Não precisa.', mine: true},
  ]);
  expect(await itemsAt(other, path)).toEqual([]);
  expect(await itemsAt(gm, `${path}?only=unanswered`)).toEqual([]);
});

test('the dashboard and the managed table count unanswered questions', async () => {
  const {gm, table, bia, other, ask, answer} = await scene();
  await ask(bia);
  await answer(await ask(other), false);

  expect(await itemsAt(gm, '/gm/tasks')).toMatchObject([
    {kind: 'answer_questions', tableId: table.id, count: 1},
  ]);
  expect((await gm.get(`/gm/tables/${table.id}`)).unanswered).toBe(1);
});

test('a published answer never gives its asker away, and can be taken back', async () => {
  const {path, bia, other, ask, answer} = await scene();
  const question = await ask(bia);
  await answer(question, true);
  await block(other, bia);

  const seen = await other.get(path);
  expect(seen.items).toMatchObject([{answer: 'Não precisa.', mine: false}]);
  expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${bia.id}|Curiosa`));

  await answer(question, false);
  expect(await itemsAt(other, path)).toEqual([]);
  expect(await bia.notices('question_answered')).toHaveLength(1);
});

test("a repeated question is asked once, and another's id is refused", async () => {
  const {gm, path, bia, other, ask} = await scene();
  const id = randomUUID();
  await Promise.all([ask(bia, id), ask(bia, id)]);
  await expect(ask(other, id)).rejects.toMatchObject({code: 'id_taken'});

  expect(await itemsAt(gm, path)).toHaveLength(1);
  expect(await gm.notices('question_asked')).toHaveLength(1);
});

test('three questions may wait at a table, and fifteen be sent in an hour', async () => {
  const {bia, ask} = await scene();
  const outcomes = [];
  for (let count = 0; count < 16; count++) {
    outcomes.push(
      await ask(bia).then(
        () => 'asked',
        ({code}) => code,
      ),
    );
  }
  expect(outcomes).toEqual([
    ...Array(3).fill('asked'),
    ...Array(12).fill('too_many_unanswered'),
    'too_many_requests',
  ]);
});

test('nobody asks at their own table or a closed one', async () => {
  const {gm, table, path, bia, ask} = await scene();
  await expect(ask(gm)).rejects.toMatchObject({code: 'own_table'});
  await gm.post(`/tables/${table.id}/close`);
  await expect(ask(bia)).rejects.toMatchObject({code: 'table_closed'});
  expect((await bia.get(path)).actions).toEqual([]);
});

test("removed questions, and those of someone the GM blocked, leave the GM's list", async () => {
  const {gm, path, bia, other, ask, answer} = await scene();
  const blocked = await ask(bia);
  const removed = await ask(other);
  await block(gm, bia);
  await world.db
    .updateTable('questions')
    .set({removedAt: world.clock.now()})
    .where('id', '=', removed.id)
    .execute();

  expect(await gm.get(path)).toMatchObject({items: [], unanswered: 0});
  await expect(answer(removed, true)).rejects.toMatchObject({status: 404});
  await answer(blocked, false);
  expect(await bia.notices()).toEqual([]);
});
