import {setTimeout as pause} from 'node:timers/promises';
import {insisting, openSocket, signUp} from './phone';
import {playStory} from './story';

// Then another pair takes over, well within an account's hourly limits.
const STORIES_FOR_A_PAIR = 5;

/** Pairs of a GM and a player live one story after another, out of step, until `finish`. */
export const startLoad = async (cluster, lanes) => {
  const tally = {tries: 0, answers: 0, stories: 0};
  const writes = [];
  const acknowledged = (table, columns) => writes.push({table, columns});
  const server = insisting(cluster.server, tally);
  const phones = [];
  let isFinishing = false;

  const gatherPair = async () => {
    const gm = await signUp(server, cluster.letters);
    const player = await signUp(server, cluster.letters);
    await gm.put('/wallet', {
      payoutMethod: 'pix',
      pixKeyKind: 'email',
      pixKey: 'mestre@example.com',
      autoWithdraw: false,
    });
    phones.push(openSocket(cluster.publicUrl, player));
    return {gm, player, phone: phones.at(-1)};
  };

  const runLane = async (firstPair, lane) => {
    let pair = firstPair;
    await pause(lane * 300);
    for (let story = 1; story === 1 || !isFinishing; story++) {
      await playStory(cluster, pair, acknowledged);
      tally.stories++;
      if (story % STORIES_FOR_A_PAIR === 0) {
        pair.phone.socket.disconnect();
        pair = await gatherPair();
      }
      await pause(isFinishing ? 0 : cluster.dice.upTo(1000));
    }
  };

  const pairs = await Promise.all(Array.from({length: lanes}, gatherPair));
  const running = Promise.all(pairs.map(runLane)).finally(() => {
    isFinishing = true;
    phones.forEach(({socket}) => socket.disconnect());
  });
  // A failure is reported by `finish`.
  running.catch(() => {});

  return {
    /** Lets each story under way reach its end. */
    finish: async () => {
      isFinishing = true;
      await running;
      return {...tally, writes};
    },
  };
};
