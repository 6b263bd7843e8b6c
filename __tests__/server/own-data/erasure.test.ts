import {runMigrations} from 'graphile-worker';
import {
  booksDifferences,
  brokenInvariants,
} from '../../support/server/invariants';
import {report, signInOperator} from '../../support/server/operator';
import {campaign} from '../../support/server/scenes';
import {DAY, HOUR, worldPerTest} from '../../support/server/world';
import {gmWith, PIX, sentCents} from '../payouts/earnings';
import {busyLife, ZORA} from './busy-life';

const world = worldPerTest({});
// The job queue makes its own tables when a scheduler starts, which this world's never does.
beforeAll(() => runMigrations({pgPool: world.ctx.pool}));

/** Searches every row of every table but the stand-ins' own. */
const tablesHolding = async (...facts) => {
  const {rows} = await world.store.query(`
    select format('%I.%I', schemaname, tablename) as path, tablename as name from pg_tables
    where schemaname not in ('dev', 'pg_catalog', 'information_schema') order by name`);
  expect(rows.some(({path}) => /^graphile_worker\..*jobs/.test(path))).toBe(
    true,
  );
  const holding = [];
  for (const {path, name} of rows) {
    const {rowCount} = await world.store.query(
      `select from ${path} as whole_row where whole_row::text ilike any($1)`,
      [facts.map(fact => `%${fact}%`)],
    );
    holding.push(...(rowCount ? [name] : []));
  }
  return holding;
};

test('nothing personal is left of a user who used every feature, and the ledger balances', async () => {
  const {zora, ivo, hers, his, phone, links} = await busyLife(world);
  const {email, key, ...goneAtOnce} = ZORA;
  expect(await tablesHolding(...Object.values(goneAtOnce))).toEqual(
    expect.arrayContaining([
      'users',
      'game_tables',
      'table_secrets',
      'pins',
      'disputes',
      'reports',
      'exhibits',
    ]),
  );

  expect((await zora.request('DELETE', '/me')).statusCode).toBe(204);
  await world.advance(HOUR);
  expect(await tablesHolding(...Object.values(goneAtOnce))).toEqual([]);
  expect(await tablesHolding(email, key)).toEqual(['users', 'wallets']);
  expect(await sentCents(world)).toEqual([4000]);

  await world.advance(DAY);
  expect(await sentCents(world)).toEqual([4000, 500]);
  expect(world.mailTo(email).at(-1).text).toMatch(/R\$\s?5[.,]00/);
  expect(await tablesHolding(...Object.values(ZORA), '•••')).toEqual([]);
  // Rate counters expire by the machine's clock, not by this world's.
  const records = (await tablesHolding(zora.id)).filter(
    name => name !== 'rate_limits',
  );
  expect(records).toEqual([
    'attendance',
    'disputes',
    'game_tables',
    'memberships',
    'messages',
    'notices',
    'operator_actions',
    'payments',
    'payouts',
    'questions',
    'reports',
    'reviews',
    'transfers',
    'users',
    'wallets',
  ]);
  expect(
    (
      await world.store.query('select from notices where user_id = $1', [
        zora.id,
      ])
    ).rowCount,
  ).toBe(0);
  expect(await brokenInvariants(world.store)).toEqual([]);
  expect(await booksDifferences(world.store)).toEqual([]);

  expect(phone.socket.connected).toBe(false);
  await expect(zora.get('/me')).rejects.toMatchObject({status: 401});
  for (const link of links) {
    expect(
      (await world.guest.request('GET', new URL(link).pathname)).statusCode,
    ).toBe(404);
  }
  expect((await ivo.get(`/tables/${his.id}/messages`)).items).toMatchObject([
    {body: 'Levo os salgadinhos', author: {displayName: null, avatarUrl: null}},
  ]);
  expect(await ivo.get(`/tables/${hers.id}`)).toMatchObject({
    status: 'closed',
    title: 'D&D 5e',
  });
  expect((await ivo.get(`/tables/${his.id}`)).openSeats).toBe(4);
  expect(await ivo.notices('table_closed')).toHaveLength(1);
  const [receipt] = (await ivo.get('/payments')).items;
  expect(await ivo.get(`/payments/${receipt.id}/dispute`)).toMatchObject({
    reason: 'Foi longa demais',
  });
  const operator = await signInOperator(world);
  for (const page of [`/users/${zora.id}`, `/sessions/${receipt.sessionId}`]) {
    expect((await operator.open(page)).status).toBe(200);
  }
});

test('the e-mail stays while a refund is under way, and can sign up afresh meanwhile', async () => {
  const {player} = await campaign(world, {paid: true, priceCents: 5000});
  world.provider.behaviour.refunds = 'pending';
  await player.post(`/memberships/${player.membership.id}/leave`);
  await player.delete('/me');
  const emailOf = async ({id}) =>
    (await world.store.query('select email from users where id = $1', [id]))
      .rows[0].email;
  await world.advance(HOUR);
  expect(await emailOf(player)).toBe(player.email);

  const again = await world.signIn(player.email);
  expect(await again.get('/me/export')).toMatchObject({
    account: {displayName: null},
    payments: [],
  });
  await world.provider.bank.settleOrders('done');
  await world.advance(DAY);
  expect([await emailOf(player), await emailOf(again)]).toEqual([
    null,
    player.email,
  ]);
});

test('with no money under way, the e-mail goes at once', async () => {
  const user = await world.signIn();
  await user.delete('/me');
  expect(await tablesHolding(user.email)).toEqual([]);
});

test('a rejected last payout keeps the e-mail, so the money still has an owner', async () => {
  const gm = await gmWith(world, 5000);
  world.provider.behaviour.payouts = 'rejected';
  await gm.delete('/me');
  await world.advance(DAY);
  expect((await world.store.query('select status from payouts')).rows).toEqual([
    {status: 'failed'},
  ]);
  expect(await tablesHolding(gm.email, PIX.pixKey)).toEqual([
    'users',
    'wallets',
  ]);
});

test("an open report keeps its author's words until it is decided", async () => {
  const user = await world.signUp();
  const filed = await report(user, 'user', await world.signUp(), {
    reason: 'Ele me seguiu',
  });
  await user.delete('/me');
  await world.advance(DAY);
  expect(await tablesHolding('Ele me seguiu')).toEqual(['reports']);

  await (await signInOperator(world)).judge(filed);
  await world.advance(DAY);
  expect(await tablesHolding('Ele me seguiu')).toEqual([]);
});
