import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {toPickerDates, toWallClock} from '~/native/date-time/wall-clock';
import type {DateTimePickerProps} from '~/types/device';

/** Android's own dialog. It opens once: opening it again would undo the user's choice. */
const DateTimeDialog = ({
  mode,
  value,
  minimumDate,
  onPick,
  onDismiss,
}: DateTimePickerProps) => {
  const readDates = useEffectEvent(() =>
    toPickerDates({mode, value, minimumDate}),
  );
  const pick = useEffectEvent(onPick);
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    let open = true;
    DateTimePickerAndroid.open({
      ...readDates(),
      mode,
      is24Hour: true,
      onValueChange: (_event, date) => pick(toWallClock(mode, date)),
      // Closing the dialog ourselves is reported as a dismissal too.
      onDismiss: () => open && dismiss(),
      onError: () => dismiss(),
    });
    return () => {
      open = false;
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
};

export default DateTimeDialog;
