import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import type {Drawing} from '~/types/icon';

type Props = {color: string; emblem: Drawing};

const HALOS = [84, 124, 170, 222];

const STAR = 'M0-6Q1-1 6 0Q1 1 0 6Q-1 1-6 0Q-1-1 0-6Z';
const STARS = [
  [-150, 8, 0.9],
  [-104, 26, 0.5],
  [-88, -34, 0.7],
  [-136, -74, 0.6],
  [-64, -128, 0.9],
  [-176, 52, 0.5],
  [92, -30, 0.5],
  [112, 22, 1],
  [168, 30, 0.55],
  [142, -66, 0.8],
  [72, -136, 0.6],
];

/** The ten faces that a twenty-sided die shows, lit from the top left. */
const FACES: [outline: string, light: number][] = [
  ['M0-64 58 36H-58Z', 0.1],
  ['M0-64 0-100-87-50Z', 0.42],
  ['M0-64 0-100 87-50Z', 0.28],
  ['M0-64-87-50-58 36Z', 0.28],
  ['M0-64 87-50 58 36Z', -0.06],
  ['M-87-50-87 50-58 36Z', 0.14],
  ['M87-50 87 50 58 36Z', -0.2],
  ['M-87 50 0 100-58 36Z', -0.06],
  ['M-58 36 0 100 58 36Z', -0.16],
  ['M87 50 0 100 58 36Z', -0.3],
];

const RIDGES: [outline: string, shade: number][] = [
  [
    'M0 34 26 8 48 30 68 18 112 58 150 70H250L284 52 306 58 344 14 362 30 382 2 400 20V100H0Z',
    0.24,
  ],
  [
    'M0 66 34 50 62 68 92 60 140 84 196 76 250 86 298 72 326 78 366 52 400 68V100H0Z',
    0.5,
  ],
];

/** A die with the system's emblem, rising like a sun over mountains. */
const SystemScene = ({color, emblem: Emblem}: Props) => (
  <View aria-hidden className="min-h-20 grow">
    <View className="absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox="-200 -200 400 400"
        preserveAspectRatio="xMidYMid slice">
        {HALOS.map(radius => (
          <Circle key={radius} r={radius} fill="white" opacity={0.055} />
        ))}
        {STARS.map(([x, y, size]) => (
          <Path
            key={x}
            d={STAR}
            transform={`translate(${x} ${y}) scale(${size})`}
            fill="white"
            opacity={0.7}
          />
        ))}
      </Svg>
    </View>
    <View className="absolute inset-x-[18%] bottom-[4%] top-[8%] items-center justify-center">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="-102 -102 204 204">
          <Path d="M0-100 87-50V50L0 100-87 50V-50Z" fill={color} />
          {FACES.map(([outline, light]) => (
            <Path
              key={outline}
              d={outline}
              fill={light > 0 ? 'white' : 'black'}
              fillOpacity={Math.abs(light)}
              stroke="white"
              strokeOpacity={0.4}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
      <View className="h-[34%] w-[34%]">
        <Emblem width="100%" height="100%" color="white" />
      </View>
    </View>
    <View className="absolute inset-x-0 bottom-0 h-[42%] max-h-28">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 400 100"
        preserveAspectRatio="none">
        {RIDGES.map(([outline, shade]) => (
          <G key={outline}>
            <Path d={outline} fill={color} />
            <Path d={outline} fill="black" opacity={shade} />
          </G>
        ))}
      </Svg>
    </View>
  </View>
);

export default SystemScene;
