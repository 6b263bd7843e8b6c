import {addHours} from 'date-fns/addHours';
import {addMinutes} from 'date-fns/addMinutes';
import {
  CELL_SESSION,
  type DemandQuery,
} from '@vairolar/core/api/finding/demand';
import {sessionSlotMask} from '@vairolar/core/rules/slots';
import {utcOffsetAt} from './zones';

type Format = DemandQuery['format'];

const ACTIVE_DAYS = 30;
const A_MONDAY = '2024-01-01';
const BRASILIA = 'America/Sao_Paulo';

export const activeSince = (now: Date) => addHours(now, -24 * ACTIVE_DAYS);

/** Monday's three sessions on the clocks of a zone, written as UTC. */
const startsIn = (format: Format, zone: string, now: Date) => {
  const aheadMin =
    format === 'online'
      ? utcOffsetAt(zone, now) - utcOffsetAt(BRASILIA, now)
      : 0;
  return CELL_SESSION.times.map(time =>
    addMinutes(`${A_MONDAY}T${time}Z`, aheadMin),
  );
};

export const cellTimes = (format: Format, tableZone: string, now: Date) =>
  startsIn(format, tableZone, now).map(start =>
    start.toISOString().slice(11, 16),
  );

/** For each cell of a GM's grid, the one or two slots that its session takes in a player's week. */
export const cellMasks = (format: Format, playerZone: string, now: Date) => {
  const starts = startsIn(format, playerZone, now);
  const {durationMin} = CELL_SESSION;
  return Array.from({length: 7}, (_, day) =>
    starts.map(start =>
      sessionSlotMask({startsAt: addHours(start, 24 * day), durationMin}, 0),
    ),
  ).flat();
};
