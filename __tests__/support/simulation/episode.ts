import assert from 'node:assert/strict';
import {ruleOnSession} from '../../../server/src/flows/disputes/rule-on-session';
import {retryRefund} from '../../../server/src/flows/operator/stuck-refund';
import {Refusal} from '../../../server/src/rules/refusal';
import {booksDifferences, brokenInvariants} from '../server/invariants';
import {DAY, HOUR} from '../server/world';
import {diceFrom} from './dice';
import {Crash, rollFault} from './faults';
import {MONEY_MOVES, MONEY_SWEEPS, WARRANT} from './money-moves';
import {brokenRulings} from './rulings';
import {makeRepeatable, snapshotOf} from './snapshot';
import {TABLE_MOVES} from './table-moves';

export const STEPS_PER_EPISODE = 500;

const MOVES = Object.entries({...TABLE_MOVES, ...MONEY_MOVES}).flatMap(
  ([name, [weight, ...move]]) => Array(weight).fill([name, ...move]),
);

const DESTINATIONS = [
  {payoutMethod: 'pix', pixKeyKind: 'cpf', pixKey: '12345678909'},
  {payoutMethod: 'usdt', usdtAddress: 'TY9g7ZQBfjtXmcKE5hveWEYwUBgYtU6GGS'},
];

const castOf = async world => {
  const cast = {gms: [], players: []};
  for (const [index, destination] of DESTINATIONS.entries()) {
    const gm = await world.signUp({isFounder: index === 0});
    await gm.put('/wallet', destination);
    cast.gms.push({...gm, timeZone: 'America/Sao_Paulo'});
  }
  while (cast.players.length < 6) {
    cast.players.push(await world.signUp());
  }
  return cast;
};

const attempt = async act => {
  try {
    return (await act()) === 'idle' ? 'idle' : 'done';
  } catch (error) {
    if (error instanceof Refusal || error instanceof Crash) {
      return error instanceof Crash ? 'crashed' : 'refused';
    }
    throw error;
  }
};

/** The provider recovers and operators clear their queues. Then no money may be left in flight. */
const quieten = async ({world, ctx}) => {
  Object.assign(world.provider.behaviour, {refunds: 'done', payouts: 'done'});
  await world.provider.bank.settleOrders('done');
  for (const wait of [HOUR, 20 * DAY, 2 * DAY]) {
    world.clock.set(world.clock.now().getTime() + wait);
    for (const name of MONEY_SWEEPS) {
      await world.scheduler.sweep(name);
    }
    const {payments, refunds} = await snapshotOf(world.store);
    for (const payment of payments.filter(({status}) => status === 'held')) {
      await attempt(() =>
        ruleOnSession(ctx, WARRANT, payment.session_id, 'release'),
      );
    }
    for (const refund of refunds.filter(({status}) => status === 'stuck')) {
      await attempt(() => retryRefund(ctx, WARRANT, refund.id));
    }
  }
  const {rows: inFlight} = await world.store.query(`
    select 'payment' as unsettled from payments where status in ('pending', 'held')
    union all select 'refund' from refunds where status <> 'done'
    union all select 'payout' from payouts where status = 'queued'
    union all select key from statement_differences`);
  assert.deepEqual([...inFlight, ...(await booksDifferences(world.store))], []);
};

/** Plays one seed's story on an emptied world, checking every invariant after each step. */
export const playEpisode = async ({world, setFault, errors, tally}, seed) => {
  await world.reset();
  await makeRepeatable(world.store);
  const dice = diceFrom(seed);
  const stage = {
    world,
    ctx: world.ctx,
    dice,
    webhooks: [],
    unswept: new Set(),
    ...(await castOf(world)),
  };
  const check = async () =>
    assert.deepEqual(
      [
        ...errors,
        ...(await brokenInvariants(world.store)),
        ...(await brokenRulings(world)),
      ],
      [],
    );

  let at = 'the start';
  try {
    for (let step = 1; step <= STEPS_PER_EPISODE; step++) {
      const play = {...stage, ...(await snapshotOf(world.store))};
      // A move with nothing to act on, or a sweep with nothing due, is no step.
      for (let outcome = 'idle'; outcome === 'idle';) {
        const [name, choose, act, calls = []] = dice.pick(MOVES);
        const subject = choose(play);
        if (subject) {
          const fault = setFault(rollFault(dice, calls));
          at = `step ${step} (${name}, ${JSON.stringify(fault)})`;
          outcome = await attempt(() => act(play, subject, fault));
          setFault();
          tally(name, outcome);
        }
      }
      await check();
    }
    at = 'the quiet end';
    await quieten(stage);
    await check();
  } catch (cause) {
    throw new Error(
      `Failed at ${at}. Replay: npm run simulate -- --seed ${seed} --steps 1\n${cause.stack}`,
    );
  }
};
