import {Text, type TextProps} from 'react-native';
import {INKS, px} from '~/screens/Profile/Card/canvas';

type Props = Omit<TextProps, 'style'> & {
  size: number;
  ink: keyof typeof INKS;
  face?: keyof typeof FACES;
};

const FACES = {
  display: 'font-display',
  plain: 'font-strong',
  caps: 'font-display uppercase',
};

/** Text on the card, which neither the theme nor the phone's text size changes. */
const Lettering = ({
  size,
  ink,
  face = 'display',
  className = '',
  ...rest
}: Props) => (
  <Text
    allowFontScaling={false}
    className={`${FACES[face]} ${className}`}
    style={{
      color: INKS[ink],
      fontSize: px(size),
      lineHeight: px(size * 1.2),
      letterSpacing: px(face === 'caps' ? size * 0.14 : 0),
    }}
    {...rest}
  />
);

export default Lettering;
