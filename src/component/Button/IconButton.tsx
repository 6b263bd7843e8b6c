import Badge from '~/component/Badge';
import Touchable from '~/component/Button/Touchable';
import Icon from '~/component/Icons/Icon';
import type {Drawing} from '~/types/icon';

const VARIANTS = {
  quiet: {ground: 'bg-transparent', tone: 'ink'},
  card: {ground: 'bg-card', tone: 'ink'},
  tonal: {ground: 'bg-accent-tint', tone: 'accent'},
  filled: {ground: 'bg-accent', tone: 'on-accent'},
} as const;

type Props = {
  icon: Drawing;
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  badge?: number;
  disabled?: boolean;
};

const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'quiet',
  badge = 0,
  disabled,
}: Props) => (
  <Touchable
    aria-label={label}
    onPress={onPress}
    disabled={disabled}
    className={`h-11 w-11 items-center justify-center rounded-full ${VARIANTS[variant].ground} ${disabled ? 'opacity-40' : 'opacity-100'}`}>
    <Icon as={icon} size={24} tone={VARIANTS[variant].tone} />
    <Badge count={badge} className="absolute right-0 top-0" />
  </Touchable>
);

export default IconButton;
