/** Playing cases in the browser, and starting from cases already played. */

import { nodeOf } from '@core/cases';
import { progressAfter } from '@scripts/content/Playthroughs';

import { expect, type AppDriver } from './Fixtures';

/** Taps each step's choice, once its scene is showing. */
export async function play(app: AppDriver, story, path, language = 'en') {
  for (const { nodeId, label } of path) {
    await expect(app.id('scene-title')).toHaveText(nodeOf(story, nodeId).title[language]);
    await app.id(`choice-${label}`).click();
  }
}

/** Records for `app.open`, as if these paths had been played. */
export function played(story, ...paths) {
  return { [`cases/${story.def.id}`]: progressAfter(story, paths) };
}
