import type {Person} from '@vairolar/core/api/accounts/accounts';
import {useTranslation} from 'react-i18next';
import {unblockPerson} from '~/api/trust/people-api';
import {useAction} from '~/api/use-action';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import {toast} from '~/utils/toast';

type Props = {
  /** The sheet is open while there is one. */
  person: Person | undefined;
  onClose: () => void;
};

const UnblockSheet = ({person, onClose}: Props) => {
  const {t} = useTranslation('trust');
  const name = person?.displayName;
  const unblock = useAction(async (userId: string) => {
    await unblockPerson(userId);
    onClose();
    toast(t('unblock.done', {name}));
  });
  return (
    <ConfirmSheet
      open={Boolean(person)}
      onClose={onClose}
      title={t('unblock.title', {name})}
      message={t('unblock.text')}
      confirmLabel={t('unblock.confirm')}
      busy={unblock.busy}
      onConfirm={() => person && unblock.run(person.id)}
    />
  );
};

export default UnblockSheet;
