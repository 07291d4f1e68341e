import { bundledStory } from '@scripts/content/ReadCase';
import { pathToRank } from '@test/builders/Stories';

import { played } from './support/Cases';
import { expect, test } from './support/Fixtures';

test.describe('on a Korean device', () => {
  test.use({ locale: 'ko-KR' });

  test('the app starts in Korean, and a switch in Settings lasts', async ({ app, page }) => {
    await app.open();
    await expect(page).toHaveTitle('사건의 갈림길');
    await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
    await app.id('open-settings').click();
    await app.id('language-en').click();
    await app.id('back').click();
    await expect(app.id('entry-court')).toContainText('Mock Court');
    await page.reload();
    await expect(app.id('entry-court')).toContainText('Mock Court');
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  });
});

test('consent to the AI can be withdrawn', async ({ app }) => {
  await app.open('/settings', { preferences: { aiConsent: true } });
  await app.id('withdraw-consent').click();
  await expect(app.id('consent-state')).toContainText('until you agree');
  expect((await app.stored('preferences/user')).aiConsent).toBe(false);
});

test('erasing asks first, then leaves a fresh install', async ({ app, page }) => {
  const scam = bundledStory('secondhand-scam');
  const storedKeys = () =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('casefork/')));
  await app.open('/settings', {
    records: { ...played(scam, pathToRank(scam, 1)), 'set-aside/1/cases/old': '{' },
  });
  await app.id('erase').click();
  await app.id('confirm-no').click();
  expect(await storedKeys()).toHaveLength(3);

  await app.id('erase').click();
  await app.id('confirm-yes').click();
  await expect(app.id('disclaimer')).toBeVisible();
  await expect(app.id('entry-cases')).toContainText('endings found 0/');
  expect(await storedKeys()).toEqual([]);
});
