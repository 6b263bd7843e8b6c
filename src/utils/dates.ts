import {format} from 'date-fns/format';
import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {enUS} from 'date-fns/locale/en-US';
import {ptBR} from 'date-fns/locale/pt-BR';
import {parseISO} from 'date-fns/parseISO';
import i18next, {t} from 'i18next';
import {weekdayName} from '~/utils/week';

type Instant = string | number | Date;
type Shape = 'time' | 'day' | 'dayTime' | 'date' | 'month';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const locale = () => (i18next.language === 'en' ? enUS : ptBR);

/** A Date whose local fields read as a clock at that offset does. For showing only. */
const wallClock = (instant: Instant, utcOffsetMin: number) => {
  const shifted = new Date(instant).getTime() + utcOffsetMin * MINUTE_MS;
  return parseISO(new Date(shifted).toISOString().replace('Z', ''));
};

const write = (date: Date, shape: Shape) => {
  const text = format(date, t(`datePatterns.${shape}`), {locale: locale()});
  return shape === 'day' || shape === 'dayTime'
    ? `${weekdayName((date.getDay() + 6) % 7, 'short')}, ${text}`
    : text;
};

export const formatInstant = (
  instant: Instant,
  utcOffsetMin: number,
  shape: Shape = 'dayTime',
) => write(wallClock(instant, utcOffsetMin), shape);

/** Takes wall-clock text such as `2027-01-15` or `2027-01`. */
export const formatCalendarDate = (date: string, shape: Shape = 'day') =>
  write(parseISO(date), shape);

/** The `2027-01-15` and `19:00` that forms and the server use. */
export const toCalendar = (instant: Instant, utcOffsetMin: number) => {
  const date = wallClock(instant, utcOffsetMin);
  return {date: format(date, 'yyyy-MM-dd'), time: format(date, 'HH:mm')};
};

/** Rounds down and counts hours up to two days, so a deadline never looks later than it is. */
export const formatRelative = (instant: Instant, now: Date) => {
  const date = new Date(instant);
  const apartMs = Math.abs(date.getTime() - now.getTime());
  if (apartMs < MINUTE_MS) {
    return t('justNow');
  }
  return formatDistanceStrict(date, now, {
    addSuffix: true,
    roundingMethod: 'floor',
    unit: apartMs >= HOUR_MS && apartMs < 48 * HOUR_MS ? 'hour' : undefined,
    locale: locale(),
  });
};

export const formatDuration = (minutes: number) =>
  [
    minutes >= 60 && `${Math.floor(minutes / 60)} h`,
    (minutes < 60 || minutes % 60 > 0) && `${minutes % 60} min`,
  ]
    .filter(Boolean)
    .join(' ');
