import type {TableCard} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {GestureDetector, ScrollView} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import CardFace from '~/screens/Discover/Card/CardFace';
import Stamp from '~/screens/Discover/Card/Stamp';
import {
  useCardMotion,
  type Place,
} from '~/screens/Discover/Card/use-card-motion';
import type {Decisions} from '~/screens/Discover/use-decisions';

type Props = {
  table: TableCard;
  place: Place;
  decisions: Decisions;
  onOpen: () => void;
};

const SwipeCard = ({table, place, decisions, onOpen}: Props) => {
  const {t} = useTranslation('discover');
  const {decide, undo, endFlight, returnedId} = decisions;
  const {gesture, style, x, isAtRest} = useCardMotion({
    place,
    returning: table.id === returnedId,
    onDecide: decide,
    onGone: () => endFlight(table.id),
  });
  const actions = [
    {name: 'request', label: t('request'), run: () => decide('right')},
    {name: 'pass', label: t('pass'), run: () => decide('left')},
    ...(undo ? [{name: 'undo', label: t('undo'), run: undo}] : []),
  ];

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View
        aria-hidden={place !== 'top'}
        pointerEvents={place === 'top' ? 'auto' : 'none'}
        style={[StyleSheet.absoluteFill, style]}>
        {/* Its foot stays blank, as it shows under the top card. */}
        <View className="flex-1 overflow-hidden rounded-2xl border border-line bg-card pb-2">
          {/* It scrolls only when large text or a short screen leaves no room. */}
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.fill}>
            <Pressable
              role="button"
              tabIndex={place === 'top' ? 0 : -1}
              accessibilityHint={t('openHint')}
              accessibilityActions={actions.map(({name, label}) => ({
                name,
                label,
              }))}
              onAccessibilityAction={({nativeEvent}) =>
                actions.find(({name}) => name === nativeEvent.actionName)?.run()
              }
              // A mouse also clicks at the end of a drag.
              onPress={() => isAtRest() && onOpen()}
              style={styles.fill}>
              <CardFace table={table} />
            </Pressable>
          </ScrollView>
          <Stamp direction="left" x={x} />
          <Stamp direction="right" x={x} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({fill: {flexGrow: 1}});

export default SwipeCard;
