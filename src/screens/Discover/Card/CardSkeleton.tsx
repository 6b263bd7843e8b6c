import {StyleSheet, View} from 'react-native';
import Logo from '~/assets/brand/logo.svg';
import Icon from '~/component/Icons/Icon';
import Skeleton from '~/component/Skeletons/Skeleton';

const CardSkeleton = () => (
  <View className="flex-1 overflow-hidden rounded-2xl border border-line bg-card">
    <View className="flex-1 items-center justify-center bg-well">
      <Icon as={Logo} size={96} tone="card" />
    </View>
    <Skeleton>
      <View style={styles.lines}>
        <View style={styles.title} />
        <View style={styles.fact} />
        <View style={styles.fact} />
        <View style={styles.match}>
          <View style={styles.ring} />
          <View style={styles.chip} />
          <View style={styles.chip} />
        </View>
      </View>
    </Skeleton>
  </View>
);

const styles = StyleSheet.create({
  lines: {gap: 14},
  title: {width: '80%', height: 24, borderRadius: 8},
  fact: {width: '60%', height: 14, borderRadius: 6},
  match: {flexDirection: 'row', alignItems: 'center', gap: 10},
  ring: {width: 60, height: 60, borderRadius: 30},
  chip: {width: 92, height: 24, borderRadius: 8},
});

export default CardSkeleton;
