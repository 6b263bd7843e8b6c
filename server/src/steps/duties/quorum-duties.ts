import {addHours} from 'date-fns/addHours';
import {subHours} from 'date-fns/subHours';
import {aboutSession, tell} from '../../notices/tell';
import {QUORUM_CUT_OFF, quorumOf} from '../../rules/tables/quorum';
import {
  groupOf,
  mayHaveArrivedBy,
  openSessions,
  type Session,
  type TableState,
} from '../../rules/tables/table-state';
import {cancelSessions} from '../sessions/cancel-sessions';
import {AT_ONCE, once, type Duties} from './duty';

const WARNING_HOURS = 24;
const LONGEST_WAIT_HOURS = 1;
const REACHED = 'quorum_reached';

const awaitsProvider = ({payments}: Session, cutOffAt: Date) =>
  payments.some(
    payment =>
      payment.createdAt < cutOffAt && mayHaveArrivedBy(payment, cutOffAt),
  );

export const quorumDuties = (state: TableState): Duties =>
  state.sessions.flatMap(session => {
    const quorum = quorumOf(state, session);
    if (!quorum) {
      return [];
    }
    const {cutOffAt} = quorum;
    const isShort = quorum.players < quorum.minPlayers;
    const about = aboutSession(session);
    const group = groupOf(state, session);
    // All the dates of a free campaign reach the minimum together, so each waits its turn.
    const isNews =
      (state.table.priceCents > 0 || session === openSessions(state)[0]) &&
      state.now < session.startsAt &&
      !session.runAnyway;
    const wasOn = session.doneDuties.includes(REACHED);
    return [
      !isShort &&
        isNews &&
        once(session, REACHED, AT_ONCE, work =>
          tell(work, group, 'quorum_reached', about),
        ),
      isShort &&
        cutOffAt &&
        state.now < cutOffAt &&
        once(
          session,
          wasOn ? 'quorum_lost' : 'quorum_warning',
          subHours(session.startsAt, WARNING_HOURS),
          work =>
            tell(work, [state.table.gmId], 'quorum_warning', {
              ...about,
              dueAt: cutOffAt,
            }),
        ),
      cutOffAt &&
        once(
          session,
          QUORUM_CUT_OFF,
          isShort && awaitsProvider(session, cutOffAt)
            ? addHours(cutOffAt, LONGEST_WAIT_HOURS)
            : cutOffAt,
          async work => {
            if (isShort) {
              await tell(work, group, 'quorum_missed', about);
              await cancelSessions(work, [session], 'quorum');
            }
          },
        ),
    ];
  });
