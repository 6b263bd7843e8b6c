import type {Context} from '../../context';
import type {Row} from '../../db/connection';
import {membershipById, tableIdOf} from '../../db/find';
import type {Work} from '../../db/transaction';
import {NOT_FOUND, NOT_THE_GM, refuseIf} from '../../rules/refusal';
import type {TableState} from '../../rules/tables/table-state';
import {changeTable} from '../tables/change-table';

type Membership = Row<'memberships'>;
type Change = (
  work: Work,
  state: TableState,
  membership: Membership,
) => Promise<Membership>;

/** Makes a flow that changes one membership, for its table's GM or for its own player. */
export const membershipFlow =
  (actor: 'gm' | 'player', change: Change) =>
  async (ctx: Context, userId: string, membershipId: string) =>
    changeTable(
      ctx,
      await tableIdOf(ctx.db, 'memberships', membershipId),
      async (work, state) => {
        const membership = await membershipById(work.db, membershipId);
        refuseIf(
          actor === 'gm'
            ? state.table.gmId !== userId && NOT_THE_GM
            : membership.userId !== userId && NOT_FOUND,
        );
        return change(work, state, membership);
      },
    );
