import {Refusal} from '../../../server/src/rules/refusal';

export class Crash extends Error {}

export const attempt = async act => {
  try {
    return (await act()) === 'idle' ? 'idle' : 'done';
  } catch (error) {
    if (error instanceof Refusal || error instanceof Crash) {
      return error instanceof Crash ? 'crashed' : 'refused';
    }
    throw error;
  }
};

export const hasDied = fault => fault.statementsLeft <= 0;

/**
 * Stands between the server and both its provider and its database. While a
 * fault is set, calls are lost, or succeed but time out, or the process dies:
 * from then on no statement of that step reaches the database.
 */
export const injectFaults = ({ctx, sweepCtx, provider}) => {
  let fault: {
    lost?: string;
    timesOut?: string;
    diesAfter?: string;
    statementsLeft?: number;
  } = {};

  for (const port of [provider.payments, provider.payouts]) {
    for (const [name, call] of Object.entries(port)) {
      port[name] = async (...args) => {
        if (hasDied(fault) || fault.lost === name) {
          throw new Error('lost');
        }
        const answer = await call(...args);
        if (fault.diesAfter === name) {
          fault.statementsLeft = 0;
        }
        return fault.timesOut === name ? {outcome: 'unknown'} : answer;
      };
    }
  }

  const dying = {
    transformQuery: ({node}) => {
      if (hasDied(fault)) {
        throw new Crash();
      }
      return node;
    },
    transformResult: async ({result}) => {
      fault.statementsLeft--;
      return result;
    },
  };
  for (const one of [ctx, sweepCtx]) {
    one.db = one.db.withPlugin(dying);
  }

  return (next = {}) => (fault = next);
};

export const rollFault = (dice, calls) => {
  const call = dice.pick(calls);
  return dice.chance(call ? 0.35 : 0.1)
    ? dice.pick([
        {lost: call},
        {timesOut: call},
        {diesAfter: call},
        {statementsLeft: 1 + dice.upTo(40)},
      ])
    : {};
};
