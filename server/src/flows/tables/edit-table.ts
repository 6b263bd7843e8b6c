import type {TableForm} from '@vairolar/core/api/tables/table-form';
import type {Context} from '../../context';
import {updateMembership} from '../../db/tables/seats';
import type {Work} from '../../db/transaction';
import {cancelPending} from '../../money/payment-status';
import {tell} from '../../notices/tell';
import {graceFrom} from '../../rules/tables/dues';
import {PAYMENTS_UNAVAILABLE, reason, refuseIf} from '../../rules/refusal';
import {TABLE_CLOSED} from '../../rules/tables/seats';
import {
  hasPaidAhead,
  playerIds,
  sessionsToCome,
  type TableState,
} from '../../rules/tables/table-state';
import type {Viewer} from '../../rules/accounts/viewer';
import {allowFreeSkip} from '../../steps/payments/allow-free-skip';
import {logSessionChanges} from '../../steps/sessions/update-session';
import {changeOwnTable} from '../../steps/tables/change-table';
import {secretColumns, tableColumns} from '../../steps/tables/table-columns';

const seatsAreTaken = (taken: number) =>
  reason(
    409,
    'seats_taken',
    `Já há ${taken} jogadores na mesa. Remova alguém antes de tirar vagas.`,
    `${taken} players have a seat. Remove one before taking seats away.`,
    'seats',
  );

const changePlace = async (work: Work, state: TableState, form: TableForm) => {
  const tableId = state.table.id;
  const secrets = secretColumns(form);
  const old = await work.db
    .selectFrom('tableSecrets')
    .selectAll()
    .where('tableId', '=', tableId)
    .executeTakeFirstOrThrow();
  await work.db
    .updateTable('tableSecrets')
    .set(secrets)
    .where('tableId', '=', tableId)
    .execute();
  if (
    old.address === secrets.address &&
    old.lat === secrets.lat &&
    old.lng === secrets.lng
  ) {
    if (old.linkNote !== secrets.linkNote) {
      await tell(work, playerIds(state), 'link_changed', {tableId});
    }
    return;
  }
  await allowFreeSkip(work, state, sessionsToCome(state));
  await logSessionChanges(work, 'place_changed', sessionsToCome(state));
  await tell(work, playerIds(state), 'place_changed', {tableId});
};

const changePrice = async (
  work: Work,
  state: TableState,
  amountCents: number,
) => {
  const tableId = state.table.id;
  if (amountCents === 0) {
    await cancelPending(
      work,
      state.sessions.flatMap(session => session.payments),
    );
    await tell(work, playerIds(state), 'table_now_free', {tableId});
    return;
  }
  const turnsPaid = state.table.priceCents === 0;
  const dueAt =
    turnsPaid && sessionsToCome(state).length > 0 ? graceFrom(work.now) : null;
  for (const {id, userId} of turnsPaid ? state.members : []) {
    const securedAt = hasPaidAhead(state, userId) ? work.now : null;
    await updateMembership(work.db, id, {graceUntil: dueAt, securedAt});
  }
  await tell(work, playerIds(state), 'price_changed', {
    tableId,
    amountCents,
    dueAt,
  });
};

export const editTable = (
  ctx: Context,
  gm: Viewer,
  tableId: string,
  form: TableForm,
) =>
  changeOwnTable(ctx, gm.id, tableId, async (work, state) => {
    const {table, members} = state;
    refuseIf(
      (table.closedAt && TABLE_CLOSED) ||
        (form.priceCents > 0 && !ctx.payments && PAYMENTS_UNAVAILABLE) ||
        (form.seats < members.length && seatsAreTaken(members.length)),
    );
    // An online table keeps its zone when its GM moves house.
    const timeZone = table.format === 'online' ? table.timeZone : gm.timeZone;
    const minimumRose = (form.minPlayers ?? 0) > (table.minPlayers ?? 0);
    await work.db
      .updateTable('gameTables')
      .set({
        ...(await tableColumns(work, {id: gm.id, timeZone}, form)),
        minPlayersSince: minimumRose ? work.now : table.minPlayersSince,
      })
      .where('id', '=', tableId)
      .execute();
    await changePlace(work, state, form);
    if (form.priceCents !== table.priceCents) {
      await changePrice(work, state, form.priceCents);
    }
  });
