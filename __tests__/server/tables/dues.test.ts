import {transact} from '../../../server/src/db/transaction';
import {setSuspended} from '../../../server/src/steps/operator/suspension';
import {tableForm} from '../../support/server/forms';
import {after, campaign, statusOf} from '../../support/server/scenes';
import {DAY, HOUR, MINUTE, worldPerTest} from '../../support/server/world';

const world = worldPerTest();

const paidCampaign = async (changes = {}) => {
  const scene = await campaign(world, {
    priceCents: 5000,
    paid: true,
    ...changes,
  });
  const mine = () => scene.seenBy(scene.player);
  return {
    ...scene,
    seatStatus: async () => (await mine()).membership.status,
    dueAt: async () => (await mine()).nextPayment.dueAt,
    charge: session =>
      scene.player.post('/payments', {sessionId: session.id, method: 'pix'}),
    skip: session => scene.player.post(`/sessions/${session.id}/skip`),
  };
};

test('payment is refused before acceptance', async () => {
  const {table, sessions} = await paidCampaign();
  const hopeful = await world.signUp();
  await hopeful.post('/memberships', {tableId: table.id});

  await expect(world.pay(hopeful, sessions[0])).rejects.toMatchObject({
    status: 409,
    code: 'not_accepted',
  });
});

test('each later session is due a day before it, after a reminder, whatever was paid beyond it', async () => {
  const {player, sessions, dueAt, seatStatus} = await paidCampaign();
  const beyond = await world.pay(player, sessions[2]);
  expect(await dueAt()).toBe(after(sessions[1].startsAt, -DAY));

  await world.goTo(sessions[1].startsAt, -DAY - MINUTE);
  expect([
    await seatStatus(),
    (await player.notices('payment_due')).length,
  ]).toEqual(['accepted', 1]);

  await world.advance(MINUTE);
  expect([await seatStatus(), await statusOf(player, beyond)]).toEqual([
    'left',
    'refunded',
  ]);
  expect(await statusOf(player, player.payment)).toBe('held');
  expect(await player.notices('reminder_24h')).toEqual([]);
});

test('a session moved close is due a day after the move, or at its start if that is sooner', async () => {
  const {gm, sessions, dueAt} = await paidCampaign();
  await world.goTo('2027-01-17T12:00:00Z');
  const move = (date, time) =>
    gm.post(`/sessions/${sessions[1].id}/move`, {date, time});

  await move('2027-01-18', '19:00');
  expect(await dueAt()).toBe('2027-01-18T12:00:00.000Z');
  await move('2027-01-17', '19:00');
  expect(await dueAt()).toBe('2027-01-17T22:00:00.000Z');
});

test('a session that follows closely is due a day after the one before it ends', async () => {
  const {gm, sessions, dueAt, seatStatus} = await paidCampaign();
  await gm.post(`/sessions/${sessions[1].id}/move`, {
    date: '2027-01-17',
    time: '10:00',
  });
  const due = after(sessions[0].startsAt, 3 * HOUR + DAY);
  expect(await dueAt()).toBe(due);

  await world.goTo(due, -MINUTE);
  expect(await dueAt()).toBe(due);
  await world.goTo(due);
  expect(await seatStatus()).toBe('left');
});

test('a skipped session is not owed', async () => {
  const {gm, sessions, skip, seatStatus} = await paidCampaign();
  await skip(sessions[1]);
  await skip(sessions[1]);
  await world.goTo(sessions[1].startsAt, DAY);

  expect(await seatStatus()).toBe('accepted');
  expect(await gm.notices('player_skipped')).toHaveLength(1);
});

test('skipping one’s only payment holds the seat 24 h more, once', async () => {
  const {player, sessions, skip, dueAt, seatStatus} = await paidCampaign();
  await world.advance(2 * DAY);
  const deadline = after(world.clock.now(), DAY);
  expect(
    await player.get(`/sessions/${sessions[0].id}/refund-preview`),
  ).toMatchObject({refundCents: 5000, seatLapsesAt: deadline});
  await skip(sessions[0]);

  await world.advance(10 * HOUR);
  await world.pay(player, sessions[1]);
  await skip(sessions[1]);
  expect(await dueAt()).toBe(deadline);

  await world.goTo(deadline);
  expect(await seatStatus()).toBe('left');
});

test('paying and skipping a one-shot does not keep its seat', async () => {
  const {sessions, skip, seatStatus} = await paidCampaign({
    schedule: {count: 1},
  });
  await skip(sessions[0]);
  await world.advance(DAY);
  expect(await seatStatus()).toBe('left');
});

test('a player who skipped, lapsed and is accepted again is asked to pay', async () => {
  const {gm, player, table, sessions, skip, dueAt} = await paidCampaign({
    schedule: {count: 1},
  });
  await skip(sessions[0]);
  await world.advance(DAY);
  await world.seat(gm, table, player);

  expect(await dueAt()).toBe(after(world.clock.now(), DAY));
});

