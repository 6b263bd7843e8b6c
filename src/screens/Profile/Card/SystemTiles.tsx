import type {PublicProfile} from '@vairolar/core/api/accounts';
import {View} from 'react-native';
import Icon from '~/component/Icons/Icon';
import {systemLook} from '~/data/system-looks';
import {INKS, px} from '~/screens/Profile/Card/canvas';
import Lettering from '~/screens/Profile/Card/Lettering';

type Props = Pick<PublicProfile, 'gameSystems'>;

// Each takes at most 390 pixels of height, with two lines to a name.
const DENSEST = {columns: 3, height: 50, gap: 6, type: 19};
const GRIDS = [
  {upTo: 3, columns: 1, height: 104, gap: 14, type: 40},
  {upTo: 6, columns: 2, height: 100, gap: 14, type: 31},
  {upTo: 8, columns: 2, height: 84, gap: 12, type: 29},
  {upTo: 12, columns: 3, height: 84, gap: 10, type: 24},
  {upTo: 15, columns: 3, height: 68, gap: 8, type: 23},
];

const SystemTiles = ({gameSystems}: Props) => {
  const {columns, height, gap, type} =
    GRIDS.find(({upTo}) => gameSystems.length <= upTo) ?? DENSEST;
  return (
    <View className="flex-row flex-wrap" style={{gap: px(gap)}}>
      {gameSystems.map(({id, name}) => {
        const {color, emblem} = systemLook(id);
        return (
          <View
            key={id}
            className="grow flex-row items-center"
            style={{
              width: `${90 / columns}%`,
              height: px(height),
              gap: px(type * 0.5),
              paddingHorizontal: px(type * 0.65),
              borderRadius: px(height * 0.2),
              backgroundColor: color,
            }}>
            <Icon as={emblem} size={px(type * 1.6)} color={INKS.white} />
            <Lettering
              face="plain"
              size={type}
              ink="white"
              numberOfLines={2}
              className="flex-1">
              {name}
            </Lettering>
          </View>
        );
      })}
    </View>
  );
};

export default SystemTiles;
