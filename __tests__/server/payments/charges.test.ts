import {randomUUID} from 'node:crypto';
import {until} from '../../support/faults/until';
import {tableForm} from '../../support/server/forms';
import {HOUR, MINUTE, worldPerTest} from '../../support/server/world';
import {loseNextAnswer, seatAtPaidTable, WEEKLY} from './paid-table';

const world = worldPerTest();

const statusAtProvider = async ({providerRef}) =>
  (await world.provider.bank.readCharge(providerRef)).status;

test('a charge has a Pix txid, lives 30 minutes, and asking again returns it', async () => {
  const {charge} = await seatAtPaidTable(world);
  const [first, second] = await Promise.all([charge(), charge()]);

  expect(second).toEqual(first);
  expect(first).toMatchObject({
    status: 'pending',
    providerRef: expect.stringMatching(/^[a-zA-Z0-9]{26,35}$/),
    expiresAt: '2027-01-08T12:30:00.000Z',
  });
  await world.advance(29 * MINUTE);
  expect(await charge()).toEqual(first);
});

test('an expired charge is cancelled, and leaves the seat unpaid with a retry', async () => {
  const {charge, read, checkout} = await seatAtPaidTable(world);
  const first = await charge();
  await world.advance(30 * MINUTE);

  const expired = await read(first);
  expect(expired).toMatchObject({status: 'failed', failure: 'expired'});
  expect(expired.pixCode).toBeUndefined();
  expect(await statusAtProvider(first)).toBe('cancelled');
  expect(await checkout()).toMatchObject({
    bill: {priceCents: 5000},
    payment: expired,
  });
  expect((await charge()).pixCode).not.toBe(first.pixCode);
});

test('changing method cancels the pending charge', async () => {
  const {charge, read} = await seatAtPaidTable(world);
  const pix = await charge();
  const card = await charge('card');
  await world.advance(0);

  expect(card.cardUrl).toMatch(/^http:\/\/localhost\/card\/[\w-]{32,}$/);
  expect(await read(pix)).toMatchObject({
    status: 'failed',
    failure: 'cancelled',
  });
  expect(await statusAtProvider(pix)).toBe('cancelled');
});

test("a repeated id changes nothing, and someone else's id is refused", async () => {
  const {gm, table, session, charge} = await seatAtPaidTable(world);
  const id = randomUUID();
  await world.arrive(await charge('pix', {id}));
  const other = await world.signUp();
  await world.seat(gm, table, other);

  expect(await charge('pix', {id})).toMatchObject({id, status: 'held'});
  await expect(charge()).rejects.toMatchObject({code: 'already_paid'});
  await expect(
    other.post('/payments', {id, sessionId: session.id, method: 'pix'}),
  ).rejects.toMatchObject({code: 'id_taken'});
  await expect(other.get(`/payments/${id}`)).rejects.toMatchObject({
    status: 404,
  });
});

test('of two tables that take one id at the same moment, the second is refused', async () => {
  const seats = [await seatAtPaidTable(world), await seatAtPaidTable(world)];
  const id = randomUUID();
  // Both find the id free, and then wait here to insert it.
  const gate = await world.store.connect();
  await gate.query('begin; lock payments in share mode');

  const answers = Promise.all(
    seats.map(({charge}) =>
      charge('pix', {id}).then(
        ({status}) => status,
        ({code}) => code,
      ),
    ),
  );
  await until('both wait to insert', async () => {
    const {rowCount} = await world.store.query(
      `select from pg_stat_activity where datname = current_database()
         and wait_event_type = 'Lock' and query like 'insert into "payments"%'`,
    );
    return rowCount === 2;
  });
  gate.release(true);

  expect((await answers).sort()).toEqual(['id_taken', 'pending']);
});

test('a provider time-out is retried under the same charge id', async () => {
  const {charge, history} = await seatAtPaidTable(world);
  const create = loseNextAnswer(world, 'createCharge');

  await expect(charge()).rejects.toMatchObject({
    status: 503,
    code: 'provider_silent',
  });
  expect(await history()).toEqual([]);
  const {providerRef, pixCode} = await charge();

  expect(pixCode).toContain(providerRef);
  expect(create.mock.calls.map(([order]) => order.chargeId)).toEqual([
    providerRef,
    providerRef,
  ]);
});

