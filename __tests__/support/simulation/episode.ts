import assert from 'node:assert/strict';
import {brokenInvariants} from '../server/invariants';
import {ACCOUNT_MOVES, fillCast} from './account-moves';
import {diceFrom} from './dice';
import {attempt, rollFault} from './faults';
import {MONEY_MOVES} from './money-moves';
import {quieten} from './quiet-end';
import {brokenRulings} from './rulings';
import {makeRepeatable, snapshotOf} from './snapshot';
import {TABLE_MOVES} from './table-moves';

export const STEPS_PER_EPISODE = 500;

const MOVES = Object.entries({
  ...TABLE_MOVES,
  ...MONEY_MOVES,
  ...ACCOUNT_MOVES,
}).flatMap(([name, [weight, ...move]]) => Array(weight).fill([name, ...move]));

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
    gms: Array(2),
    players: Array(6),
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
      await fillCast(play);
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
    await quieten(world);
    await check();
  } catch (cause) {
    throw new Error(
      `Failed at ${at}. Replay: npm run simulate -- --seed ${seed} --steps 1\n${cause.stack}`,
    );
  }
};
