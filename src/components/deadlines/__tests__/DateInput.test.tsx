import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateInput } from '@components/deadlines/DateInput';

async function openPicker(value = '') {
  const onChange = jest.fn();
  render(
    <DateInput
      label="When?"
      value={value}
      latest="2027-01-08"
      invalid={false}
      onChange={onChange}
      testID="date"
    />
  );
  fireEvent.press(await screen.findByRole('button', { name: /^When\?/ }));
  await screen.findByTestId('date');
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

test('on iOS nothing is chosen until the highlighted day is confirmed', async () => {
  const onChange = await openPicker();
  expect(screen.getByText('Choose a date')).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Use this date'));
  expect(onChange).toHaveBeenCalledWith('2027-01-08');
  expect(screen.queryByTestId('date-calendar')).toBeNull();
});

test.each([0, 23])('on iOS a day picked at %i o’clock is that day', async (hour) => {
  const onChange = await openPicker('2027-01-04');
  const timestamp = new Date(2027, 0, 6, hour, 30).getTime();
  fireEvent(screen.getByTestId('date-calendar'), 'change', { nativeEvent: { timestamp } });
  expect(onChange).toHaveBeenCalledWith('2027-01-06');
});

test('on Android the system dialog opens at the saved day and offers all of today', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
  const onChange = await openPicker('2027-01-04');
  const [{ value, maximumDate, onValueChange }] = open.mock.lastCall;
  expect([value, maximumDate]).toEqual([
    new Date(2027, 0, 4),
    new Date(2027, 0, 8, 23, 59, 59, 999),
  ]);
  onValueChange({}, new Date(2027, 0, 8, 8, 30));
  expect(onChange).toHaveBeenCalledWith('2027-01-08');
});
