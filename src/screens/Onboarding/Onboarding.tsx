import {useStore} from '@nanostores/react';
import ArrowLeft from '@phosphor-icons/core/assets/regular/arrow-left.svg';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {signOut} from '~/api/accounts/accounts-api';
import {useAction} from '~/api/use-action';
import FloatingAction from '~/component/Button/FloatingAction';
import IconButton from '~/component/Button/IconButton';
import HeaderBar from '~/component/Layout/HeaderBar';
import Page from '~/component/Layout/Page';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import Text from '~/component/Text';
import AboutFields from '~/screens/Onboarding/AboutFields';
import StepProgress from '~/screens/Onboarding/StepProgress';
import TasteFields from '~/screens/Onboarding/TasteFields';
import {useProfileForm} from '~/screens/Onboarding/use-profile-form';
import WeekFields from '~/screens/Onboarding/WeekFields';
import {$onboardingStep} from '~/store/onboarding';
import {useBackPress} from '~/utils/use-back-press';

const STEPS = [
  {
    name: 'about',
    Fields: AboutFields,
    paths: ['displayName', 'cityId', 'level'],
  },
  {name: 'taste', Fields: TasteFields, paths: ['systems', 'styles']},
  {name: 'week', Fields: WeekFields, paths: ['availability']},
] as const;

const Onboarding = () => {
  const {t} = useTranslation('onboarding');
  const index = useStore($onboardingStep);
  const form = useProfileForm({draft: 'onboarding'});
  const [leaving, setLeaving] = useState(false);
  const leave = useAction(signOut);
  const {name, Fields, paths} = STEPS[index] ?? STEPS[0];

  const goBack = () =>
    index > 0 ? $onboardingStep.set(index - 1) : setLeaving(true);
  useBackPress(goBack, index > 0);

  const goOn = () => {
    if (index === STEPS.length - 1) {
      form.submit();
    } else if (form.check([...paths])) {
      $onboardingStep.set(index + 1);
    }
  };

  return (
    <>
      <HeaderBar>
        <IconButton
          icon={ArrowLeft}
          label={t('buttons.back')}
          onPress={goBack}
        />
        <StepProgress step={index + 1} total={STEPS.length} />
      </HeaderBar>
      <Page
        key={name}
        form
        action={
          <FloatingAction
            label={t('buttons.continue')}
            disabled={
              name === 'week' && !form.values.availability.includes(true)
            }
            busy={form.busy}
            onPress={goOn}
          />
        }>
        <View className="gap-1">
          <Text role="heading" variant="title">
            {t(`steps.${name}.title`)}
          </Text>
          <Text tone="muted">{t(`steps.${name}.text`)}</Text>
        </View>
        <Fields form={form} />
      </Page>
      <ConfirmSheet
        open={leaving}
        onClose={() => setLeaving(false)}
        title={t('leave.title')}
        message={t('leave.text')}
        confirmLabel={t('leave.confirm')}
        busy={leave.busy}
        onConfirm={leave.run}
        danger
      />
    </>
  );
};

export default Onboarding;
