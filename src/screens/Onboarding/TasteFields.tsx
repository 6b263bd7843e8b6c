import {STYLES} from '@vairolar/core/rules/styles';
import {useTranslation} from 'react-i18next';
import CheckList from '~/component/Inputs/CheckList';
import {STYLE_ICONS} from '~/data/play-icons';
import type {ProfileFieldsProps} from '~/screens/Onboarding/use-profile-form';
import SystemsPicker from '~/screens/Pickers/SystemsPicker';

const TasteFields = ({form}: ProfileFieldsProps) => {
  const {t} = useTranslation('onboarding');
  return (
    <>
      <SystemsPicker {...form.field('systems')} label={t('systems')} />
      <CheckList
        {...form.field('styles')}
        label={t('playStyles')}
        choices={STYLES.map(value => ({
          value,
          label: t(`styles.${value}`),
          detail: t(`styleHints.${value}`),
          icon: STYLE_ICONS[value],
        }))}
      />
    </>
  );
};

export default TasteFields;
