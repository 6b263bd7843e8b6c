import type {SeatRequest} from '@vairolar/core/api/tables/gm';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {acceptRequest, declineRequest} from '~/api/tables/gm-api';
import {useAction} from '~/api/use-action';
import Button from '~/component/Button/Button';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import {useConfirmation} from '~/api/use-confirmation';
import {haptic} from '~/utils/haptics';
import {personName} from '~/utils/labels';
import {toast} from '~/utils/toast';

type Props = {request: SeatRequest; isFull: boolean};

const RequestAnswers = ({request, isFull}: Props) => {
  const {t} = useTranslation('gm');
  const name = personName(request.player);
  const declining = useConfirmation(
    () => declineRequest(request.id),
    t('requests.declined'),
  );
  const accept = useAction(async () => {
    await acceptRequest(request.id);
    haptic('success');
    toast(t('requests.accepted', {name}));
  });

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="tonal"
        label={t('requests.decline')}
        aria-label={t('requests.declineName', {name})}
        className="grow"
        onPress={declining.ask}
      />
      <Button
        label={t('requests.accept')}
        aria-label={t('requests.acceptName', {name})}
        className="grow"
        disabled={isFull}
        busy={accept.busy}
        onPress={accept.run}
      />
      <ConfirmSheet
        {...declining.sheet}
        danger
        title={t('requests.declineTitle', {name})}
        message={t('requests.declineText')}
        confirmLabel={t('requests.declineConfirm')}
      />
    </View>
  );
};

export default RequestAnswers;
