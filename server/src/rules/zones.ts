import {TZDate, tz, tzOffset} from '@date-fns/tz';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {UTC_OFFSETS} from '@vairolar/core/rules/slots';

/** The instant of a wall-clock date and time in a zone. */
export const instantAt = (date: string, time: string, timeZone: string) =>
  new Date(parseISO(`${date}T${time}`, {in: tz(timeZone)}).getTime());

/** The calendar date, as `2027-01-15`, on which an instant falls in a zone. */
export const dateIn = (instant: Date, timeZone: string) =>
  lightFormat(new TZDate(instant, timeZone), 'yyyy-MM-dd');

const HOUR_MS = 3_600_000;
const MAX_KNOWN_OFFSETS = 50_000;
const knownOffsets = new Map<string, number>();

/** In minutes. Intl is slow to say, and Brazil's clocks change only on the hour. */
export const utcOffsetAt = (timeZone: string, at: Date) => {
  const key = timeZone + Math.floor(at.getTime() / HOUR_MS);
  const offset = knownOffsets.get(key) ?? tzOffset(timeZone, at);
  if (knownOffsets.size >= MAX_KNOWN_OFFSETS) {
    knownOffsets.clear();
  }
  knownOffsets.set(key, offset);
  return offset;
};

/** Which of a table's four slot masks someone in this zone is matched on. */
export const offsetIndexOf = (timeZone: string, now: Date) =>
  Math.max(
    0,
    (UTC_OFFSETS as readonly number[]).indexOf(utcOffsetAt(timeZone, now)),
  );

type Zoned = {timeZone: string};

/** Online tables are shown in the viewer's zone, in-person tables in their own. */
export const shownZone = (table: Zoned & {format: string}, viewer: Zoned) =>
  table.format === 'online' ? viewer.timeZone : table.timeZone;

export const shownOffsets = (
  table: Zoned & {format: string},
  viewer: Zoned,
  at: Date,
) => ({
  utcOffsetMin: utcOffsetAt(shownZone(table, viewer), at),
  tableUtcOffsetMin: utcOffsetAt(table.timeZone, at),
});
