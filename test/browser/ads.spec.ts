import { bundledStory } from '@scripts/content/ReadCase';
import { pathToRank } from '@test/builders/Stories';

import { play, played } from './support/Cases';
import { expect, test } from './support/Fixtures';

const scam = bundledStory('secondhand-scam');
const path = pathToRank(scam, 2);

/** Opens the case one choice short of an ending, with ads on. */
async function nearEnding(app, endingsViewedCount?: number, minutesSinceAd = 4) {
  const lastInterstitialAt = new Date(Date.now() - minutesSinceAd * 60_000).toISOString();
  const pacing = endingsViewedCount && { 'ads/pacing': { endingsViewedCount, lastInterstitialAt } };
  await app.open('/cases', {
    controls: { ad: 'shown' },
    records: { ...played(scam, path.slice(0, -1)), ...pacing },
  });
  await app.id('case-secondhand-scam').click();
  await expect(app.id('choice-A')).toBeVisible();
  return lastInterstitialAt;
}

const finish = (app) => play(app, scam, path.slice(-1));

test('check 3: No ad on first ending', async ({ app }) => {
  await nearEnding(app);
  await finish(app);
  await expect(app.id('ending-screen')).toBeVisible();
  await expect(app.id('ad')).toHaveCount(0);
  await app.id('back').click();
  await expect(app.id('case-secondhand-scam')).toContainText(
    `endings found 1/${scam.endings.length}`
  );
});

test('check 4: Ad on third ending view', async ({ app, page }) => {
  const before = await nearEnding(app, 2);
  await finish(app);
  await expect(app.id('ad')).toBeVisible();
  await expect(app.id('ending-screen')).toHaveCount(0);
  expect((await app.stored('cases/secondhand-scam')).found).toHaveLength(1);

  await app.id('ad-close').click();
  await expect(app.id('ending-screen')).toBeVisible();
  expect((await app.stored('ads/pacing')).lastInterstitialAt > before).toBe(true);

  await page.reload();
  await expect(app.id('ending-screen')).toBeVisible();
  expect((await app.stored('ads/pacing')).endingsViewedCount).toBe(3);
});

test('no way back works during an ad', async ({ app, page }) => {
  await nearEnding(app, 2);
  await finish(app);
  await expect(app.id('ad')).toBeVisible();

  await app.swipeFromEdge();
  await app.id('back').dispatchEvent('click');
  await page.keyboard.press('Escape');
  for (let presses = 0; presses < 2; presses++) {
    await page.goBack();
    await expect(page).toHaveURL(/endings/);
  }
  await app.id('ad-close').click();
  await expect(app.id('ending-screen')).toBeVisible();
});

for (const [reason, minutesSinceAd, arrange] of [
  ['the last ad was under three minutes ago', 1, () => undefined],
  ['none loads', 4, (app) => app.control({ ad: 'skipped' })],
  ['the device is offline', 4, (app) => app.page.context().setOffline(true)],
]) {
  test(`a due ad is skipped when ${reason}`, async ({ app }) => {
    const lastInterstitialAt = await nearEnding(app, 2, minutesSinceAd);
    await arrange(app);
    await finish(app);
    await expect(app.id('ending-screen')).toBeVisible();
    expect(await app.stored('ads/pacing')).toEqual({ endingsViewedCount: 3, lastInterstitialAt });
  });
}
