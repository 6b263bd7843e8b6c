import type {Context} from '../../context';
import {changeOwnTable} from '../../steps/tables/change-table';
import {closeTable} from '../../steps/tables/close-table';

export const closeOwnTable = (ctx: Context, gmId: string, tableId: string) =>
  changeOwnTable(ctx, gmId, tableId, closeTable);
