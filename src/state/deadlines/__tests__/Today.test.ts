import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useToday } from '@state/deadlines/Today';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T23:58:30+09:00') }));
afterEach(() => jest.useRealTimers());

test('turns at midnight in Seoul', () => {
  const { result } = renderHook(useToday);
  act(() => jest.advanceTimersByTime(89_999));
  expect(result.current).toBe('2027-01-08');
  act(() => jest.advanceTimersByTime(1));
  expect(result.current).toBe('2027-01-09');
});

test('catches up when the app comes forward, though no timer ran', () => {
  const { result } = renderHook(useToday);
  jest.setSystemTime(new Date('2027-01-12T08:00:00+09:00'));
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  act(() => onChange('active'));
  expect(result.current).toBe('2027-01-12');
});
