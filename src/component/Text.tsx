import {Text as NativeText, type TextProps} from 'react-native';

const VARIANTS = {
  display: 'font-display text-3xl',
  title: 'font-title text-2xl',
  heading: 'font-title text-lg leading-6',
  strong: 'font-strong text-base',
  body: 'font-body text-base',
  label: 'font-label text-sm',
  small: 'font-body text-sm',
  caption: 'font-label text-xs',
};

// Titles grow less than body text, as the phones' own do, so that a long word still fits a line.
const LARGEST_SCALES: Partial<Record<keyof typeof VARIANTS, number>> = {
  display: 1.3,
  title: 1.5,
  heading: 1.8,
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  'on-accent': 'text-on-accent',
  good: 'text-good',
  warn: 'text-warn',
  bad: 'text-bad',
  white: 'text-white',
};

type Props = TextProps & {
  variant?: keyof typeof VARIANTS;
  tone?: keyof typeof TONES;
};

const Text = ({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...rest
}: Props) => (
  <NativeText
    className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
    maxFontSizeMultiplier={LARGEST_SCALES[variant]}
    {...rest}
  />
);

export default Text;
