import {View} from 'react-native';
import {FIXED_TEXT_SCALE} from '~/component/large-text';
import Text from '~/component/Text';

type Props = {count: number; className?: string};

/** Unseen by screen readers: put the count in the name of the control that carries it. */
const Badge = ({count, className = ''}: Props) =>
  count > 0 && (
    <View
      aria-hidden
      className={`min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1 ${className}`}>
      <Text
        variant="caption"
        tone="on-accent"
        maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );

export default Badge;
