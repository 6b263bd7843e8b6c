import EnvelopeSimple from '@phosphor-icons/core/assets/regular/envelope-simple.svg';
import {requestCode} from '@vairolar/core/api/accounts/accounts';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sendCode} from '~/api/accounts/accounts-api';
import {goOnWithLastCode} from '~/api/accounts/go-on-with-last-code';
import {useForm} from '~/api/use-form';
import FloatingAction from '~/component/Button/FloatingAction';
import TextField from '~/component/Inputs/TextField';
import Page from '~/component/Layout/Page';
import Text from '~/component/Text';
import LegalLinks from '~/screens/SignIn/LegalLinks';
import Welcome from '~/screens/SignIn/Welcome';
import {$signIn} from '~/store/account';

const TALL_PHONE_HEIGHT = 780;

const SignIn = () => {
  const {t} = useTranslation('auth');
  const {top} = useSafeAreaInsets();
  const {height, fontScale} = useWindowDimensions();
  const roomy = height / fontScale >= TALL_PHONE_HEIGHT;
  const form = useForm(
    requestCode.body,
    {email: $signIn.get().email},
    {onSubmit: ({email}) => sendCode(email, goOnWithLastCode)},
  );

  return (
    <View className="flex-1" style={{paddingTop: top}}>
      <Page
        form
        action={
          <FloatingAction
            label={t('buttons.continue')}
            busy={form.busy}
            onPress={form.submit}
          />
        }>
        <View className={roomy ? 'pb-4 pt-12' : 'py-0'}>
          <Welcome />
        </View>
        <TextField
          {...form.field('email')}
          label={t('email')}
          hint={t('emailHint')}
          placeholder={t('emailPlaceholder')}
          icon={EnvelopeSimple}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
        <View>
          <Text variant="small" tone="muted" className="text-center">
            {t('adults')}
          </Text>
          <LegalLinks />
        </View>
      </Page>
    </View>
  );
};

export default SignIn;
