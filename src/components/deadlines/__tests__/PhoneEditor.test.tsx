import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { DOCUMENT_TYPES, findDocumentType, HOLIDAYS } from '@content/deadlines';
import { scheduleOf } from '@core/deadlines';
import { DeadlineEditorScreen } from '@screens/DeadlineEditorScreen';
import { aMatter } from '@test/builders/Matters';

test('on a phone, a day picked from the calendar is the day saved', async () => {
  const [onSave, onUnsavedChange] = [jest.fn(), jest.fn()];
  render(
    <DeadlineEditorScreen
      saved={scheduleOf(aMatter(), findDocumentType('payment-order'), HOLIDAYS)}
      isNew={false}
      types={DOCUMENT_TYPES}
      today="2027-01-09"
      onUnsavedChange={onUnsavedChange}
      onSave={onSave}
      onBack={jest.fn()}
    />
  );
  fireEvent.press(await screen.findByTestId('matter-date', {}, { timeout: 30_000 }));
  expect(screen.getByRole('button', { name: /^Document type: Payment order/ })).toBeOnTheScreen();
  expect(onUnsavedChange).toHaveBeenLastCalledWith(false);

  const timestamp = new Date(2027, 0, 7).getTime();
  fireEvent(screen.getByTestId('matter-date-calendar'), 'change', { nativeEvent: { timestamp } });
  fireEvent.press(screen.getByTestId('matter-save'));
  await waitFor(() => expect(onSave).toHaveBeenCalled(), { timeout: 30_000 });
  expect(onSave.mock.lastCall[0]).toMatchObject({ arrival: 'delivered', receivedOn: '2027-01-07' });
  expect(onUnsavedChange).toHaveBeenLastCalledWith(true);
});
