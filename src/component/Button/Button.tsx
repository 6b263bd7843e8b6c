import {ActivityIndicator} from 'react-native';
import Touchable from '~/component/Button/Touchable';
import Icon from '~/component/Icons/Icon';
import {FIXED_TEXT_SCALE, useLargeText} from '~/component/large-text';
import Text from '~/component/Text';
import type {Drawing} from '~/types/icon';
import {usePalette} from '~/utils/palette';

const VARIANTS = {
  filled: {ground: 'bg-accent', tone: 'on-accent'},
  tonal: {ground: 'bg-accent-tint', tone: 'accent'},
  quiet: {ground: 'bg-transparent', tone: 'accent'},
  danger: {ground: 'bg-bad-tint', tone: 'bad'},
} as const;

const SIZES = {
  regular: 'min-h-11 rounded-control px-4 py-2',
  large: 'min-h-14 rounded-2xl px-5 py-3',
};

type Props = {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: Drawing;
  busy?: boolean;
  disabled?: boolean;
  /** It does not scroll away, so its label grows only so far. */
  fixed?: boolean;
  className?: string;
  'aria-label'?: string;
};

const Button = ({
  label,
  variant = 'filled',
  size = 'regular',
  icon,
  busy,
  disabled,
  fixed,
  className = '',
  ...rest
}: Props) => {
  const palette = usePalette();
  const largeText = useLargeText();
  const tone = disabled ? 'muted' : VARIANTS[variant].tone;
  const ground =
    disabled && variant !== 'quiet' ? 'bg-well' : VARIANTS[variant].ground;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={`flex-row items-center justify-center gap-2 ${SIZES[size]} ${ground} ${className}`}
      {...rest}>
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && !largeText && <Icon as={icon} tone={tone} />
      )}
      <Text
        variant="strong"
        tone={tone}
        maxFontSizeMultiplier={fixed ? FIXED_TEXT_SCALE : undefined}
        className="shrink text-center leading-5">
        {label}
      </Text>
    </Touchable>
  );
};

export default Button;
