import {View} from 'react-native';
import Icon from '~/component/Icons/Icon';
import {systemLook} from '~/data/system-looks';

type Props = {systemId: string; size?: number};

const SystemEmblem = ({systemId, size = 48}: Props) => {
  const {color, emblem} = systemLook(systemId);
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        backgroundColor: color,
      }}>
      <Icon as={emblem} size={Math.round(size * 0.56)} color="white" />
    </View>
  );
};

export default SystemEmblem;
