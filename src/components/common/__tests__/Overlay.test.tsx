import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, ScrollView, StyleSheet, Text, View } from 'react-native';

import { Button } from '@components/common';
import { Dialog } from '@components/common/Dialog';
import { Overlay } from '@components/common/Overlay';
import { ReportSheet } from '@components/court/ReportSheet';

import { INSETS, renderOnPhone } from './Phone';

const modals = () => screen.UNSAFE_getAllByType(Modal);
const tap = (testID) => act(async () => fireEvent.press(screen.getByTestId(testID)));

function Term({ meaning }) {
  const [open, setOpen] = useState(false);
  return (
    <ScrollView testID="scrolled">
      <Button label="Term" onPress={() => setOpen(true)} testID="term" />
      {open && (
        <Dialog title="Term" onClose={() => setOpen(false)} testID="meaning">
          <Text>{meaning}</Text>
        </Dialog>
      )}
    </ScrollView>
  );
}

test('a dialog inside an overlay covers it in the same modal, and back closes the topmost', async () => {
  const onClose = jest.fn();
  const record = (meaning) => (
    <Overlay label="Record" onClose={onClose}>
      <Term meaning={meaning} />
    </Overlay>
  );
  renderOnPhone(record('First'));
  const scrolled = screen.getByTestId('scrolled');
  await tap('term');
  expect(modals()).toHaveLength(1);
  expect(within(scrolled).queryByTestId('meaning', { hidden: true })).toBeNull();
  expect(screen.queryByTestId('term')).toBeNull();
  screen.rerender(record('Second'));
  expect(screen.getByText('Second')).toBeOnTheScreen();

  fireEvent(modals()[0], 'requestClose');
  expect(screen.queryByTestId('meaning')).toBeNull();
  expect(screen.getByTestId('term')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
  fireEvent(modals()[0], 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the report sheet asks all its questions in one modal', async () => {
  const [onSend, onClose] = [jest.fn(() => true), jest.fn()];
  renderOnPhone(<ReportSheet online note="010-1234-5678" onSend={onSend} onClose={onClose} />);
  await screen.findByTestId('report-sheet');
  for (const [question, answer] of [
    ['report-reason', 'report-reason-nonsense'],
    ['report-send', 'screening-yes'],
    ['report-cancel', 'confirm-yes'],
  ]) {
    await tap(question);
    expect(modals()).toHaveLength(1);
    await tap(answer);
  }
  expect(onSend).toHaveBeenCalledWith('nonsense', expect.not.stringContaining('1234'));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a dialog stays clear of the notch and the home bar', () => {
  renderOnPhone(<Dialog title="Term" />);
  const styles = screen
    .UNSAFE_getAllByType(View)
    .map(({ props }) => StyleSheet.flatten(props.style));
  expect(styles).toContainEqual(
    expect.objectContaining({ paddingTop: INSETS.top + 16, paddingBottom: INSETS.bottom + 16 })
  );
});
