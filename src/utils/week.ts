import {DAY_PARTS} from '@vairolar/core/rules/slots';
import {t} from 'i18next';

export const WEEKDAYS = [
  'mon',
  'tue',
  'wed',
  'thu',
  'fri',
  'sat',
  'sun',
] as const;

/** Monday is day 0. */
export const weekdayName = (day: number, length: 'long' | 'short' = 'long') =>
  t(`weekdays.${length}.${WEEKDAYS[day] ?? 'mon'}`);

export const slotName = (slot: number, length: 'long' | 'short' = 'long') =>
  t(`slotNames.${DAY_PARTS[slot % DAY_PARTS.length] ?? 'morning'}`, {
    day: weekdayName(Math.floor(slot / DAY_PARTS.length), length),
  });
