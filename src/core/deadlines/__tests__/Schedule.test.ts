import * as fc from 'fast-check';

import { DOCUMENT_TYPES, findDocumentType, HOLIDAYS } from '@content/deadlines';
import {
  byUrgency,
  calendarWeeks,
  daysAfter,
  leadingDeadline,
  markedDays,
  nearestOpen,
  scheduleOf,
  standingOf,
} from '@core/deadlines';
import { aMatter } from '@test/builders/Matters';

import courtPeriods from './court-periods.json';

function schedule(changes) {
  const matter = aMatter(changes);
  return scheduleOf(matter, findDocumentType(matter.docType), HOLIDAYS);
}

const first = (changes) => schedule(changes).deadlines[0];
const dates = (changes) =>
  schedule(changes).deadlines.map(({ rule, fileBy, openUntil }) => [rule.id, fileBy, openUntil]);

describe('with the bundled rules and holidays', () => {
  test.each([
    ['overlapping holidays', '2025-04-21', '2025-05-07'],
    ['the Korean lunar calendar', '2027-01-23', '2027-02-10'],
    ['a new holiday’s substitute', '2027-04-17', '2027-05-04'],
    ['1 May before it was a holiday', '2025-04-17', '2025-05-01'],
    ['Memorial Day on a Sunday, with no substitute', '2027-05-23', '2027-06-07'],
  ])('%s: a payment order received on %s is due on %s', (_, receivedOn, dueOn) => {
    expect(dates({ receivedOn })).toEqual([['objection', dueOn, dueOn]]);
  });

  test.each(courtPeriods.filter(({ docType, period }) => docType && period.startsNextDay))(
    'the rule for $docType gives the day found in $source',
    ({ docType, eventOn, holidays, lastDay }) => {
      const table = { ...HOLIDAYS, names: new Set(holidays) };
      const { deadlines } = scheduleOf(
        aMatter({ docType, receivedOn: eventOn }),
        findDocumentType(docType),
        table
      );
      expect(deadlines.at(-1).fileBy).toBe(lastDay);
    }
  );

  test('beyond the table only weekends shift, and the deadline says so', () => {
    expect(first({ receivedOn: '2032-12-17' })).toMatchObject({
      fileBy: '2032-12-31',
      beyondTable: false,
    });
    expect(first({ receivedOn: '2033-02-15' })).toMatchObject({
      fileBy: '2033-03-01',
      beyondTable: true,
    });
    expect(first({ receivedOn: '2020-12-11' })).toMatchObject({
      fileBy: '2020-12-25',
      beyondTable: true,
    });
  });
});

describe('how it arrived', () => {
  test('an unopened e-filing ends where 2014다229016 says, from the alert’s date', () => {
    const { count, fileBy } = first({
      docType: 'civil-judgment',
      arrival: 'unopened',
      receivedOn: '2014-09-24',
    });
    expect([count.startsOn, fileBy]).toEqual(['2014-10-02', '2014-10-15']);
  });

  test.each([
    ['civil-judgment', 'delivered', '11-03', '11-16'],
    ['civil-judgment', 'opened', '11-03', '11-16'],
    ['civil-judgment', 'posted', '11-03', '11-16'],
    ['civil-judgment', 'unopened', '11-10', '11-23'],
    ['civil-judgment', 'published', '11-17', '11-30'],
    ['civil-judgment', 'republished', '11-03', '11-16'],
    ['civil-ruling', 'announced', '11-03', '11-09'],
    ['civil-ruling', 'unopened', '11-10', '11-16'],
    ['payment-order', 'published', '11-17', '11-30'],
    ['mediation-decision', 'unopened', '11-10', '11-23'],
    ['summary-order', 'unopened', '11-17', '11-23'],
    ['summary-order', 'published', '11-17', '11-23'],
    ['criminal-record-notice', 'republished', '11-08', '11-27'],
    ['prosecution-appeal-rejection', 'unopened', '11-17', '11-26'],
    ['admin-disposition', 'inbox', '11-03', '12-02'],
    ['admin-disposition', 'published', '11-17', '12-16'],
    ['admin-disposition', 'gazetted', '11-02', '12-01'],
    ['admin-fine', 'gazetted', '11-02', '12-31'],
    ['labour-ruling', 'published', '11-17', '11-26'],
    ['criminal-judgment', 'unopened', '11-03', '11-09'],
  ])('%s, %s on 2 November, runs from %s to %s', (docType, arrival, start, end) => {
    expect(first({ docType, arrival, receivedOn: '2026-11-02' })).toMatchObject({
      count: { startsOn: `2026-${start}` },
      fileBy: `2026-${end}`,
    });
  });
});

