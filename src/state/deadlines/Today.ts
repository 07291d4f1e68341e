/** Today's date in Seoul, kept fresh at midnight and when the app comes forward. */

import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { seoulDate } from '@core/deadlines';
import type { CalendarDate } from '@core/models/Deadline';

const MINUTE_MS = 60_000;

// Each whole minute, as one long timer to midnight runs late after sleep or a change of clock.
function watchClock(check: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    check();
  };
  tick();
  const foreground = AppState.addEventListener('change', check);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}

function readToday(): CalendarDate {
  return seoulDate(new Date());
}

export function useToday(): CalendarDate {
  return useSyncExternalStore(watchClock, readToday);
}
