import WifiSlash from '@phosphor-icons/core/assets/regular/wifi-slash.svg';
import {useTranslation} from 'react-i18next';
import Banner from '~/component/States/Banner';
import {useNow} from '~/store/clock';
import type {Query} from '~/types/query';
import {formatRelative} from '~/utils/dates';

type Props = {query: Query<unknown>};

/** Says why what is on screen may be out of date, and how old it is. */
const StaleBanner = ({query: {offline, savedAt, refresh}}: Props) => {
  const {t} = useTranslation();
  const now = useNow();
  const text = savedAt
    ? t('savedAgo', {when: formatRelative(savedAt, now)})
    : t('problems.outOfDate');
  return offline ? (
    <Banner
      tone="warn"
      icon={WifiSlash}
      title={t('problems.offline')}
      text={text}
    />
  ) : (
    <Banner
      tone="warn"
      title={t('problems.notRefreshed')}
      text={text}
      action={{label: t('buttons.retry'), onPress: refresh}}
    />
  );
};

export default StaleBanner;
