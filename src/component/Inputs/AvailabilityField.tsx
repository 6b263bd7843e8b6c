import Check from '@phosphor-icons/core/assets/bold/check-bold.svg';
import Plus from '@phosphor-icons/core/assets/regular/plus.svg';
import Touchable from '~/component/Button/Touchable';
import Icon from '~/component/Icons/Icon';
import Field, {type FieldProps} from '~/component/Inputs/Field';
import WeekGrid from '~/component/Inputs/WeekGrid';
import {haptic} from '~/utils/haptics';
import {slotName} from '~/utils/week';

type Props = FieldProps & {
  value: boolean[];
  onChange: (value: boolean[]) => void;
};

const AvailabilityField = ({value, onChange, ...field}: Props) => {
  const toggle = (slot: number) => {
    haptic('select');
    onChange(value.map((free, index) => (index === slot ? !free : free)));
  };

  return (
    <Field {...field}>
      <WeekGrid
        renderCell={slot => (
          <Touchable
            role="checkbox"
            aria-label={slotName(slot)}
            aria-checked={value[slot]}
            onPress={() => toggle(slot)}
            className={`grow items-center justify-center rounded-lg ${value[slot] ? 'bg-accent' : 'bg-page'}`}>
            <Icon
              as={value[slot] ? Check : Plus}
              size={16}
              tone={value[slot] ? 'on-accent' : 'edge'}
            />
          </Touchable>
        )}
      />
    </Field>
  );
};

export default AvailabilityField;
