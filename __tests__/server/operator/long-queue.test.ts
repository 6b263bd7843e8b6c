import {
  readQueue,
  readQueueCounts,
} from '../../../server/src/views/operator/queues';
import {DAY, worldPerTest} from '../../support/server/world';

const world = worldPerTest({});

test('a long queue of cases made at one instant is paged and counted without reading them all', async () => {
  const gm = await world.signUp();
  await world.store.query(
    `insert into payouts (gm_id, amount_cents, origin, provider_ref, method, created_at)
     select $1, 2000, 'manual', n, 'pix', $2 from generate_series(1, 5000) n`,
    [gm.id, new Date(+world.clock.now() - 2 * DAY)],
  );
  await world.store.query('analyze payouts');

  await world.db.transaction().execute(async db => {
    const ctx = {...world.ctx, db};
    const rowsRead = async () => {
      const {seqTupRead, idxTupFetch} = await db
        .selectFrom('pgStatXactUserTables')
        .selectAll()
        .where('relname', '=', 'payouts')
        .executeTakeFirst();
      return seqTupRead + idxTupFetch;
    };
    const first = await readQueue(ctx, 'payouts');
    const second = await readQueue(ctx, 'payouts', Number(first.next));
    const refs = [...first.items, ...second.items].map(row => row.providerRef);

    expect(new Set(refs).size).toBe(60);
    expect(await readQueueCounts(ctx)).toContainEqual({
      name: 'payouts',
      count: '99+',
    });
    expect(await rowsRead()).toBeGreaterThan(60);
    expect(await rowsRead()).toBeLessThan(300);
  });
});
