import type {Work} from '../../db/transaction';
import {tell} from '../../notices/tell';
import {refuseIf} from '../../rules/refusal';
import {playerIds} from '../../rules/tables/table-state';
import {withTable} from '../tables/change-table';
import {closeTable} from '../tables/close-table';
import {refuseIfParty} from './impartiality';
import {logAction, type Warrant} from './log-action';
import {CASE_CHANGED} from './stale-reasons';

export const closeAsOperator = (
  work: Work,
  warrant: Warrant,
  tableId: string,
) =>
  withTable(work, tableId, async (_, state) => {
    const {gmId, closedAt} = state.table;
    await refuseIfParty(work, warrant, [gmId, ...playerIds(state)]);
    refuseIf(closedAt && CASE_CHANGED);
    await closeTable(work, state);
    await tell(work, [gmId], 'table_taken_down', {tableId});
    await logAction(work, warrant, 'close_table', {tableId, userId: gmId});
  });
