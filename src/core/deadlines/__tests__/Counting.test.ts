import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import * as fc from 'fast-check';

import { countPeriod, seoulDate } from '@core/deadlines';

import courtPeriods from './court-periods.json';

const NONE = new Set<string>();
const DAY_MS = 86_400_000;

const dateOf = (dayNumber) => new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
const next = (date) => dateOf(Date.parse(date) / DAY_MS + 1);
const monthOf = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

/** Turns the pages of a calendar, one day at a time. */
function countNaively(eventOn, { periodValue, periodUnit, startsNextDay }, holidays) {
  const first = startsNextDay ? next(eventOn) : eventOn;
  let day = first;
  if (periodUnit === 'month') {
    const finalMonth = monthOf(first) + periodValue;
    const isInside = (date) =>
      monthOf(date) < finalMonth ||
      (monthOf(date) === finalMonth && date.slice(8) < first.slice(8));
    while (isInside(next(day))) day = next(day);
  } else {
    const length = periodUnit === 'week' ? periodValue * 7 : periodValue;
    for (let counted = 1; counted < length; counted++) day = next(day);
  }
  const unshiftedOn = day;
  while ([0, 6].includes(new Date(day).getUTCDay()) || holidays.has(day)) day = next(day);
  return { startsOn: first, unshiftedOn, dueOn: day };
}

const anyPeriod = fc.record({
  periodValue: fc.integer({ min: 1, max: 14 }),
  periodUnit: fc.constantFrom('day', 'week', 'month'),
  startsNextDay: fc.boolean(),
});
const anyDate = fc.integer({ min: 18_000, max: 24_000 }).map(dateOf);

test.each(courtPeriods)(
  '$source: from $eventOn to $lastDay',
  ({ eventOn, period, holidays, lastDay }) => {
    expect(countPeriod(eventOn, period, new Set(holidays)).dueOn).toBe(lastDay);
  }
);

test.each([
  ['2026-04-30', '2026-07-31'],
  ['2026-11-27', '2027-02-27'],
  ['2026-11-28', '2027-02-28'],
  ['2026-11-29', '2027-02-28'],
  ['2026-11-30', '2027-02-28'],
  ['2027-02-28', '2027-05-31'],
  ['2027-11-28', '2028-02-28'],
  ['2027-11-29', '2028-02-29'],
])('three months from %s end on %s', (eventOn, end) => {
  const period = { periodValue: 3, periodUnit: 'month', startsNextDay: true };
  expect(countPeriod(eventOn, period, NONE).unshiftedOn).toBe(end);
});

test('service at 00:00 makes its own day the first', () => {
  const period = { periodValue: 2, periodUnit: 'week', startsNextDay: false };
  expect(countPeriod('2025-04-08', period, NONE).dueOn).toBe('2025-04-21');
});

test('agrees with a day-by-day count, whatever holidays crowd the end', () => {
  const closed = fc.subarray([-1, 0, 1, 2, 3, 4, 5, 6, 7]);
  fc.assert(
    fc.property(anyDate, anyPeriod, closed, (eventOn, period, offsets) => {
      const end = Date.parse(countNaively(eventOn, period, NONE).unshiftedOn) / DAY_MS;
      const holidays = new Set(offsets.map((offset) => dateOf(end + offset)));
      expect(countPeriod(eventOn, period, holidays)).toMatchObject(
        countNaively(eventOn, period, holidays)
      );
    }),
    { seed: 161, numRuns: 3000 }
  );
});

// A process reads its zone once, so each needs its own. A year of starts crosses every clock change.
test.concurrent.each([
  'Asia/Seoul',
  'UTC',
  'America/Los_Angeles',
  'Pacific/Kiritimati',
  'America/Santiago',
])('counts the same with the device in %s', async (TZ) => {
  const cases = fc
    .sample(anyPeriod, { seed: 157, numRuns: 732 })
    .map((period, index) => [dateOf(20_819 + (index % 366)), period]);
  const program = `
      const { countPeriod } = require(${JSON.stringify(require.resolve('@core/deadlines'))});
      const counts = ${JSON.stringify(cases)}.map((given) => countPeriod(...given, new Set()));
      console.log(JSON.stringify({ zone: Intl.DateTimeFormat().resolvedOptions().timeZone, counts }));`;
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', program],
    {
      env: { ...process.env, TZ },
    }
  );
  expect(JSON.parse(stdout)).toMatchObject({
    zone: TZ,
    counts: cases.map(([eventOn, period]) => countNaively(eventOn, period, NONE)),
  });
});

test('today turns at midnight in Seoul', () => {
  expect(seoulDate(new Date('2027-01-08T23:59:59.999+09:00'))).toBe('2027-01-08');
  expect(seoulDate(new Date('2027-01-09T00:00:00+09:00'))).toBe('2027-01-09');
});
