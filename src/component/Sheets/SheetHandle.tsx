import {View} from 'react-native';

const SheetHandle = () => (
  <View className="items-center pb-1 pt-2">
    <View className="h-1 w-9 rounded-full bg-edge" />
  </View>
);

export default SheetHandle;
