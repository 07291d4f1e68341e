import { colors } from '@styles/theme';
import { storedMatters } from '@test/builders/Matters';

import { fillMatter, openAt, savedMatters } from './support/Deadlines';
import { AppDriver, expect, test } from './support/Fixtures';

const RED = `rgb(${colors.danger
  .match(/\w\w/g)
  .map((pair) => parseInt(pair, 16))
  .join(', ')})`;

test('check 10: Weekend shift', async ({ app }) => {
  await openAt(app, '/');
  await expect(app.id('entry-deadlines')).toContainText('Find your last day to respond');
  await app.id('entry-deadlines').click();
  await expect(app.id('no-matters')).toContainText('No documents yet');
  await app.id('matter-add').click();
  await fillMatter(app, { date: '2027-01-02' });
  await app.id('matter-save').dblclick();

  await expect(app.id('due-date')).toHaveText(/^Monday,? 18 Jan 2027$/);
  await expect(app.id('countdown')).toHaveText('9 days left');
  await expect(app.id('shift-note')).toContainText(/Saturday,? 16 January.*next business day/);
  await expect(app.id('rule')).toContainText('Civil Procedure Act, Article 470');
  await expect(app.id('file-at')).toContainText('The court that issued it');
  await expect(app.id('next-steps')).toContainText('Object in writing');
  await expect(app.id('general-notice')).toContainText('general information');
  await expect(app.id('as-of')).toContainText(/Law as of .* Holidays for 2021 to/);
  await expect(app.id('referral').getByRole('link', { name: /^Call .* 132$/ })).toBeVisible();

  await app.id('back').click();
  await expect(app.id('matter-card')).toHaveText([/Card company claim.*18 Jan 2027.*9 days left/]);
  await app.id('back').click();
  await expect(app.id('entry-deadlines')).toContainText('Next: 9 days left');
  await expect(app.id('nearest-deadline')).not.toHaveCSS('color', RED);
});

test('check 11: Future date rejected', async ({ app }) => {
  await openAt(app, '/deadlines/editor');
  await fillMatter(app, { date: '2027-01-10' });
  await app.id('matter-save').click();
  await expect(app.id('matter-date-error')).toHaveText(
    'This date is in the future. Today in Korea is 9 January 2027.'
  );
  await expect(app.id('matter-date-error')).toBeInViewport();
  await expect(app.id('matter-date')).toHaveValue('2027-01-10');
  await expect(app.id('matter-label')).toHaveValue('Card company claim');
  expect(await savedMatters(app)).toEqual([]);
});

test('check 12: Local-only storage', async ({ app, page, context, baseURL }) => {
  const requests = [];
  const traces = [];
  context.on('request', (request) => requests.push(request));
  page.on('websocket', (socket) => requests.push(socket));
  page.on('framenavigated', (frame) => traces.push(frame.url()));
  page.on('console', (message) => traces.push(message.text()));

  await openAt(app, '/', { records: storedMatters({ label: 'Zebra claim', note: 'Quokka note' }) });
  await app.id('entry-deadlines').click();
  await app.id('matter-card').click();
  await expect(app.id('saved-note')).toContainText('Quokka note');
  await app.id('matter-edit').click();
  await app.id('matter-label').fill('<b>얼룩말</b> {{count}}');
  await app.id('matter-date').fill('2027-01-06');
  await app.id('matter-save').click();
  await expect(app.id('due-date')).toContainText('20 Jan 2027');
  await expect(app.id('saved-label')).toHaveText('<b>얼룩말</b> {{count}}');
  traces.push(
    await page.evaluate(() => JSON.stringify([document.title, document.cookie, history.state]))
  );

  await app.id('matter-delete').click();
  await app.id('confirm-no').click();
  expect(await savedMatters(app)).toHaveLength(1);
  await app.id('matter-delete').click();
  await app.id('confirm-yes').click();
  await expect(app.id('no-matters')).toBeVisible();
  traces.push(await page.evaluate(() => JSON.stringify(localStorage)));

  expect(requests.length).toBeGreaterThan(0);
  for (const request of requests) {
    const address = request.url().replace(baseURL.replace(/\/$/, ''), '');
    expect(`${request.method()} ${address}`).toMatch(
      /^GET \/((_expo|assets)\/[^?]+|favicon\.ico)?$/
    );
    traces.push(address, JSON.stringify(request.headers()));
  }
  expect(decodeURI(traces.join('\n'))).not.toMatch(
    /Zebra|Quokka|얼룩말|2027-01|(?<!debt-)payment-order/
  );
});

