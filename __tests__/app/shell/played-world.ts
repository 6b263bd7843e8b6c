// Forked, since the server cannot load under React Native's preset. It ends with its parent.
import {campaign} from '../../support/server/scenes';
import {HOUR, openWorld} from '../../support/server/world';

const play = async world => {
  const {gm, table, sessions, players} = await campaign(world, {
    players: 2,
    paid: true,
    priceCents: 5000,
  });
  const [player, other] = players;
  const [played, next] = sessions;
  await world.goTo(played.startsAt, 5 * HOUR);
  await other.post(`/sessions/${played.id}/confirm`);
  await player.post('/disputes', {
    paymentId: player.payment.id,
    reason: 'Acabou em meia hora.',
  });
  await player.post('/alerts', {});
  await world.openTable(gm, {schedule: {firstDate: '2027-01-23'}});
  await (await world.signUp()).post('/memberships', {tableId: table.id});

  const accountOf = async user => ({
    token: user.token,
    me: await user.get('/me'),
  });
  return {
    accounts: {player: await accountOf(player), gm: await accountOf(gm)},
    params: {
      tableId: table.id,
      sessionId: next.id,
      paymentId: player.payment.id,
      userId: gm.id,
      subject: 'user',
      subjectId: gm.id,
    },
  };
};

openWorld().then(async world => {
  process.once('disconnect', () => world.close().finally(process.exit));
  try {
    const apiUrl = await world.app.listen({host: '127.0.0.1', port: 0});
    process.send({apiUrl, ...(await play(world))});
  } catch (error) {
    process.send({failure: String(error)});
  }
});
