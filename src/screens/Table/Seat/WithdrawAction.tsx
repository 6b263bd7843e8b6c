import type {Membership} from '@vairolar/core/api/tables/seats';
import {useTranslation} from 'react-i18next';
import {withdrawRequest} from '~/api/tables/seats-api';
import {useConfirmation} from '~/api/use-confirmation';
import FloatingAction from '~/component/Button/FloatingAction';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';

type Props = {request: Membership; refresh: () => Promise<void>};

const WithdrawAction = ({request, refresh}: Props) => {
  const {t} = useTranslation('table');
  const withdrawal = useConfirmation(
    () => withdrawRequest(request.id).then(refresh),
    t('withdraw.done'),
  );

  return (
    <>
      <FloatingAction
        variant="tonal"
        label={t('actions.withdraw')}
        onPress={withdrawal.ask}
      />
      <ConfirmSheet
        {...withdrawal.sheet}
        danger
        title={t('withdraw.title')}
        message={t('withdraw.text')}
        confirmLabel={t('actions.withdraw')}
      />
    </>
  );
};

export default WithdrawAction;
