/** Each case's scenes, loaded on demand and then kept. */

import { CATALOGUE } from '@content/Catalogue';
import { buildStory } from '@core/cases';
import type { Story } from '@core/models/Case';

import { defer, type Deferred } from './Deferred';

export const STORIES: ReadonlyMap<string, Deferred<Story>> = new Map(
  CATALOGUE.map(({ def, loadPack }) => [
    def.id,
    defer(async () => buildStory(def, await loadPack())),
  ])
);
