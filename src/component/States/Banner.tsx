import {View} from 'react-native';
import Touchable from '~/component/Button/Touchable';
import Icon from '~/component/Icons/Icon';
import Text from '~/component/Text';
import {TONE_ICONS} from '~/data/tone-icons';
import type {Drawing} from '~/types/icon';
import {TINTS, type Tone} from '~/utils/palette';

type Props = {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: Drawing;
  action?: {label: string; onPress: () => unknown};
};

const Banner = ({text, title, tone = 'accent', icon, action}: Props) => (
  <View
    aria-live="polite"
    className={`flex-row gap-2.5 rounded-xl p-3 ${TINTS[tone]}`}>
    <Icon as={icon ?? TONE_ICONS[tone]} tone={tone} />
    <View className="flex-1">
      {title ? (
        <Text variant="label" tone={tone}>
          {title}
        </Text>
      ) : null}
      <Text variant="small">{text}</Text>
      {action && (
        <Touchable
          onPress={action.onPress}
          className="-mb-3 -mt-1 min-h-11 min-w-11 justify-center self-start">
          <Text variant="label" tone={tone} className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  </View>
);

export default Banner;
