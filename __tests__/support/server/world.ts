import {randomUUID} from 'node:crypto';
import {createScratchDatabase} from '../../../dev/server/database';
import {devSettings} from '../../../dev/server/dev-settings';
import {openDevStore} from '../../../dev/server/dev-store';
import {buildStandInServer} from '../../../dev/server/stand-in-server';
import {clientOf} from './client';
import {emptyDatabase} from './empty-database';
import {profileForm, tableForm} from './forms';
import {makeTriggersPausable} from './triggers';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const OLGA = 'olga@example.com';
export const OTTO = 'otto@example.com';

/** Friday 8 January 2027, 09:00 in São Paulo. */
const START = '2027-01-08T12:00:00Z';

/**
 * The real server on a database of its own, with a clock that stands still, a
 * mailbox, and a provider that does nothing until told. Sweeps run only when asked.
 */
export const openWorld = async ({
  env = {},
  handed = {},
  beforeReady = _app => {},
} = {}) => {
  const database = await createScratchDatabase(
    process.env.TEMPLATE_DATABASE_URL,
  );
  const store = await openDevStore(database.url);
  await makeTriggersPausable(store);
  let time = Date.parse(START);
  const clock = {
    now: () => new Date(time),
    set: to => (time = new Date(to).getTime()),
  };
  const letters = [];
  const mail = {send: async letter => letters.push(letter) && 'sent'};
  const settings = devSettings({
    DATABASE_URL: database.url,
    LOG_LEVEL: 'error',
    OPERATOR_EMAILS: `${OLGA},${OTTO}`,
    ...env,
  });
  const server = buildStandInServer({settings, clock, mail, ...handed}, store);
  const {app, ctx, provider, scheduler} = server;
  provider.behaviour.charges = 'silent';
  beforeReady(app);
  await app.ready();

  const guest = clientOf(app);
  const mailTo = email => letters.filter(letter => letter.to === email);
  const codeFor = email =>
    mailTo(email)
      .findLast(({subject}) => /^\d{6} /.test(subject))
      .subject.slice(0, 6);

  const signIn = async (
    email = `${randomUUID()}@example.com`,
    language = 'en',
  ) => {
    const visitor = clientOf(app, undefined, language);
    await visitor.post('/auth/code', {email});
    const {token, user} = await visitor.post('/auth/verify', {
      email,
      code: codeFor(email),
    });
    const client = clientOf(app, token, language);
    const notices = async (kind?) =>
      (await client.get('/notices')).items.filter(
        notice => !kind || notice.kind === kind,
      );
    return {...client, id: user.id, email, notices};
  };

  const signUp = async ({
    email,
    language,
    isFounder = false,
    ...profile
  } = {}) => {
    const user = await signIn(email, language);
    await user.put('/me', profileForm(profile));
    await ctx.db
      .updateTable('users')
      .set({isFounder})
      .where('id', '=', user.id)
      .execute();
    return user;
  };

  /** Sets the clock to an instant, plus `ms`, and runs everything that is due. */
  const goTo = (instant, ms = 0) => {
    clock.set(new Date(instant).getTime() + ms);
    return scheduler.runDue();
  };

  /** The payer's money reaches the provider, which sends its webhook. */
  const arrive = async ({providerRef}, amountCents?) => {
    const endToEndId = await provider.bank.pay(providerRef, amountCents);
    await server.sendWebhook(providerRef);
    return endToEndId;
  };

  return {
    ...server,
    ...{db: ctx.db, store, settings, clock, mail, letters, guest},
    ...{mailTo, codeFor, signIn, signUp, goTo, arrive},
    advance: ms => goTo(clock.now(), ms),
    openTable: (gm, changes?) => gm.post('/tables', tableForm(changes)),
    /** Request and acceptance. Answers the membership. */
    seat: async (gm, table, player) => {
      const request = await player.post('/memberships', {tableId: table.id});
      return gm.post(`/memberships/${request.id}/accept`);
    },
    /** A PIX from start to finish. Answers the payment. */
    pay: async (player, session) => {
      const payment = await player.post('/payments', {
        sessionId: session.id,
        method: 'pix',
      });
      await arrive(payment);
      return player.get(`/payments/${payment.id}`);
    },
    reset: async () => {
      await emptyDatabase(store);
      clock.set(START);
      letters.length = 0;
      Object.assign(provider.behaviour, {
        charges: 'silent',
        refunds: 'done',
        payouts: 'done',
      });
    },
    close: async () => {
      await app.close();
      await store.end();
      await database.drop();
    },
  };
};

let usualWorld;
let holders = 0;

/** Opening and warming up a world costs more than most files' tests, so it stays open while anyone holds it. */
export const holdUsualWorld = () => {
  beforeAll(async () => {
    if (holders++ === 0) {
      usualWorld = await openWorld();
    }
  });
  afterAll(async () => {
    if (--holders === 0) {
      await usualWorld.close();
    }
  });
};

/**
 * A world that is emptied between tests, with spies on its parts restored. Given options,
 * even empty ones, it is the file's own, and the file may alter its tables.
 */
export const worldPerTest = (options?) => {
  const world = {} as Awaited<ReturnType<typeof openWorld>>;
  if (options) {
    afterAll(() => world.close());
  } else {
    holdUsualWorld();
  }
  beforeAll(async () => {
    Object.assign(world, options ? await openWorld(options) : usualWorld);
  });
  afterEach(() => {
    jest.restoreAllMocks();
    return world.reset();
  });
  return world;
};
