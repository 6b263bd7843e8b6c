import {View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {INKS, px} from '~/screens/Profile/Card/canvas';

type Props = {width: number; height: number; sun: {x: number; y: number}};

const RAY_ANGLES = Array.from({length: 20}, (_, index) => index * 18);

const Backdrop = ({width, height, sun}: Props) => (
  <View className="absolute left-0 top-0">
    <Svg
      width={px(width)}
      height={px(height)}
      viewBox={`0 0 ${width} ${height}`}>
      <Defs>
        <RadialGradient id="card-glow">
          <Stop offset={0} stopColor={INKS.glow} />
          <Stop offset={0.3} stopColor={INKS.lagoon} />
          <Stop offset={1} stopColor={INKS.night} />
        </RadialGradient>
      </Defs>
      <G transform={`translate(${sun.x} ${sun.y})`}>
        <Circle r={height * 0.7} fill="url(#card-glow)" />
        {RAY_ANGLES.map(angle => (
          <Path
            key={angle}
            d="M0 0-130-1700H130Z"
            transform={`rotate(${angle})`}
            fill={INKS.glow}
            opacity={0.07}
          />
        ))}
      </G>
      <Rect
        x={22}
        y={22}
        width={width - 44}
        height={height - 44}
        rx={26}
        fill="none"
        stroke={INKS.gold}
        strokeWidth={3}
        opacity={0.7}
      />
    </Svg>
  </View>
);

export default Backdrop;
