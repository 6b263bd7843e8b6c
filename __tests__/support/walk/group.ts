import {DAY, HOUR} from '../server/world';
import {callsTo} from './calls';
import {listen, send, succeeded} from './send';
import {allIds} from './snapshot';

export const dateIn = ({clock}, days) =>
  new Date(+clock.now() + days * DAY).toISOString().slice(0, 10);

export const say = async (world, user, table, body) =>
  (await listen(world, user)).emitWithAck('message.send', {
    tableId: table.id,
    body,
  });

export const calendarSignatureOf = async user =>
  /(\w+)\.ics$/.exec((await user.get('/me/calendar')).url)[1];

const idsOf = (...rows) => rows.map(({id}) => id);

/** One payment in each state, a payout, a refund that is stuck and a card page that is open. */
const moveMoney = async (world, {gm, member, home, online, secrets}) => {
  const released = await world.pay(member, home.sessions[0]);
  const held = await world.pay(member, home.sessions[1]);
  const disputed = await world.pay(member, online.sessions[0]);
  const refunded = await world.pay(member, online.sessions[1]);
  world.provider.behaviour.refunds = 'rejected';
  await gm.post(`/payments/${refunded.id}/refund`);
  await world.goTo(home.sessions[0].startsAt, 4 * HOUR);
  world.provider.behaviour.refunds = 'done';

  await member.post(`/sessions/${home.sessions[0].id}/confirm`);
  await member.post('/disputes', {
    paymentId: disputed.id,
    reason: secrets.complaint,
  });
  const {pixKey, usdtAddress} = secrets;
  await gm.put('/wallet', {
    payoutMethod: 'pix',
    pixKeyKind: 'cpf',
    pixKey,
    usdtAddress,
  });
  await gm.post('/payouts', {amountCents: 2000});
  const {cardUrl} = await member.post('/payments', {
    sessionId: home.sessions[2].id,
    method: 'card',
  });
  return {
    payments: idsOf(held, disputed, released),
    link: cardUrl.split('/').at(-1),
  };
};

/** Whatever a route can make and the scene lacks, the member makes: new subjects get real ids too. */
const makeTheRest = async (world, member, readIds) => {
  let ids = await readIds();
  for (const route of world.routes) {
    const kind = /^(?:POST|PUT) .*\/(\w+?)s?$/.exec(route.name)?.[1];
    if (!kind || !route.endpoint || ids[`${kind}s`] || kind === 'swipe') {
      continue;
    }
    const {rowCount: isStored} = await world.store.query(
      `select from pg_tables where schemaname = 'public' and tablename ~ $1`,
      [`(^|_)${kind}s$`],
    );
    for (const call of isStored ? callsTo(route, {ids}) : []) {
      if (succeeded(await send(world, member, call))) {
        ids = await readIds();
        break;
      }
    }
  }
  return ids;
};

/**
 * A GM and a member who have played once at a paid table at home and at one online,
 * with a free table of each kind still open. `known` is what `callsTo` takes.
 */
export const buildGroup = async (world, secrets) => {
  const earlier = new Set(idsOf(...(await allIds(world))));
  const ownIds = async () =>
    (await allIds(world)).filter(({id}) => !earlier.has(id));

  const gm = await world.signUp({displayName: 'Mestre Ivo'});
  const member = await world.signUp();
  const {place, linkNote} = secrets;
  const schedule = {
    firstDate: dateIn(world, 1),
    time: '12:00',
    repeat: 'weekly',
    count: 4,
  };
  const paid = {priceCents: 5000, seats: 2, schedule};
  const home = await world.openTable(gm, {...paid, place});
  const online = await world.openTable(gm, {...paid, linkNote});
  const open = await world.openTable(gm, {place});
  await world.openTable(gm, {linkNote});
  const group = {gm, member, home, online, secrets};

  await world.seat(gm, home, member);
  await world.seat(gm, online, member);
  const {payments, link} = await moveMoney(world, group);
  await say(world, gm, home, secrets.message);
  await member.post('/reports', {
    subject: 'user',
    subjectId: gm.id,
    reason: secrets.complaint,
  });

  const ids = await makeTheRest(world, member, async () => ({
    ...Object.fromEntries((await ownIds()).map(({kind, id}) => [kind, [id]])),
    users: idsOf(gm, member),
    tables: idsOf(home, online, open),
    sessions: idsOf(home.sessions[1], online.sessions[0], online.sessions[2]),
    payments,
  }));
  const params = {link: [link], signature: [await calendarSignatureOf(gm)]};
  return {...group, known: {ids, params}, everyId: idsOf(...(await ownIds()))};
};
