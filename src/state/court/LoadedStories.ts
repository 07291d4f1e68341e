/** Every case that has loaded so far: the history names them, and citations are checked in them. */

import { create } from 'zustand';

import type { Story } from '@core/models/Case';
import { STORIES } from '@state/Stories';

function gather(): readonly Story[] {
  return [...STORIES.values()].flatMap(({ store }) => store.getState().value ?? []);
}

export const useLoadedStories = create(gather);

for (const { store } of STORIES.values()) {
  store.subscribe(() => useLoadedStories.setState(gather(), true));
}
