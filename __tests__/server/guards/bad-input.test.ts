import {REFUSED_PIX_KEY} from '../../../dev/server/provider/fake-provider';
import {inspect} from 'node:util';
import {
  BAD_BODIES,
  BAD_HEADERS,
  BAD_PAYLOADS,
  badValuesFor,
  draw,
} from '../../support/walk/bad-input';
import {callsTo, fieldsOf, withoutRepeats} from '../../support/walk/calls';
import {buildGroup} from '../../support/walk/group';
import {crawlForms, openBrowsers} from '../../support/walk/page-forms';
import {isEvent, isRead, openWalkedWorld} from '../../support/walk/routes';
import {replaceAt, valueAt} from '../../support/walk/samples';
import {
  leaksIn,
  OTHER_SECRETS,
  SECRETS,
  wholeOf,
} from '../../support/walk/secrets';
import {passedValidation, send, succeeded} from '../../support/walk/send';
import {takeSnapshot} from '../../support/walk/snapshot';
import {gmWith} from '../payouts/earnings';

const SEED = Number(process.env.SEED ?? 1);

/** Where anyone may add a row of their own about someone else: a request, a pass, a report. */
const OPEN_TO_ALL =
  /^(memberships|swipes|waitlist|blocks|reports|questions|notices)$/;

let world, theirs, ours, operator, snapshot;
const tried = new Map();

const names = (row, ids) => ids.some(id => row.includes(id));

// A block also withdraws the alerts that either side got about the other's tables.
const isOursToChange = ({table, row, isNew}) =>
  OPEN_TO_ALL.test(table) && (isNew || names(row, ours.everyId));

const harmDone = async () =>
  (await snapshot.changes())
    .filter(
      change => names(change.row, theirs.everyId) && !isOursToChange(change),
    )
    .map(({table, row}) => `changed ${table} ${row}`);

/** Makes calls to one route, puts the scene back, and answers what went wrong. */
const faultsOf = async (route, attempts) => {
  const faults = [];
  for (const attempt of attempts) {
    const {actor, call} = attempt;
    const reply = await send(world, actor, call);
    attempt.reply = reply;
    const emails = [theirs.gm.email, theirs.member.email];
    const leaks = actor === operator ? [] : leaksIn(wholeOf(reply), emails);
    if (reply.status >= 500 || leaks.length) {
      const sent = inspect(
        {...call, route: undefined, reply: undefined},
        {
          maxStringLength: 40,
          maxArrayLength: 3,
          depth: 3,
          breakLength: Infinity,
        },
      );
      faults.push(`${reply.status} ${leaks} for ${sent}`);
    }
  }
  const writers = attempts.filter(
    ({reply}) => !isRead(route) && succeeded(reply),
  );
  if (writers.some(({actor}) => actor !== operator)) {
    faults.push(...(await harmDone()));
  }
  if (writers.length) {
    await snapshot.restore();
  }
  return faults.map(fault => `${route.name}: ${fault}`);
};

/** `roundsFor` answers lists of attempts. The scene is put back between lists. */
const walk = async roundsFor => {
  const faults = [];
  for (const [route, valid] of tried) {
    for (const attempts of valid.length ? roundsFor(route, valid) : []) {
      faults.push(...(await faultsOf(route, attempts)));
    }
  }
  return [...faults, ...(await harmDone())];
};

const byEach = (actors, calls) =>
  actors.flatMap(actor => calls.map(call => ({actor, call})));

const reach = ({reply}) =>
  Number(succeeded(reply)) + Number(passedValidation(reply));

/** Tries calls until each field has been in one that succeeded. Those that got furthest come first. */
const findValidCalls = async (route, known) => {
  const actors =
    route.access === 'public' ? [operator] : [ours.gm, ours.member];
  const attempts = [];
  const proven = new Set();
  for (const {actor, call} of byEach(actors, callsTo(route, known))) {
    const fields = ['', ...fieldsOf(call).map(String)];
    if (!fields.every(field => proven.has(field))) {
      const reply = call.reply ?? (await send(world, actor, call));
      attempts.push({actor, call, reply});
      if (succeeded(reply)) {
        fields.forEach(field => proven.add(field));
      }
    }
  }
  if (!isRead(route) && proven.size) {
    await snapshot.restore();
  }
  return attempts.sort((one, other) => reach(other) - reach(one));
};

// The operator's form for a returned payout shows only when there is one.
const returnLastPayout = async () => {
  const gm = await gmWith(world, 5000, {
    pixKeyKind: 'email',
    pixKey: REFUSED_PIX_KEY,
  });
  await gm.delete('/me');
  await world.scheduler.runDue();
};

