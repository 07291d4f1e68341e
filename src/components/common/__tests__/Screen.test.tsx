import { fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { ScrollView, StyleSheet, Text, TextInput, View } from 'react-native';

import { Screen, ScrollBody } from '@components/common';
import { TextField } from '@components/common/TextField';
import { HomeScreen } from '@screens/HomeScreen';
import { colors } from '@styles/theme';

import { INSETS, keyboard, renderOnPhone } from './Phone';

const tell = (event, nativeEvent) =>
  fireEvent(screen.UNSAFE_getByType(ScrollView), event, { nativeEvent });

test('the focused field is fitted to what the keyboard leaves, and scrolled to if hidden', async () => {
  const body = createRef();
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_content, report) => report(16, 400, 358, 180) });
  renderOnPhone(
    <ScrollBody ref={body}>
      <TextField multiline label="Brief" value="" limit={100} testID="brief" />
    </ScrollBody>
  );
  const { scrollTo } = body.current;
  tell('layout', { layout: { height: 600 } });
  expect(scrollTo).not.toHaveBeenCalled();

  tell('layout', { layout: { height: 200 } });
  expect(screen.getByTestId('brief')).toHaveStyle({ maxHeight: 184 });
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 388, animated: false });
  await keyboard('DidShow');
  fireEvent(screen.getByTestId('brief'), 'focus');
  expect(scrollTo).toHaveBeenCalledTimes(3);

  tell('scroll', { contentOffset: { y: 390 } });
  fireEvent(screen.getByTestId('brief'), 'focus');
  expect(scrollTo).toHaveBeenCalledTimes(3);
});

test('the footer leaves room for the home bar only while the keyboard is down', async () => {
  const padded = () =>
    screen
      .UNSAFE_getAllByType(View)
      .some(({ props }) => StyleSheet.flatten(props.style)?.paddingBottom === INSETS.bottom);
  renderOnPhone(<Screen title="Brief" footer={<Text>Submit</Text>} />);
  expect(padded()).toBe(true);
  await keyboard('WillShow');
  expect(padded()).toBe(false);
  await keyboard('WillHide');
  expect(padded()).toBe(true);
});

test.each([
  ['Home', () => <HomeScreen listings={[]} disclaimerAccepted />],
  ['a hero', () => <ScrollBody hero={<Text>Ending</Text>} />],
])('pulling %s down shows more navy', (_name, Pulled) => {
  renderOnPhone(<Pulled />);
  expect(screen.getByTestId('overscroll')).toHaveStyle({
    backgroundColor: colors.navy,
    bottom: '100%',
  });
});
