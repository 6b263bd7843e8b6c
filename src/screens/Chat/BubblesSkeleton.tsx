import {View} from 'react-native';
import LinesSkeleton from '~/component/Skeletons/LinesSkeleton';

const PLACES = ['w-3/4', 'w-1/2', 'w-2/3 self-end', 'w-3/5', 'w-1/2 self-end'];

const BubblesSkeleton = () =>
  PLACES.map((place, index) => (
    <View key={place} className={place}>
      <LinesSkeleton count={index % 2 ? 1 : 2} />
    </View>
  ));

export default BubblesSkeleton;
