import type {Membership} from '@vairolar/core/api/tables/seats';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {leaveTable} from '~/api/tables/seats-api';
import {useAction} from '~/api/use-action';
import FloatingAction from '~/component/Button/FloatingAction';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import {toast} from '~/utils/toast';

type Props = {request: Membership; refresh: () => Promise<void>};

const WithdrawAction = ({request, refresh}: Props) => {
  const {t} = useTranslation('table');
  const [asking, setAsking] = useState(false);
  const withdraw = useAction(async () => {
    await leaveTable(request.id);
    await refresh();
    setAsking(false);
    toast(t('withdraw.done'));
  });

  return (
    <>
      <FloatingAction
        variant="tonal"
        label={t('actions.withdraw')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        danger
        open={asking}
        onClose={() => setAsking(false)}
        title={t('withdraw.title')}
        message={t('withdraw.text')}
        confirmLabel={t('actions.withdraw')}
        busy={withdraw.busy}
        onConfirm={withdraw.run}
      />
    </>
  );
};

export default WithdrawAction;
