import type {Context} from '../../context';
import {PAGE_SIZE, pageOf} from '../page';

export const readPayouts = async (
  {db}: Context,
  gmId: string,
  after = Number.MAX_SAFE_INTEGER,
) =>
  pageOf(
    await db
      .selectFrom('payouts')
      .selectAll()
      .where('gmId', '=', gmId)
      .where('number', '<', after)
      .orderBy('number', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute(),
    payout => payout.number,
  );
