import { storedMatters } from '@test/builders/Matters';

import { chooseType, fillMatter, openAt, savedMatters } from './support/Deadlines';
import { expect, test } from './support/Fixtures';

test('a type is found by title or remedy in either language, with the keyboard alone', async ({
  app,
  page,
}) => {
  await openAt(app, '/deadlines/editor');
  await app.id('matter-type').press('Enter');
  const options = page.getByRole('dialog').getByRole('button');
  await expect(options).toHaveCount(23);
  for (const [query, found] of [
    [' 지급 명령'.normalize('NFD'), 'Payment order (지급명령): objection'],
    ['IMMEDIATE appeal', 'Civil ruling or order (결정, 명령): immediate appeal'],
    ['정식재판', 'Summary order (약식명령): request for a full trial'],
  ]) {
    await app.id('matter-type-search').fill(query);
    await expect(options).toHaveText([found, 'My document is not listed']);
  }
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(app.id('matter-type')).toHaveAccessibleName(/^Document type: Summary order/);
  await expect(app.id('matter-type')).toBeFocused();

  await chooseType(app, 'unlisted');
  await expect(app.id('unlisted')).toContainText(/gives no date.*132/);
  await expect(app.id(/^matter-(date|save)$/)).toHaveCount(0);
});

test('each type asks its own questions, and no date answers another’s', async ({ app, page }) => {
  await openAt(app, '/deadlines/editor');
  await chooseType(app, 'civil-judgment');
  await expect(page.getByRole('radio', { checked: false })).toHaveCount(6);
  await expect(app.id('matter-date')).toHaveValue('');
  await expect(app.id('matter-decided')).toHaveCount(0);
  await app.id('matter-date').fill('2027-01-08');

  await chooseType(app, 'criminal-judgment');
  await expect(page.getByRole('radio')).toHaveCount(0);
  await expect(app.id('matter-date')).toHaveAccessibleName(/pronounced/);
  await expect(app.id('matter-date')).toHaveValue('');
  await chooseType(app, 'civil-judgment');
  await expect(app.id('matter-date')).toHaveValue('2027-01-08');

  await app.id('matter-arrival-unopened').click();
  await expect(app.id('matter-date')).toHaveAccessibleName('When was the alert sent?');
  await expect(app.id('matter-date')).toHaveValue('');
  await app.id('matter-date').fill('2027-01-05');
  await app.id('matter-label').fill('Deposit suit');
  await app.id('matter-save').click();
  await expect(app.id('due-date')).toContainText('26 Jan 2027');
  await expect(app.id('counting-step').nth(1)).toContainText(/13 January.*00:00/);
  await expect(app.id('not-yet-served')).toContainText('Opening it sooner');
});

test('each fault is said beside its field, and nothing is saved or cleared', async ({ app }) => {
  await openAt(app, '/deadlines/editor');
  await expect(app.id('matter-date')).toHaveValue('');
  await app.id('matter-save').click();
  await expect(app.id(/-error$/)).toHaveText([/Choose the document/, /full date/, /Enter a label/]);

  await fillMatter(app, { type: 'civil-ruling', arrival: null, date: '2020-03-02', label: '  ' });
  await app.id('matter-note').fill('가'.repeat(501));
  await app.id('matter-save').click();
  await expect(app.id(/-error$/)).toHaveText([/Choose one/, /Enter a label/, /note to 500/]);
  await expect(app.id('matter-arrival-error')).toBeInViewport();
  await expect(app.id('matter-note-count')).toHaveText('501/500');
  expect(await savedMatters(app)).toEqual([]);

  await app.id('matter-arrival-delivered').click();
  await app.id('matter-label').fill('Old order');
  await app.id('matter-note').fill('');
  await expect(app.id(/-error$/)).toHaveCount(0);
  await expect(app.id('matter-date-warning')).toContainText('more than five years ago');
  await app.id('matter-save').click();
  await expect(app.id('countdown')).toHaveText('Elapsed');
  await expect(app.id('beyond-table')).toContainText('only weekends');
});

test('Hangul composes whole at the label’s limit and in the middle of a note', async ({
  app,
  page,
  context,
}) => {
  await openAt(app, '/deadlines/editor/one', {
    records: storedMatters({ label: '가'.repeat(59), note: '임대서' }),
  });
  const ime = await context.newCDPSession(page);
  async function compose(...stages) {
    for (const text of stages)
      await ime.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
    await ime.send('Input.insertText', { text: stages.at(-1) });
  }

  await app.id('matter-label').press('End');
  await compose('ㅍ', '푸', '풋');
  await expect(app.id('matter-label-count')).toHaveText('60/60');
  await app.id('matter-note').press('End');
  await page.keyboard.press('ArrowLeft');
  await compose('ㄱ', '계', '곙', '계');
  await compose('야', '약');
  await app.id('matter-save').click();
  await expect(app.id('due-date')).toBeVisible();
  expect(await savedMatters(app)).toMatchObject([
    { label: `${'가'.repeat(59)}풋`, note: '임대계약서' },
  ]);
});

test('a date can be typed digit by digit, and corrected, with no fault on the way', async ({
  app,
  page,
}) => {
  await openAt(app, '/deadlines/editor');
  await app.id('matter-date').pressSequentially('010120');
  await expect(app.id(/^matter-date-/)).toHaveCount(0);
  await page.keyboard.type('27');
  await expect(app.id('matter-date')).toHaveValue('2027-01-01');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('2026');
  await expect(app.id('matter-date')).toHaveValue('2026-01-01');
  await expect(page.getByText(/^Thursday,? 1 Jan 2026$/)).toBeVisible();
});

test('when storage is full there is one warning, and what was typed stays', async ({
  app,
  page,
}) => {
  await openAt(app, '/deadlines/editor');
  await fillMatter(app);
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler${size}`, 'x'.repeat(size));
      } catch {
        // Too big for what is left: try half.
      }
    }
  });
  await app.id('matter-save').click();
  await expect(page.getByRole('alert')).toHaveText([/could not be saved/]);
  await expect(app.id('matter-label')).toHaveValue('Card company claim');

  await page.evaluate(() => localStorage.removeItem(`filler${2 ** 22}`));
  await app.id('matter-save').click();
  await expect(app.id('due-date')).toBeVisible();
  await expect(app.id('storage-notice')).toHaveCount(0);
  expect(await savedMatters(app)).toHaveLength(1);
});

test('no way of leaving loses typed text without a question', async ({ app, page }) => {
  await openAt(app, '/');
  await app.id('entry-deadlines').click();
  await app.id('matter-add').click();
  await chooseType(app, 'criminal-judgment');
  await chooseType(app, 'unlisted');
  await app.id('back').click();
  await app.id('matter-add').click();
  await app.id('matter-label').fill('Half done');

  for (const leave of [() => app.id('back').click(), () => page.evaluate(() => history.back())]) {
    await leave();
    await app.id('confirm-no').click();
    await expect(page).toHaveURL(/deadlines\/editor$/);
  }
  const asked = page
    .waitForEvent('dialog')
    .then((dialog) => dialog.dismiss().then(() => dialog.type()));
  await page.evaluate(() => location.reload());
  expect(await asked).toBe('beforeunload');
  await expect(app.id('matter-label')).toHaveValue('Half done');

  await page.evaluate(() => history.back());
  await app.id('confirm-yes').click();
  await expect(app.id('no-matters')).toBeVisible();
  await expect(page).toHaveURL(/deadlines$/);
});
