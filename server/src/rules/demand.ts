import {addHours} from 'date-fns/addHours';
import {addMinutes} from 'date-fns/addMinutes';
import {CELL_TIMES, type DemandQuery} from '@vairolar/core/api/finding/demand';
import {utcOffsetAt} from './zones';

type Format = DemandQuery['format'];

const ACTIVE_DAYS = 30;
const BRASILIA = 'America/Sao_Paulo';

export const activeSince = (now: Date) => addHours(now, -24 * ACTIVE_DAYS);

/** When the grid's three sessions start, on the clocks of the table's zone. */
export const cellTimes = (format: Format, tableZone: string, now: Date) => {
  const aheadMin =
    format === 'online'
      ? utcOffsetAt(tableZone, now) - utcOffsetAt(BRASILIA, now)
      : 0;
  return CELL_TIMES.map(time =>
    addMinutes(`1970-01-01T${time}Z`, aheadMin).toISOString().slice(11, 16),
  );
};
