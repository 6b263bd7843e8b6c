import {useStore} from '@nanostores/react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import StaleBanner from '~/component/States/StaleBanner';
import {$queuedCount} from '~/store/finding/swipes';
import type {Query} from '~/types/query';

type Props = {query: Query<unknown>};

/** Says how old the tables on screen are, and how many swipes wait to go out. */
const StaleTablesBanner = ({query}: Props) => {
  const {t} = useTranslation('discover');
  const count = useStore($queuedCount);
  return query.savedAt && (query.offline || query.error) ? (
    <View className="pb-2">
      <StaleBanner
        fixed
        query={query}
        note={count > 0 ? t('queue.waiting', {count}) : undefined}
      />
    </View>
  ) : null;
};

export default StaleTablesBanner;
