import {LEVELS} from '@vairolar/core/fields/play';
import {useTranslation} from 'react-i18next';
import ChoiceList from '~/component/Inputs/ChoiceList';
import TextField from '~/component/Inputs/TextField';
import {LEVEL_ICONS} from '~/data/play-icons';
import AvatarField from '~/screens/Onboarding/AvatarField';
import type {ProfileFieldsProps} from '~/screens/Onboarding/use-profile-form';
import CityPicker from '~/screens/Pickers/CityPicker';

const AboutFields = ({form}: ProfileFieldsProps) => {
  const {t} = useTranslation('onboarding');
  return (
    <>
      <AvatarField displayName={form.values.displayName} />
      <TextField
        {...form.field('displayName')}
        label={t('name')}
        limit={30}
        autoCapitalize="words"
        autoComplete="nickname"
        autoCorrect={false}
      />
      <CityPicker
        {...form.field('city')}
        error={form.errors.cityId}
        label={t('city')}
      />
      <ChoiceList
        {...form.field('level')}
        label={t('level')}
        choices={LEVELS.map(value => ({
          value,
          label: t(`levels.${value}`),
          detail: t(`levelHints.${value}`),
          icon: LEVEL_ICONS[value],
        }))}
      />
    </>
  );
};

export default AboutFields;
