import {useStore} from '@nanostores/react';
import {useTranslation} from 'react-i18next';
import {sendCode} from '~/api/accounts/accounts-api';
import {useAction} from '~/api/use-action';
import Button from '~/component/Button/Button';
import {$signIn} from '~/store/account';
import {useNow} from '~/store/clock';
import {toast} from '~/utils/toast';

// Sends are limited, so impatient taps should not use them up.
const WAIT_SECONDS = 20;

const ResendButton = () => {
  const {t} = useTranslation('auth');
  const {email, codeSentAt} = useStore($signIn);
  const waitedMs = Math.max(0, useNow(1000).getTime() - (codeSentAt ?? 0));
  const seconds = WAIT_SECONDS - Math.floor(waitedMs / 1000);
  const resend = useAction(async () => {
    await sendCode(email);
    toast(t('resent'));
  });

  return (
    <Button
      variant="quiet"
      label={seconds > 0 ? t('resendIn', {seconds}) : t('resend')}
      disabled={seconds > 0}
      busy={resend.busy}
      onPress={resend.run}
    />
  );
};

export default ResendButton;
