import WarningCircle from '@phosphor-icons/core/assets/regular/warning-circle.svg';
import WifiSlash from '@phosphor-icons/core/assets/regular/wifi-slash.svg';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '~/component/Button/Button';
import EmptyState from '~/component/States/EmptyState';
import type {Query} from '~/types/query';

type Props = {query: Query<unknown>};

const LoadFailure = ({query: {offline, error, refresh}}: Props) => {
  const {t} = useTranslation();
  const [busy, setBusy] = useState(false);
  const retry = async () => {
    setBusy(true);
    await refresh();
    setBusy(false);
  };

  return (
    <EmptyState
      icon={offline ? WifiSlash : WarningCircle}
      title={t(offline ? 'problems.offline' : 'problems.notLoaded')}
      text={offline ? t('problems.offlineHint') : error?.message}>
      <Button
        variant="tonal"
        label={t('buttons.retry')}
        busy={busy}
        onPress={retry}
      />
    </EmptyState>
  );
};

export default LoadFailure;
