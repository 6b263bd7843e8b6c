import palette from '@vairolar/core/palette.json';
import {useColorScheme} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import type {ShimmerProps} from '~/types/device';

const SWEEP_MS = 1200;

const Shimmer = ({children}: ShimmerProps) => {
  const dark = useColorScheme() === 'dark';
  const still = useReducedMotion();

  return (
    <SkeletonPlaceholder
      backgroundColor={dark ? palette.dark.well : palette.light.well}
      highlightColor={dark ? palette.dark.line : palette.light.page}
      speed={still ? 0 : SWEEP_MS}>
      {children}
    </SkeletonPlaceholder>
  );
};

export default Shimmer;
