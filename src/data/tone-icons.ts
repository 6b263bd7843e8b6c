import CheckCircle from '@phosphor-icons/core/assets/regular/check-circle.svg';
import Info from '@phosphor-icons/core/assets/regular/info.svg';
import Warning from '@phosphor-icons/core/assets/regular/warning.svg';
import WarningCircle from '@phosphor-icons/core/assets/regular/warning-circle.svg';
import type {Drawing} from '~/types/icon';
import type {Tone} from '~/utils/palette';

export const TONE_ICONS: Record<Tone, Drawing> = {
  muted: Info,
  accent: Info,
  good: CheckCircle,
  warn: Warning,
  bad: WarningCircle,
};
