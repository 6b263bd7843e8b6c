import {format} from 'date-fns/format';
import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import type {DateTimePickerProps} from '~/types/device';

type Choice = Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate'>;

// No zone changed its clocks on this day, so every time of day exists on it.
const STEADY_DAY = '2024-01-15';

/** What a native picker opens with, in the phone's own zone. */
export const toPickerDates = ({mode, value, minimumDate}: Choice) => {
  const parsed = parseISO(
    mode === 'date' ? `${value}T12:00` : `${STEADY_DAY}T${value}`,
  );
  const date = isValid(parsed) ? parsed : new Date();
  const minimum =
    mode === 'date' && minimumDate ? parseISO(minimumDate) : undefined;
  return {
    value: minimum && date < minimum ? minimum : date,
    minimumDate: minimum,
  };
};

export const toWallClock = (mode: Choice['mode'], date: Date) =>
  format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
