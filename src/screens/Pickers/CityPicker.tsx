import MapPin from '@phosphor-icons/core/assets/regular/map-pin.svg';
import type {City} from '@vairolar/core/api/finding/catalog';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {FieldProps} from '~/component/Inputs/Field';
import PickerField from '~/component/Inputs/PickerField';
import Sheet from '~/component/Sheets/Sheet';
import CitySearch from '~/screens/Pickers/CitySearch';
import {cityName} from '~/utils/labels';

type Props = FieldProps & {value: City | null; onChange: (city: City) => void};

const CityPicker = ({value, onChange, ...field}: Props) => {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const pick = (city: City) => {
    onChange(city);
    setOpen(false);
  };

  return (
    <>
      <PickerField
        {...field}
        icon={MapPin}
        text={value ? cityName(value) : undefined}
        placeholder={t('cityPicker.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        tall
        open={open}
        onClose={() => setOpen(false)}
        title={t('cityPicker.title')}>
        <CitySearch onPick={pick} />
      </Sheet>
    </>
  );
};

export default CityPicker;
