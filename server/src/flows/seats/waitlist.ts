import type {Context} from '../../context';
import {areEstranged} from '../../db/trust/blocks';
import {
  latestMembership,
  stopWaiting,
  waitlistPosition,
} from '../../db/tables/seats';
import {NOT_FOUND, refuseIf} from '../../rules/refusal';
import {ALREADY_AT_TABLE, isLive, whyNotWait} from '../../rules/tables/seats';
import {changeTable} from '../../steps/tables/change-table';

/** Answers the player's place in line. Joining again keeps it. */
export const joinWaitlist = (ctx: Context, userId: string, tableId: string) =>
  changeTable(ctx, tableId, async ({db}, state) => {
    if (!(await waitlistPosition(db, tableId, userId))) {
      refuseIf((await areEstranged(db, userId, state.table.gmId)) && NOT_FOUND);
      refuseIf(
        isLive(await latestMembership(db, tableId, userId)) && ALREADY_AT_TABLE,
      );
      refuseIf(whyNotWait(state, userId));
      await db.insertInto('waitlist').values({tableId, userId}).execute();
    }
    return waitlistPosition(db, tableId, userId);
  });

export const leaveWaitlist = (ctx: Context, userId: string, tableId: string) =>
  changeTable(ctx, tableId, ({db}) => stopWaiting(db, tableId, userId));
