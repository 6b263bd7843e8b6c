import {BottomSheetModal, BottomSheetScrollView} from '@gorhom/bottom-sheet';
import X from '@phosphor-icons/core/assets/regular/x.svg';
import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import IconButton from '~/component/Button/IconButton';
import SheetBackdrop from '~/component/Sheets/SheetBackdrop';
import SheetBackground from '~/component/Sheets/SheetBackground';
import SheetHandle from '~/component/Sheets/SheetHandle';
import Text from '~/component/Text';
import {useLatest} from '~/utils/use-latest';

const FULL_HEIGHT = ['100%'];

type Props = {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Keeps its full height whatever it holds, as a search should. */
  tall?: boolean;
  children: ReactNode;
};

const Sheet = ({open, onClose, title, tall, children}: Props) => {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const screen = useContext(NavigationContext);
  const modal = useRef<BottomSheetModal>(null);
  const latest = useLatest({open, onClose});

  useEffect(() => {
    if (!open) {
      return;
    }
    const sheet = modal.current;
    sheet?.present();
    // It is drawn above every screen, so it must not outstay its own.
    const stopBlur = screen?.addListener('blur', () =>
      latest.current.onClose(),
    );
    return () => {
      stopBlur?.();
      Keyboard.dismiss();
      sheet?.dismiss();
    };
  }, [open, screen, latest]);

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={() => latest.current.open && latest.current.onClose()}
      stackBehavior="push"
      topInset={top + 24}
      snapPoints={tall ? FULL_HEIGHT : undefined}
      enableDynamicSizing={!tall}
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
          <View className="-mr-2 flex-row items-center gap-2">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon={X} label={t('buttons.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

export default Sheet;
