import Minus from '@phosphor-icons/core/assets/regular/minus.svg';
import Plus from '@phosphor-icons/core/assets/regular/plus.svg';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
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
  const stepBy = (change: number) => {
    const next = Math.min(max, Math.max(min, value + change));
    onChange(next);
    AccessibilityInfo.announceForAccessibility(format(next));
  };

  return (
    <Field {...field}>
      <View className="flex-row items-center gap-2 rounded-xl bg-card p-1.5">
        <IconButton
          icon={Minus}
          variant="tonal"
          label={t('decrease', {label: field.label})}
          disabled={value <= min}
          onPress={() => stepBy(-step)}
        />
        <Text variant="heading" className="flex-1 text-center">
          {format(value)}
        </Text>
        <IconButton
          icon={Plus}
          variant="tonal"
          label={t('increase', {label: field.label})}
          disabled={value >= max}
          onPress={() => stepBy(step)}
        />
      </View>
    </Field>
  );
};

export default Stepper;
