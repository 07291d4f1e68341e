import { followPath, partingOf, precedentsOf } from '@core/cases';
import { formatWon } from '@i18n/Format';
import { bundledStory } from '@scripts/content/ReadCase';
import { pathOf, pathTo, pathToRank } from '@test/builders/Stories';

import { play, played } from './support/Cases';
import { expect, test } from './support/Fixtures';

const lease = bundledStory('lease-deposit-fraud');
const LEASE = 'cases/lease-deposit-fraud';
const [best, , , fourth] = lease.endings;
const paths = [pathToRank(lease, 1), pathToRank(lease, 4)];
const trails = paths.map((path) => followPath(lease, path));

test('finds two endings, compares them, replays from the map and opens a term', async ({
  app,
  page,
}) => {
  await app.open(`/${LEASE}`);
  await play(app, lease, paths[0]);
  await app.id('play-again').click();
  await play(app, lease, paths[1]);
  await app.id('open-case-file').click();

  await app.id('tab-endings').click();
  await expect(app.id('ending-found')).toHaveCount(2);
  await expect(app.id('ending-unfound').first()).toContainText(lease.endings[1].hint.en);
  await expect(app.id('file-screen')).not.toContainText(lease.endings[1].title.en);
  await app.id(`compare-${best.id}`).click();
  await app.id(`compare-${fourth.id}`).click();
  for (const words of [
    ...partingOf(...trails).map(({ choice }) => choice.text.en),
    ...trails.map(({ node }) => formatWon(node.stake.kept)),
  ]) {
    await expect(app.id('comparison')).toContainText(words);
  }
  await app.id('comparison-close').click();

  await app.id('tab-rulings').click();
  await expect(app.id('precedent-card')).toHaveCount(precedentsOf(lease, [best, fourth]).length);

  await app.id('tab-map').click();
  await expect(app.id('map-unseen').first()).toHaveText('?');
  const { node, index } = trails[1].steps.at(-1);
  await app.id(`map-${node.id}`).click();
  await expect(app.id('scene-title')).toHaveText(node.title.en);
  expect((await app.stored(LEASE)).run.path).toEqual(paths[1].slice(0, index));

  await app.id('restart').click();
  await app.id('confirm-yes').click();
  await page.getByRole('link', { name: /^property register/ }).click();
  await expect(app.id('term-dialog').getByRole('heading')).toHaveText(
    /property register \(.*등기.*\)/i
  );
});

test('a found ending reopens from the card, each closing with its own scene', async ({ app }) => {
  const closes = [...lease.nodes.values()].filter((node) => node.endingId === fourth.id);
  await app.open('/cases', {
    records: played(lease, ...closes.map((close) => pathTo(lease, (node) => node === close))),
  });
  await expect(app.id('file-secondhand-scam')).toHaveCount(0);
  await app.id('file-lease-deposit-fraud').click();

  await app.id(`map-${closes[0].id}`).click();
  await expect(app.id('ending-screen')).toContainText(closes[0].text.en.split('\n')[0]);
  await app.id('back').click();
  await app.id('tab-endings').click();
  await app.id(`reopen-${fourth.id}`).click();
  await expect(app.id('ending-screen')).toContainText(closes.at(-1).text.en.split('\n')[0]);
  await expect(app.id('path-step').first()).toBeVisible();
});

test('a replay that would replace a run in progress asks first', async ({ app }) => {
  const underWay = pathOf(lease, 'AB');
  await app.open(`/${LEASE}/file`, { records: played(lease, underWay) });
  await app.id(`map-${lease.def.startNodeId}`).click();
  await app.id('confirm-no').click();
  expect((await app.stored(LEASE)).run.path).toEqual(underWay);
  await app.id(`map-${lease.def.startNodeId}`).click();
  await app.id('confirm-yes').click();
  await expect(app.id('play-screen')).toBeVisible();
  expect((await app.stored(LEASE)).run.path).toEqual([]);
});

test('the checklist is copied as plain text, with the notice and the referral', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open(`/${LEASE}/file`);
  await app.id('tab-checklist').click();
  await app.id('checklist-share').click();
  await expect(page.getByRole('status')).toContainText('Copied');
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  for (const line of [
    ...lease.def.checklist.map(({ en }) => en),
    'not legal advice',
    'Korea Legal Aid Corporation · 132',
  ]) {
    expect(copied).toContain(line);
  }
});
