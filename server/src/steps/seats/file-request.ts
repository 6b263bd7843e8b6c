import {subHours} from 'date-fns/subHours';
import {areEstranged} from '../../db/trust/blocks';
import {latestMembership, stopWaiting} from '../../db/tables/seats';
import type {Work} from '../../db/transaction';
import {tell} from '../../notices/tell';
import {NOT_FOUND, refuseIf, TOO_MANY} from '../../rules/refusal';
import {isLive, whyNotRequest} from '../../rules/tables/seats';
import type {TableState} from '../../rules/tables/table-state';

const REQUESTS_AN_HOUR = 120;

type Request = {
  userId: string;
  message?: string | null;
  fromWaitlist?: boolean;
};

const hasAskedTooOften = async ({db, now}: Work, userId: string) => {
  const {count} = await db
    .selectFrom('memberships')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('createdAt', '>', subHours(now, 1))
    .executeTakeFirstOrThrow();
  return count >= REQUESTS_AN_HOUR;
};

/** Files a request and tells the GM, unless the player has a request or a seat already. */
export const fileRequest = async (
  work: Work,
  state: TableState,
  request: Request,
) => {
  const {db, now} = work;
  const {id: tableId, gmId} = state.table;
  const {userId} = request;
  const latest = await latestMembership(db, tableId, userId);
  if (latest && isLive(latest)) {
    return latest;
  }
  refuseIf((await areEstranged(db, userId, gmId)) && NOT_FOUND);
  refuseIf(whyNotRequest(state, userId));
  refuseIf(
    !request.fromWaitlist && (await hasAskedTooOften(work, userId)) && TOO_MANY,
  );

  await stopWaiting(db, tableId, userId);
  await tell(work, [gmId], 'request_received', {tableId, actorId: userId});
  return db
    .insertInto('memberships')
    .values({
      ...request,
      message: request.message || null,
      tableId,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
};
