import {callsTo, withoutRepeats} from '../../support/walk/calls';
import {buildGroup, calendarSignatureOf, say} from '../../support/walk/group';
import {addOutsiders, OUTSIDERS, playOn} from '../../support/walk/outsiders';
import {crawlForms, openBrowsers} from '../../support/walk/page-forms';
import {isRead, openWalkedWorld} from '../../support/walk/routes';
import {leaksIn, SECRETS, wholeOf} from '../../support/walk/secrets';
import {listen, send, succeeded} from '../../support/walk/send';
import {takeSnapshot} from '../../support/walk/snapshot';

let world, group, people, guest, forms, snapshot;

// An acknowledgement arrives after all that was sent to that socket before it.
const catchUp = person => say(world, person, group.home, '');

beforeAll(async () => {
  world = await openWalkedWorld();
  group = await buildGroup(world, SECRETS);
  await listen(world, group.member);
  people = {...(await addOutsiders(world, group)), member: group.member};
  await playOn(world, group);
  await Promise.all(Object.values(people).map(catchUp));

  const browsers = await openBrowsers(world);
  guest = browsers.guest;
  snapshot = await takeSnapshot(world);
  forms = await crawlForms(world, browsers.operator, group.known, snapshot);
});
afterAll(() => world.close());

const knownTo = async ({id, memberships = [], payments = [], ...person}) => {
  const {ids, params} = group.known;
  return {
    forms,
    params: id
      ? {...params, signature: [await calendarSignatureOf(person)]}
      : params,
    ids: {
      ...ids,
      users: ids.users.concat(id ?? []),
      memberships: ids.memberships.concat(memberships),
      payments: ids.payments.concat(payments),
    },
  };
};

/** Calls every route as one person, and answers each leak as "where: what". */
const leaksTo = async person => {
  const known = await knownTo(person);
  const actor = Object.assign(person, guest);
  const seen = [];
  for (const route of world.routes) {
    if (person.token) {
      await listen(world, actor);
    }
    const replies = await Promise.all(
      withoutRepeats(callsTo(route, known)).map(call =>
        send(world, actor, call),
      ),
    );
    seen.push(...replies.map(reply => [route.name, wholeOf(reply)]));
    if (!isRead(route) && replies.some(succeeded)) {
      await snapshot.restore();
    }
  }
  seen.push(
    ['socket', JSON.stringify(actor.heard ?? [])],
    ['mail', JSON.stringify(world.mailTo(person.email))],
  );
  const othersEmails = [group.gm, ...Object.values(people)]
    .map(({email}) => email)
    .filter(email => email !== person.email);
  return seen.flatMap(([where, text]) =>
    leaksIn(text, othersEmails).map(what => `${where}: ${what}`),
  );
};

test('each outsider stands where their name says, and was being told things', async () => {
  const standings = {};
  for (const name of OUTSIDERS) {
    const {rows} = await world.store.query(
      `select coalesce(reason::text, status::text) as standing from memberships where user_id = $1
       union select 'waiting' from waitlist where user_id = $1
       union select 'blocked' from blocks where blocked_id = $1 order by 1`,
      [people[name].id],
    );
    standings[name] = rows.map(({standing}) => standing).join();
  }
  expect(standings).toEqual({
    ...Object.fromEntries(OUTSIDERS.map(name => [name, name])),
    stranger: '',
    pending: 'requested',
    blocked: 'blocked,removed',
  });
  expect(people.removed.heard.map(([name]) => name)).toEqual(
    expect.arrayContaining(['message.new', 'notice.new', 'seat.ended']),
  );
  expect(world.mailTo(people.removed.email).length).toBeGreaterThan(1);
});

test('no route shows a guest an address, position, link note, e-mail or payout key', async () => {
  expect(await leaksTo({})).toEqual([]);
});

test.each(OUTSIDERS)(
  'nor does any route, socket event, mail or calendar show them to: %s',
  async standing => {
    expect(await leaksTo(people[standing])).toEqual([]);
  },
);

test("the same walk finds the place as a member, but nobody's e-mail or payout key", async () => {
  const found = await leaksTo(people.member);
  expect(found).toEqual(
    expect.arrayContaining([
      'GET /tables/:id: address',
      'GET /tables/:id: position',
      'GET /tables/:id: linkNote',
      'GET /agenda: address',
      'GET /tables/:id/messages: message',
      'socket: address',
    ]),
  );
  expect(
    found.filter(leak => /: (email|pixKey|usdtAddress)$/.test(leak)),
  ).toEqual([]);
});

test('nothing that a stranger reads depends on where the home is, only on its pin', async () => {
  const reads = world.routes
    .filter(isRead)
    .flatMap(route => callsTo(route, group.known));
  const readAll = () =>
    Promise.all(
      reads.map(async call => {
        const {text} = await send(world, people.stranger, call);
        return [
          call.route.name,
          text.replace(/name="_csrf" value="[^"]+"/g, ''),
        ];
      }),
    );
  const before = await readAll();
  await world.store.query(
    `update table_secrets set lat = lat + 0.02, lng = lng + 0.02, address = reverse(address);
     update pins set lat = lat + 0.02, lng = lng + 0.02`,
  );
  const after = await readAll();
  await snapshot.restore();

  expect(after).toEqual(before);
  expect(before).toContainEqual([
    'GET /tables/map',
    expect.stringContaining(SECRETS.place.district),
  ]);
});
