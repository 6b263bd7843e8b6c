import Detective from '@phosphor-icons/core/assets/regular/detective.svg';
import MaskHappy from '@phosphor-icons/core/assets/regular/mask-happy.svg';
import Medal from '@phosphor-icons/core/assets/regular/medal.svg';
import Plant from '@phosphor-icons/core/assets/regular/plant.svg';
import Sword from '@phosphor-icons/core/assets/regular/sword.svg';

export const STYLE_ICONS = {
  roleplay: MaskHappy,
  combat: Sword,
  investigation: Detective,
};

export const LEVEL_ICONS = {beginner: Plant, veteran: Medal};
