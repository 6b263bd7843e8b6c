import type {PublicProfile} from '@vairolar/core/api/accounts/accounts';
import {View} from 'react-native';
import Icon from '~/component/Icons/Icon';
import {systemLook} from '~/data/system-looks';
import {INKS, px} from '~/screens/Profile/Card/canvas';
import {gridFor} from '~/screens/Profile/Card/card-layout';
import Lettering from '~/screens/Profile/Card/Lettering';

type Props = Pick<PublicProfile, 'gameSystems'>;

const SystemTiles = ({gameSystems}: Props) => {
  const {columns, height, gap, type} = gridFor(gameSystems.length);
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
