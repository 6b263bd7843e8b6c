import {campaign} from '../../support/server/scenes';
import {DAY, HOUR, worldPerTest} from '../../support/server/world';

const world = worldPerTest();

const pastOf = async player => (await player.get('/agenda/past')).items;
const toConfirmOf = async player => (await player.get('/agenda')).toConfirm;

test('a session asks to be confirmed from its end until the player does', async () => {
  const {player, sessions} = await campaign(world, {
    players: 2,
    priceCents: 3000,
    paid: true,
  });
  await world.goTo(sessions[0].startsAt, HOUR);
  expect(await pastOf(player)).toEqual([]);

  await world.advance(2 * HOUR);
  expect(await toConfirmOf(player)).toMatchObject([
    {
      id: sessions[0].id,
      mine: {paymentId: player.payment.id},
      payment: {amountCents: 3000, refunded: false},
    },
  ]);

  await player.post(`/sessions/${sessions[0].id}/confirm`);
  expect(await toConfirmOf(player)).toEqual([]);
  expect(await pastOf(player)).toMatchObject([
    {mine: {confirmed: true}, actions: ['dispute']},
  ]);
});

test('past sessions are paged, latest first, and outlast the seat but not its link', async () => {
  const {table, player, sessions} = await campaign(world, {
    schedule: {count: 13},
  });
  await world.goTo(sessions[11].startsAt, DAY);
  await player.post(`/memberships/${player.membership.id}/leave`);
  await world.advance(7 * DAY);

  const first = await player.get('/agenda/past');
  const second = await player.get(`/agenda/past?after=${first.next}`);

  expect([...first.items, ...second.items].map(({id}) => id)).toEqual(
    sessions
      .slice(0, 12)
      .map(({id}) => id)
      .reverse(),
  );
  expect(second.next).toBeNull();
  expect(JSON.stringify(first)).not.toContain(table.linkNote);
  expect(await toConfirmOf(player)).toEqual([]);
});

test('a skipped session is listed only when its money was kept', async () => {
  const {
    players: [early, late],
    sessions: [session, next],
  } = await campaign(world, {players: 2, priceCents: 3000, paid: true});
  await world.pay(early, next);
  await early.post(`/sessions/${session.id}/skip`);
  await world.goTo(session.startsAt, -HOUR);
  await late.post(`/sessions/${session.id}/skip`);

  await world.advance(5 * HOUR);

  expect(await pastOf(early)).toEqual([]);
  expect(await pastOf(late)).toMatchObject([
    {id: session.id, actions: ['confirm', 'dispute']},
  ]);
});

test('a session cancelled after it began shows its refund', async () => {
  const {gm, player, sessions} = await campaign(world, {
    priceCents: 3000,
    paid: true,
  });
  await world.pay(player, sessions[1]);
  await world.goTo(sessions[0].startsAt, HOUR);

  await gm.post(`/sessions/${sessions[0].id}/cancel`, {scope: 'following'});

  expect(await pastOf(player)).toMatchObject([
    {
      id: sessions[0].id,
      status: 'cancelled',
      payment: {refunded: true},
      actions: [],
    },
  ]);
});

test('a disputed session leads to its case, and asks for no confirmation', async () => {
  const {player, sessions} = await campaign(world, {
    priceCents: 3000,
    paid: true,
  });
  const paymentId = player.payment.id;
  await world.goTo(sessions[0].startsAt, 4 * HOUR);

  await player.post('/disputes', {paymentId, reason: 'O mestre não apareceu.'});

  expect(await toConfirmOf(player)).toEqual([]);
  expect(await pastOf(player)).toMatchObject([
    {status: 'disputed', mine: {paymentId, disputed: true}},
  ]);
});
