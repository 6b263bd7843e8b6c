import type {Session} from '@vairolar/core/api/tables/sessions';
import type {TableDetail} from '@vairolar/core/api/tables/tables';
import type {Schedule} from '@vairolar/core/fields/calendar';
import {datesOf} from '@vairolar/core/rules/recurrence';
import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {toCalendar} from '~/utils/dates';

const USUAL: Schedule = {
  firstDate: '',
  time: '19:00',
  durationMin: 180,
  repeat: 'weekly',
  count: 4,
};
const REPEATS_SEARCHED = 53;

/** A session's date and time in its table's zone, which is the one that forms use. */
export const wallClockOf = ({startsAt, tableUtcOffsetMin}: Session) =>
  toCalendar(startsAt, tableUtcOffsetMin);

export const lastSessionOf = ({sessions}: TableDetail) =>
  sessions.filter(({status}) => status !== 'cancelled').at(-1);

/** A table's usual time, length and rhythm, with the day still to choose. */
export const scheduleLike = (table: TableDetail | undefined): Schedule => {
  const last = table && (lastSessionOf(table) ?? table.sessions.at(-1));
  return last
    ? {
        ...USUAL,
        time: wallClockOf(last).time,
        durationMin: last.durationMin,
        repeat: table.repeat,
      }
    : USUAL;
};

/** Carries a campaign on from its last session, past any dates that have gone by. */
export const scheduleAfter = (table: TableDetail, now: number): Schedule => {
  const last = lastSessionOf(table);
  const today = toCalendar(now, table.tableUtcOffsetMin).date;
  const next =
    last &&
    datesOf({
      firstDate: wallClockOf(last).date,
      repeat: table.repeat,
      count: REPEATS_SEARCHED,
    })
      .slice(1)
      .find(date => date > today);
  return {...scheduleLike(table), firstDate: next ?? ''};
};

/** Where sessions land when `first` moves to `date` and the others go as many days with it. */
export const shiftedDates = (
  first: Session,
  others: Session[],
  date: string,
) => {
  const dayOf = (session: Session) => parseISO(wallClockOf(session).date);
  const days = differenceInCalendarDays(parseISO(date), dayOf(first));
  return [first, ...others].map(session =>
    lightFormat(addDays(dayOf(session), days), 'yyyy-MM-dd'),
  );
};
