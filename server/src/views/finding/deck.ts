import type {Context} from '../../context';
import {pageOf} from '../page';
import {readCards} from '../tables/cards';
import {readCursor, writeCursor} from './cursor';
import {searchFor, type DeckQuery, type Player} from './search';
import {topTables} from './top-tables';

const DECK_PAGE_SIZE = 20;

export const readDeck = async (
  ctx: Context,
  player: Player,
  {after, ...query}: DeckQuery & {after?: string},
) => {
  const key = ctx.settings.SECRET_KEY;
  const cursor = after ? readCursor(after, key) : undefined;
  const search = {
    ...searchFor(
      ctx,
      player,
      {...query, ...cursor?.origin},
      DECK_PAGE_SIZE + 1,
    ),
    after: cursor?.after,
  };
  const {items, next} = pageOf(
    await topTables(search),
    last => writeCursor(last, search.criteria, key),
    DECK_PAGE_SIZE,
  );
  const ids = items.map(rank => rank.id);
  return {items: await readCards(ctx, player, ids, search.criteria), next};
};
