import {areEstranged} from '../../db/blocks';
import {latestMembership, stopWaiting} from '../../db/seats';
import type {Work} from '../../db/transaction';
import {tell} from '../../notices/tell';
import {NOT_FOUND, refuseIf} from '../../rules/refusal';
import {isLive, whyNotRequest} from '../../rules/seats';
import type {TableState} from '../../rules/table-state';

type Request = {
  userId: string;
  message?: string | null;
  fromWaitlist?: boolean;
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
