/** iOS drops a modal that opens while another closes, so resting a case must never do that. */

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { useControls } from '@dev/Controls';
import { LocalAd, localAdSlot } from '@dev/LocalAd';
import { HearingScreen } from '@screens/HearingScreen';
import { bundledStory, CASE_IDS } from '@scripts/content/ReadCase';
import { BRIEF } from '@test/builders/Sessions';

const SESSION = {
  ...BRIEF,
  id: 'hearing',
  role: 'defense',
  status: 'hearing',
  turns: [{ speaker: 'judge', text: 'Why?' }],
  replyDraft: '',
  failures: 0,
};

const tap = (testID) => act(async () => fireEvent.press(screen.getByTestId(testID)));

test('the confirmation and consent share a modal, and the ad after them needs none', async () => {
  useControls.setState({ ad: 'shown' });
  const onRest = jest.fn(localAdSlot.show);
  render(
    <>
      <HearingScreen
        story={bundledStory(CASE_IDS[0])}
        session={SESSION}
        turns={[]}
        standstill={null}
        blocked={null}
        consent={{ given: false, onGive: jest.fn() }}
        onRest={onRest}
      />
      <LocalAd />
    </>
  );
  await tap('rest-case');
  const { instance } = screen.UNSAFE_getByType(Modal);
  await tap('confirm-yes');
  expect(screen.UNSAFE_getByType(Modal).instance).toBe(instance);
  expect(onRest).not.toHaveBeenCalled();

  await tap('consent-yes');
  expect(screen.getByTestId('ad')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  await tap('ad-close');
  await expect(onRest.mock.results[0].value).resolves.toBe('shown');
});
