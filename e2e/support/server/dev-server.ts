import {expect} from '@playwright/test';
import {launchServer} from '../../../dev/launch-server';
import {createScratchDatabase, runOn} from '../../../dev/server/database';
import {apiClient} from './api';

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
type Mail = {subject: string; text: string};

const MINUTE_MS = 60_000;

/** The real dev server, on a free port and a database of its own. */
export const startDevServer = async ({demoData}: {demoData: boolean}) => {
  const database = await createScratchDatabase();
  const log: string[] = [];
  const {url, stop} = await launchServer(
    {DATABASE_URL: database.url, PORT: '0', DEMO_DATA: demoData ? 'on' : 'off'},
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

  /** Newest first. */
  const mail = async (to: string): Promise<Mail[]> =>
    (await api.get('/dev/mail', {to})).items;

  const codesSentTo = async (to: string) =>
    (await mail(to)).flatMap(
      ({text}) => /(?<![\w-])\d{6}(?![\w-])/.exec(text) ?? [],
    );
  const codesRead = new Map<string, number>();

  return {
    url,
    api,
    log,
    now,
    advanceClock,
    mail,
    advanceTo: async (
      instant: string | Date,
      {hours = 0, minutes = 0} = {},
    ) => {
      const gapMs = new Date(instant).getTime() - (await now()).getTime();
      return advanceClock({
        hours,
        minutes: Math.ceil(gapMs / MINUTE_MS) + minutes,
      });
    },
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
    /** So that moving the clock does not play out the sessions of every earlier test. */
    putTablesToSleep: () =>
      runOn(
        database.url,
        'update game_tables set wake_at = null where wake_at is not null',
      ),
    setProvider: (outcome: 'approve' | 'decline' | 'silent') =>
      api.post('/dev/provider', {outcome}),
    stop: async () => {
      await stop();
      await database.drop();
    },
  };
};
