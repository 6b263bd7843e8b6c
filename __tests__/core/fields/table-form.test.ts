import {newTableForm, tableForm} from '@vairolar/core/api/tables/table-form';
import {cleaned, problemsOf} from './checking';

const schedule = {
  firstDate: '2027-01-15',
  time: '19:00',
  durationMin: 240,
  repeat: 'weekly',
  count: 4,
};
const place = {
  address: 'Sítio Exemplo, s/n',
  cityId: '3550308',
  lat: -23.55,
  lng: -46.63,
};

const formWith = changes => ({
  title: 'A Torre Afundada',
  systemId: 'tormenta20',
  styles: ['combat'],
  seats: 4,
  priceCents: 5000,
  format: 'online',
  linkNote: 'Discord da mesa',
  schedule,
  ...changes,
});

const expectOnlyProblem = (changes, path, cause) =>
  expect(problemsOf(newTableForm, formWith(changes))).toEqual({
    [path]: expect.stringMatching(cause),
  });

test.each(['<b>Mesa</b> & "100%" _', '=1+1 na taverna'])(
  'the title %s stays as typed',
  title => {
    expect(cleaned(newTableForm, formWith({title})).title).toBe(title);
  },
);

test.each([
  ['title', /at least 3/, 'Orc', 'Oi'],
  ['title', /at most 60/, '🎲'.repeat(60), '🎲'.repeat(61)],
  ['description', /at most 1000/, 'ã'.repeat(1000), 'ã'.repeat(1001)],
  ['linkNote', /at most 500/, 'a'.repeat(500), 'a'.repeat(501)],
  ['linkNote', /empty/, '?', ' '],
  ['seats', /from 1 to/, 1, 0],
  ['seats', /to 10/, 10, 11],
  ['seats', /whole number/, 3, 3.5],
  ['priceCents', /below zero/, 0, -1],
  ['priceCents', /above R\$2,000/, 200_000, 200_001],
  ['minPlayers', /more than the seats/, 4, 5],
  ['styles', /at least one style/, ['roleplay'], []],
  ['systemId', /Choose a system/, 'gurps', ''],
  ['format', /not valid/, 'online', 'hybrid'],
])('%s has a limit: %s', (field, cause, within, beyond) => {
  expect(cleaned(newTableForm, formWith({[field]: within}))[field]).toEqual(
    within,
  );
  expectOnlyProblem({[field]: beyond}, field, cause);
});

test.each([
  ['firstDate', '2028-02-29', '2027-02-29', /valid date/],
  ['firstDate', '2027-01-15', '15/01/2027', /valid date/],
  ['time', '23:59', '24:00', /like 19:00/],
  ['durationMin', 30, 29, /30 to 720/],
  ['durationMin', 720, 721, /30 to 720/],
  ['count', 1, 0, /1 to 52/],
  ['count', 52, 53, /1 to 52/],
  ['repeat', 'monthly', 'daily', /not valid/],
])("the schedule's %s may be %j but not %j", (field, within, beyond, cause) => {
  const changed = value => ({schedule: {...schedule, [field]: value}});
  expect(cleaned(newTableForm, formWith(changed(within)))).toMatchObject(
    changed(within),
  );
  expectOnlyProblem(changed(beyond), `schedule.${field}`, cause);
});

test('an in-person table needs a place, but no district', () => {
  expectOnlyProblem({format: 'in_person'}, 'place', /Fill in/);
  expectOnlyProblem(
    {format: 'in_person', place: {...place, cityId: ''}},
    'place.cityId',
    /Choose a city/,
  );
  expect(
    cleaned(newTableForm, formWith({format: 'in_person', place})).place,
  ).toEqual(place);
});

test('switching format leaves the address or the link behind', () => {
  expect(cleaned(tableForm, formWith({place}))).not.toHaveProperty('place');
  expect(
    cleaned(tableForm, formWith({format: 'in_person', place})),
  ).not.toHaveProperty('linkNote');
});

test('a style or a safety tool sent twice counts once', () => {
  const form = formWith({
    styles: ['combat', 'combat'],
    safetyTools: ['x_card', 'x_card'],
  });
  expect(cleaned(tableForm, form)).toMatchObject({
    styles: ['combat'],
    safetyTools: ['x_card'],
  });
});

test('only a new table needs a schedule', () => {
  expectOnlyProblem({schedule: undefined}, 'schedule', /Fill in/);
  expect(problemsOf(tableForm, formWith({schedule: undefined}))).toEqual({});
});
