import {View} from 'react-native';
import {INKS, px} from '~/screens/Profile/Card/canvas';
import Lettering from '~/screens/Profile/Card/Lettering';

type Props = {title: string};

const Rubric = ({title}: Props) => {
  const rule = (
    <View
      className="flex-1 opacity-40"
      style={{height: px(3), backgroundColor: INKS.bronze}}
    />
  );
  return (
    <View className="flex-row items-center" style={{gap: px(20)}}>
      {rule}
      <Lettering face="caps" size={25} ink="bronze">
        {title}
      </Lettering>
      {rule}
    </View>
  );
};

export default Rubric;
