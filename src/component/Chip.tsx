import Check from '@phosphor-icons/core/assets/bold/check-bold.svg';
import {View} from 'react-native';
import Touchable from '~/component/Button/Touchable';
import TextIcon from '~/component/Icons/TextIcon';
import Text from '~/component/Text';
import type {Drawing} from '~/types/icon';
import {TINTS, type Tone} from '~/utils/palette';

const BORDERS: Record<Tone, string> = {
  muted: 'border-muted',
  accent: 'border-accent',
  good: 'border-good',
  warn: 'border-warn',
  bad: 'border-bad',
};

type Props = {
  label: string;
  /** One that can be pressed shows it only when selected. */
  tone?: Tone;
  icon?: Drawing;
  /** Makes it a thumb-sized button, or with `selected` a checkbox. */
  onPress?: () => void;
  selected?: boolean;
  role?: 'radio';
};

const Chip = ({
  label,
  icon,
  onPress,
  selected,
  role,
  tone = onPress ? 'accent' : 'muted',
}: Props) => {
  if (!onPress) {
    return (
      <View
        className={`max-w-full flex-row items-center gap-1 self-start rounded-lg px-2 py-1 ${TINTS[tone]}`}>
        {icon && <TextIcon as={icon} size={14} line={16} tone={tone} />}
        <Text variant="caption" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    );
  }
  const mark = selected ? Check : icon;
  const ink = selected ? tone : 'ink';
  return (
    <Touchable
      role={role ?? (selected === undefined ? 'button' : 'checkbox')}
      aria-checked={selected}
      onPress={onPress}
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 self-start rounded-control border px-3 py-1 ${selected ? `${BORDERS[tone]} ${TINTS[tone]}` : 'border-edge bg-card'}`}>
      {mark && <TextIcon as={mark} size={16} tone={ink} />}
      <Text variant="label" tone={ink} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
};

export default Chip;
