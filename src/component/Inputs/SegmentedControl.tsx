import {View} from 'react-native';
import Touchable from '~/component/Button/Touchable';
import Text from '~/component/Text';

type Props<Value> = {
  /** Read by screen readers only. */
  label: string;
  segments: {value: Value; label: string}[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
};

const SegmentedControl = <Value extends string>({
  label,
  segments,
  value,
  onChange,
}: Props<Value>) => (
  <View
    role="tablist"
    aria-label={label}
    className="flex-row rounded-lg bg-well px-[3px]">
    {segments.map(segment => {
      const selected = segment.value === value;
      return (
        <Touchable
          key={segment.value}
          role="tab"
          aria-selected={selected}
          onPress={() => onChange(segment.value)}
          className="min-h-11 shrink grow py-[3px]">
          <View
            className={`grow justify-center rounded-md border px-1.5 ${selected ? 'border-line bg-card' : 'border-well bg-well'}`}>
            <Text
              variant="label"
              tone={selected ? 'accent' : 'muted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              className="text-center">
              {segment.label}
            </Text>
          </View>
        </Touchable>
      );
    })}
  </View>
);

export default SegmentedControl;
