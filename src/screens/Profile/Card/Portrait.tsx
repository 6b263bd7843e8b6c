import type {Person} from '@vairolar/core/api/accounts/accounts';
import {useCallback} from 'react';
import {Image, View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {INKS, px} from '~/screens/Profile/Card/canvas';
import Lettering from '~/screens/Profile/Card/Lettering';

type Props = {
  person: Person;
  size: number;
  /** The picture has loaded, or failed and left the initial showing. */
  onAvatarSettled: (url: string | null) => void;
};

// A twenty-sided die is three of these wedges around its front face.
const WEDGE = [
  'M0-70 0-100 87-50Z',
  'M0-70 87-50 61 35Z',
  'M87-50 87 50 61 35Z',
];
const SHADES = [
  [0.05, 0.2, 0.4],
  [0.6, 0.42, 0.28],
  [0.16, 0.06, 0],
];
const SPARKS = [
  'translate(-88 -82)',
  'translate(92 -88) scale(.6)',
  'translate(84 84) scale(.8)',
];

/** The avatar, or the name's initial, set in a golden die. */
const Portrait = ({
  person: {displayName, avatarUrl},
  size,
  onAvatarSettled,
}: Props) => {
  const side = px(size * 0.62);
  const settle = useCallback(
    () => onAvatarSettled(avatarUrl),
    [onAvatarSettled, avatarUrl],
  );
  return (
    <View
      className="items-center justify-center"
      style={{width: px(size), height: px(size)}}>
      <View className="absolute">
        <Svg width={px(size)} height={px(size)} viewBox="-103 -103 206 206">
          <G transform="rotate(-10)" strokeLinejoin="round">
            <Path d="M0-100 87-50V50L0 100-87 50V-50Z" fill={INKS.gold} />
            {SHADES.flatMap((shades, third) =>
              WEDGE.map((outline, face) => (
                <Path
                  key={`${third} ${face}`}
                  d={outline}
                  transform={`rotate(${third * 120})`}
                  fill={INKS.bronze}
                  fillOpacity={shades[face]}
                  stroke={INKS.parchment}
                  strokeWidth={1.6}
                />
              )),
            )}
          </G>
          {avatarUrl ? <Circle r={67} fill={INKS.parchment} /> : null}
          {SPARKS.map(place => (
            <Path
              key={place}
              d="M0-12 3-3 12 0 3 3 0 12-3 3-12 0-3-3Z"
              transform={place}
              fill={INKS.parchment}
            />
          ))}
        </Svg>
      </View>
      <Lettering size={size * 0.26} ink="night">
        {[...(displayName ?? '')][0]?.toUpperCase()}
      </Lettering>
      {avatarUrl ? (
        <Image
          source={{uri: avatarUrl}}
          fadeDuration={0}
          onLoadEnd={settle}
          className="absolute"
          style={{width: side, height: side, borderRadius: side / 2}}
        />
      ) : null}
    </View>
  );
};

export default Portrait;
