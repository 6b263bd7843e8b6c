import WifiSlash from '@phosphor-icons/core/assets/regular/wifi-slash.svg';
import {min} from 'date-fns/min';
import {subMinutes} from 'date-fns/subMinutes';
import {useTranslation} from 'react-i18next';
import Banner from '~/component/States/Banner';
import {useNow} from '~/store/clock';
import type {Query} from '~/types/query';
import {formatRelative} from '~/utils/dates';

type Props = {
  query: Query<unknown>;
  /** A sentence to add. */
  note?: string;
  fixed?: boolean;
};

/** Says why what is on screen may be out of date, and how old it is. */
const StaleBanner = ({
  query: {offline, savedAt, refresh},
  note,
  fixed,
}: Props) => {
  const {t} = useTranslation();
  const now = useNow();
  // "Updated just now" would belie the title.
  const age = savedAt
    ? t('lastUpdated', {
        when: formatRelative(min([savedAt, subMinutes(now, 1)]), now),
      })
    : t('problems.outOfDate');
  return (
    <Banner
      announce
      fixed={fixed}
      tone="warn"
      icon={offline ? WifiSlash : undefined}
      title={t(offline ? 'problems.offline' : 'problems.notRefreshed')}
      text={note ? `${age} ${note}` : age}
      action={
        offline ? undefined : {label: t('buttons.retry'), onPress: refresh}
      }
    />
  );
};

export default StaleBanner;
