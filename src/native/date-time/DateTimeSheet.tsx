import Picker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '~/component/Button/Button';
import Text from '~/component/Text';
import {toPickerDates, toWallClock} from '~/native/date-time/wall-clock';
import type {DateTimePickerProps} from '~/types/device';
import {usePalette} from '~/utils/palette';

/** iOS has a picker but no dialog for it. A Modal also opens above our own sheets. */
const DateTimeSheet = ({
  label,
  onPick,
  onDismiss,
  ...choice
}: DateTimePickerProps) => {
  const {t, i18n} = useTranslation();
  const {accent} = usePalette();
  const {bottom} = useSafeAreaInsets();
  const {value, minimumDate} = toPickerDates(choice);
  const [draft, setDraft] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View className="flex-1 bg-black/50" onAccessibilityEscape={onDismiss}>
        <Pressable accessible={false} className="flex-1" onPress={onDismiss} />
        <View
          className="max-h-[90%] w-full max-w-2xl gap-1 self-center rounded-t-[15px] bg-page p-4"
          style={{paddingBottom: bottom + 8}}>
          <Text variant="heading" role="heading">
            {label}
          </Text>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerClassName="items-center">
            <Picker
              mode={choice.mode}
              display={choice.mode === 'date' ? 'inline' : 'spinner'}
              // British English, because the app writes times with 24 hours.
              locale={i18n.language === 'en' ? 'en-GB' : 'pt-BR'}
              accentColor={accent}
              value={draft}
              minimumDate={minimumDate}
              onValueChange={(_event, date) => setDraft(date)}
            />
          </ScrollView>
          <Button
            size="large"
            label={t('buttons.confirm')}
            onPress={() => onPick(toWallClock(choice.mode, draft))}
          />
          <Button
            variant="quiet"
            label={t('buttons.cancel')}
            onPress={onDismiss}
          />
        </View>
      </View>
    </Modal>
  );
};

export default DateTimeSheet;
