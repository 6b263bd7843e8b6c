import {CELL_TIMES} from '@vairolar/core/api/finding/demand';
import {indexesOf} from '@vairolar/core/rules/masks';
import {
  DAY_PARTS,
  sessionSlotMask,
  UTC_OFFSETS,
} from '@vairolar/core/rules/slots';
import {addWeeks} from 'date-fns/addWeeks';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {setISODay} from 'date-fns/setISODay';
import {toCalendar} from '~/utils/dates';

export type Start = {date: string; time: string};

export const slotOfStart = ({date, time}: Start) => {
  const firstMinute = {startsAt: parseISO(`${date}T${time}Z`), durationMin: 1};
  return date ? indexesOf(sessionSlotMask(firstMinute, 0))[0] : undefined;
};

/** That slot in the week of the date chosen so far, or the next time that it comes. */
export const startInSlot = (
  slot: number,
  chosenDate: string,
  now: number,
  times = CELL_TIMES,
): Start => {
  // Whatever the table's zone, no clock in Brazil is ahead of this one.
  const present = toCalendar(now, Math.max(...UTC_OFFSETS));
  const week = parseISO(chosenDate > present.date ? chosenDate : present.date);
  const day = setISODay(week, Math.floor(slot / DAY_PARTS.length) + 1);
  const time = times[slot % DAY_PARTS.length]!;
  const dateAfter = (weeks: number) =>
    lightFormat(addWeeks(day, weeks), 'yyyy-MM-dd');
  const isOver = dateAfter(0) + time <= present.date + present.time;
  return {date: dateAfter(isOver ? 1 : 0), time};
};
