import '../global.css';

import {Text, View} from 'react-native';
import type {Device} from '~/types/device';
import type {Notifier} from '~/types/notifier';

type Props = {device: Device; apiUrl: string; notifier?: Notifier};

const App = (_: Props) => (
  <View className="flex-1 items-center justify-center bg-page">
    <Text className="font-display text-3xl text-accent">Vai Rolar</Text>
  </View>
);

export default App;
