import {View} from 'react-native';
import Touchable from '~/component/Button/Touchable';
import Icon from '~/component/Icons/Icon';
import Text from '~/component/Text';
import type {Drawing} from '~/types/icon';
import {TINTS, type Tone} from '~/utils/palette';

type Props = {
  tone: Tone;
  icon: Drawing;
  title: string;
  text: string;
  action?: {label: string; onPress: () => unknown};
};

/** A banner half as tall, for screens that do not scroll. */
const StatusStrip = ({tone, icon, title, text, action}: Props) => (
  <View
    aria-live="polite"
    className={`mb-2 flex-row items-center gap-2.5 rounded-xl px-3 ${TINTS[tone]}`}>
    <Icon as={icon} tone={tone} />
    <View className="flex-1 py-1.5">
      <Text variant="label" tone={tone}>
        {title}
      </Text>
      <Text variant="caption">{text}</Text>
    </View>
    {action && (
      <Touchable
        onPress={action.onPress}
        className="min-h-11 min-w-11 max-w-[40%] justify-center">
        <Text variant="label" tone={tone} className="text-right underline">
          {action.label}
        </Text>
      </Touchable>
    )}
  </View>
);

export default StatusStrip;
