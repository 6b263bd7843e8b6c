import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import * as v from 'valibot';
import {problem} from '../language';
import {REPEATS} from '../rules/recurrence';
import {wholeNumber} from './common';

export const MAX_SESSIONS_AHEAD = 104;

const notADate = problem('Escolha uma data válida.', 'Choose a valid date.');

export const calendarDate = v.pipe(
  v.string(notADate),
  v.regex(/^20\d\d-\d\d-\d\d$/, notADate),
  v.check(text => isValid(parseISO(text)), notADate),
);

export const clockTime = v.pipe(
  v.string(),
  v.isoTime(problem('Use um horário como 19:00.', 'Use a time like 19:00.')),
);

export const durationMin = wholeNumber(30, 720);

/** Dates and times are wall-clock, in the table's zone. */
export const schedule = v.object({
  firstDate: calendarDate,
  time: clockTime,
  durationMin,
  repeat: v.picklist(REPEATS),
  count: v.optional(wholeNumber(1, 52), 1),
});
export type Schedule = v.InferOutput<typeof schedule>;
