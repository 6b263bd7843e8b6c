import {tableForm} from '../server/forms';
import {HOUR} from '../server/world';
import {dateIn, say} from './group';
import {listen} from './send';

export const OUTSIDERS = [
  'stranger',
  'pending',
  'declined',
  'lapsed',
  'left',
  'waiting',
  'removed',
  'blocked',
];

/** Brings one person into each standing at both paid tables. Their sockets are open throughout. */
export const addOutsiders = async (world, {gm, home, online}) => {
  const people = {};
  for (const standing of OUTSIDERS) {
    people[standing] = {
      ...(await world.signUp()),
      memberships: [],
      payments: [],
    };
    await listen(world, people[standing]);
  }
  const atBoth = step => Promise.all([home, online].map(step));
  const ask = async (person, table) => {
    const {id} = await person.post('/memberships', {tableId: table.id});
    person.memberships.push(id);
    return `/memberships/${id}`;
  };
  const join = async (person, table) => {
    const membership = await ask(person, table);
    await gm.post(`${membership}/accept`);
    person.payments.push((await world.pay(person, table.sessions[1])).id);
    await say(world, person, table, 'Cheguei!');
    return membership;
  };
  const {pending, declined, lapsed, left, waiting, removed, blocked} = people;

  await atBoth(async table => gm.post(`${await ask(lapsed, table)}/accept`));
  await world.advance(25 * HOUR);
  await atBoth(async table => {
    await left.post(`${await join(left, table)}/leave`);
    await gm.post(`${await join(removed, table)}/remove`);
    await gm.post(`${await ask(declined, table)}/decline`);
    await join(blocked, table);
  });
  await gm.put(`/me/blocks/${blocked.id}`);
  const lastSeated = await world.signUp();
  await atBoth(async table => {
    await ask(pending, table);
    await world.seat(gm, table, lastSeated);
    await world.pay(lastSeated, table.sessions[1]);
    await waiting.put(`/tables/${table.id}/waitlist`);
  });
  return people;
};

/** All that makes the server speak of a table: a new address, chat, a move and the reminders. */
export const playOn = async (world, {gm, home, online, secrets}) => {
  const place = {...secrets.place, address: `${secrets.place.address}, fundos`};
  const linkNote = `${secrets.linkNote}/2`;
  let moved;
  for (const [table, changes] of [
    [home, {place}],
    [online, {linkNote}],
  ]) {
    const {seats, priceCents} = table;
    await gm.put(
      `/tables/${table.id}`,
      tableForm({seats, priceCents, ...changes}),
    );
    await say(world, gm, table, JSON.stringify(changes));
    moved = await gm.post(`/sessions/${table.sessions[1].id}/move`, {
      date: dateIn(world, 2),
      time: '12:00',
    });
  }
  await world.goTo(moved.startsAt, -24 * HOUR);
  await world.goTo(moved.startsAt, -HOUR);
};
