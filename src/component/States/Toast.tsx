import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Icon from '~/component/Icons/Icon';
import {FIXED_TEXT_SCALE} from '~/component/large-text';
import Text from '~/component/Text';
import {TONE_ICONS} from '~/data/tone-icons';
import {TINTS, type Tone} from '~/utils/palette';

type Props = {title?: string; description?: string; tone: Tone};

const Toast = ({title, description, tone}: Props) => {
  const {top} = useSafeAreaInsets();
  return (
    <View
      className="w-full max-w-2xl self-center px-3"
      style={{paddingTop: top + 6}}>
      <View className="flex-row items-center gap-3 rounded-2xl border border-line bg-card p-2.5 shadow-lg">
        <View className={`rounded-full p-2 ${TINTS[tone]}`}>
          <Icon as={TONE_ICONS[tone]} tone={tone} />
        </View>
        <View className="flex-1">
          <Text variant="label" maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
            {title}
          </Text>
          {description ? (
            <Text
              variant="small"
              tone="muted"
              numberOfLines={4}
              maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
              {description}
            </Text>
          ) : null}
        </View>
      </View>
    </View>
  );
};

export default Toast;
