import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StatusBar, StyleSheet } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { SelectField } from '@components/common/SelectField';

import { keyboard, KEYBOARD_HEIGHT, renderOnPhone } from './Phone';

const OPTIONS = [
  { value: 'order', label: 'Payment order' },
  { value: 'fine', label: 'Fine' },
];

async function open(onChange) {
  renderOnPhone(
    <SelectField label="Type" options={OPTIONS} value="order" onChange={onChange} testID="type" />
  );
  await act(async () => fireEvent.press(screen.getByTestId('type')));
}

const listStyle = () => StyleSheet.flatten(screen.UNSAFE_getByType(Dropdown).props.containerStyle);

test('VoiceOver picks from radio buttons', async () => {
  const onChange = jest.fn();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  await open(onChange);
  expect(screen.getByRole('radio', { name: 'Payment order' })).toBeChecked();
  fireEvent.press(screen.getByRole('radio', { name: 'Fine' }));
  expect(onChange).toHaveBeenCalledWith('fine');
  expect(screen.queryByRole('radio')).toBeNull();
});

test('without VoiceOver the dropdown opens, and ends above the keyboard', async () => {
  await open();
  expect(screen.getByTestId('type')).toBeExpanded();
  expect(screen.queryByRole('radio')).toBeNull();
  await keyboard('WillShow');
  expect(listStyle().marginBottom).toBeGreaterThan(KEYBOARD_HEIGHT);
  await keyboard('WillHide');
  expect(listStyle()).toMatchObject({ marginBottom: 32, top: 0 });
});

test('on Android the list gives back the status bar that the library adds', async () => {
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  const statusBar = jest.replaceProperty(StatusBar, 'currentHeight', 24);
  await open();
  await keyboard('DidShow');
  const { top, marginBottom } = listStyle();
  android.restore();
  statusBar.restore();
  expect(top).toBe(-24);
  expect(marginBottom).toBeGreaterThan(KEYBOARD_HEIGHT);
});
