import CalendarBlank from '@phosphor-icons/core/assets/regular/calendar-blank.svg';
import Clock from '@phosphor-icons/core/assets/regular/clock.svg';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {FieldProps} from '~/component/Inputs/Field';
import PickerField from '~/component/Inputs/PickerField';
import {serverNow} from '~/store/clock';
import {runtime} from '~/store/runtime';
import {formatCalendarDate, toCalendar} from '~/utils/dates';

const USUAL_TIME = '19:00';

type Props = FieldProps & {
  mode: 'date' | 'time';
  /** `2027-01-15`, `19:00`, or empty. */
  value: string;
  onChange: (value: string) => void;
  minimumDate?: string;
};

const today = () =>
  toCalendar(serverNow(), -new Date().getTimezoneOffset()).date;

const DateTimeField = ({
  mode,
  value,
  onChange,
  minimumDate,
  ...field
}: Props) => {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const {DateTimePicker} = runtime().device;
  const isDate = mode === 'date';

  return (
    <PickerField
      {...field}
      icon={isDate ? CalendarBlank : Clock}
      text={isDate && value ? formatCalendarDate(value) : value}
      placeholder={t('buttons.choose')}
      onPress={() => setOpen(true)}>
      {open && (
        <DateTimePicker
          mode={mode}
          label={field.label}
          value={value || (isDate ? (minimumDate ?? today()) : USUAL_TIME)}
          minimumDate={minimumDate}
          onDismiss={() => setOpen(false)}
          onPick={picked => {
            setOpen(false);
            onChange(picked);
          }}
        />
      )}
    </PickerField>
  );
};

export default DateTimeField;
