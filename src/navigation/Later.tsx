/** Loads the later screens and the stories behind the first screen, and routes to them. */

import type { ComponentType, ReactElement } from 'react';
import { useStore } from 'zustand';

import { defer } from '@state/Deferred';
import { STORIES } from '@state/Stories';

import type { LaterParams, RouteProps } from './types';
import { Loaded } from './wrappers/Loaded';

type LaterScreens = typeof import('./LaterScreens');

const later = defer(async () => (await import('./LaterChunk')).runLaterScreens());

/** One part at a time, so that taps get through in between. After it the app needs no network. */
export async function prefetch(): Promise<void> {
  for (const part of [later, ...STORIES.values()]) await part.load();
}

/** Undefined until the chunk has arrived. Does not hurry it. */
export function useLater(): LaterScreens | undefined {
  return useStore(later.store, (state) => state.value);
}

export function LaterScreen(props: RouteProps<keyof LaterParams>): ReactElement {
  return (
    <Loaded part={later}>
      {(screens) => {
        const Wrapper = screens[props.route.name] as ComponentType<typeof props>;
        return <Wrapper {...props} />;
      }}
    </Loaded>
  );
}

/** What works behind every screen: the queue of reports. */
export function LaterBackground(): ReactElement | undefined {
  const screens = useLater();
  return screens && <screens.CourtBackground />;
}
