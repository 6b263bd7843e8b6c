import {useStore} from '@nanostores/react';
import {
  getDeck,
  getWidenings,
  type DeckFilters,
} from '@vairolar/core/api/finding/deck';
import {getTable, type TableCard} from '@vairolar/core/api/tables/tables';
import {useEffect, useLayoutEffect, useRef, type RefObject} from 'react';
import {toApiError} from '~/api/api-error';
import {addressOf, call} from '~/api/call';
import {useLoader} from '~/api/use-loader';
import {useQuery} from '~/api/use-query';
import {$revision} from '~/store/connection';
import {untilCardIsReleased} from '~/store/finding/held-card';
import {$position} from '~/store/finding/position';
import {
  $swipes,
  lastSentSerial,
  movesSince,
  type Swipe,
} from '~/store/finding/swipes';

/** With this few cards left, more are fetched. */
const FEW_CARDS = 10;

type Deck = {
  items: TableCard[];
  more: boolean;
  /** The last swipe that the server had when it was asked. */
  knownSerial: number;
};

const unswiped = ({items, knownSerial}: Deck, swipes?: Swipe[]) => {
  const moves = movesSince(knownSerial, swipes);
  return items.filter(({id}) => !moves.has(id) || moves.get(id) === 'undo');
};

const withOnTop = (deck: Deck, card: TableCard): Deck => ({
  ...deck,
  items: [
    deck.items.find(({id}) => id === card.id) ?? card,
    ...deck.items.filter(({id}) => id !== card.id),
  ],
});

/** The server leaves out what was swiped, so its first page is always the next one. */
const readPages = async (filters: DeckFilters) => {
  const query = {...filters, ...$position.get()};
  const deck: Deck = {items: [], more: true, knownSerial: lastSentSerial()};
  let after: string | undefined;
  while (deck.more && unswiped(deck).length <= FEW_CARDS) {
    const page = await call(getDeck, {query}, {after});
    deck.items.push(...page.items);
    deck.more = page.next !== null;
    after = page.next ?? undefined;
  }
  return deck;
};

const TERMS = ['priceCents', 'nextSessionAt', 'format', 'score'] as const;

/** A card that the pages lack may only have moved further down. With other terms, it would mislead. */
const hasLeft = async (deck: Deck, card: TableCard) => {
  if (
    deck.items.some(({id}) => id === card.id) ||
    movesSince(deck.knownSerial).has(card.id)
  ) {
    return false;
  }
  return (
    !deck.more ||
    call(getTable, {params: {id: card.id}}).then(
      table =>
        !table.actions.includes('request') ||
        TERMS.some(term => table[term] !== card[term]),
      thrown => toApiError(thrown).status === 404,
    )
  );
};

/** The card being looked at stays on top for as long as a seat can be asked for. */
const readDeck = async (
  filters: DeckFilters,
  top: RefObject<TableCard | undefined>,
) => {
  const deck = await readPages(filters);
  const checked = top.current;
  const goneId = checked && (await hasLeft(deck, checked)) ? checked.id : null;
  await untilCardIsReleased();
  return top.current && top.current.id !== goneId
    ? withOnTop(deck, top.current)
    : deck;
};

export const useDeck = (filters: DeckFilters) => {
  const swipes = useStore($swipes);
  const top = useRef<TableCard>(undefined);
  // Cached without the position, which is not yet known when the app starts.
  const {query, show} = useLoader(
    addressOf(getDeck, {query: filters}),
    () => readDeck(filters, top),
    {cache: 'plain', live: false},
  );
  const {data, refresh} = query;
  // A deck cached before the oldest swipe on record may hold tables swiped since.
  const deck =
    data && data.knownSerial >= (swipes[0]?.serial ?? 1) - 1 ? data : undefined;
  const cards = deck ? unswiped(deck, swipes) : [];
  const runningOut = Boolean(deck?.more) && cards.length <= FEW_CARDS;

  useLayoutEffect(() => {
    top.current = cards[0];
  });
  useEffect(() => {
    if (runningOut) {
      refresh();
    }
  }, [runningOut, deck, refresh]);
  // Also while covered, so that a table requested in its detail is gone on the way back.
  useEffect(() => $revision.listen(refresh), [refresh]);
  useEffect(() => $position.listen(refresh), [refresh]);

  return {
    query,
    cards,
    finished: deck?.more === false && cards.length === 0,
    putBack: deck && ((card: TableCard) => show(withOnTop(deck, card))),
  };
};

/** Null waits. */
export const useWidenings = (filters: DeckFilters | null) => {
  const position = useStore($position);
  return useQuery(getWidenings, filters && {query: {...filters, ...position}});
};
