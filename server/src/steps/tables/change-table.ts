import type {Context} from '../../context';
import {transact, type Work} from '../../db/transaction';
import {NOT_THE_GM, refuseIf} from '../../rules/refusal';
import type {TableState} from '../../rules/tables/table-state';
import {settleTable} from './settle-table';

type Change<Result> = (work: Work, state: TableState) => Promise<Result>;

// A plain FOR UPDATE would also block inserts that refer to the table, such as chat.
export const lockTable = ({db}: Work, tableId: string) =>
  db
    .selectFrom('gameTables')
    .select('id')
    .where('id', '=', tableId)
    .forNoKeyUpdate()
    .execute();

/**
 * Every change to a table, its seats, sessions or payments comes through here.
 * It locks the table, catches up on deadlines, makes the change, and then does
 * whatever the change made due. `sessionIds` brings settled sessions into the state.
 */
export const withTable = async <Result>(
  work: Work,
  tableId: string,
  change: Change<Result>,
  sessionIds: string[] = [],
) => {
  await lockTable(work, tableId);
  const state = await settleTable(work, tableId, sessionIds);
  const result = await change(work, state);
  await settleTable(work, tableId, sessionIds);
  return result;
};

/** `withTable` in a transaction of its own. */
export const changeTable = <Result>(
  ctx: Context,
  tableId: string,
  change: Change<Result>,
  sessionIds?: string[],
) => transact(ctx, work => withTable(work, tableId, change, sessionIds));

export const changeOwnTable = <Result>(
  ctx: Context,
  gmId: string,
  tableId: string,
  change: Change<Result>,
) =>
  changeTable(ctx, tableId, (work, state) => {
    refuseIf(state.table.gmId !== gmId && NOT_THE_GM);
    return change(work, state);
  });
