import {useTranslation} from 'react-i18next';
import AvailabilityField from '~/component/Inputs/AvailabilityField';
import type {ProfileFieldsProps} from '~/screens/Onboarding/use-profile-form';

const WeekFields = ({form}: ProfileFieldsProps) => {
  const {t} = useTranslation('onboarding');
  const count = form.values.availability.filter(Boolean).length;
  return (
    <AvailabilityField
      {...form.field('availability')}
      label={t('availability')}
      hint={t('slotsMarked', {count})}
    />
  );
};

export default WeekFields;
