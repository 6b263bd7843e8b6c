import {useStore} from '@nanostores/react';
import ArrowLeft from '@phosphor-icons/core/assets/regular/arrow-left.svg';
import {verifyCode} from '@vairolar/core/api/accounts/accounts';
import {emailedCode} from '@vairolar/core/fields/email';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import * as v from 'valibot';
import {signIn} from '~/api/accounts/accounts-api';
import {useForm} from '~/api/use-form';
import Button from '~/component/Button/Button';
import FloatingAction from '~/component/Button/FloatingAction';
import IconButton from '~/component/Button/IconButton';
import CodeField from '~/component/Inputs/CodeField';
import {useWrappingEmail} from '~/component/large-text';
import HeaderBar from '~/component/Layout/HeaderBar';
import Page from '~/component/Layout/Page';
import Text from '~/component/Text';
import ResendButton from '~/screens/SignIn/ResendButton';
import {$signIn} from '~/store/account';
import {useBackPress} from '~/utils/use-back-press';

const EnterCode = () => {
  const {t} = useTranslation('auth');
  const {email} = useStore($signIn);
  const shownEmail = useWrappingEmail(email);
  const form = useForm(
    verifyCode.body,
    {code: ''},
    {toInput: ({code}) => ({email, code}), onSubmit: signIn},
  );

  const changeEmail = () => $signIn.set({email, codeSentAt: null});
  useBackPress(changeEmail);

  const type = (code: string) => {
    form.change({code});
    if (v.is(emailedCode, code)) {
      form.submit();
    }
  };

  return (
    <>
      <HeaderBar>
        <IconButton
          icon={ArrowLeft}
          label={t('buttons.back')}
          onPress={changeEmail}
        />
      </HeaderBar>
      <Page
        form
        action={
          <FloatingAction
            label={t('enter')}
            busy={form.busy}
            onPress={form.submit}
          />
        }>
        <View className="gap-2">
          <Text role="heading" variant="title">
            {t('codeTitle')}
          </Text>
          <Text tone="muted">
            {t('codeSent')} <Text variant="strong">{shownEmail}</Text>
          </Text>
        </View>
        <CodeField
          {...form.field('code')}
          onChange={type}
          label={t('code')}
          hint={t('codeHint')}
          autoFocus
          onSubmitEditing={form.submit}
        />
        <View>
          <ResendButton />
          <Button
            variant="quiet"
            label={t('changeEmail')}
            onPress={changeEmail}
          />
        </View>
      </Page>
    </>
  );
};

export default EnterCode;
