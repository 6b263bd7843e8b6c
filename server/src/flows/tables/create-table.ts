import {randomUUID} from 'node:crypto';
import type {NewTableForm} from '@vairolar/core/api/tables/table-form';
import type {Context} from '../../context';
import {transact} from '../../db/transaction';
import {ID_TAKEN, PAYMENTS_UNAVAILABLE, refuseIf} from '../../rules/refusal';
import type {Viewer} from '../../rules/accounts/viewer';
import {scheduleSessions} from '../../steps/sessions/schedule-sessions';
import {withTable} from '../../steps/tables/change-table';
import {secretColumns, tableColumns} from '../../steps/tables/table-columns';

export const createTable = (ctx: Context, gm: Viewer, form: NewTableForm) =>
  transact(ctx, async work => {
    refuseIf(form.priceCents > 0 && !ctx.payments && PAYMENTS_UNAVAILABLE);
    const {db, now} = work;
    const id = form.id ?? randomUUID();
    const isNew = await db
      .insertInto('gameTables')
      .values({
        ...(await tableColumns(work, gm, form)),
        id,
        gmId: gm.id,
        repeat: form.schedule.repeat,
        minPlayersSince: now,
        createdAt: now,
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    await withTable(work, id, async (_, state) => {
      refuseIf(state.table.gmId !== gm.id && ID_TAKEN);
      if (isNew) {
        await db
          .insertInto('tableSecrets')
          .values({tableId: id, ...secretColumns(form)})
          .execute();
        await scheduleSessions(work, state, form.schedule);
      }
    });
    return id;
  });
