import {randomUUID} from 'node:crypto';
import {HOME} from '../../support/server/forms';
import {brokenInvariants} from '../../support/server/invariants';
import {raceBehind} from '../../support/server/races';
import {campaign, statusOf} from '../../support/server/scenes';
import {HOUR, worldPerTest} from '../../support/server/world';
import {block, itemsAt, play} from './play';

const world = worldPerTest();

const PAID = {priceCents: 3000, paid: true};
const previewOf = (user, other) =>
  itemsAt(user, `/me/blocks/${other.id}/preview`);
const liveMemberships = () =>
  world.db
    .selectFrom('memberships')
    .select(['userId', 'status'])
    .where('status', 'in', ['requested', 'accepted'])
    .orderBy('number')
    .execute();

test('blocks are listed latest first, repeat harmlessly and can be lifted', async () => {
  const {gm, seenBy} = await campaign(world, {players: 0});
  const [ana, bia] = [await world.signUp(), await world.signUp()];
  await block(ana, gm);
  await world.advance(HOUR);
  await block(ana, bia);
  await block(ana, gm);

  expect(await itemsAt(ana, '/me/blocks')).toMatchObject([
    {id: bia.id},
    {id: gm.id},
  ]);
  expect(await itemsAt(ana, `/me/blocks?after=${bia.id}`)).toMatchObject([
    {id: gm.id},
  ]);
  await expect(block(ana, ana)).rejects.toMatchObject({status: 409});
  await expect(block(ana, {id: randomUUID()})).rejects.toMatchObject({
    status: 404,
  });

  await gm.delete(`/me/blocks/${ana.id}`);
  await expect(seenBy(ana)).rejects.toMatchObject({status: 404});
  await ana.delete(`/me/blocks/${gm.id}`);
  expect((await seenBy(ana)).actions).toEqual(['request']);
});

test.each(['GM', 'player'])(
  "a block by the %s ends requests and waits in silence, and hides the GM's tables",
  async who => {
    const {gm, table: full, player: seated} = await campaign(world, {seats: 1});
    const {id: tableId} = await world.openTable(gm, {place: HOME});
    const ana = await world.signUp();
    await ana.post('/memberships', {tableId});
    await ana.put(`/tables/${full.id}/waitlist`);
    const toldBefore = await gm.notices();
    const [blocker, blocked] = who === 'GM' ? [gm, ana] : [ana, gm];
    await block(blocker, blocked);

    expect(await liveMemberships()).toMatchObject([{userId: seated.id}]);
    expect((await gm.get(`/gm/tables/${full.id}`)).waiting).toBe(0);
    expect(await gm.notices()).toEqual(toldBefore);
    expect(await ana.notices()).toEqual([]);
    expect((await blocked.get(`/users/${blocker.id}`)).blocked).toBe(false);
    expect((await blocker.get(`/users/${blocked.id}`)).blocked).toBe(true);

    expect(await itemsAt(ana, '/deck')).toEqual([]);
    expect((await ana.get(`/users/${gm.id}`)).tables).toEqual([]);
    for (const attempt of [
      () => ana.get(`/tables/${tableId}`),
      () => ana.get(`/tables/${tableId}/questions`),
      () => ana.post(`/tables/${tableId}/questions`, {body: 'Por quê?'}),
      () => ana.post('/memberships', {tableId}),
      () => ana.post('/swipes', {tableId, direction: 'right'}),
      () => ana.put(`/tables/${full.id}/waitlist`),
    ]) {
      await expect(attempt()).rejects.toMatchObject({code: 'not_found'});
    }
  },
);

test.each([
  [
    'GM',
    {outcome: 'remove', refundCents: 6000, keptCents: 0},
    'refunded',
    'seat_removed',
  ],
  [
    'player',
    {outcome: 'leave', refundCents: 3000, keptCents: 3000},
    'held',
    'player_left',
  ],
])(
  'a block by the %s hours before a session ends the seat with the refunds it stated',
  async (who, stated, tonight, notice) => {
    const {gm, player, sessions} = await campaign(world, PAID);
    const nextWeek = await world.pay(player, sessions[1]);
    await world.goTo(sessions[0].startsAt, -2 * HOUR);
    const [blocker, blocked] = who === 'GM' ? [gm, player] : [player, gm];

    expect(await previewOf(blocker, blocked)).toMatchObject([stated]);
    await block(blocker, blocked);
    await world.advance(0);

    expect(await liveMemberships()).toEqual([]);
    expect(await statusOf(player, player.payment)).toBe(tonight);
    expect(await statusOf(player, nextWeek)).toBe('refunded');
    expect(await blocked.notices(notice)).toHaveLength(1);
    expect(JSON.stringify(world.letters)).not.toMatch(/block/i);
    expect((await player.notices()).map(({screen}) => screen)).not.toContain(
      'table',
    );
    expect(await brokenInvariants(world.store)).toEqual([]);
  },
);

test('a payment can still be seen and disputed after a block', async () => {
  const {gm, player, sessions} = await campaign(world, PAID);
  await play(world, sessions[0], gm);
  await block(gm, player);

  expect(await itemsAt(player, '/agenda/past')).toMatchObject([
    {tableOpens: false},
  ]);
  expect(
    await player.post('/disputes', {
      paymentId: player.payment.id,
      reason: 'O mestre não apareceu.',
    }),
  ).toMatchObject({status: 'open'});
});

test('a block between two players unseats neither, and says so first', async () => {
  const {players} = await campaign(world, {players: 2});
  expect(await previewOf(...players)).toMatchObject([{outcome: 'stay'}]);
  expect(await previewOf(await world.signUp(), players[0])).toEqual([]);
  await block(...players);
  expect(await liveMemberships()).toHaveLength(2);
});

test("two who play at each other's tables both lose the seat, and the next in line is offered it", async () => {
  const {gm, player, table} = await campaign(world, {seats: 1});
  await world.seat(player, await world.openTable(player), gm);
  const next = await world.signUp();
  await next.put(`/tables/${table.id}/waitlist`);
  await Promise.all([block(gm, player), block(player, gm)]);

  expect(await liveMemberships()).toEqual([
    {userId: next.id, status: 'requested'},
  ]);
});

test.each(['request', 'acceptance'])(
  'a block waits for a racing %s that is past its checks, and then ends it',
  async racer => {
    const {gm, table} = await campaign(world, {players: 0});
    const ana = await world.signUp();
    const request = () => ana.post('/memberships', {tableId: table.id});
    const filed = racer === 'acceptance' && (await request());

    // Both write a notice after their checks, so this holds them just short of committing.
    await raceBehind(world, 'lock notices in share mode', [
      filed ? () => gm.post(`/memberships/${filed.id}/accept`) : request,
      () => block(ana, gm),
    ]);

    expect(await liveMemberships()).toEqual([]);
    expect(await brokenInvariants(world.store)).toEqual([]);
  },
);
