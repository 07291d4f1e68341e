import { inHearing } from '@test/builders/Sessions';

import { holdCalls, openSession, REAL_CLIENT, reply } from './support/Court';
import { expect, test } from './support/Fixtures';
import { inspect } from './support/Inspect';

const WORDS = {
  en: {
    title: 'The judge is unavailable',
    rate: /your network.+after 14:26\./,
    budget: /daily limit.+6 January.+00:00 Korea time/,
  },
  ko: {
    title: '판사와 연결할 수 없습니다',
    rate: /네트워크.+오후 2:26 이후/,
    budget: /하루 이용 한도.+한국 시간 1월 6일 0시/,
  },
};

for (const [language, { title, rate, budget }] of Object.entries(WORDS)) {
  test.describe(`the server's limits, in ${language}`, () => {
    test.use({ locale: language, contextOptions: { reducedMotion: 'reduce' } });

    test('a refusal says why and when to come back, and is a failure', async ({ app, page }) => {
      const calls = await holdCalls(app);
      await openSession(app, inHearing(), REAL_CLIENT);
      await reply(app, 'Because.');
      const first = await calls.nth(0);
      await page.clock.setSystemTime('2027-01-05T14:05:01+09:00');
      await first.fulfill({
        status: 429,
        headers: { 'Retry-After': '1200' },
        json: { error: 'rate_limited' },
      });
      await expect(app.id('judge-unavailable')).toContainText(title);
      await expect(app.id('judge-recess')).toHaveText(rate);
      await inspect(page, `court-rate-limited-${language}`);

      await app.id('judge-retry').click();
      await calls.answer(1, { error: 'budget_spent' }, 503);
      await expect(app.id('judge-recess')).toHaveText(budget);
      await inspect(page, `court-budget-spent-${language}`);

      await app.id('judge-retry').click();
      await calls.answer(2, { error: 'budget_spent' }, 503);
      await expect(app.id('judge-failed')).toContainText(budget);
      await inspect(page, `court-budget-failed-${language}`);
      const stored = await app.stored('hearings/one');
      expect(stored).toMatchObject({ status: 'failed', failures: 3 });
      expect(Object.keys(stored).sort()).toEqual(Object.keys(inHearing()).sort());
    });
  });
}

test('a limit is not given as the reason for the next failure', async ({ app }) => {
  const calls = await holdCalls(app);
  await openSession(app, inHearing(), REAL_CLIENT);
  await reply(app, 'Because.');
  await calls.answer(0, { error: 'budget_spent' }, 503);
  await expect(app.id('judge-recess')).toBeVisible();
  await app.id('judge-retry').click();
  await calls.answer(1, { error: 'unavailable' }, 503);
  await expect(app.id('judge-unavailable')).toContainText('1 more time');
  await expect(app.id('judge-recess')).toHaveCount(0);
});
