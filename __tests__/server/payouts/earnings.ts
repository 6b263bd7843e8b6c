import {DAY, HOUR} from '../../support/server/world';

export const PIX = {
  payoutMethod: 'pix',
  pixKeyKind: 'cpf',
  pixKey: '12345678909',
};
export const TRON = {
  payoutMethod: 'usdt',
  usdtAddress: 'TY9g7ZQBfjtXmcKE5hveWEYwUBgYtU6GGS',
};

/** A player pays for tomorrow's one-shot. */
export const sellSeat = async (world, gm, priceCents, changes = {}) => {
  const firstDate = new Date(+world.clock.now() + DAY)
    .toISOString()
    .slice(0, 10);
  const table = await world.openTable(gm, {
    priceCents,
    schedule: {firstDate, time: '12:00'},
    ...changes,
  });
  const [session] = table.sessions;
  const player = await world.signUp();
  await world.seat(gm, table, player);
  return {table, session, player, payment: await world.pay(player, session)};
};

/** The session ends and its only player confirms it, which releases the money. */
export const play = async (world, {session, player}) => {
  await world.goTo(session.startsAt, 3 * HOUR);
  await player.post(`/sessions/${session.id}/confirm`);
};

export const gmWith = async (
  world,
  availableCents,
  destination: object = PIX,
) => {
  const gm = await world.signUp({isFounder: true});
  await play(world, await sellSeat(world, gm, availableCents));
  await gm.put('/wallet', destination);
  return gm;
};

export const changeDestination = async (world, gm, destination) => {
  await gm.post('/wallet/code');
  return gm.put('/wallet', {...destination, code: world.codeFor(gm.email)});
};

export const payoutsOf = async gm => (await gm.get('/payouts')).items;

/** The amounts that really left, by the provider's books. */
export const sentCents = async world =>
  (await world.provider.bank.statement(new Date(0), new Date('2100-01-01')))
    .filter(({kind}) => kind === 'payout')
    .map(({amountCents}) => amountCents);

export const suspend = (world, gm, suspendedAt) =>
  world.db
    .updateTable('users')
    .set({suspendedAt})
    .where('id', '=', gm.id)
    .execute();
