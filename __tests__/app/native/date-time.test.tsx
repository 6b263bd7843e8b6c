import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import i18next from 'i18next';
import DateTimeDialog from '~/native/date-time/DateTimeDialog';
import DateTimeSheet from '~/native/date-time/DateTimeSheet';
import {toPickerDates, toWallClock} from '~/native/date-time/wall-clock';
import {startTexts} from '~/store/language';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'Picker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

test.each([
  ['date', '2027-01-01', undefined, '2027-01-01'],
  ['date', '2027-01-01', '2027-03-10', '2027-03-10'],
  ['date', '', '2999-01-01', '2999-01-01'],
  ['time', '00:30', '2027-03-10', '00:30'],
])(
  'the %s "%s", from %s on, opens at %s',
  (mode, value, minimumDate, shown) => {
    expect(
      toWallClock(mode, toPickerDates({mode, value, minimumDate}).value),
    ).toBe(shown);
  },
);

test("Android's dialog opens once, answers the latest handler and closes quietly", () => {
  const [onPick, onDismiss] = [jest.fn(), jest.fn()];
  render(
    <DateTimeDialog
      mode="time"
      value="19:00"
      onPick={jest.fn()}
      onDismiss={onDismiss}
    />,
  );
  screen.rerender(
    <DateTimeDialog
      mode="time"
      value="19:00"
      onPick={onPick}
      onDismiss={onDismiss}
    />,
  );
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);

  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  dialog.onValueChange({}, new Date(2027, 0, 15, 20, 30));
  expect(onPick).toHaveBeenCalledWith('20:30');

  screen.unmount();
  dialog.onDismiss();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  expect(onDismiss).not.toHaveBeenCalled();
});

test("iOS's sheet picks on confirming, not while the user browses", () => {
  startTexts();
  const onPick = jest.fn();
  render(
    <DateTimeSheet
      mode="date"
      value="2027-01-15"
      label="Data"
      onPick={onPick}
      onDismiss={jest.fn()}
    />,
  );
  fireEvent(
    screen.UNSAFE_getByType('Picker'),
    'valueChange',
    {},
    new Date(2027, 1, 20, 23, 30),
  );
  expect(onPick).not.toHaveBeenCalled();
  fireEvent.press(
    screen.getByRole('button', {name: i18next.t('buttons.confirm')}),
  );
  expect(onPick).toHaveBeenCalledWith('2027-02-20');
});
