import fc from 'fast-check';
import {indexesOf} from '@vairolar/core/rules/masks';
import {
  availabilityOf,
  sessionSlotMask,
  slotMaskOf,
  tableSlotMask,
  UTC_OFFSETS,
} from '@vairolar/core/rules/slots';

const SAO_PAULO = -180;
const RIO_BRANCO = -300;

const SLOT_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].flatMap(
  day => ['morning', 'afternoon', 'evening'].map(part => `${day} ${part}`),
);
const named = mask => indexesOf(mask).map(slot => SLOT_NAMES[slot]);

const inSaoPaulo = (wallClock, durationMin = 240) => ({
  startsAt: new Date(`${wallClock}-03:00`),
  durationMin,
});

const slotAt = wallClock => {
  const hour = wallClock.getUTCHours();
  const today = (wallClock.getUTCDay() + 6) % 7;
  if (hour < 6) {
    return ((today + 6) % 7) * 3 + 2;
  }
  return today * 3 + Math.floor(hour / 6) - 1;
};

const slotsMinuteByMinute = ({startsAt, durationMin}, offset) => {
  const minutes = new Map();
  for (let minute = 0; minute < durationMin; minute++) {
    const slot = slotAt(
      new Date(startsAt.getTime() + (offset + minute) * 60_000),
    );
    minutes.set(slot, (minutes.get(slot) ?? 0) + 1);
  }
  const touched = [...minutes.keys()];
  const most = touched.find(
    slot => minutes.get(slot) === Math.max(...minutes.values()),
  );
  return touched
    .filter(slot => slot === most || minutes.get(slot) >= 60)
    .sort((a, b) => a - b);
};

describe("a session's slots", () => {
  test.each([
    ['2027-01-15T19:00', 240, ['Fri evening']],
    ['2027-01-16T00:30', 180, ['Fri evening']],
    ['2027-01-18T02:00', 120, ['Sun evening']],
    ['2027-01-18T05:00', 120, ['Mon morning', 'Sun evening']],
    ['2027-01-16T14:00', 299, ['Sat afternoon']],
    ['2027-01-16T14:00', 300, ['Sat afternoon', 'Sat evening']],
    ['2027-01-16T11:50', 30, ['Sat afternoon']],
    ['2027-01-16T11:30', 60, ['Sat morning']],
    ['2027-01-16T09:00', 720, ['Sat morning', 'Sat afternoon', 'Sat evening']],
  ])('%s for %i minutes is %j', (start, durationMin, slots) => {
    expect(
      named(sessionSlotMask(inSaoPaulo(start, durationMin), SAO_PAULO)),
    ).toEqual(slots);
  });

  test('19:00 in São Paulo begins in the afternoon in Rio Branco', () => {
    expect(
      named(sessionSlotMask(inSaoPaulo('2027-01-15T19:00'), RIO_BRANCO)),
    ).toEqual(['Fri afternoon', 'Fri evening']);
  });

  // Half-hour steps land on the edges of slots, which single minutes seldom do.
  test.each([1, 30])(
    'agree with counting each minute, in steps of %i',
    step => {
      const sessions = fc.record({
        startsAt: fc
          .nat(1_500_000 / step)
          .map(steps => new Date(Date.UTC(2027, 0, 1, 0, steps * step))),
        durationMin: fc
          .integer({min: 30 / step, max: 720 / step})
          .map(steps => steps * step),
      });
      fc.assert(
        fc.property(
          sessions,
          fc.constantFrom(...UTC_OFFSETS),
          (session, offset) => {
            expect(indexesOf(sessionSlotMask(session, offset))).toEqual(
              slotsMinuteByMinute(session, offset),
            );
          },
        ),
        {seed: 20, numRuns: 1000},
      );
    },
  );
});

describe("a table's slots", () => {
  test.each([SAO_PAULO, RIO_BRANCO])(
    'Fridays at 22:00 in São Paulo, Saturdays in UTC, are Friday evenings at offset %i',
    offset => {
      const fridays = ['01-16', '01-23', '01-30', '02-06'].map(day => ({
        startsAt: new Date(`2027-${day}T01:00Z`),
        durationMin: 240,
      }));
      expect(fridays[0]).toEqual(inSaoPaulo('2027-01-15T22:00'));
      expect(named(tableSlotMask(fridays, offset))).toEqual(['Fri evening']);
    },
  );

  test('come from the 28 days that begin with the next session', () => {
    const sessions = [
      '2027-01-15T19:00',
      '2027-02-12T08:00',
      '2027-02-13T08:00',
    ].map(start => inSaoPaulo(start));
    expect(named(tableSlotMask(sessions, SAO_PAULO))).toEqual([
      'Fri morning',
      'Fri evening',
    ]);
  });

  test('are none when no session is to come', () => {
    expect(tableSlotMask([], SAO_PAULO)).toBe(0);
  });
});

test('any availability grid survives being stored as a mask', () => {
  fc.assert(
    fc.property(
      fc.array(fc.boolean(), {minLength: 21, maxLength: 21}),
      grid => {
        expect(availabilityOf(slotMaskOf(grid))).toEqual(grid);
      },
    ),
    {seed: 20},
  );
});
