import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {View} from 'react-native';

/** Hidden from screen readers, which have the sheet's close button. */
const SheetBackdrop = (props: BottomSheetBackdropProps) => (
  <View aria-hidden pointerEvents="box-none" className="absolute inset-0">
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  </View>
);

export default SheetBackdrop;
