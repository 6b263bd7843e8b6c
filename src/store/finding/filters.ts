import type {GameSystem} from '@vairolar/core/api/finding/catalog';
import type {DeckFilters} from '@vairolar/core/api/finding/deck';
import {savedAtom} from '~/store/saved-atom';

export const $filters = savedAtom<DeckFilters>('filters', {});

/** The system that `$filters` names, so that its name can be shown offline. */
export const $filterSystem = savedAtom<GameSystem | null>(
  'filter-system',
  null,
);

export const chooseFilters = (
  filters: DeckFilters,
  system: GameSystem | null,
) => {
  $filterSystem.set(filters.systemId ? (system ?? $filterSystem.get()) : null);
  $filters.set(filters);
};

/** The two ends of the price range count as one filter. */
export const countFilters = ({
  minPriceCents,
  maxPriceCents,
  ...others
}: DeckFilters) =>
  [minPriceCents ?? maxPriceCents, ...Object.values(others)].filter(
    value => value !== undefined && value !== false,
  ).length;
