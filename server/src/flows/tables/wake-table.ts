import type {Context} from '../../context';
import {transact} from '../../db/transaction';
import {lockTable} from '../../steps/tables/change-table';
import {settleTable} from '../../steps/tables/settle-table';

/** Runs the reminders, lapses and releases that have fallen due at a table. */
export const wakeTable = (ctx: Context, tableId: string) =>
  transact(ctx, async work => {
    await lockTable(work, tableId);
    await settleTable(work, tableId);
  });
