import {execFileSync} from 'node:child_process';
import fc from 'fast-check';
import {datesOf, REPEATS} from '@vairolar/core/rules/recurrence';

const utcDay = (year, month, day) => new Date(Date.UTC(year, month, day));
const written = date => date.toISOString().slice(0, 10);

const weekdaysOfMonth = (year, month, weekday) =>
  Array.from({length: 31}, (_, index) => utcDay(year, month, index + 1))
    .filter(
      date => date.getUTCMonth() === month % 12 && date.getUTCDay() === weekday,
    )
    .map(written);

const readOffACalendar = ({firstDate, repeat, count}) => {
  const [year, month, day] = firstDate.split('-').map(Number);
  const weekday = new Date(firstDate).getUTCDay();
  const nth = weekdaysOfMonth(year, month - 1, weekday).indexOf(firstDate);
  return Array.from({length: repeat === 'none' ? 1 : count}, (_, index) => {
    if (repeat === 'monthly') {
      const days = weekdaysOfMonth(year, month - 1 + index, weekday);
      return days[nth] ?? days.at(-1);
    }
    return written(
      utcDay(year, month - 1, day + index * (repeat === 'weekly' ? 7 : 14)),
    );
  });
};

test.each([
  ['Fridays', 'weekly', ['2027-01-15', '2027-01-22', '2027-01-29']],
  ['over the new year', 'fortnightly', ['2027-12-25', '2028-01-08']],
  ['over a leap day', 'weekly', ['2028-02-22', '2028-02-29', '2028-03-07']],
  ['second Saturdays', 'monthly', ['2027-01-09', '2027-02-13', '2027-03-13']],
  ['on the 1st', 'monthly', ['2027-02-01', '2027-03-01', '2027-04-05']],
  [
    'fourth Saturdays, though a fifth follows',
    'monthly',
    ['2027-04-24', '2027-05-22'],
  ],
  [
    'fifth Saturdays, or else the last',
    'monthly',
    ['2027-01-30', '2027-02-27', '2027-03-27', '2027-04-24', '2027-05-29'],
  ],
])('repeats %s, %s', (_, repeat, dates) => {
  expect(datesOf({firstDate: dates[0], repeat, count: dates.length})).toEqual(
    dates,
  );
});

test('a one-shot has one date, whatever the count', () => {
  expect(datesOf({firstDate: '2027-01-15', repeat: 'none', count: 8})).toEqual([
    '2027-01-15',
  ]);
});

const recurrences = [
  ...fc.sample(
    fc.record({
      firstDate: fc.nat(3650).map(days => written(utcDay(2027, 0, 1 + days))),
      repeat: fc.constantFrom(...REPEATS),
      count: fc.integer({min: 1, max: 52}),
    }),
    {seed: 20, numRuns: 300},
  ),
  // A day with no midnight in Santiago, a fifth Sunday on the 31st, and a leap day.
  ...['2027-09-05', '2027-01-31', '2028-02-29'].flatMap(firstDate =>
    REPEATS.map(repeat => ({firstDate, repeat, count: 52})),
  ),
];

test.each(['UTC', 'America/Sao_Paulo', 'America/Santiago', 'Pacific/Auckland'])(
  'a machine set to %s gives the dates on the calendar',
  timeZone => {
    const printed = execFileSync(
      process.execPath,
      ['--import', 'tsx', require.resolve('./print-dates')],
      {
        env: {...process.env, TZ: timeZone},
        input: JSON.stringify(recurrences),
        encoding: 'utf8',
      },
    );
    expect(JSON.parse(printed)).toEqual({
      timeZone,
      dates: recurrences.map(readOffACalendar),
    });
  },
);
