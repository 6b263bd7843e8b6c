import {loadTableState} from '../../db/tables/table-state';
import type {Work} from '../../db/transaction';
import type {TableState} from '../../rules/tables/table-state';
import {confirmationDuties} from '../duties/confirmation-duties';
import type {Duty} from '../duties/duty';
import {quorumDuties} from '../duties/quorum-duties';
import {seatDuties} from '../duties/seat-duties';
import {sessionDuties} from '../duties/session-duties';
import {saveDerived} from './save-derived';

const MAX_DUTIES = 5000;

// Of duties at one instant the first listed runs first: a lapsed player gets no reminder.
const nextDuty = (state: TableState) =>
  [seatDuties, quorumDuties, sessionDuties, confirmationDuties]
    .flatMap(dutiesOf => dutiesOf(state))
    .reduce<Duty | undefined>(
      (first, duty) => (duty && (!first || duty.at < first.at) ? duty : first),
      undefined,
    );

/**
 * Runs what a locked table owes by now, in order of time, so a late sweep ends as a
 * prompt one would. Then it stores the derived columns, and answers the state.
 */
export const settleTable = async (
  work: Work,
  tableId: string,
  sessionIds: string[] = [],
) => {
  for (let count = 0; count < MAX_DUTIES; count++) {
    const state = await loadTableState(work.db, work.now, tableId, sessionIds);
    const duty = nextDuty(state);
    if (!duty || duty.at > work.now) {
      return {
        ...state,
        table: await saveDerived(work, state, duty?.at ?? null),
      };
    }
    await duty.run(work);
  }
  throw new Error(`Table ${tableId} has a duty that never ends`);
};
