import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import X from '@phosphor-icons/core/assets/regular/x.svg';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import IconButton from '~/component/Button/IconButton';
import SheetBackdrop from '~/component/Sheets/SheetBackdrop';
import SheetBackground from '~/component/Sheets/SheetBackground';
import SheetHandle from '~/component/Sheets/SheetHandle';
import ScreenBoundary from '~/component/States/ScreenBoundary';
import Text from '~/component/Text';
import {removeSheet, type SheetProps} from '~/store/sheets';

const FULL_HEIGHT = ['100%'];
const CLOSE_MS = 200;

type Props = SheetProps & {id: string; onTop: boolean};

const SheetPanel = ({
  id,
  onTop,
  open,
  onClose,
  title,
  tall,
  children,
}: Props) => {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);

  useEffect(() => {
    if (open) {
      return;
    }
    Keyboard.dismiss();
    sheet.current?.forceClose({duration: CLOSE_MS});
    const timer = setTimeout(() => removeSheet(id), CLOSE_MS);
    return () => clearTimeout(timer);
  }, [id, open]);

  return (
    <View
      aria-hidden={!onTop}
      pointerEvents={open ? 'auto' : 'box-only'}
      className="absolute inset-0">
      <BottomSheet
        ref={sheet}
        onClose={open ? onClose : undefined}
        topInset={top + 24}
        snapPoints={tall ? FULL_HEIGHT : undefined}
        enableDynamicSizing={!tall}
        enablePanDownToClose
        overDragResistanceFactor={0}
        keyboardBlurBehavior="restore"
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            className="w-full max-w-2xl gap-3 self-center px-4"
            style={{paddingBottom: bottom + 16}}>
            <View className="-mr-2 flex-row items-start gap-2">
              <Text role="heading" variant="heading" className="flex-1 pt-2.5">
                {title}
              </Text>
              <IconButton
                icon={X}
                label={t('buttons.close')}
                onPress={onClose}
              />
            </View>
            <ScreenBoundary>{children}</ScreenBoundary>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
};

export default SheetPanel;
