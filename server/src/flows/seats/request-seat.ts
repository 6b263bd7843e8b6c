import type {Context} from '../../context';
import {fileRequest} from '../../steps/seats/file-request';
import {changeTable} from '../../steps/tables/change-table';

export const requestSeat = (
  ctx: Context,
  userId: string,
  tableId: string,
  message?: string | null,
) =>
  changeTable(ctx, tableId, (work, state) =>
    fileRequest(work, state, {userId, message}),
  );
