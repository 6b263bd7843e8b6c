import Trash from '@phosphor-icons/core/assets/regular/trash.svg';
import {useNavigation} from '@react-navigation/native';
import type {DeletionPreview} from '@vairolar/core/api/accounts/own-data';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {deleteAccount} from '~/api/accounts/accounts-api';
import {useAction} from '~/api/use-action';
import FloatingAction from '~/component/Button/FloatingAction';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import {toast} from '~/utils/toast';

type Props = {preview: DeletionPreview};

const DeleteAction = ({preview}: Props) => {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const isBlocked = preview.obstacles.length > 0;
  const remove = useAction(async () => {
    await deleteAccount();
    toast(t('deletion.done'));
  });

  if (preview.needsDestination && !isBlocked) {
    return (
      <FloatingAction
        label={t('deletion.addDestination')}
        onPress={() => navigation.navigate('PayoutDestination')}
      />
    );
  }
  return (
    <>
      <FloatingAction
        variant="danger"
        icon={Trash}
        label={t('deletion.action')}
        disabled={isBlocked}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('deletion.sure')}
        message={t('deletion.final')}
        confirmLabel={t('deletion.confirm')}
        busy={remove.busy}
        onConfirm={() => remove.run().then(() => setAsking(false))}
        danger
      />
    </>
  );
};

export default DeleteAction;
