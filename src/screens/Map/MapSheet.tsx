import BottomSheet from '@gorhom/bottom-sheet';
import ListBullets from '@phosphor-icons/core/assets/regular/list-bullets.svg';
import MapTrifold from '@phosphor-icons/core/assets/regular/map-trifold.svg';
import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import IconButton from '~/component/Button/IconButton';
import SheetBackground from '~/component/Sheets/SheetBackground';
import SheetHandle from '~/component/Sheets/SheetHandle';
import {STOPS, type useSheetLayout} from '~/screens/Map/use-sheet-layout';

const FULL_HEIGHT = ['100%'];
// A sideways drag belongs to the slider.
const DRAG_SLOP: [number, number] = [-8, 8];

type Props = {
  layout: ReturnType<typeof useSheetLayout>;
  /** With no map behind it, the sheet fills the screen. */
  fixed: boolean;
  summary: ReactNode;
  slider: ReactNode;
  children: ReactNode;
};

const MapSheet = ({layout, fixed, summary, slider, children}: Props) => {
  const {t} = useTranslation('map');
  const sheet = useRef<BottomSheet>(null);
  const full = layout.stop === STOPS.full;

  return (
    <BottomSheet
      ref={sheet}
      index={fixed ? 0 : STOPS.middle}
      snapPoints={fixed ? FULL_HEIGHT : layout.snapPoints}
      onChange={fixed ? undefined : layout.setStop}
      animateOnMount={false}
      enableDynamicSizing={false}
      overDragResistanceFactor={0}
      activeOffsetY={DRAG_SLOP}
      failOffsetX={DRAG_SLOP}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}>
      <View
        className="w-full max-w-2xl self-center px-4"
        onLayout={layout.measureHeader}>
        <View className="min-h-11 flex-row items-center gap-2">
          {summary}
          {!fixed && (
            <IconButton
              variant="card"
              icon={full ? MapTrifold : ListBullets}
              label={t(full ? 'showMap' : 'showList')}
              onPress={() =>
                sheet.current?.snapToIndex(full ? STOPS.middle : STOPS.full)
              }
            />
          )}
        </View>
        {slider}
      </View>
      {children}
    </BottomSheet>
  );
};

export default MapSheet;
