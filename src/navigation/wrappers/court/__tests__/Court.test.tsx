/** The mock court on React Native's own components, with a judge whose every answer is held. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import '@navigation/LaterScreens';
import { eraseEverything } from '@state/Collection';
import { setPreferences } from '@state/Preferences';
import { BRIEF, SCORED } from '@test/builders/Sessions';

import { App } from '../../../../../App';

async function tap(...testIDs) {
  for (const testID of testIDs) {
    const [target] = await screen.findAllByTestId(testID, {}, { timeout: 20_000 });
    await act(async () => fireEvent.press(target));
  }
}

async function openHearing(services = {}) {
  const calls = [];
  const hold = (request, { signal }) =>
    new Promise((resolve) => calls.push({ request, signal, resolve }));
  render(<App services={{ judge: { requestTurn: hold, requestVerdict: hold }, ...services }} />);
  await tap('disclaimer-accept', 'entry-court', 'write-brief');
  await act(async () => {
    fireEvent.changeText(screen.getByTestId('brief-title'), BRIEF.briefTitle);
    fireEvent.changeText(screen.getByTestId('brief-body'), BRIEF.briefBody);
  });
  await waitFor(
    () => expect(screen.getByTestId('submit-brief')).not.toHaveStyle({ pointerEvents: 'none' }),
    { timeout: 20_000 }
  );
  await tap('submit-brief', 'consent-yes');
  return { calls, answer: (response) => act(async () => calls.at(-1).resolve(response)) };
}

beforeEach(eraseEverything);

test('a build with no server says that the mock court is not set up', async () => {
  render(<App services={{}} />);
  await tap('disclaimer-accept', 'entry-court');
  expect(await screen.findByText('The mock court is not set up')).toBeOnTheScreen();
  expect(screen.queryByTestId('write-brief')).toBeNull();
});

test('a hearing runs to its verdict and the report sheet, and the judge is announced', async () => {
  const { calls, answer } = await openHearing();
  await answer({ text: 'Why?' });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'AI-made. It may be wrong. Why?'
  );
  await act(async () => fireEvent.changeText(screen.getByTestId('reply'), ' Because. '));
  await tap('send');
  expect(calls[1].request.turns).toEqual([
    { speaker: 'judge', text: 'Why?' },
    { speaker: 'user', text: 'Because.' },
  ]);
  await answer({ text: 'I see.' });
  await tap('rest-case', 'confirm-yes');
  await answer(SCORED);
  expect(await screen.findByTestId('score-total')).toHaveTextContent('75');
  await tap('report', 'report-send');
  expect(screen.getByTestId('report-reason-error')).toHaveTextContent('Choose a reason.');
});

test('withdrawing consent hangs up, and scores are not asked for again', async () => {
  const { calls, answer } = await openHearing();
  await answer({ text: 'Why?' });
  await tap('rest-case', 'confirm-yes');
  await act(() => setPreferences({ aiConsent: false }));
  expect(calls[1].signal.aborted).toBe(true);
  await answer({ verdict: 'Unscored.', scores: null });
  expect(screen.getByTestId('judge-interrupted')).toBeOnTheScreen();
  await tap('judge-retry', 'consent-no');
  expect(calls).toHaveLength(2);
});

test('an answer that arrives after everything was erased brings nothing back', async () => {
  const { answer } = await openHearing();
  await act(eraseEverything);
  await answer({ text: 'Too late.' });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(screen.getByTestId('missing')).toBeOnTheScreen();
});
