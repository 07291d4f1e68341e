import { followPath } from '@core/cases';
import { bundledStory } from '@scripts/content/ReadCase';
import { pathToRank } from '@test/builders/Stories';

import { played } from './support/Cases';
import { expect, test } from './support/Fixtures';

const scam = bundledStory('secondhand-scam');
const toThird = pathToRank(scam, 3);
const ENDING = `/cases/secondhand-scam/endings/${scam.endings[2].id}`;

test('swiping from the left edge goes back, one screen at a time, in every section', async ({
  app,
}) => {
  await app.open('/', { records: played(scam, toThird) });
  for (const taps of [
    ['entry-cases', 'case-secondhand-scam'],
    ['entry-cases', 'file-secondhand-scam', `map-${followPath(scam, toThird).node.id}`],
    ['entry-court'],
    ['entry-deadlines'],
    ['open-settings'],
  ]) {
    for (const testID of taps) await app.id(testID).click();
    for (const testID of taps.reverse()) {
      await expect(app.id(testID)).toHaveCount(0);
      await app.swipeFromEdge();
      await expect(app.id(testID)).toBeVisible();
    }
  }
});

test('a finger swipes back too', async ({ app, page, context }) => {
  await app.open('/settings');
  await expect(app.id('edge-strip')).toBeVisible();
  const input = await context.newCDPSession(page);
  for (const [type, x] of [
    ['touchStart', 4],
    ['touchMove', 40],
    ['touchMove', 120],
    ['touchMove', 220],
    ['touchEnd'],
  ]) {
    await input.send('Input.dispatchTouchEvent', { type, touchPoints: x ? [{ x, y: 400 }] : [] });
  }
  await expect(app.id('home-screen')).toBeVisible();
});

test('browser back, forward and reload keep the place, and never undo a choice', async ({
  app,
  page,
}) => {
  await app.open();
  await app.id('entry-cases').click();
  await app.id('case-secondhand-scam').click();
  await app.id('choice-B').click();
  await page.goBack();
  await expect(app.id('cases-screen')).toBeVisible();
  await page.goForward();
  await expect(app.id('meter-cost')).toHaveText('₩300,000');
  await page.reload();
  await expect(app.id('meter-cost')).toHaveText('₩300,000');
  await page.goBack();
  await expect(app.id('cases-screen')).toBeVisible();
});

test('an ending leads to the case list', async ({ app }) => {
  await app.open(ENDING, { records: played(scam, toThird) });
  await app.id('to-cases').click();
  await expect(app.id('cases-screen')).toBeVisible();
  await app.id('back').click();
  await expect(app.id('home-screen')).toBeVisible();
});

test('an address that names nothing, or an ending not found, shows nothing of it', async ({
  app,
  page,
}) => {
  await app.open(ENDING);
  await expect(app.id('missing')).toBeVisible();
  await page.goto('/cases/constructor');
  await app.id('missing').getByRole('button').click();
  await expect(app.id('home-screen')).toBeVisible();
  await page.goto('/no/such/page');
  await expect(app.id('home-screen')).toBeVisible();
});

test('a part that failed to load says so, and loads on Retry', async ({ app, page }) => {
  await page.route('**/LaterChunk-*.js', (route) => route.abort());
  await app.open('/settings');
  await expect(app.id('unloaded')).toBeVisible();
  await page.unrouteAll();
  await app.id('unloaded').getByRole('button').click();
  await expect(app.id('settings-screen')).toBeVisible();
});

test('a case can be played and its file read with the keyboard alone', async ({ app, page }) => {
  const press = async (testID, key = 'Enter') => {
    await expect(app.id(testID).first()).toBeEnabled();
    const focused = () => page.evaluate(() => document.activeElement.getAttribute('data-testid'));
    for (let tabs = 0; tabs < 80 && (await focused()) !== testID; tabs++)
      await page.keyboard.press('Tab');
    expect(await focused()).toBe(testID);
    await page.keyboard.press(key);
  };

  await app.open('/', { preferences: null });
  await press('language-ko', 'Space');
  for (const testID of ['disclaimer-accept', 'entry-cases', 'case-secondhand-scam'])
    await press(testID);
  for (const { label } of toThird) await press(`choice-${label}`);
  await expect(app.id('ending-title')).toHaveText(scam.endings[2].title.ko);
  await press('open-case-file');
  await press('tab-rulings', 'Space');
  await press('term');
  await expect(app.id('term-dialog')).toBeVisible();
  await press('term-close');
  await expect(app.id('term-dialog')).toHaveCount(0);
});