test('the intent is committed, and the table unlocked, before the provider is called', async () => {
  const {charge} = await seatAtPaidTable(world);
  let seen;
  jest
    .spyOn(world.provider.payments, 'createCharge')
    .mockImplementationOnce(async () => {
      seen = await world.store.query(
        'select p.status from payments p join game_tables t on t.id = p.table_id for update nowait',
      );
      return {outcome: 'rejected', reason: 'Closed for the day'};
    });

  expect(await charge()).toMatchObject({status: 'failed', failure: 'declined'});
  expect(seen.rows).toEqual([{status: 'pending'}]);
  expect(await charge()).toMatchObject({status: 'pending'});
});

test('an issued charge keeps its price, and a stale price is refused with the new one', async () => {
  const {gm, table, charge, read} = await seatAtPaidTable(world);
  const issued = await charge();
  await gm.put(`/tables/${table.id}`, tableForm({priceCents: 6000}));

  await expect(charge('card', {amountCents: 5000})).rejects.toMatchObject({
    code: 'price_changed',
    message: 'The price has changed to R$60.00.',
  });
  await world.arrive(issued);
  expect(await read(issued)).toMatchObject({status: 'held', amountCents: 5000});
});

test('a charge that never reached the payer does not keep an old price', async () => {
  const {gm, table, charge} = await seatAtPaidTable(world);
  loseNextAnswer(world, 'createCharge');
  await expect(charge()).rejects.toMatchObject({code: 'provider_silent'});
  await gm.put(`/tables/${table.id}`, tableForm({priceCents: 3000}));

  expect(await charge('pix', {amountCents: 3000})).toMatchObject({
    amountCents: 3000,
  });
});

test('the fee rounds down, and is fixed when the payment is held', async () => {
  const {gm, player, table, charge, read, heldCents} = await seatAtPaidTable(
    world,
    {
      ...WEEKLY,
      priceCents: 4999,
    },
  );
  const before = await world.pay(player, table.sessions[1]);
  const after = await charge();
  await world.db
    .updateTable('users')
    .set({isFounder: true})
    .where('id', '=', gm.id)
    .execute();
  await world.arrive(after);

  expect(await read(before)).toMatchObject({feeCents: 499});
  expect(await read(after)).toMatchObject({feeCents: 0});
  expect(await heldCents()).toBe(4500 + 4999);
});

describe('checkout', () => {
  test('offers the earliest unpaid session, and the charge to resume', async () => {
    const {table, session, charge, checkout} = await seatAtPaidTable(
      world,
      WEEKLY,
    );
    expect(await checkout()).toEqual({
      table: {title: 'A Mina Perdida', systemId: 'dnd5e'},
      bill: {
        session: {
          id: session.id,
          startsAt: '2027-01-15T22:00:00.000Z',
          utcOffsetMin: -180,
        },
        priceCents: 5000,
        dueAt: '2027-01-09T12:00:00.000Z',
        refundableUntil: '2027-01-14T22:00:00.000Z',
      },
    });

    const pending = await charge();
    expect((await checkout()).payment).toEqual(pending);

    await world.arrive(pending);
    const next = await checkout();
    expect(next.bill.session.id).toBe(table.sessions[1].id);
    expect(next.payment).toBeUndefined();
    expect(await checkout(`?sessionId=${session.id}`)).toMatchObject({
      obstacle: {code: 'already_paid'},
    });
  });

  test('promises no refund for a session less than a day away', async () => {
    const {checkout} = await seatAtPaidTable(world, {
      schedule: {firstDate: '2027-01-08'},
    });
    expect((await checkout()).bill.refundableUntil).toBeNull();
  });

  test('says why nothing can be paid', async () => {
    const {table, session, checkout} = await seatAtPaidTable(world);
    const hopeful = await world.signUp();
    const path = `/tables/${table.id}/checkout`;
    await expect(hopeful.get(path)).rejects.toMatchObject({status: 404});

    await hopeful.post('/memberships', {tableId: table.id});
    expect((await hopeful.get(path)).obstacle.code).toBe('not_accepted');
    await expect(
      hopeful.post('/payments', {sessionId: session.id, method: 'pix'}),
    ).rejects.toMatchObject({status: 409, code: 'not_accepted'});

    await world.advance(24 * HOUR);
    const lapsed = await checkout();
    expect(lapsed.obstacle.code).toBe('seat_lapsed');
    expect(lapsed.bill).toBeUndefined();
  });
});
