import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

type Props = {children: ReactNode};

const HeaderBar = ({children}: Props) => {
  const {top} = useSafeAreaInsets();
  return (
    <View className="bg-page" style={{paddingTop: top}}>
      <View className="min-h-16 w-full max-w-2xl flex-row items-center gap-1 self-center px-1">
        {children}
      </View>
    </View>
  );
};

export default HeaderBar;
