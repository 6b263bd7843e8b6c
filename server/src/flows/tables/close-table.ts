import type {Context} from '../../context';
import {changeOwnTable} from '../../steps/tables/change-table';
import {shutTable} from '../../steps/tables/shut-table';

export const closeTable = (ctx: Context, gmId: string, tableId: string) =>
  changeOwnTable(ctx, gmId, tableId, shutTable);
