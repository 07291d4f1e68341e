import { coveringPaths } from '@scripts/content/Playthroughs';
import { bundledStory } from '@scripts/content/ReadCase';
import { pathTo, pathToRank } from '@test/builders/Stories';

import { played } from './support/Cases';
import { expect, test } from './support/Fixtures';
import { inspect } from './support/Inspect';

const lease = bundledStory('lease-deposit-fraud');
const toDocument = pathTo(lease, (node) => node.exhibit?.kind === 'document');

for (const language of ['ko', 'en'] as const) {
  test.describe(`access and layout, in ${language}`, () => {
    test.use({ locale: language });

    test('Home, the case list and Settings', async ({ app, page }) => {
      await app.open('/', {
        preferences: null,
        records: played(lease, pathToRank(lease, 2), toDocument),
      });
      await expect(app.id('disclaimer')).toBeVisible();
      await inspect(page, `first-run-${language}`);
      await app.id('disclaimer-accept').click();
      await inspect(page, `home-${language}`);
      await app.id('entry-cases').click();
      await expect(app.id('case-stalking')).toBeVisible();
      await inspect(page, `cases-${language}`);
      await app.id('back').click();
      await app.id('open-settings').click();
      await expect(app.id('erase')).toBeVisible();
      await inspect(page, `settings-${language}`);
    });

    test('a scene, with each kind of exhibit', async ({ app, page }) => {
      await app.open(`/cases/${lease.def.id}`, { records: played(lease, toDocument) });
      await expect(app.id('choice-A')).toBeEnabled();
      await expect(app.id('delta-cost')).toHaveCSS('opacity', '1');
      await inspect(page, `scene-${language}`);
      await app.id('choice-D').scrollIntoViewIfNeeded();
      await inspect(page, `document-${language}`);
      await app.id('restart').click();
      await inspect(page, `restart-${language}`);
      await app.id('confirm-yes').click();
      await app.id('choice-D').scrollIntoViewIfNeeded();
      await inspect(page, `chat-${language}`);
    });

    test('an ending and the case file', async ({ app, page }) => {
      const [best, , third] = lease.endings;
      const paths = [
        ...coveringPaths(lease).slice(0, 1),
        pathToRank(lease, 1),
        pathToRank(lease, 3),
      ];
      await app.open(`/cases/${lease.def.id}/endings/${third.id}`, {
        records: played(lease, ...paths),
      });
      await expect(app.id('open-case-file')).toBeVisible();
      await inspect(page, `ending-${language}`);
      await app.id('path-step').first().click();
      await app
        .id('turning-point')
        .first()
        .evaluate((card) => card.parentElement.scrollIntoView());
      await inspect(page, `turning-point-${language}`);

      await app.id('open-case-file').click();
      await expect(app.id('case-map')).toBeVisible();
      await inspect(page, `map-${language}`, { scalesItself: true });
      for (const tab of ['rulings', 'checklist', 'endings']) {
        await app.id(`tab-${tab}`).click();
        await inspect(page, `${tab}-${language}`);
      }
      await app.id(`compare-${best.id}`).click();
      await app.id(`compare-${third.id}`).click();
      await inspect(page, `comparison-${language}`);
    });
  });
}
