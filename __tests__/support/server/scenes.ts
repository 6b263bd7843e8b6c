/** A GM, a table and seated players. Weekly on Fridays at 19:00 from 15 January, unless changed. */
export const campaign = async (
  world,
  {players: count = 1, paid = false, schedule = {}, ...changes} = {},
) => {
  const gm = await world.signUp({displayName: 'Mestre Ivo'});
  const table = await world.openTable(gm, {
    schedule: {repeat: 'weekly', count: 4, ...schedule},
    ...changes,
  });
  const players = [];
  for (let index = 0; index < count; index++) {
    const player = await world.signUp();
    const membership = await world.seat(gm, table, player);
    const payment = paid
      ? await world.pay(player, table.sessions[0])
      : undefined;
    players.push({...player, membership, payment});
  }
  const seenBy = user => user.get(`/tables/${table.id}`);
  return {
    gm,
    table,
    sessions: table.sessions,
    players,
    player: players[0],
    seenBy,
  };
};

export const statusOf = async (user, payment) =>
  (await user.get(`/payments/${payment.id}`)).status;

export const after = (instant, ms) =>
  new Date(new Date(instant).getTime() + ms).toISOString();
