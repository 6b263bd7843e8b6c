import type {TableCard} from '@vairolar/core/api/tables/tables';
import {computed} from 'nanostores';
import {savedAtom} from '~/store/saved-atom';

export const MAX_QUEUED_SWIPES = 100;
const MAX_KEPT_SWIPES = 2 * MAX_QUEUED_SWIPES;

export type Direction = 'left' | 'right';

export type Swipe = {
  id: string;
  /** Counts up from 1. */
  serial: number;
  tableId: string;
  title: string;
  move: Direction | 'undo';
  sent: boolean;
};

/** Oldest first. Sent ones stay a while, since a cached deck may still hold their tables. */
export const $swipes = savedAtom<Swipe[]>('swipes', []);

export const $queuedCount = computed(
  $swipes,
  swipes => swipes.filter(({sent}) => !sent).length,
);

export const $lastPass = savedAtom<TableCard | null>('last-pass', null);

export const queueSwipe = (swipe: Omit<Swipe, 'serial' | 'sent'>) => {
  const earlier = $swipes.get();
  const serial = (earlier.at(-1)?.serial ?? 0) + 1;
  $swipes.set(
    [...earlier, {...swipe, serial, sent: false}].slice(-MAX_KEPT_SWIPES),
  );
};

export const firstQueued = () => $swipes.get().find(({sent}) => !sent);

export const markSent = ({id}: Swipe) =>
  $swipes.set(
    $swipes
      .get()
      .map(swipe => (swipe.id === id ? {...swipe, sent: true} : swipe)),
  );

export const lastSentSerial = () =>
  $swipes
    .get()
    .filter(({sent}) => sent)
    .at(-1)?.serial ?? 0;

/** Each table's latest move among the swipes made after `serial`. */
export const movesSince = (serial: number, swipes = $swipes.get()) =>
  new Map(
    swipes
      .filter(swipe => swipe.serial > serial)
      .map(({tableId, move}) => [tableId, move]),
  );