for (const timezoneId of ['Asia/Seoul', 'UTC', 'America/Los_Angeles', 'Pacific/Kiritimati']) {
  test.describe(`with the device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('Seollal is skipped by name, and the days turn at midnight in Seoul', async ({
      app,
      page,
    }) => {
      await openAt(app, '/deadlines/result/one', {
        now: '2027-02-09T23:50',
        records: storedMatters({ receivedOn: '2027-01-23' }),
      });
      await expect(app.id('due-date')).toHaveText(/^Wednesday,? 10 Feb 2027$/);
      await expect(app.id('counting-step')).toHaveText([
        /23 January.*not counted/,
        /24 January.*Day 1/,
        /6 February.*End of 2 weeks.*Day before Seollal/,
        /7 February.*Skipped: Seollal/,
        /8 February.*Day after Seollal/,
        /9 February.*Substitute holiday/,
        /10 February.*last day to file/,
      ]);
      await expect(app.id('calendar').getByTestId(/^day-/)).toHaveText([
        '23',
        '24',
        '6',
        '7',
        '8',
        '9',
        '10',
      ]);
      await expect(app.id('countdown')).toHaveText('1 day left');
      await page.clock.fastForward('10:00');
      await expect(app.id('countdown')).toHaveText('Today');
      await page.clock.fastForward('24:00:00');
      await expect(app.id('countdown')).toHaveText('Elapsed');
      await expect(app.id('countdown')).toHaveCSS('color', RED);
      await expect(app.id('relief')).toContainText(/추후보완.*132/);
    });
  });
}

test('today, picked at 08:30 in Seoul, is the same day when reopened in Los Angeles', async ({
  app,
  page,
  context,
  browser,
}) => {
  const now = '2027-01-08T08:30';
  await openAt(app, '/deadlines/editor', { now });
  await fillMatter(app, { date: '2027-01-08' });
  await app.id('matter-save').click();
  await expect(app.id('countdown')).toHaveText('14 days left');

  const abroad = await browser.newContext({
    timezoneId: 'America/Los_Angeles',
    storageState: await context.storageState(),
  });
  const there = new AppDriver(await abroad.newPage());
  await openAt(there, page.url(), { now });
  await there.id('matter-edit').click();
  await expect(there.id('matter-date')).toHaveValue('2027-01-08');
  await there.id('matter-save').click();
  await expect(there.id('countdown')).toHaveText('14 days left');
  await abroad.close();
});

test('an agency decision shows all three deadlines and counts down to the earliest open', async ({
  app,
}) => {
  await openAt(app, '/deadlines/editor');
  await fillMatter(app, { type: 'admin-disposition', date: '2026-01-12' });
  await app.id('matter-decided').fill('2026-07-20');
  await app.id('matter-save').click();
  await expect(app.id('matter-decided-error')).toContainText('cannot be later');
  await app.id('matter-date').fill('2026-12-01');
  await expect(app.id('matter-decided-error')).toHaveCount(0);
  await app.id('matter-save').click();
  await expect(app.id('due-date')).toHaveText(/^Saturday,? 16 Jan 2027$/);
  await expect(app.id('shift-note')).toContainText('180 days from the decision');
  await expect(app.id('all-deadlines').getByRole('radio')).toHaveText([
    /objection.*31 Dec 2026.*Elapsed/,
    /appeal.*16 Jan 2027.*7 days left/,
    /Suit.*2 Mar 2027.*52 days left/,
  ]);
  await app.id('deadline-suit').click();
  await expect(app.id('counting')).toContainText('Independence Movement Day');
  await expect(app.id('countdown')).toHaveText('7 days left');
});

test('a doubtful shift shows both dates, and may still be open between them', async ({
  app,
  page,
}) => {
  await openAt(app, '/deadlines/result/one', {
    records: storedMatters({ docType: 'labour-ruling', receivedOn: '2026-12-30' }),
  });
  await expect(app.id('due-date')).toContainText('9 Jan 2027');
  await expect(app.id('countdown')).toHaveText('Today');
  await expect(app.id('shift-note')).toContainText('11 January');
  await page.clock.fastForward('24:00:00');
  await expect(app.id('countdown')).toHaveText('May still be open');
  await expect(app.id('shift-note')).toContainText('Act today');
});

test('Home shows the nearest open deadline, in red when it is close', async ({ app }) => {
  await openAt(app, '/', {
    records: storedMatters(
      { id: 'a', receivedOn: '2026-11-02' },
      { id: 'b' },
      { id: 'c', receivedOn: '2026-12-29' }
    ),
  });
  await expect(app.id('entry-deadlines')).toContainText('Next: 3 days left');
  await expect(app.id('nearest-deadline')).toHaveCSS('color', RED);
  await app.id('entry-deadlines').click();
  await expect(app.id('countdown-badge')).toContainText(['3 days left', '10 days left', 'Elapsed']);
});

test('an unreadable matter is kept aside, and the others open', async ({ app, page }) => {
  const cut = '{"version":1,"data":{"id":"cut","lab';
  await openAt(app, '/deadlines', {
    records: { ...storedMatters({}, { id: 'odd', receivedOn: '2027-02-30' }), 'matters/cut': cut },
  });
  await expect(app.id('storage-notice')).toContainText('could not be read');
  await expect(app.id('matter-card')).toHaveCount(1);
  expect(await page.evaluate(() => Object.values(localStorage))).toContain(cut);
  await page.goto('/deadlines/result/cut');
  await expect(app.id('missing')).toBeVisible();
});