test('a seat lapses after 24 h although the last session was played within them', async () => {
  const {seatStatus} = await paidCampaign({
    paid: false,
    schedule: {firstDate: '2027-01-08', count: 1},
  });
  await world.advance(DAY - MINUTE);
  expect(await seatStatus()).toBe('accepted');
  await world.advance(MINUTE);
  expect(await seatStatus()).toBe('left');
});

test('with every session cancelled, nobody is asked to pay or lapses until there are new dates', async () => {
  const {gm, table, sessions, dueAt, seatStatus} = await paidCampaign({
    paid: false,
    schedule: {count: 1},
  });
  const late = await world.signUp();
  const request = await late.post('/memberships', {tableId: table.id});
  await gm.post(`/sessions/${sessions[0].id}/cancel`);
  await gm.post(`/memberships/${request.id}/accept`);
  await world.advance(3 * DAY);

  expect(await seatStatus()).toBe('accepted');
  expect((await late.notices())[0].body).toContain('is yours');
  await gm.post(`/tables/${table.id}/sessions`, tableForm());
  expect(await dueAt()).toBe(after(world.clock.now(), DAY));
});

test.each(['plays', 'skips'])(
  'a table that turns paid during its last session does not lapse one who %s it',
  async choice => {
    const {gm, player, table, sessions, seatStatus} = await paidCampaign({
      priceCents: 0,
      paid: false,
      schedule: {count: 1},
    });
    if (choice === 'skips') {
      await player.post(`/sessions/${sessions[0].id}/skip`);
    }
    await world.goTo(sessions[0].startsAt, HOUR);
    await gm.put(`/tables/${table.id}`, tableForm({priceCents: 5000}));
    await world.advance(2 * DAY);

    expect(await seatStatus()).toBe('accepted');
  },
);

test('a cancellation by the GM starts no clock', async () => {
  const {gm, sessions, dueAt} = await paidCampaign();
  await gm.post(`/sessions/${sessions[0].id}/cancel`);
  await world.advance(3 * DAY);
  expect(await dueAt()).toBe(after(sessions[1].startsAt, -DAY));
});

test('a PIX whose webhook never came is found before the seat lapses', async () => {
  const {player, sessions, charge, seatStatus} = await paidCampaign({
    paid: false,
  });
  await world.advance(DAY - 5 * MINUTE);
  const payment = await charge(sessions[0]);
  await world.provider.bank.pay(payment.providerRef);

  world.clock.set(after(world.clock.now(), 10 * MINUTE));
  await world.scheduler.sweep('tables');
  await world.scheduler.runDue();

  expect([await seatStatus(), await statusOf(player, payment)]).toEqual([
    'accepted',
    'held',
  ]);
});

test('a session that started unpaid in the first 24 h is not owed afterwards', async () => {
  const {player, sessions, seatStatus} = await paidCampaign({
    paid: false,
    schedule: {firstDate: '2027-01-08'},
  });
  await world.goTo(sessions[0].startsAt, HOUR);
  await world.pay(player, sessions[1]);
  await world.advance(2 * DAY);

  expect(await seatStatus()).toBe('accepted');
  await expect(
    player.post(`/sessions/${sessions[0].id}/confirm`),
  ).rejects.toMatchObject({status: 403});
});

test('sessions are paid up to 60 days ahead, and a far first one at once', async () => {
  const {player, sessions, charge} = await paidCampaign({
    schedule: {firstDate: '2027-04-02'},
  });

  expect(player.payment.status).toBe('held');
  await expect(charge(sessions[1])).rejects.toMatchObject({
    code: 'too_far_ahead',
  });
  await expect(charge(sessions[0])).rejects.toMatchObject({
    code: 'already_paid',
  });
});

test('a far first session that was skipped can still be paid, to come back', async () => {
  const {player, sessions} = await paidCampaign({
    schedule: {firstDate: '2027-04-02'},
  });
  await player.post(`/sessions/${sessions[0].id}/skip`);

  expect((await world.pay(player, sessions[0])).status).toBe('held');
});

test('while its GM is suspended a table takes no money and lapses nobody', async () => {
  const {gm, sessions, charge, dueAt, seatStatus} = await paidCampaign();
  const warrant = {operator: 'operador@example.com', reason: 'Under review'};
  const suspend = suspends =>
    transact(world.ctx, work => setSuspended(work, warrant, gm.id, suspends));

  await suspend(true);
  await expect(charge(sessions[1])).rejects.toMatchObject({
    code: 'payments_paused',
  });
  await world.goTo(sessions[1].startsAt, -5 * HOUR);
  await suspend(false);

  expect([await seatStatus(), await dueAt()]).toEqual([
    'accepted',
    sessions[1].startsAt,
  ]);
});
