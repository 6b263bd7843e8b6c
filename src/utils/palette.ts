import {useStore} from '@nanostores/react';
import palette from '@vairolar/core/palette.json';
import {atom} from 'nanostores';
import {Appearance} from 'react-native';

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

export const $dark = atom(false);

export const readTheme = () =>
  $dark.set(Appearance.getColorScheme() === 'dark');

/** One listener for the whole app, so that a change of theme is drawn once and not for each icon. */
export const watchTheme = () => {
  const changes = Appearance.addChangeListener(readTheme);
  return () => changes.remove();
};

/** Colours for props that take no class. */
export const usePalette = () =>
  useStore($dark) ? palette.dark : palette.light;
