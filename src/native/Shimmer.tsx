import {useStore} from '@nanostores/react';
import {useReducedMotion} from 'react-native-reanimated';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import type {ShimmerProps} from '~/types/device';
import {$dark, usePalette} from '~/utils/palette';

const SWEEP_MS = 1200;

const Shimmer = ({children}: ShimmerProps) => {
  const dark = useStore($dark);
  const palette = usePalette();
  const still = useReducedMotion();

  return (
    <SkeletonPlaceholder
      backgroundColor={palette.well}
      highlightColor={dark ? palette.line : palette.page}
      speed={still ? 0 : SWEEP_MS}>
      {children}
    </SkeletonPlaceholder>
  );
};

export default Shimmer;
