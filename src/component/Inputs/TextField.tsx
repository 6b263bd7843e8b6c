import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import {useState} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import Icon from '~/component/Icons/Icon';
import Field, {type FieldProps} from '~/component/Inputs/Field';
import {useLargeText} from '~/component/large-text';
import Text from '~/component/Text';
import type {Drawing} from '~/types/icon';
import {usePalette} from '~/utils/palette';

type Props = FieldProps &
  Omit<TextInputProps, 'onChange' | 'onChangeText' | 'onFocus' | 'onBlur'> & {
    value: string;
    onChange: (text: string) => void;
    icon?: Drawing;
    prefix?: string;
    /** Shows a counter. Longer text is kept, for the form to refuse. */
    limit?: number;
  };

const TextField = ({
  label,
  hint,
  error,
  value,
  onChange,
  icon,
  prefix,
  limit,
  style,
  ...rest
}: Props) => {
  const palette = usePalette();
  const largeText = useLargeText();
  const [focused, setFocused] = useState(false);
  // A sheet moves clear of the keyboard only for its own kind of input.
  const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
  const border = focused ? 'border-accent' : 'border-edge';

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      counter={limit ? `${[...value].length}/${limit}` : undefined}>
      <View
        className={`flex-row items-center gap-2 rounded-control bg-card ${focused ? 'border-2 px-[11px] py-0' : 'border px-3 py-px'} ${error ? 'border-bad' : border}`}>
        {icon && !largeText && <Icon as={icon} tone="muted" />}
        {prefix ? <Text tone="muted">{prefix}</Text> : null}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          placeholderTextColor={palette.muted}
          cursorColor={palette.accent}
          style={[
            styles.input,
            rest.multiline && styles.multiline,
            {color: palette.ink},
            style,
          ]}
          {...rest}
        />
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontFamily: 'Inter-Regular',
    fontSize: 16,
    // The frame around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 112, maxHeight: 240, textAlignVertical: 'top'},
});

export default TextField;
