import {useStore} from '@nanostores/react';
import Check from '@phosphor-icons/core/assets/bold/check-bold.svg';
import BellRinging from '@phosphor-icons/core/assets/regular/bell-ringing.svg';
import {useNavigation} from '@react-navigation/native';
import type {AlertForm} from '@vairolar/core/api/finding/alerts';
import {alertFiltersOf, hasFilters} from '@vairolar/core/rules/alert-filters';
import {useTranslation} from 'react-i18next';
import {saveAlert, useAlerts} from '~/api/finding/alerts-api';
import {toApiError} from '~/api/api-error';
import {useAction} from '~/api/use-action';
import Button from '~/component/Button/Button';
import {$me} from '~/store/account';
import {toast} from '~/utils/toast';

type Props = {
  search: AlertForm;
  /** Short enough to share a row with another button. */
  brief?: boolean;
};

/** Saves a search as an alert. Once it is saved, leads to the list. */
const AlertButton = ({search, brief}: Props) => {
  const {t} = useTranslation('alerts');
  const navigation = useNavigation();
  const town = useStore($me)?.city;
  const alerts = useAlerts();
  const openList = () => navigation.navigate('SavedAlerts');

  const save = useAction(async () => {
    await saveAlert(search).catch(thrown => {
      if (toApiError(thrown).code === 'too_many_alerts') {
        openList();
      }
      throw thrown;
    });
    await alerts.refresh();
    toast(t('saved'), {detail: t('savedHint')});
  });

  const isSaved =
    town && alerts.data?.items.some(hasFilters(alertFiltersOf(search, town)));
  return isSaved ? (
    <Button
      variant="tonal"
      icon={Check}
      label={t(brief ? 'brief.isOn' : 'isOn')}
      className="grow"
      onPress={openList}
    />
  ) : (
    <Button
      icon={BellRinging}
      label={t(brief ? 'brief.save' : 'save')}
      className="grow"
      busy={save.busy}
      onPress={save.run}
    />
  );
};

export default AlertButton;
