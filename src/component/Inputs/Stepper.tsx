import Minus from '@phosphor-icons/core/assets/regular/minus.svg';
import Plus from '@phosphor-icons/core/assets/regular/plus.svg';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import IconButton from '~/component/Button/IconButton';
import Field, {type FieldProps} from '~/component/Inputs/Field';
import Text from '~/component/Text';

type Props = FieldProps & {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
};

const Stepper = ({
  value,
  onChange,
  min,
  max,
  step = 1,
  format = String,
  ...field
}: Props) => {
  const {t} = useTranslation();
  return (
    <Field {...field}>
      <View className="flex-row items-center gap-2 rounded-xl bg-card p-1.5">
        <IconButton
          icon={Minus}
          variant="tonal"
          label={t('decrease', {label: field.label})}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text
          variant="heading"
          aria-live="polite"
          className="flex-1 text-center">
          {format(value)}
        </Text>
        <IconButton
          icon={Plus}
          variant="tonal"
          label={t('increase', {label: field.label})}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </Field>
  );
};

export default Stepper;
