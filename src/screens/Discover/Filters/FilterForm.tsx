import X from '@phosphor-icons/core/assets/regular/x.svg';
import {FORMATS} from '@vairolar/core/fields/play';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '~/component/Button/Button';
import IconButton from '~/component/Button/IconButton';
import Field from '~/component/Inputs/Field';
import SegmentedControl from '~/component/Inputs/SegmentedControl';
import TextField from '~/component/Inputs/TextField';
import Columns from '~/component/Layout/Columns';
import RowGroup from '~/component/Rows/RowGroup';
import SwitchRow from '~/component/Rows/SwitchRow';
import {ANY, useFilterForm} from '~/screens/Discover/Filters/use-filter-form';
import SystemPicker from '~/screens/Pickers/SystemPicker';
import {chooseFilters} from '~/store/finding/filters';
import {formatDistance} from '~/utils/labels';

const DISTANCES_KM = [5, 10, 25, 50];

type Props = {onDone: () => void};

const FilterForm = ({onDone}: Props) => {
  const {t} = useTranslation('discover');
  const form = useFilterForm(onDone);
  const any = {value: ANY, label: t('filters.any')} as const;
  const clear = () => {
    chooseFilters({}, null);
    onDone();
  };

  return (
    <>
      <View className="flex-row items-end gap-1">
        <View className="flex-1">
          <SystemPicker
            {...form.field('system')}
            canAdd={false}
            label={t('filters.system')}
            placeholder={t('widen.system')}
          />
        </View>
        {form.values.system && (
          <IconButton
            icon={X}
            label={t('filters.clearSystem')}
            onPress={() => form.change({system: null})}
          />
        )}
      </View>
      <Field label={t('filters.format')}>
        <SegmentedControl
          {...form.field('format')}
          label={t('filters.format')}
          segments={[
            any,
            ...FORMATS.map(value => ({value, label: t(`formats.${value}`)})),
          ]}
        />
      </Field>
      <Field label={t('filters.distance')}>
        <SegmentedControl
          {...form.field('maxKm')}
          label={t('filters.distance')}
          segments={[
            any,
            ...DISTANCES_KM.map(km => ({
              value: String(km),
              label: formatDistance(km),
            })),
          ]}
        />
      </Field>
      <Columns>
        {(['minPrice', 'maxPrice'] as const).map(end => (
          <TextField
            key={end}
            {...form.field(end)}
            label={t(`filters.${end}`)}
            placeholder={t(`filters.${end}Blank`)}
            prefix={form.values[end] && 'R$'}
            inputMode="decimal"
          />
        ))}
      </Columns>
      <RowGroup>
        <SwitchRow
          {...form.field('beginnersWelcome')}
          label={t('beginnersWelcome')}
        />
        <SwitchRow
          {...form.field('publicVenue')}
          label={t('filters.publicVenue')}
        />
      </RowGroup>
      <View className="flex-row flex-wrap-reverse justify-center gap-2">
        <Button
          size="large"
          variant="quiet"
          label={t('buttons.clear')}
          onPress={clear}
        />
        <Button
          size="large"
          label={t('filters.apply')}
          onPress={form.submit}
          className="grow"
        />
      </View>
    </>
  );
};

export default FilterForm;
