import {addMonths} from 'date-fns/addMonths';
import {addWeeks} from 'date-fns/addWeeks';
import {isSameMonth} from 'date-fns/isSameMonth';
import {lightFormat} from 'date-fns/lightFormat';
import {nextDay} from 'date-fns/nextDay';
import {parseISO} from 'date-fns/parseISO';
import {setDate} from 'date-fns/setDate';
import type {Day} from 'date-fns';

export const REPEATS = ['none', 'weekly', 'fortnightly', 'monthly'] as const;
type Repeat = (typeof REPEATS)[number];

/** "Second Saturday" stays the second Saturday; a fifth becomes the month's last. */
const sameWeekdayMonthsLater = (first: Date, months: number) => {
  const month = addMonths(first, months);
  const firstOfItsKind = nextDay(setDate(month, 0), first.getDay() as Day);
  const date = addWeeks(firstOfItsKind, Math.floor((first.getDate() - 1) / 7));
  return isSameMonth(date, month) ? date : addWeeks(date, -1);
};

const NTH_DATE: Record<Repeat, (first: Date, index: number) => Date> = {
  none: first => first,
  weekly: (first, index) => addWeeks(first, index),
  fortnightly: (first, index) => addWeeks(first, 2 * index),
  monthly: sameWeekdayMonthsLater,
};

type Recurrence = {firstDate: string; repeat: Repeat; count: number};

/** Calendar dates, as `2027-01-15`. No zone is involved until a time is put on them. */
export const datesOf = ({firstDate, repeat, count}: Recurrence) =>
  Array.from({length: repeat === 'none' ? 1 : count}, (_, index) =>
    lightFormat(NTH_DATE[repeat](parseISO(firstDate), index), 'yyyy-MM-dd'),
  );
