import {maskOf} from './masks';

/** A week has 21 slots: day × 3 + part, with Monday as day 0. */
export const DAY_PARTS = ['morning', 'afternoon', 'evening'] as const;
export const SLOT_COUNT = 21;

/** Brazil's four offsets from UTC, in minutes. An online table has a slot mask for each. */
export const UTC_OFFSETS = [-120, -180, -240, -300] as const;

const DAY = 1440;
// A playing day runs from 06:00 to 06:00, so the small hours belong to the evening before.
const DAY_START = 360;
const PART_SPANS = [
  [0, 360],
  [360, 720],
  [720, DAY],
] as const;
// 1 January 1970 was a Thursday.
const EPOCH_WEEKDAY = 3;
const WINDOW_MS = 28 * DAY * 60_000;

type Timed = {startsAt: Date; durationMin: number};

/** Each slot that a session overlaps by an hour or more, and always the one it overlaps most. */
export const sessionSlotMask = (session: Timed, utcOffsetMin: number) => {
  const from = session.startsAt.getTime() / 60_000 + utcOffsetMin - DAY_START;
  const to = from + session.durationMin;
  const firstDay = Math.floor(from / DAY);
  const overlaps = [firstDay, firstDay + 1].flatMap(day =>
    PART_SPANS.map(([start, end], part) => ({
      slot: ((day + EPOCH_WEEKDAY) % 7) * 3 + part,
      minutes:
        Math.min(to, day * DAY + end) - Math.max(from, day * DAY + start),
    })),
  );
  const most = overlaps.reduce((a, b) => (b.minutes > a.minutes ? b : a));
  return maskOf(
    overlaps
      .filter(overlap => overlap === most || overlap.minutes >= 60)
      .map(overlap => overlap.slot),
  );
};

/** The slots of the sessions in the 28 days from the first. Takes them in order. */
export const tableSlotMask = (
  sessionsToCome: Timed[],
  utcOffsetMin: number,
) => {
  const until = (sessionsToCome[0]?.startsAt.getTime() ?? 0) + WINDOW_MS;
  return sessionsToCome
    .filter(session => session.startsAt.getTime() < until)
    .reduce(
      (mask, session) => mask | sessionSlotMask(session, utcOffsetMin),
      0,
    );
};

export const slotMaskOf = (availability: boolean[]) =>
  maskOf(availability.flatMap((free, slot) => (free ? [slot] : [])));

export const availabilityOf = (mask: number) =>
  Array.from({length: SLOT_COUNT}, (_, slot) => Boolean(mask & (1 << slot)));
