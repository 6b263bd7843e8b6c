import {View} from 'react-native';
import Touchable from '~/component/Button/Touchable';
import Icon from '~/component/Icons/Icon';
import {FIXED_TEXT_SCALE, useLargeText} from '~/component/large-text';
import Text from '~/component/Text';
import type {Drawing} from '~/types/icon';

type Props<Value> = {
  /** Read by screen readers only. */
  label: string;
  /** With large text, an icon stands in for the label of a segment that is not chosen. */
  segments: {value: Value; label: string; icon?: Drawing}[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  /** Keeps to one line, for a header. Otherwise it wraps. */
  fixed?: boolean;
};

const SegmentedControl = <Value extends string>({
  label,
  segments,
  value,
  onChange,
  fixed,
}: Props<Value>) => {
  const largeText = useLargeText();
  const fixedScale = largeText ? FIXED_TEXT_SCALE : 1;
  return (
    <View
      role="tablist"
      aria-label={label}
      className={`flex-row rounded-lg bg-well px-[3px] ${fixed ? 'flex-nowrap' : 'flex-wrap'}`}>
      {segments.map(segment => {
        const selected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-label={segment.label}
            aria-selected={selected}
            onPress={() => onChange(segment.value)}
            className="min-h-11 min-w-11 shrink grow py-[3px]">
            <View
              className={`grow items-center justify-center rounded-md border px-1.5 ${selected ? 'border-line bg-raised' : 'border-well bg-well'}`}>
              {segment.icon && largeText && !selected ? (
                <Icon as={segment.icon} size={26} tone="muted" />
              ) : (
                <Text
                  variant="label"
                  tone={selected ? 'accent' : 'muted'}
                  numberOfLines={fixed ? 1 : undefined}
                  maxFontSizeMultiplier={fixed ? fixedScale : undefined}
                  className="text-center">
                  {segment.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

export default SegmentedControl;
