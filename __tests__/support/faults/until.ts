import {setTimeout as pause} from 'node:timers/promises';

const PATIENCE_MS = 6 * 60_000;

/** Tries until `attempt` answers something. One that `isFinal` gives up at once. */
export const until = async (what, attempt, pauseMs = 200) => {
  const giveUpAt = Date.now() + PATIENCE_MS;
  let cause;
  while (Date.now() < giveUpAt) {
    try {
      const answer = await attempt();
      if (answer) {
        return answer;
      }
    } catch (error) {
      if (error.isFinal) {
        throw error;
      }
      cause = error;
    }
    await pause(pauseMs, null, {ref: false});
  }
  throw new Error(`Gave up waiting until ${what}`, {cause});
};
