import {View} from 'react-native';
import Touchable from '~/component/Button/Touchable';
import TextIcon from '~/component/Icons/TextIcon';
import {FIXED_TEXT_SCALE} from '~/component/large-text';
import {useAnnouncement} from '~/component/States/use-announcement';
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
  /** Half as tall, for where it does not scroll away. */
  fixed?: boolean;
  /** It reports a failure or a change, so a screen reader says it unasked. */
  announce?: boolean;
};

const Banner = ({
  text,
  title,
  tone = 'accent',
  icon,
  action,
  fixed,
  announce,
}: Props) => {
  useAnnouncement(announce ? title || text : undefined, title && text);
  const scaling = fixed && {maxFontSizeMultiplier: FIXED_TEXT_SCALE};
  const link = action && (
    <Touchable
      onPress={action.onPress}
      className={`min-h-11 min-w-11 justify-center ${fixed ? '-my-1.5 max-w-[33%]' : '-mb-3 -mt-1 self-start py-3'}`}>
      <Text
        variant="label"
        tone={tone}
        className={`underline ${fixed ? 'text-right' : 'text-left'}`}
        {...scaling}>
        {action.label}
      </Text>
    </Touchable>
  );

  return (
    <View
      className={`flex-row gap-2.5 rounded-xl px-3 ${fixed ? 'items-center py-1.5' : 'items-start py-3'} ${TINTS[tone]}`}>
      <TextIcon as={icon ?? TONE_ICONS[tone]} tone={tone} />
      <View className="flex-1">
        {title ? (
          <Text
            variant="label"
            tone={tone === 'muted' ? 'ink' : tone}
            {...scaling}>
            {title}
          </Text>
        ) : null}
        <Text variant={fixed ? 'caption' : 'small'} {...scaling}>
          {text}
        </Text>
        {!fixed && link}
      </View>
      {fixed && link}
    </View>
  );
};

export default Banner;
