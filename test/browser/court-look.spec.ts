import { BRIEF, decided, drafted } from '@test/builders/Sessions';

import { openSession, reply, report, restEarly, storedHearings } from './support/Court';
import { expect, test } from './support/Fixtures';
import { inspect } from './support/Inspect';

const WRITTEN = {
  en: { ...BRIEF, answer: 'He owned eight flats, so 2025도4777 does not fit. Call 010-1234-5678.' },
  ko: {
    briefTitle: '채무불이행은 사기가 아닙니다',
    briefBody:
      '피고인은 보증금을 받을 때 집 여덟 채와 월급이 있었고, 세입자 다섯 명에게 보증금을 돌려주었습니다. '.repeat(
        4
      ),
    answer: '피고인에게는 집이 여덟 채 있었으므로 2025도4777 사건과 다릅니다. 010-1234-5678',
  },
};

for (const language of ['ko', 'en'] as const) {
  const { briefTitle, briefBody, answer } = WRITTEN[language];

  async function look(app, name, testID = name) {
    await app.id(testID).first().scrollIntoViewIfNeeded();
    await inspect(app.page, `court-${name}-${language}`);
  }

  test.describe(`the mock court's access and layout, in ${language}`, () => {
    test.use({ locale: language, contextOptions: { reducedMotion: 'reduce' } });

    test('setup and the brief', async ({ app }) => {
      await app.open('/court');
      await look(app, 'setup', 'docket');
      await app.id('write-brief').click();
      await app.id('brief-title').fill(briefTitle);
      await app.id('brief-body').fill(briefBody);
      await look(app, 'brief', 'outline');
      await app.id('record-rulings').click();
      await look(app, 'record');
      await app.id('cite-next-day-priority').click();
      await app.id('submit-brief').click();
      await look(app, 'consent');
    });

    test('the hearing', async ({ app }) => {
      await openSession(app, drafted({ briefTitle, briefBody }), {
        controls: { judge: 'invented' },
      });
      await app.id('submit-brief').click();
      await look(app, 'hearing', 'judge-turn');
      await app.control({ judge: 'error' });
      await reply(app, answer);
      await look(app, 'screening');
      await app.id('screening-yes').click();
      await look(app, 'unavailable', 'judge-unavailable');
      await app.control({ judge: 'timeout' });
      await app.id('judge-retry').click();
      await look(app, 'waiting', 'judge-waiting');
    });

    test('the verdict, a report and the history', async ({ app, page }) => {
      const earlier = [31, 44].map((total) =>
        decided({
          id: `scored-${total}`,
          total,
          briefTitle,
          updatedAt: `2027-01-02T00:${total}:00Z`,
        })
      );
      await openSession(app, drafted({ briefTitle, briefBody }), {
        records: storedHearings(
          ...earlier,
          drafted({ id: 'other', setupId: 'stalking', briefTitle: '' })
        ),
      });
      await app.id('submit-brief').click();
      await restEarly(app);
      await expect(app.id('score-trend')).toBeVisible();
      await look(app, 'verdict', 'score-total');
      await app.id('report').last().click();
      await look(app, 'report', 'report-send');
      await app.id('report-cancel').click();
      await page.route('**/api/reports', (route) => route.abort());
      await report(app);
      await page.goto('/court/history');
      await look(app, 'history', 'report-status');
    });
  });
}
