import {useTranslation} from 'react-i18next';
import Button from '~/component/Button/Button';
import {useProfileForm} from '~/screens/Onboarding/use-profile-form';
import SystemsPicker from '~/screens/Pickers/SystemsPicker';
import {toast} from '~/utils/toast';

type Props = {onSaved: () => void};

const MySystemsForm = ({onSaved}: Props) => {
  const {t} = useTranslation('discover');
  const form = useProfileForm({
    onSaved: () => {
      toast(t('systems.saved'));
      onSaved();
    },
  });
  return (
    <>
      <SystemsPicker {...form.field('systems')} label={t('systems.label')} />
      <Button
        size="large"
        label={t('buttons.save')}
        busy={form.busy}
        onPress={form.submit}
        className="mt-2"
      />
    </>
  );
};

export default MySystemsForm;
