import {StyleSheet, View} from 'react-native';
import Skeleton from '~/component/Skeletons/Skeleton';

type Props = {count?: number};

const RowsSkeleton = ({count = 3}: Props) => (
  <View className="gap-3">
    {Array.from({length: count}, (_, index) => (
      <Skeleton key={index}>
        <View style={styles.row}>
          <View style={styles.emblem} />
          <View style={styles.lines}>
            <View style={styles.title} />
            <View style={styles.line} />
            <View style={styles.line} />
          </View>
        </View>
      </Skeleton>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12},
  emblem: {width: 48, height: 48, borderRadius: 12},
  lines: {flex: 1, gap: 10},
  title: {width: '80%', height: 18, borderRadius: 6},
  line: {width: '55%', height: 12, borderRadius: 6},
});

export default RowsSkeleton;
