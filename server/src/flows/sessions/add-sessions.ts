import type {Schedule} from '@vairolar/core/fields/calendar';
import type {Context} from '../../context';
import {tell} from '../../notices/tell';
import {refuseIf} from '../../rules/refusal';
import {TABLE_CLOSED} from '../../rules/tables/seats';
import {playerIds} from '../../rules/tables/table-state';
import {scheduleSessions} from '../../steps/sessions/schedule-sessions';
import {changeOwnTable} from '../../steps/tables/change-table';

export const addSessions = (
  ctx: Context,
  gmId: string,
  tableId: string,
  schedule: Schedule,
) =>
  changeOwnTable(ctx, gmId, tableId, async (work, state) => {
    refuseIf(state.table.closedAt && TABLE_CLOSED);
    const starts = await scheduleSessions(work, state, schedule);
    if (starts.length > 0) {
      await tell(work, playerIds(state), 'sessions_added', {
        tableId,
        startsAt: starts[0],
        count: starts.length,
      });
    }
    if (schedule.repeat !== 'none') {
      await work.db
        .updateTable('gameTables')
        .set({repeat: schedule.repeat})
        .where('id', '=', tableId)
        .execute();
    }
  });
