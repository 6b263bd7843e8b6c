import CaretDown from '@phosphor-icons/core/assets/regular/caret-down.svg';
import type {ReactNode} from 'react';
import {Keyboard} from 'react-native';
import Touchable from '~/component/Button/Touchable';
import TextIcon from '~/component/Icons/TextIcon';
import Field, {type FieldProps} from '~/component/Inputs/Field';
import Text from '~/component/Text';
import type {Drawing} from '~/types/icon';

type Props = FieldProps & {
  icon: Drawing;
  text?: string;
  placeholder: string;
  onPress: () => void;
  children?: ReactNode;
};

/** Looks like a text field, and opens something to choose from. */
const PickerField = ({
  icon,
  text,
  placeholder,
  onPress,
  children,
  ...field
}: Props) => (
  <Field {...field}>
    <Touchable
      aria-label={`${field.label}: ${text || placeholder}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      className={`flex-row items-center gap-2 rounded-control border bg-card p-3 ${field.error ? 'border-bad' : 'border-edge'}`}>
      <TextIcon as={icon} tone="muted" />
      <Text tone={text ? 'ink' : 'muted'} className="flex-1">
        {text || placeholder}
      </Text>
      <TextIcon as={CaretDown} size={16} tone="muted" />
    </Touchable>
    {children}
  </Field>
);

export default PickerField;
