import {ActivityIndicator} from 'react-native';
import Touchable from '~/component/Button/Touchable';
import Icon from '~/component/Icons/Icon';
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
  className = '',
  ...rest
}: Props) => {
  const palette = usePalette();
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
        icon && <Icon as={icon} tone={tone} />
      )}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
};

export default Button;
