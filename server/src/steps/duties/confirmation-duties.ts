import {addDays} from 'date-fns/addDays';
import {aboutSession, tell} from '../../notices/tell';
import {
  everyPlayerConfirmed,
  hadPlayers,
  hasOpenDispute,
  releaseAtOf,
} from '../../rules/tables/confirmation';
import {
  endOf,
  heldPayments,
  type Session,
  type TableState,
} from '../../rules/tables/table-state';
import {confirmAndRelease} from '../sessions/confirm-and-release';
import {updateSession} from '../sessions/update-session';
import {AT_ONCE, once, type Duties} from './duty';

const OVERDUE_DAYS = 7;
// Days after the end, from and until: a nudge is dropped once the next one is due.
const NUDGES = [
  [0, 1],
  [1, 3],
  [3, OVERDUE_DAYS],
] as const;

const unconfirmedDuties = (state: TableState, session: Session): Duties => {
  const after = (days: number) => addDays(endOf(session), days);
  const holdsMoney = heldPayments(session).length > 0;
  return [
    ...NUDGES.map(
      ([from, until]) =>
        hadPlayers(session) &&
        state.now < after(until) &&
        once(session, `nudge:${from}`, after(from), work =>
          tell(
            work,
            [state.table.gmId],
            'confirm_as_gm',
            aboutSession(session),
          ),
        ),
    ),
    // With money held, an overdue session waits in the operator's queue; without, it is let go.
    !session.overdueAt && {
      at: after(OVERDUE_DAYS),
      run: work => updateSession(work, session, {overdueAt: work.now}),
    },
    session.overdueAt &&
      !session.settledAt &&
      !holdsMoney && {
        at: AT_ONCE,
        run: work => updateSession(work, session, {settledAt: work.now}),
      },
  ];
};

export const confirmationDuties = (state: TableState): Duties =>
  state.sessions
    .filter(
      ({status}) => status === 'awaiting_confirmation' || status === 'disputed',
    )
    .flatMap((session): Duties => {
      const status = hasOpenDispute(session)
        ? 'disputed'
        : 'awaiting_confirmation';
      const confirmAt = everyPlayerConfirmed(session)
        ? AT_ONCE
        : releaseAtOf(session);
      if (status !== session.status) {
        return [
          {at: AT_ONCE, run: work => updateSession(work, session, {status})},
        ];
      }
      if (status === 'disputed') {
        return [];
      }
      return confirmAt
        ? [
            {
              at: confirmAt,
              run: work => confirmAndRelease(work, state, session),
            },
          ]
        : unconfirmedDuties(state, session);
    });
