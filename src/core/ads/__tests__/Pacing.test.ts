import { countEndingView, isEndingAdDue, isWaitAdDue, NO_ADS_YET, stampShown } from '@core/ads';

const at = (seconds) => new Date(seconds * 1000);

/** The views, counted from 1, that get an ad when endings come this many seconds apart. */
function viewsWithAds(secondsApart) {
  let ads = NO_ADS_YET;
  const shown = [];
  for (let view = 1; view <= 12; view++) {
    const now = at(view * secondsApart);
    const due = isEndingAdDue(ads, now);
    ads = countEndingView(due ? stampShown(ads, now) : ads);
    if (due) shown.push(view);
  }
  return shown;
}

test('an ending ad is due on every third view, never the first', () => {
  expect(viewsWithAds(600)).toEqual([3, 6, 9, 12]);
});

test('an ad that falls within three minutes of the last is skipped, and not owed later', () => {
  expect(viewsWithAds(59)).toEqual([3, 9]);
});

test('a wait ad shares that clock, and comes once a hearing', () => {
  const ads = stampShown(NO_ADS_YET, at(0));
  expect([179, 180].map((seconds) => isWaitAdDue(ads, at(seconds), false))).toEqual([false, true]);
  expect(isWaitAdDue(ads, at(3600), true)).toBe(false);
});
