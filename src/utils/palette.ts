import palette from '@vairolar/core/palette.json';
import {useColorScheme} from 'react-native';

export type ColorName = keyof typeof palette.light;

/** The meanings that a chip, banner or toast can have. */
export type Tone = 'muted' | 'accent' | 'good' | 'warn' | 'bad';

export const TINTS: Record<Tone, string> = {
  muted: 'bg-well',
  accent: 'bg-accent-tint',
  good: 'bg-good-tint',
  warn: 'bg-warn-tint',
  bad: 'bg-bad-tint',
};

/** Colours for props that take no class. */
export const usePalette = () =>
  useColorScheme() === 'dark' ? palette.dark : palette.light;
