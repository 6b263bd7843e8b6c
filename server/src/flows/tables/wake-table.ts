import type {Context} from '../../context';
import {changeTable} from '../../steps/tables/change-table';

/** An empty change: entering a table is what runs its reminders, lapses and releases. */
export const wakeTable = (ctx: Context, tableId: string) =>
  changeTable(ctx, tableId, async () => {});
