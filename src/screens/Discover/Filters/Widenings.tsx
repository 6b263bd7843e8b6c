import {useStore} from '@nanostores/react';
import type {Widening} from '@vairolar/core/api/finding/deck';
import {useTranslation} from 'react-i18next';
import {useWidenings} from '~/api/finding/deck-api';
import LinkRow from '~/component/Rows/LinkRow';
import RowGroup from '~/component/Rows/RowGroup';
import LinesSkeleton from '~/component/Skeletons/LinesSkeleton';
import {$filters, chooseFilters} from '~/store/finding/filters';
import {$queuedCount} from '~/store/finding/swipes';

const Widenings = () => {
  const {t} = useTranslation('discover');
  const inForce = useStore($filters);
  // Until the server has every swipe, its counts include tables just swiped.
  const {data, loading} = useWidenings(
    useStore($queuedCount) > 0 ? null : inForce,
  );

  const labelOf = ({kind, system}: Widening) =>
    system?.name ?? t(`widen.${kind}`);

  if (!data?.items.length) {
    return loading && <LinesSkeleton count={2} />;
  }
  return (
    <RowGroup>
      {data.items.map(widening => (
        <LinkRow
          key={labelOf(widening)}
          label={labelOf(widening)}
          detail={t(widening.capped ? 'widen.atLeast' : 'widen.tables', {
            count: widening.count,
          })}
          onPress={() => chooseFilters(widening.filters, widening.system)}
        />
      ))}
    </RowGroup>
  );
};

export default Widenings;
