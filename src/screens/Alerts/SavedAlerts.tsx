import BellRinging from '@phosphor-icons/core/assets/regular/bell-ringing.svg';
import {LEAST_ALERT_SCORE, MAX_ALERTS} from '@vairolar/core/api/finding/alerts';
import {useTranslation} from 'react-i18next';
import {removeAlert, useAlerts} from '~/api/finding/alerts-api';
import {useAction} from '~/api/use-action';
import ListPage from '~/component/Layout/ListPage';
import EmptyState from '~/component/States/EmptyState';
import Text from '~/component/Text';
import AlertCard from '~/screens/Alerts/AlertCard';
import FindTableButton from '~/screens/Table/FindTableButton';
import {toast} from '~/utils/toast';

const SavedAlerts = () => {
  const {t} = useTranslation('alerts');
  const alerts = useAlerts();
  const items = alerts.data?.items;
  const remove = useAction(async (id: string) => {
    await removeAlert(id);
    await alerts.refresh();
    toast(t('removed'));
  });

  return (
    <ListPage
      query={alerts}
      items={items}
      keyOf={({id}) => id}
      header={
        items?.length ? (
          <Text variant="small" tone="muted">
            {t('about', {score: LEAST_ALERT_SCORE, max: MAX_ALERTS})}
          </Text>
        ) : null
      }
      renderItem={alert => (
        <AlertCard
          alert={alert}
          busy={remove.busy}
          onRemove={() => remove.run(alert.id)}
        />
      )}
      empty={
        <EmptyState
          icon={BellRinging}
          title={t('empty.title')}
          text={t('empty.text')}>
          <FindTableButton label={t('empty.discover')} />
        </EmptyState>
      }
    />
  );
};

export default SavedAlerts;
