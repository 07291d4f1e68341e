import { storedMatters } from '@test/builders/Matters';

import { chooseType, openAt } from './support/Deadlines';
import { expect, test } from './support/Fixtures';
import { inspect } from './support/Inspect';

const LABELS = {
  ko: [
    '카드사 대금 청구',
    '식당 영업정지',
    '노동위원회 판정',
    '보증금 소송 1심',
    '중고거래 사기 고소',
  ],
  en: [
    'Card company claim',
    'Restaurant suspension',
    'Labour commission',
    'Deposit lawsuit',
    'W'.repeat(60),
  ],
};
const MATTERS = [
  { id: 'shifted', receivedOn: '2027-01-23', note: '2027차전1234' },
  {
    id: 'several',
    docType: 'admin-disposition',
    receivedOn: '2026-12-27',
    decidedOn: '2026-12-23',
  },
  { id: 'doubtful', docType: 'labour-ruling', receivedOn: '2027-01-20' },
  { id: 'elapsed', docType: 'civil-judgment', arrival: 'unopened', receivedOn: '2026-12-21' },
  { id: 'unlimited', docType: 'police-non-referral', receivedOn: '2026-09-01' },
];
const now = '2027-01-25T12:00';

const toTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

for (const language of ['ko', 'en'] as const) {
  test.describe(`the deadline tool’s access and layout, in ${language}`, () => {
    test.use({ locale: language });

    test('the empty list and the editor', async ({ app, page }) => {
      await openAt(app, '/deadlines', { now });
      await expect(app.id('no-matters')).toBeVisible();
      await inspect(page, `deadlines-empty-${language}`);
      await app.id('matter-add').click();
      await app.id('matter-type').click();
      await expect(app.id('matter-type-search')).toBeVisible();
      await inspect(page, `deadlines-types-${language}`);
      await app.id('matter-type-admin-disposition').click();
      await app.id('matter-arrival-delivered').click();
      await inspect(page, `deadlines-editor-${language}`);
      await app.id('matter-date').fill('2020-01-06');
      await app.id('matter-save').click();
      await expect(app.id('matter-decided-error')).toBeInViewport();
      await inspect(page, `deadlines-faults-${language}`);
      await chooseType(app, 'unlisted');
      await inspect(page, `deadlines-unlisted-${language}`);
    });

    test('the list and each kind of result', async ({ app, page }) => {
      const matters = MATTERS.map((matter, index) => ({
        ...matter,
        label: LABELS[language][index],
      }));
      await openAt(app, '/deadlines', { now, records: storedMatters(...matters) });
      await expect(app.id('matter-card')).toHaveCount(matters.length);
      await inspect(page, `deadlines-list-${language}`);
      for (const { id, label } of matters) {
        await app
          .id('matter-card')
          .filter({ has: page.getByText(label, { exact: true }) })
          .click();
        await expect(app.id('matter-delete')).toBeVisible();
        await inspect(page, `deadlines-${id}-${language}`);
        if (id === 'several') {
          for (const section of ['counting', 'next-steps']) {
            await toTop(app.id(section));
            await inspect(page, `deadlines-${section}-${language}`);
          }
        }
        await app.id('back').click();
      }
    });
  });
}
