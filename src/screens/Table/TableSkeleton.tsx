import {StyleSheet, View} from 'react-native';
import LinesSkeleton from '~/component/Skeletons/LinesSkeleton';
import Skeleton from '~/component/Skeletons/Skeleton';

const TableSkeleton = () => (
  <>
    <Skeleton>
      <View style={styles.header}>
        <View style={styles.art} />
        <View style={styles.title} />
      </View>
    </Skeleton>
    <LinesSkeleton count={6} />
  </>
);

const styles = StyleSheet.create({
  header: {gap: 16},
  art: {width: '100%', height: 116, borderRadius: 8},
  title: {width: '70%', height: 28, borderRadius: 6},
});

export default TableSkeleton;
