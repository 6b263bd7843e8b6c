import {View} from 'react-native';

const SheetBackground = () => (
  <View className="absolute inset-0 rounded-t-[15px] border border-b-0 border-line bg-page" />
);

export default SheetBackground;
