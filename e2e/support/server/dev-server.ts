import {expect} from '@playwright/test';
import {endOfMonth} from 'date-fns/endOfMonth';
import {nextWednesday} from 'date-fns/nextWednesday';
import {launchServer} from '../../../dev/launch-server';
import {createScratchDatabase, runOn} from '../../../dev/server/database';
import {codeIn} from '../../../dev/server/mail-catcher';
import {WIPE} from '../../../dev/server/wipe';
import {apiClient} from './api';

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

const MINUTE_MS = 60_000;

/** Noon in São Paulo on next month's first Wednesday, so that no test depends on when it runs. */
const START = `${nextWednesday(endOfMonth(new Date())).toLocaleDateString('sv')}T12:00-03:00`;

/** The real dev server, on a free port and a database of its own. */
export const startDevServer = async () => {
  const database = await createScratchDatabase();
  const log: string[] = [];
  const {url, stop} = await launchServer(
    {DATABASE_URL: database.url, PORT: '0', DEMO_DATA: 'off'},
    line => log.push(line),
  ).catch(async error => {
    await database.drop();
    throw new Error([error.message, ...log].join('\n'));
  });

  const api = apiClient(url);

  /** Also runs whatever falls due, and answers the new time. */
  const advanceClock = async ({days = 0, hours = 0, minutes = 0}) => {
    const advanceMinutes = (days * 24 + hours) * 60 + minutes;
    return new Date((await api.post('/dev/clock', {advanceMinutes})).now);
  };
  const now = async () => new Date((await api.get('/dev/clock')).now);

  const advanceTo = async (
    instant: string | Date,
    {hours = 0, minutes = 0} = {},
  ) => {
    const gapMs = new Date(instant).getTime() - (await now()).getTime();
    return advanceClock({
      hours,
      minutes: Math.ceil(gapMs / MINUTE_MS) + minutes,
    });
  };

  const codesSentTo = async (to: string): Promise<string[]> =>
    (await api.get('/dev/mail', {to})).items.flatMap(
      letter => codeIn(letter) ?? [],
    );
  const codesRead = new Map<string, number>();

  return {
    url,
    api,
    log,
    now,
    advanceClock,
    advanceTo,
    /** Waits for an e-mailed code that has not been read yet. */
    nextCode: async (to: string) => {
      let codes: string[] = [];
      await expect
        .poll(async () => (codes = await codesSentTo(to)).length, {
          message: `a code e-mailed to ${to}`,
          intervals: [50],
        })
        .toBeGreaterThan(codesRead.get(to) ?? 0);
      codesRead.set(to, codes.length);
      return codes[0];
    },
    /** For what no call can bring about. */
    runSql: (statements: string) => runOn(database.url, statements),
    setProvider: (outcome: 'approve' | 'decline' | 'silent') =>
      api.post('/dev/provider', {outcome}),
    /** No data, no mail and the same time, whatever ran before. */
    reset: async () => {
      await advanceTo(START);
      // It can deadlock with what the last test left under way.
      await expect(() => runOn(database.url, WIPE)).toPass({timeout: 20_000});
      await api.post('/dev/provider', {
        outcome: 'approve',
        refunds: 'done',
        payouts: 'done',
      });
      await api.delete('/dev/mail');
      codesRead.clear();
      log.length = 0;
    },
    stop: async () => {
      await stop();
      await database.drop();
    },
  };
};
