/** The whole app on React Native's own components, with the files that the web build replaces. */

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Share } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { CrashGuard } from '@components/common';
import { followPath } from '@core/cases';
import { EdgeSwipe } from '@navigation/LaterScreens';
import { bundledStory } from '@scripts/content/ReadCase';
import { pathToRank } from '@test/builders/Stories';

import { App } from '../../../App';

async function tap(testID) {
  await waitFor(() => expect(screen.getByTestId(testID)).toBeEnabled(), { timeout: 20_000 });
  await act(async () => fireEvent.press(screen.getByTestId(testID)));
}

test('a case plays to its ending, each scene is announced, and the checklist goes to the share sheet', async () => {
  const story = bundledStory('secondhand-scam');
  const path = pathToRank(story, 3);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  render(<App services={{}} />);

  for (const testID of ['disclaimer-accept', 'entry-cases', 'case-secondhand-scam'])
    await tap(testID);
  for (const { node, choice } of followPath(story, path).steps) {
    await screen.findByText(node.title.en);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(node.title.en)
    );
    await tap(`choice-${choice.label}`);
  }
  expect(screen.getByTestId('ending-title')).toHaveTextContent(story.endings[2].title.en);

  await tap('open-case-file');
  expect(screen.getByTestId('case-map')).toBeOnTheScreen();
  await tap('tab-checklist');
  await tap('checklist-share');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining(`1. ${story.def.checklist[0].en}`),
  });
});

test.each([
  [120, State.END, 1],
  [30, State.END, 0],
  [120, State.CANCELLED, 0],
])(
  'an edge swipe of %i points ending in state %i goes back %i times',
  (translationX, state, times) => {
    const onSwipe = jest.fn();
    render(<EdgeSwipe onSwipe={onSwipe} />);
    fireGestureHandler(getByGestureTestId('edge-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state, translationX },
    ]);
    expect(onSwipe).toHaveBeenCalledTimes(times);
  }
);

test('a screen that fails to draw offers another try', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Fragile = jest.fn(() => {
    throw new Error('Broken');
  });
  render(
    <CrashGuard>
      <Fragile />
    </CrashGuard>
  );
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();

  Fragile.mockImplementation(() => null);
  fireEvent.press(screen.getByText('Retry'));
  expect(screen.queryByTestId('crashed')).toBeNull();
});
