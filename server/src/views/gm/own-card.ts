import type {Context} from '../../context';
import {notFound} from '../../db/find';
import {NOT_THE_GM, refuseIf} from '../../rules/refusal';
import type {Viewer} from '../../rules/accounts/viewer';
import {readCards} from '../tables/cards';

/** A table's card, or a refusal for anyone but its GM. */
export const ownCard = async (ctx: Context, gm: Viewer, tableId: string) => {
  const [card] = await readCards(ctx, gm, [tableId]);
  if (!card) {
    throw notFound();
  }
  refuseIf(card.gmId !== gm.id && NOT_THE_GM);
  return card;
};
