import type {Context} from '../../context';
import {notFound} from '../../db/find';
import type {Viewer} from '../../rules/accounts/viewer';
import {shownOffsets} from '../../rules/zones';
import {toPerson} from '../accounts/people';

const readParty = async (ctx: Context, id: string) =>
  toPerson(
    ctx,
    await ctx.db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow(),
  );

/** Goes by the payment alone, so it outlives a seat, a table or a block. */
export const readDispute = async (
  ctx: Context,
  viewer: Viewer,
  paymentId: string,
) => {
  const row = await ctx.db
    .selectFrom('disputes as d')
    .innerJoin('payments as p', 'p.id', 'd.paymentId')
    .innerJoin('sessions as s', 's.id', 'p.sessionId')
    .innerJoin('gameTables as t', 't.id', 'p.tableId')
    .selectAll('d')
    .select(['p.amountCents', 'p.gmId', 'p.sessionId', 's.startsAt'])
    .select(['t.title', 't.systemId', 't.format', 't.timeZone'])
    .where('d.paymentId', '=', paymentId)
    .where(eb => eb('p.userId', '=', viewer.id).or('p.gmId', '=', viewer.id))
    .executeTakeFirstOrThrow(notFound);
  const {startsAt} = row;
  const isGm = row.gmId === viewer.id;
  const canAnswer = isGm && row.status === 'open' && !row.answeredAt;
  return {
    ...row,
    payer: await readParty(ctx, row.openedBy),
    gm: await readParty(ctx, row.gmId),
    table: row,
    session: {
      id: row.sessionId,
      startsAt,
      ...shownOffsets(row, viewer, startsAt),
    },
    viewerIs: isGm ? ('gm' as const) : ('payer' as const),
    actions: canAnswer ? ['answer' as const] : [],
  };
};
