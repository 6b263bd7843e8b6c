import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import {useState} from 'react';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';
import Icon from '~/component/Icons/Icon';
import Field, {type FieldProps} from '~/component/Inputs/Field';
import {useLargeText} from '~/component/large-text';
import Text from '~/component/Text';
import type {Drawing} from '~/types/icon';
import {usePalette} from '~/utils/palette';

const PADDING = 10;
const LINE_HEIGHT = 22;
/** At the usual text size: what a small phone fits on a line, and above its keyboard. */
const LINE_LENGTH = 30;
const MOST_LINES = 10;

/** In whole lines, so that the frame cuts through none. */
const multilineHeights = (minLines: number, fontScale: number) => {
  const maxLines = Math.floor(MOST_LINES / fontScale);
  const heightOf = (lines: number) =>
    lines * LINE_HEIGHT * fontScale + 2 * PADDING;
  return {
    minHeight: heightOf(Math.min(minLines, maxLines)),
    maxHeight: heightOf(maxLines),
  };
};

type Props = FieldProps &
  Omit<TextInputProps, 'onChange' | 'onChangeText' | 'onFocus' | 'onBlur'> & {
    value: string;
    onChange: (text: string) => void;
    icon?: Drawing;
    prefix?: string;
    /** Shows a counter. Longer text is kept, for the form to refuse. */
    limit?: number;
    /** How tall a `multiline` field starts. */
    minLines?: number;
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
  minLines = 4,
  placeholder,
  style,
  ...rest
}: Props) => {
  const palette = usePalette();
  const largeText = useLargeText();
  const {fontScale} = useWindowDimensions();
  const [focused, setFocused] = useState(false);
  // A sheet moves clear of the keyboard only for its own kind of input.
  const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
  const border = focused ? 'border-accent' : 'border-edge';
  // A placeholder that larger text would cut off goes under the field, where it can wrap.
  const placeholderFits =
    rest.multiline ||
    fontScale <= 1 ||
    (placeholder?.length ?? 0) * fontScale <= LINE_LENGTH;
  const note = [!placeholderFits && !value && placeholder, hint]
    .filter(Boolean)
    .join('\n');

  return (
    <Field
      label={label}
      hint={note}
      error={error}
      counter={limit ? `${[...value].length}/${limit}` : undefined}>
      <View
        className={`flex-row items-center gap-2 rounded-control bg-card ${focused ? 'border-2 px-[11px] py-0' : 'border px-3 py-px'} ${error ? 'border-bad' : border}`}>
        {icon && !largeText && <Icon as={icon} tone="muted" />}
        {prefix ? <Text tone="muted">{prefix}</Text> : null}
        <Input
          aria-label={label}
          accessibilityHint={error ?? (note || undefined)}
          placeholder={placeholderFits ? placeholder : undefined}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          placeholderTextColor={palette.muted}
          cursorColor={palette.accent}
          style={[
            styles.input,
            rest.multiline && [
              styles.multiline,
              multilineHeights(minLines, fontScale),
            ],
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
    paddingVertical: PADDING,
    fontFamily: 'Inter-Regular',
    fontSize: 16,
    // The frame around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {lineHeight: LINE_HEIGHT, textAlignVertical: 'top'},
});

export default TextField;
