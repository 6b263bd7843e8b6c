import {refuseIf, TOO_MANY} from '../../rules/refusal';

const MAX_WAITING = 100;

/** Runs one socket's events one at a time: they keep their order, and a flood holds one connection. */
export const takeTurns = () => {
  let last: Promise<unknown> = Promise.resolve();
  let waiting = 0;
  return async <Result>(task: () => Promise<Result>) => {
    refuseIf(waiting >= MAX_WAITING && TOO_MANY);
    waiting++;
    const turn = last.then(task, task).finally(() => waiting--);
    last = turn;
    return turn;
  };
};
