import {subHours} from 'date-fns/subHours';
import {comingPlayerIds, type Session, type TableState} from './table-state';

const CUT_OFF_HOURS = 12;

export const QUORUM_CUT_OFF = 'quorum_cut_off';

/** Null when the table has no minimum, or the session is no longer to come. */
export const quorumOf = (state: TableState, session: Session) => {
  const {minPlayers, minPlayersSince} = state.table;
  if (
    !minPlayers ||
    !minPlayersSince ||
    session.started ||
    session.status !== 'scheduled'
  ) {
    return null;
  }
  const cutOffAt = subHours(session.startsAt, CUT_OFF_HOURS);
  // A session or a minimum that dates from inside the last 12 h cancels nothing.
  const canBeCutOff =
    !session.runAnyway &&
    !session.doneDuties.includes(QUORUM_CUT_OFF) &&
    session.scheduledAt < cutOffAt &&
    minPlayersSince < cutOffAt;
  return {
    players: comingPlayerIds(state, session).length,
    minPlayers,
    runAnyway: session.runAnyway,
    cutOffAt: canBeCutOff ? cutOffAt : null,
  };
};
