import {
  decisivePoints,
  followPath,
  nodeOf,
  precedentsOf,
  shownDay,
  turningPoints,
} from '@core/cases';
import { bundledStory, CASE_IDS } from '@scripts/content/ReadCase';
import { pathOf, pathToRank } from '@test/builders/Stories';

import { play, played } from './support/Cases';
import { expect, test } from './support/Fixtures';

const scam = bundledStory('secondhand-scam');
const SCAM = 'cases/secondhand-scam';
const toThird = pathToRank(scam, 3);
const third = scam.endings[2];
const afterB = followPath(scam, pathOf(scam, 'B'));

test('check 1: Fresh install, disclaimer', async ({ app, page }) => {
  await app.open('/', { preferences: null });
  await expect(app.id('disclaimer')).toContainText('not legal advice');
  await expect(app.id('referral')).toContainText('Korea Legal Aid Corporation');
  await app.id('disclaimer-accept').click();
  await expect(app.id('disclaimer')).toHaveCount(0);

  await page.addInitScript(() => {
    new MutationObserver(() => {
      globalThis.flashed ||= document.querySelector('[data-testid="disclaimer"]') !== null;
    }).observe(document, { childList: true, subtree: true });
  });
  await page.reload();
  await expect(app.id('entry-cases')).toBeVisible();
  expect(await page.evaluate(() => globalThis.flashed)).toBe(false);
});

test('check 2: Choice deltas', async ({ app, page }) => {
  await app.open();
  await app.id('entry-cases').click();
  await app.id('case-secondhand-scam').click();
  await app.id('choice-B').click();
  await expect(app.id('meter-cost')).toHaveText('₩300,000');
  await expect(page.getByRole('heading', { name: 'Day 15', exact: true })).toBeVisible();
  await expect(app.id('delta-days')).toHaveText('+14');
  await expect(app.id('scene-title')).toHaveText(afterB.node.title.en);
  await expect(app.id('last-result')).toContainText(afterB.steps[0].choice.result.en);
  await expect(app.id('last-result')).toBeInViewport();
});

test('check 5: Turning point replay', async ({ app, page }) => {
  const [point] = decisivePoints(turningPoints(scam, followPath(scam, toThird)));
  await app.open(`/${SCAM}`);
  await play(app, scam, toThird);
  await expect(app.id('outcome')).toContainText('rank 3 of');
  const finished = await app.stored(SCAM);

  await app.id('turning-point-replay').first().click();
  await expect(app.id('scene-title')).toHaveText(point.node.title.en);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(`Day ${shownDay(point.before)}`);
  const { run, found } = await app.stored(SCAM);
  expect(run).toMatchObject({
    status: 'active',
    path: toThird.slice(0, point.index),
    ...point.before,
  });
  expect(run.id).not.toBe(finished.run.id);
  expect(found).toEqual(finished.found);
});

for (const [index, id] of CASE_IDS.entries()) {
  const language = index % 2 === 0 ? 'ko' : 'en';
  test(`${id} plays to its best ending, in ${language}`, async ({ app }) => {
    const story = bundledStory(id);
    await app.open('/cases', { preferences: { language } });
    await app.id(`case-${id}`).click();
    await play(app, story, pathToRank(story, 1), language);
    await expect(app.id('ending-title')).toHaveText(story.endings[0].title[language]);
    await expect(app.id('sound-move').first()).toBeVisible();
    await expect(app.id('turning-point')).toHaveCount(0);
    await expect(app.id('precedent-card')).toHaveCount(story.endings[0].precedentIds.length);
    await expect(app.id('helplines')).toHaveCount(story.def.helplines ? 1 : 0);
  });
}

test('an ending explains each step, links its rulings, and names no ending not yet found', async ({
  app,
  page,
}) => {
  const trail = followPath(scam, toThird);
  const points = turningPoints(scam, trail);
  const [ruling] = precedentsOf(scam, [third]);
  await app.open(`/${SCAM}/endings/${third.id}`, { records: played(scam, toThird) });

  const [headline] = decisivePoints(points);
  await expect(app.id('turning-point')).toHaveCount(decisivePoints(points).length);
  for (const words of [headline.choice.text, headline.choice.why, headline.better.text]) {
    await expect(app.id('turning-point').first()).toContainText(words.en);
  }
  await expect(
    app
      .id('turning-point')
      .first()
      .getByText(/^Could have/)
  ).toHaveText(`Could have reached rank ${headline.reachableRank}`);

  await page.evaluate(() => {
    window.open = (address) => void (globalThis.opened = address);
  });
  await expect(app.id('precedent-card').first()).toContainText(ruling.caseNumber);
  await page.getByRole('link', { name: 'Read the source' }).first().click();
  expect(await page.evaluate(() => globalThis.opened)).toBe(ruling.sourceUrl);

  await expect(app.id('path-step')).toHaveCount(toThird.length);
  for (const step of await app.id('path-step').all()) await step.click();
  await expect(page.getByRole('list').getByTestId('reason')).toContainText(
    trail.steps.map(({ choice }) => choice.why.en)
  );
  await expect(page.getByRole('list').getByTestId('statute').first()).toContainText('Article');
  await expect(app.id('path-replay')).toHaveCount(points.length);
});

test('a double tap commits one choice', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 2400 });
  await app.open(`/${SCAM}`);
  await expect(app.id('choice-B')).toBeEnabled();
  await app.id('choice-B').evaluate(async (button: HTMLElement) => {
    button.click();
    await new Promise((resolve) => setTimeout(resolve, 120));
    document.querySelector<HTMLElement>('[data-testid="choice-B"]').click();
  });
  await expect(app.id('choice-B')).toBeEnabled();
  expect((await app.stored(SCAM)).run.path).toHaveLength(1);
});

test('a run survives closing the app and going back, and Restart asks first', async ({
  app,
  page,
}) => {
  await app.open(`/${SCAM}`, { records: played(scam, toThird) });
  await app.id('choice-B').click();
  await page.goto('/');
  await expect(app.id('continue-card')).toContainText('In progress · Day 15');
  await app.id('continue').click();
  await app.id('back').click();
  await app.id('entry-cases').click();
  await expect(app.id('case-secondhand-scam')).toContainText('In progress');
  await app.id('case-secondhand-scam').click();

  await app.id('restart').click();
  await app.id('confirm-no').click();
  await expect(app.id('scene-title')).toHaveText(afterB.node.title.en);
  await app.id('restart').click();
  await app.id('confirm-yes').click();
  await expect(app.id('scene-title')).toHaveText(nodeOf(scam, scam.def.startNodeId).title.en);
  await expect(app.id('meter-cost')).toHaveText('₩0');
  expect((await app.stored(SCAM)).found).toHaveLength(1);
});

test('a case plays with the network off', async ({ app, page, context }) => {
  const loaded = new Set();
  page.on('requestfinished', (request) => loaded.add(request.url()));
  await app.open();
  await expect
    .poll(() => [...loaded].filter((url) => /\.js$/.test(url)).length)
    .toBeGreaterThanOrEqual((await page.locator('script[defer]').count()) + 1 + CASE_IDS.length);
  await context.setOffline(true);

  const story = bundledStory(CASE_IDS.at(-1));
  await app.id('entry-cases').click();
  await app.id(`case-${story.def.id}`).click();
  await play(app, story, pathToRank(story, 2));
  await app.id('open-case-file').click();
  await expect(app.id('case-map')).toBeVisible();
});
