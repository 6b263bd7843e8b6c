import {useStore} from '@nanostores/react';
import Warning from '@phosphor-icons/core/assets/regular/warning.svg';
import WifiSlash from '@phosphor-icons/core/assets/regular/wifi-slash.svg';
import {useTranslation} from 'react-i18next';
import StatusStrip from '~/screens/Discover/StatusStrip';
import {useNow} from '~/store/clock';
import {$queuedCount} from '~/store/finding/swipes';
import type {Query} from '~/types/query';
import {formatRelative} from '~/utils/dates';

type Props = {query: Query<unknown>};

/** Says how old the tables on screen are, and how many swipes wait to go out. */
const StaleStrip = ({query: {offline, error, savedAt, refresh}}: Props) => {
  const {t} = useTranslation('discover');
  const now = useNow();
  const count = useStore($queuedCount);
  if (!savedAt || !(offline || error)) {
    return null;
  }
  const age = t('savedAgo', {when: formatRelative(savedAt, now)});
  return (
    <StatusStrip
      tone="warn"
      icon={offline ? WifiSlash : Warning}
      title={t(offline ? 'problems.offline' : 'problems.notRefreshed')}
      text={count > 0 ? `${age} ${t('queue.waiting', {count})}` : age}
      action={
        offline ? undefined : {label: t('buttons.retry'), onPress: refresh}
      }
    />
  );
};

export default StaleStrip;
