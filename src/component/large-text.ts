import {useWindowDimensions} from 'react-native';

/** The `maxFontSizeMultiplier` of what never scrolls away, so that it leaves room for the content. */
export const FIXED_TEXT_SCALE = 1.4;

/** Whether the phone's text is so large that what stands side by side should stack. */
export const useLargeText = () =>
  useWindowDimensions().fontScale > FIXED_TEXT_SCALE;

/** An address has no spaces, so in large text it would break wherever the line ends. */
export const useWrappingEmail = (email = '') =>
  useLargeText() ? email.replace('@', '\u200B@') : email;
