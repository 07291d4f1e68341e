import { followPath } from '@core/cases';
import { progressAfter } from '@scripts/content/Playthroughs';
import { bundledStory } from '@scripts/content/ReadCase';
import { pathOf, pathToRank } from '@test/builders/Stories';

import { played } from './support/Cases';
import { expect, test } from './support/Fixtures';
import { inspect } from './support/Inspect';

const scam = bundledStory('secondhand-scam');
const SCAM = 'cases/secondhand-scam';
const toBest = pathToRank(scam, 1);

/** Progress as an earlier version left it, when one of the case's scenes had another id. */
function beforeRenaming(nodeId, ...paths) {
  return {
    [SCAM]: JSON.parse(
      JSON.stringify(progressAfter(scam, paths)).replaceAll(`"${nodeId}"`, '"since-removed"')
    ),
  };
}

test('an unreadable save is reported, and every other record survives', async ({ app, page }) => {
  await app.open('/', {
    records: { ...played(scam, toBest), 'cases/stalking': '{"version":1,"data":{"ru' },
  });
  await expect(app.id('storage-notice')).toContainText('could not be read');
  await expect(app.id('entry-cases')).toContainText('endings found 1/');
  await inspect(page, 'unreadable-en');
  await app.id('storage-notice').getByRole('button').click();
  await expect(app.id('storage-notice')).toHaveCount(0);
});

test('with storage full there is one warning, play goes on, and a retry saves it', async ({
  app,
  page,
}) => {
  await app.open(`/${SCAM}`);
  const setItem = await page.evaluateHandle(() => {
    const original = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return original;
  });
  await app.id('choice-B').click();
  await app.id('choice-A').click();
  await expect(app.id('scene-title')).toHaveText(
    followPath(scam, pathOf(scam, 'BA')).node.title.en
  );
  await expect(page.getByRole('alert')).toHaveCount(1);

  await setItem.evaluate((original) => void (Storage.prototype.setItem = original));
  await app.id('storage-notice').getByRole('button').click();
  await expect(app.id('storage-notice')).toHaveCount(0);
  expect((await app.stored(SCAM)).run.path).toHaveLength(2);
});

test('a run whose scene was removed resumes at its last step, with a notice and its endings', async ({
  app,
}) => {
  const { steps } = followPath(scam, toBest);
  await app.open('/cases', {
    records: beforeRenaming(steps[2].node.id, toBest, toBest.slice(0, 2)),
  });
  await expect(app.id('case-secondhand-scam')).toContainText('endings found 1/');
  await app.id('case-secondhand-scam').click();
  await expect(app.id('story-revised')).toBeVisible();
  await expect(app.id('scene-title')).toHaveText(steps[1].node.title.en);
  await app.id('choice-A').click();
  await expect(app.id('story-revised')).toHaveCount(0);
});

test('a broken path to an ending or a scene gives a notice, and the ending stays found', async ({
  app,
  page,
}) => {
  await app.open(`/${SCAM}/file`, { records: beforeRenaming(toBest[1].nodeId, toBest) });
  await app.id(`map-${toBest.at(-1).nodeId}`).click();
  await expect(app.id('path-lost')).toBeVisible();
  await app.id('path-lost').getByRole('button').click();

  await app.id('tab-endings').click();
  await app.id(`reopen-${scam.endings[0].id}`).click();
  await expect(app.id('story-revised')).toContainText('The ending stays found');
  await expect(app.id('precedent-card').first()).toBeVisible();
  await inspect(page, 'path-lost-en');
});