describe('an agency decision', () => {
  const decision = {
    docType: 'admin-disposition',
    receivedOn: '2026-10-11',
    decidedOn: '2026-10-08',
  };

  test('starts three deadlines, and only the appeal’s shift is doubtful', () => {
    expect(dates(decision)).toEqual([
      ['objection', '2026-11-10', '2026-11-10'],
      ['administrative-appeal', '2027-01-09', '2027-01-11'],
      ['suit', '2027-01-11', '2027-01-11'],
    ]);
  });

  test.each([
    ['2026-11-10', 'objection', 'open'],
    ['2026-11-11', 'administrative-appeal', 'open'],
    ['2027-01-09', 'administrative-appeal', 'open'],
    ['2027-01-10', 'administrative-appeal', 'doubtful'],
    ['2027-01-11', 'administrative-appeal', 'doubtful'],
    ['2027-01-12', 'suit', 'elapsed'],
  ])('on %s leads with the %s, which is %s', (today, id, state) => {
    const leading = leadingDeadline(schedule(decision), today);
    expect([leading.rule.id, standingOf(leading, today).state]).toEqual([id, state]);
  });

  test('is cut short by its outer limits, which do not shift', () => {
    expect(dates({ ...decision, decidedOn: '2025-11-07' })).toEqual([
      ['administrative-appeal', '2026-05-06', '2026-05-06'],
      ['suit', '2026-11-07', '2026-11-07'],
      ['objection', '2026-11-10', '2026-11-10'],
    ]);
  });

  test.each([
    ['2026-07-13', '2027-01-09'],
    ['2026-07-14', '2027-01-10'],
    ['2026-07-15', '2027-01-11'],
  ])('dated %s, has a doubtful shift that stops on %s', (decidedOn, openUntil) => {
    expect(dates({ ...decision, decidedOn })[1]).toEqual([
      'administrative-appeal',
      '2027-01-09',
      openUntil,
    ]);
  });
});

test('a second decision not to prosecute leaves only the ten days for court review', () => {
  const notice = { docType: 'non-prosecution', receivedOn: '2027-01-05' };
  expect(dates({ ...notice, answer: 'no' })).toEqual([['appeal', '2027-02-04', '2027-02-04']]);
  const second = { ...notice, answer: 'yes' };
  expect(dates(second)).toEqual([['court-review', '2027-01-15', '2027-01-15']]);
  expect(nearestOpen([schedule(second)], '2027-01-16')).toBeUndefined();
});

test.each([
  ['civil-ruling', '재항고', 20],
  ['admin-disposition', '소청심사', 30],
  ['admin-appeal-ruling', '교원소청심사', 30],
  ['dismissal', '소청심사', 30],
])('the guidance on %s warns that %s gives only %i days', (docType, name, days) => {
  const { caution, nextSteps } = findDocumentType(docType);
  expect([caution, ...nextSteps]).toContainEqual({
    ko: expect.stringMatching(`${name}.* ${days}일`),
    en: expect.stringMatching(`${name}.* ${days} days`),
  });
});

test('a police notice has a limit only from 2 October 2026', () => {
  expect(dates({ docType: 'police-non-referral', receivedOn: '2026-10-01' })).toEqual([]);
  expect(first({ docType: 'police-non-referral', receivedOn: '2026-10-02' }).fileBy).toBe(
    '2027-01-04'
  );
});

test.each([
  ['2027-01-11', { state: 'open', daysLeft: 8, urgent: false }],
  ['2027-01-12', { state: 'open', daysLeft: 7, urgent: true }],
  ['2027-01-19', { state: 'open', daysLeft: 0, urgent: true }],
  ['2027-01-20', { state: 'elapsed', daysLeft: -1, urgent: true }],
])('a deadline of 19 January, seen on %s', (today, standing) => {
  expect(standingOf(first({}), today)).toEqual(standing);
});

test('open matters come nearest first, then the unlimited, then the latest to elapse', () => {
  const schedules = [
    { id: 'long gone', receivedOn: '2025-01-06' },
    { id: 'later', receivedOn: '2027-01-08' },
    { id: 'just gone', receivedOn: '2026-12-21' },
    { id: 'unlimited', docType: 'police-non-referral', receivedOn: '2026-01-05' },
    { id: 'sooner', receivedOn: '2026-12-29' },
  ].map(schedule);
  const ordered = byUrgency(schedules, '2027-01-09').map(({ matter }) => matter.id);
  expect(ordered).toEqual(['sooner', 'later', 'unlimited', 'just gone', 'long gone']);
  expect(nearestOpen(schedules, '2027-01-09').fileBy).toBe('2027-01-12');
  expect(nearestOpen(schedules, '2027-02-01')).toBeUndefined();
});

describe('the calendar', () => {
  test('marks the start, the unshifted day, each skipped day and the due day', () => {
    expect([...markedDays(first({ receivedOn: '2027-01-23' }))]).toEqual([
      ['2027-01-23', 'event'],
      ['2027-01-24', 'start'],
      ['2027-02-06', 'unshifted'],
      ['2027-02-07', 'skipped'],
      ['2027-02-08', 'skipped'],
      ['2027-02-09', 'skipped'],
      ['2027-02-10', 'due'],
    ]);
  });

  test('of any matter is short, shows every mark under its weekday, and accounts for every day', () => {
    const anyMatter = fc
      .tuple(fc.constantFrom(...DOCUMENT_TYPES), fc.nat(6), fc.nat(4000), fc.nat(400))
      .map(([type, way, day, age]) => ({
        docType: type.id,
        arrival: type.ways[way]?.arrival ?? null,
        receivedOn: daysAfter('2022-01-01', day),
        decidedOn: daysAfter('2022-01-01', day - age),
      }));
    fc.assert(
      fc.property(anyMatter, (matter) => {
        for (const deadline of schedule(matter).deadlines) {
          const marks = markedDays(deadline);
          const weeks = calendarWeeks(marks.keys());
          const shown = weeks.flatMap(({ days }) => days);
          expect(marks.get(deadline.fileBy)).toBe('due');
          expect(weeks.length).toBeLessThanOrEqual(10);
          for (const date of marks.keys())
            expect(shown.indexOf(date) % 7).toBe(new Date(date).getUTCDay());
          const span =
            shown.filter(Boolean).length + weeks.reduce((sum, { omitted }) => sum + omitted, 0);
          expect(daysAfter(weeks[0].firstOn, span - 1)).toBe(weeks.at(-1).lastOn);
        }
      }),
      { seed: 160, numRuns: 300 }
    );
  });
});