beforeAll(async () => {
  world = await openWalkedWorld();
  await returnLastPayout();
  theirs = await buildGroup(world, SECRETS);
  ours = await buildGroup(world, OTHER_SECRETS);
  ({operator} = await openBrowsers(world));
  snapshot = await takeSnapshot(world);
  const forms = await crawlForms(world, operator, ours.known, snapshot);

  for (const route of world.routes) {
    tried.set(route, await findValidCalls(route, {...ours.known, forms}));
  }
});
afterAll(() => world.close());

test('a valid call reaches every route and event past its validation, and none fails', () => {
  const statuses = attempts => attempts.map(({reply}) => reply.status);
  const missed = [...tried]
    .filter(
      ([, valid]) =>
        !valid.some(({reply}) => passedValidation(reply)) ||
        statuses(valid).some(status => status >= 500),
    )
    .map(([route, valid]) => `${route.name}: ${statuses(valid)}`);

  expect(missed).toEqual([]);
  expect(world.routes.map(({name}) => name)).toEqual(
    expect.arrayContaining([
      'GET /deck',
      'POST /card/:link',
      'EVENT message.send',
    ]),
  );
});

test(`no bad value in any field breaks a route or touches another user (SEED=${SEED})`, async () => {
  let fieldCount = 0;
  const faults = await walk((_, valid) => {
    const rounds = new Map();
    for (const {actor, call} of valid) {
      for (const path of fieldsOf(call)) {
        if (!rounds.has(path.join())) {
          const values = badValuesFor(
            valueAt(call, path),
            SEED * 10_000 + fieldCount++,
          );
          const calls = values.map(value => replaceAt(call, path, value));
          rounds.set(path.join(), byEach([actor], calls));
        }
      }
    }
    return rounds.values();
  });
  expect(faults).toEqual([]);
  expect(fieldCount).toBeGreaterThan(world.routes.length);
});

test('nor does a broken body, header or event', async () => {
  const changesFor = route => {
    if (isEvent(route)) {
      return BAD_PAYLOADS.map(body => ({body}));
    }
    const changes = [
      ...(isRead(route) ? [] : BAD_BODIES.map(raw => ({raw}))),
      ...BAD_HEADERS.map(headers => ({headers})),
    ];
    // Described calls all pass through the same parser, so each takes only a share.
    const sharesParser = route.endpoint && !tried.get(route)[0].call.raw;
    return sharesParser
      ? draw(changes, isRead(route) ? 1 : 3, SEED + world.routes.indexOf(route))
      : changes;
  };
  const faults = await walk((route, [{actor, call}]) => [
    changesFor(route).map(change => ({actor, call: {...call, ...change}})),
  ]);
  expect(faults).toEqual([]);
});

test("nor does a page's form that is sent as JSON, with objects for text", async () => {
  const faults = await walk((_, valid) =>
    valid
      .filter(({call}) => call.isForm)
      .map(({actor, call}) => {
        const body = {_csrf: actor.csrf, ...call.body};
        const calls = Object.keys(body).map(name => ({
          ...call,
          isForm: false,
          body: {...body, [name]: {toString: 1}},
        }));
        return byEach([actor], calls);
      }),
  );
  expect(faults).toEqual([]);
});

test("another group's ids, alone or among one's own, show and change nothing of theirs", async () => {
  // Their links are left out: whoever holds a card or calendar link may use it.
  const known = {...ours.known, ids: theirs.known.ids};
  const counterparts = id =>
    Object.entries(ours.known.ids).flatMap(([kind, ids]) =>
      ids.includes(id) ? theirs.known.ids[kind][ids.indexOf(id)] : [],
    );
  const withOneOfTheirs = call => {
    const swaps = fieldsOf(call).flatMap(path =>
      counterparts(valueAt(call, path)).map(id => replaceAt(call, path, id)),
    );
    return swaps.length > 1 ? swaps : [];
  };
  const faults = await walk(route => {
    const calls = withoutRepeats([
      ...callsTo(route, known),
      ...callsTo(route, ours.known).flatMap(withOneOfTheirs),
    ]).filter(call =>
      fieldsOf(call).some(path => theirs.everyId.includes(valueAt(call, path))),
    );
    return [byEach([ours.gm, ours.member], calls)];
  });
  expect(faults).toEqual([]);
});

test('the walk does notice a leak and a change', async () => {
  const route = world.routes.find(
    ({name}) => name === 'POST /tables/:id/close',
  );
  const faults = await faultsOf(
    route,
    byEach([theirs.gm], callsTo(route, theirs.known)),
  );

  expect(faults).toContainEqual(expect.stringContaining('200 address'));
  expect(faults).toContainEqual(expect.stringContaining('changed game_tables'));
});
