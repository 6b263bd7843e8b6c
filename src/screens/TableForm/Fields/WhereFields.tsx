import MapPin from '@phosphor-icons/core/assets/regular/map-pin.svg';
import Monitor from '@phosphor-icons/core/assets/regular/monitor.svg';
import type {City} from '@vairolar/core/api/finding/catalog';
import type {TableDetail} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import ChoiceList from '~/component/Inputs/ChoiceList';
import TextField from '~/component/Inputs/TextField';
import Banner from '~/component/States/Banner';
import CityPicker from '~/screens/Pickers/CityPicker';
import PinField from '~/screens/TableForm/Fields/PinField';
import type {FieldsProps, TableValues} from '~/screens/TableForm/table-values';

const hasMoved = ({place}: TableDetail, {format, address, pin}: TableValues) =>
  format === 'online'
    ? place !== undefined
    : address.trim() !== place?.address ||
      pin?.lat !== place.lat ||
      pin.lng !== place.lng;

const WhereFields = ({form, edited}: FieldsProps) => {
  const {t} = useTranslation('tableForm');
  const {values, errors} = form;
  const movesPlayers =
    edited && edited.openSeats < edited.seats && hasMoved(edited, values);
  const warning = movesPlayers && (
    <Banner
      announce
      tone="warn"
      text={t(edited.priceCents > 0 ? 'where.changedPaid' : 'where.changed')}
    />
  );
  const changeCity = (city: City) =>
    form.change({city, pin: city.id === values.city?.id ? values.pin : null});

  return (
    <>
      <ChoiceList
        {...form.field('format')}
        label={t('where.format')}
        choices={[
          {value: 'online', label: t('formats.online'), icon: Monitor},
          {value: 'in_person', label: t('formats.in_person'), icon: MapPin},
        ]}
      />
      {values.format === 'online' ? (
        <>
          {warning}
          <TextField
            {...form.field('linkNote')}
            label={t('where.linkNote')}
            placeholder={t('where.linkExample')}
            hint={t('where.membersOnly')}
            limit={500}
            autoCapitalize="none"
            multiline
          />
        </>
      ) : (
        <>
          <CityPicker
            value={values.city}
            onChange={changeCity}
            error={errors['place.cityId']}
            label={t('where.city')}
          />
          <TextField
            {...form.field('address')}
            error={errors['place.address']}
            label={t('where.address')}
            placeholder={t('where.addressExample')}
            hint={t('where.membersOnly')}
            autoComplete="street-address"
          />
          {warning}
          <TextField
            {...form.field('district')}
            error={errors['place.district']}
            label={t('where.district')}
            hint={t('where.districtHint')}
            autoCapitalize="words"
          />
          {values.city && (
            <PinField
              key={values.city.id}
              {...form.field('pin')}
              error={errors['place.lat']}
              city={values.city}
            />
          )}
        </>
      )}
    </>
  );
};

export default WhereFields;
