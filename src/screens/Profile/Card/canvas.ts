import palette from '@vairolar/core/palette.json';
import {PixelRatio} from 'react-native';

export const SHAPES = ['feed', 'story'] as const;
export type Shape = (typeof SHAPES)[number];

export const SIZES = {
  feed: {width: 1080, height: 1350},
  story: {width: 1080, height: 1920},
};

/** The card is laid out in the image's own pixels, so that no phone stretches it. */
export const px = (pixels: number) => pixels / PixelRatio.get();

/** Fixed, so that the image is the same in either theme. */
export const INKS = {
  night: palette.dark['on-accent'],
  lagoon: palette.light.accent,
  glow: palette.dark.accent,
  gold: palette.dark.warn,
  bronze: palette.light.warn,
  parchment: palette.light['warn-tint'],
  white: palette.light.card,
};
