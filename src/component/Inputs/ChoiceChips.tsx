import {View} from 'react-native';
import Chip from '~/component/Chip';
import type {ChoiceProps} from '~/component/Inputs/ChoiceList';
import Field from '~/component/Inputs/Field';
import {haptic} from '~/utils/haptics';

type Props<Value> = ChoiceProps<Value, {value: Value; label: string}>;

/** A choice among short words, where rows would push what it governs out of view. */
const ChoiceChips = <const Value extends string>({
  choices,
  value: chosen,
  onChange,
  ...field
}: Props<Value>) => (
  <Field {...field}>
    <View
      role="radiogroup"
      aria-label={field.label}
      className="flex-row flex-wrap gap-2">
      {choices.map(({value, label}) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          selected={value === chosen}
          onPress={() => {
            haptic('select');
            onChange(value);
          }}
        />
      ))}
    </View>
  </Field>
);

export default ChoiceChips;
