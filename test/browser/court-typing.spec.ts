import { BRIEF, drafted, inHearing } from '@test/builders/Sessions';

import { holdCalls, openSession, REAL_CLIENT, reply, report } from './support/Court';
import { expect, test } from './support/Fixtures';

/** A Korean keyboard. Each syllable is given as its stages, and the last is left uncommitted. */
async function compose(page, ...syllables) {
  const ime = await page.context().newCDPSession(page);
  for (const stages of syllables) {
    for (const text of stages) {
      await ime.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
    }
    if (stages !== syllables.at(-1)) await ime.send('Input.insertText', { text: stages.at(-1) });
  }
  return ime;
}

const WITH_KEYBOARD = { width: 390, height: 844 - 340 };
const NOT_GUILTY = ['ㅁ무', 'ㅈ조죄', 'ㅇ이입', 'ㄴ니', 'ㄷ다'];

test('composing at the limit and mid-text, citing at the caret, and saving as it is typed', async ({
  app,
  page,
}) => {
  await openSession(app, drafted({ briefTitle: '가'.repeat(99), briefBody: '임대서' }));
  await app.id('brief-title').press('End');
  await (await compose(page, 'ㅍ푸풋')).send('Input.insertText', { text: '풋' });
  await expect(app.id('brief-title-count')).toHaveText('100/100');
  await app.id('brief-body').press('End');
  await page.keyboard.press('ArrowLeft');
  await compose(page, 'ㄱ계', 'ㅇ야약');
  await expect(app.id('brief-body')).toHaveValue('임대계약서');
  await app.id('record-rulings').click();
  await app.id('cite-next-day-priority').click();

  await page.reload();
  await expect(app.id('brief-title')).toHaveValue(`${'가'.repeat(99)}풋`);
  await expect(app.id('brief-body')).toHaveValue('임대계약 Supreme Court 97다22393 서');
});

test('Enter or Send while composing makes one turn, and leaves no stray syllable', async ({
  app,
  page,
}) => {
  await openSession(app, inHearing());
  await app.id('reply').click();
  const ime = await compose(page, ...NOT_GUILTY);
  await ime.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await ime.send('Input.insertText', { text: '다' });
  await page.keyboard.press('Enter');
  await expect(app.id('reply')).toHaveValue('무죄입니다\n');
  await app.id('send').click();
  await expect(app.id('judge-turn')).toHaveCount(2);

  await app.id('reply').click();
  await compose(page, ...NOT_GUILTY);
  await app.id('send').click();
  await expect(app.id('judge-turn')).toHaveCount(3);
  await expect(app.id('user-turn')).toHaveText(['무죄입니다', '무죄입니다']);
  await expect(app.id('reply')).toHaveValue('');
});

test('five replies in, the keyboard leaves the input, Send and the question in view', async ({
  app,
  page,
}) => {
  await openSession(app, inHearing(5));
  await expect(app.id('judge-turn').last()).toBeInViewport({ ratio: 1 });
  await app.id('reply').click();
  await page.setViewportSize(WITH_KEYBOARD);
  await expect(app.id('judge-turn').last()).toBeInViewport({ ratio: 1 });
  await app.id('reply').fill('A long reply. '.repeat(60));
  for (const testID of ['reply', 'send']) await expect(app.id(testID)).toBeInViewport({ ratio: 1 });
});

test('the keyboard leaves a report’s note and Send in view', async ({ app, page }) => {
  await openSession(app, inHearing());
  await app.id('report').click();
  await app.id('report-note').click();
  await page.setViewportSize(WITH_KEYBOARD);
  for (const testID of ['report-note', 'report-send'])
    await expect(app.id(testID)).toBeInViewport({ ratio: 1 });
});

test('text outside its limits is kept, and told what to change', async ({ app }) => {
  await openSession(app, drafted({ briefTitle: '', briefBody: '가'.repeat(199) }));
  await app.id('submit-brief').click();
  await expect(app.id('brief-title-error')).toHaveText('Give your brief a title.');
  await expect(app.id('brief-body-error')).toHaveText('Write at least 1 more character.');
  await app.id('brief-title').fill('무죄');
  await app.id('brief-body').fill('가'.repeat(4002));
  await app.id('submit-brief').click();
  await expect(app.id('brief-body-error')).toHaveText('Too long by 2 characters.');
  await app.id('brief-body').fill('나'.repeat(20_001));
  await expect(app.id('brief-body-error')).toContainText('was not added');
  await expect(app.id('brief-body-count')).toHaveText('4,002/4,000');

  await app.id('brief-body').fill('가'.repeat(4000));
  await app.id('submit-brief').click();
  await expect(app.id('judge-turn')).toBeVisible();
  await app.id('reply').fill('가'.repeat(1001));
  await expect(app.id('reply-error')).toHaveText('Too long by 1 character.');
  await expect(app.id('send')).toBeDisabled();
});

test('a title, a brief, a reply and a note are screened, and no digit of theirs leaves', async ({
  app,
}) => {
  const calls = await holdCalls(app);
  const briefBody = `${BRIEF.briefBody} 960101-1234567이야. 2019도18764, 2027-01-09, 180,000,000원`;
  await openSession(app, drafted({ briefTitle: '01012345678로', briefBody }), {
    ...REAL_CLIENT,
    preferences: {},
  });
  await app.id('submit-brief').click();
  await expect(app.id('identifier')).toContainText(['01012345678', '960101-1234567']);
  await expect(app.id('identifier')).toHaveCount(2);
  await app.id('screening-no').click();
  await expect(app.id('brief-body')).toHaveValue(briefBody);

  for (const testID of ['submit-brief', 'screening-yes', 'consent-yes'])
    await app.id(testID).click();
  await calls.answer(0, { text: 'Why?' });
  await reply(app, 'Call +82 10 1234 5678');
  await app.id('screening-yes').click();
  await expect(app.id('user-turn')).toHaveText('Call +** ** **** ****');
  await report(app, 'other', '010.1234.5678');
  await app.id('screening-yes').click();
  await calls.nth(2);
  expect(
    JSON.stringify(calls.bodies(), ['briefTitle', 'briefBody', 'turns', 'text', 'note'])
  ).not.toContain('1234');
  expect(calls.bodies()[0].briefBody).toContain('******-*******이야. 2019도18764, 2027-01-09');
});
