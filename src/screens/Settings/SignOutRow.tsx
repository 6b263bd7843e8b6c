import Devices from '@phosphor-icons/core/assets/regular/devices.svg';
import SignOut from '@phosphor-icons/core/assets/regular/sign-out.svg';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {signOut} from '~/api/accounts/accounts-api';
import {useAction} from '~/api/use-action';
import ActionRow from '~/component/Rows/ActionRow';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';

type Props = {where: 'here' | 'everywhere'};

const SignOutRow = ({where}: Props) => {
  const {t} = useTranslation('settings');
  const [asking, setAsking] = useState(false);
  const everywhere = where === 'everywhere';
  const leave = useAction(() => signOut({everywhere}));
  return (
    <>
      <ActionRow
        icon={everywhere ? Devices : SignOut}
        label={t(`signOut.${where}.label`)}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t(`signOut.${where}.title`)}
        message={t(`signOut.${where}.text`)}
        confirmLabel={t('signOut.confirm')}
        busy={leave.busy}
        onConfirm={leave.run}
      />
    </>
  );
};

export default SignOutRow;
