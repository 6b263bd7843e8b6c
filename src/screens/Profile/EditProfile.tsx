import {useStore} from '@nanostores/react';
import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import FloatingAction from '~/component/Button/FloatingAction';
import Page from '~/component/Layout/Page';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import AboutFields from '~/screens/Onboarding/AboutFields';
import TasteFields from '~/screens/Onboarding/TasteFields';
import {
  differsFromProfile,
  useProfileForm,
} from '~/screens/Onboarding/use-profile-form';
import WeekFields from '~/screens/Onboarding/WeekFields';
import {$me} from '~/store/account';
import type {ScreenProps} from '~/types/routes';
import {toast} from '~/utils/toast';

const EditProfile = ({navigation}: ScreenProps<'EditProfile'>) => {
  const {t} = useTranslation('profile');
  const me = useStore($me);
  const [saved, setSaved] = useState(false);
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null);
  const form = useProfileForm({
    onSaved: () => {
      toast(t('saved'));
      setSaved(navigation.isFocused());
    },
  });

  usePreventRemove(!saved && differsFromProfile(form, me), ({data}) =>
    setWayOut(data.action),
  );

  useEffect(() => {
    if (saved) {
      navigation.goBack();
    }
  }, [saved, navigation]);

  return (
    <Page
      form
      action={
        <FloatingAction
          label={t('buttons.save')}
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      <AboutFields form={form} />
      <TasteFields form={form} />
      <WeekFields form={form} />
      <ConfirmSheet
        open={wayOut !== null}
        onClose={() => setWayOut(null)}
        title={t('discard.title')}
        message={t('discard.text')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.keep')}
        onConfirm={() => wayOut && navigation.dispatch(wayOut)}
        danger
      />
    </Page>
  );
};

export default EditProfile;
