import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@components/common';
import { Field } from '@components/common/TextField';
import { Composer } from '@components/court/Composer';
import { Standstill } from '@components/court/Standstill';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;

beforeEach(() => announce.mockClear());

test('a new error waits its turn, a reworded one does not, and neither is repeated', () => {
  render(<Field label="Title" />);
  for (const error of ['1 over', '1 over', '2 over', undefined, '1 over']) {
    screen.rerender(<Field label="Title" error={error} />);
  }
  expect(announce.mock.calls).toEqual([
    ['1 over', { queue: true }],
    ['2 over', { queue: false }],
    ['1 over', { queue: true }],
  ]);
});

test('a banner, a reply and the judge are announced only when something is wrong', () => {
  const session = { status: 'hearing', turns: [], failures: 1, replyDraft: '' };
  render(
    <>
      <Banner message="Saved" />
      <Banner tone="danger" message="Not saved" />
      <Composer draft={{ input: { value: 'Long' }, excess: 'Too long' }} repliesLeft={1} />
      <Standstill kind="waiting" session={session} />
      <Standstill kind="unavailable" session={session} />
    </>
  );
  expect(announce.mock.calls.map(([message]) => message)).toEqual([
    'Not saved',
    'Too long',
    expect.stringMatching(/^The judge is unavailable\nEverything you wrote is saved/),
  ]);
});
