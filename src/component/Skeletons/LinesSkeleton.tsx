import {StyleSheet, View} from 'react-native';
import Skeleton from '~/component/Skeletons/Skeleton';

type Props = {count?: number};

const LinesSkeleton = ({count = 4}: Props) => (
  <Skeleton>
    <View style={styles.lines}>
      {Array.from({length: count}, (_, index) => (
        <View key={index} style={index % 2 ? styles.short : styles.long} />
      ))}
    </View>
  </Skeleton>
);

const styles = StyleSheet.create({
  lines: {gap: 14},
  long: {width: '90%', height: 14, borderRadius: 6},
  short: {width: '60%', height: 14, borderRadius: 6},
});

export default LinesSkeleton;
