import {randomUUID} from 'node:crypto';
import {tableSoon} from './phone';
import {until} from './until';

let lastPriceCents = 3000;

/**
 * One paid table from its opening to the GM's withdrawal. `acknowledged` is given
 * each row that a reply vouches for, of which there must be exactly one.
 */
export const playStory = async (cluster, {gm, player, phone}, acknowledged) => {
  // A price of its own tells this story's money from every other's.
  const priceCents = (lastPriceCents += 10);
  const table = await gm.post('/tables', tableSoon({priceCents}));
  const tableId = table.id;
  const [played, cancelled] = table.sessions;
  const noticed = (user, kind) =>
    acknowledged('notices', {userId: user.id, tableId, kind});
  acknowledged('gameTables', {gmId: gm.id, priceCents});

  await player.get('/deck');
  await player.get(`/tables/${tableId}`);
  const swipe = {id: randomUUID(), tableId, direction: 'right'};
  await player.post('/swipes', swipe);
  acknowledged('swipes', swipe);
  noticed(gm, 'request_received');

  const request = await player.post('/memberships', {tableId});
  await gm.post(`/memberships/${request.id}/accept`);
  acknowledged('memberships', {tableId, status: 'accepted'});
  noticed(player, 'request_accepted');

  const say = async body => {
    const message = {id: randomUUID(), tableId, body};
    await until(
      'a message is acknowledged',
      async () => phone.socket.connected && (await phone.send(message)).number,
    );
    acknowledged('messages', {tableId, body});
  };
  const pay = async ({id: sessionId}) => {
    const id = randomUUID();
    await player.post('/payments', {id, sessionId, method: 'pix'});
    acknowledged('payments', {sessionId});
    await until(
      'a payment is held',
      async () => (await player.get(`/payments/${id}`)).status === 'held',
      500,
    );
    return id;
  };
  await say('Bora!');
  const [kept, refunded] = await Promise.all([pay(played), pay(cancelled)]);
  await say('Paguei as duas.');

  await gm.post(`/sessions/${cancelled.id}/cancel`, {});
  acknowledged('payments', {id: refunded, status: 'refunded'});
  acknowledged('refunds', {amountCents: priceCents, status: 'done'});
  acknowledged('dev.movements', {kind: 'refund', amountCents: priceCents});
  noticed(player, 'session_cancelled');

  // Production has no movable clock, so the session is moved into the past.
  await cluster.rows(
    `with locked as (select id from game_tables where id = $1 for no key update)
     update sessions set starts_at = now() - interval '4 hours'
     where id = $2 and table_id = (select id from locked)`,
    tableId,
    played.id,
  );
  await player.post(`/sessions/${played.id}/confirm`);
  acknowledged('payments', {id: kept, status: 'released'});

  const amountCents = priceCents - priceCents / 10;
  await gm.post('/payouts', {id: randomUUID(), amountCents});
  acknowledged('payouts', {amountCents, status: 'sent'});
  acknowledged('dev.movements', {kind: 'payout', amountCents});
};
