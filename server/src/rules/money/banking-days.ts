import {tz} from '@date-fns/tz';
import {addDays} from 'date-fns/addDays';
import {dateIn, instantAt} from '../zones';

/** Payouts and statements keep São Paulo's calendar, wherever the GM lives. */
export const BANKING_ZONE = 'America/Sao_Paulo';

export const bankingDayOf = (instant: Date) => dateIn(instant, BANKING_ZONE);

export const startOfBankingDay = (day: string) =>
  instantAt(day, '00:00', BANKING_ZONE);

export const dayAfter = (day: string) =>
  bankingDayOf(addDays(startOfBankingDay(day), 1, {in: tz(BANKING_ZONE)}));

/** The first instant that is no longer part of the day. */
export const endOfBankingDay = (day: string) =>
  startOfBankingDay(dayAfter(day));
