import {addHours} from 'date-fns/addHours';
import {CELL_SESSION} from '@vairolar/core/api/demand';
import {sessionSlotMask} from '@vairolar/core/rules/slots';
import {utcOffsetAt} from './zones';

const ACTIVE_DAYS = 30;
const A_MONDAY = '2024-01-01';

export const activeSince = (now: Date) => addHours(now, -24 * ACTIVE_DAYS);

/** For each cell of a GM's grid, the one or two slots that its session takes in a player's week. */
export const cellMasks = (tableZone: string, playerZone: string, now: Date) => {
  const aheadMin = utcOffsetAt(playerZone, now) - utcOffsetAt(tableZone, now);
  const {times, durationMin} = CELL_SESSION;
  return Array.from({length: 7}, (_, day) =>
    times.map(time => {
      const startsAt = addHours(`${A_MONDAY}T${time}Z`, 24 * day);
      return sessionSlotMask({startsAt, durationMin}, aheadMin);
    }),
  ).flat();
};
