import { z } from 'zod/v3';

import { DOCUMENT_TYPES, HOLIDAYS, LAW_AS_OF } from '@content/deadlines';
import { ARRIVALS } from '@core/models/Deadline';

const date = z.string().date();
const text = z.object({ ko: z.string().regex(/[가-힣]/), en: z.string().regex(/[a-z]/) }).strict();
// An act that acts.json lacks would be cited in English under its Korean key.
const citation = text.extend({ en: z.string().regex(/^[^가-힣]+Article \d[^가-힣]*$/) });
const cited = z.object({
  citation,
  statutes: z.record(z.array(z.string().regex(/^\d+(의\d+)?$/))),
});
const duration = z.object({
  periodValue: z.number().int().positive(),
  periodUnit: z.enum(['day', 'week', 'month']),
});

const way = cited.partial().extend({
  arrival: z.enum(ARRIVALS),
  midnightAfterDays: z.number().int().nonnegative().optional(),
});
const rule = cited.merge(duration).extend({
  id: z.string(),
  remedy: text,
  startsNextDay: z.boolean(),
  shift: z.enum(['certain', 'doubtful']),
  peremptory: z.boolean(),
  outerLimit: duration.strict().optional(),
  onlyIfYes: z.literal(true).optional(),
  text,
  fileAt: text,
});
const documentType = z.object({
  id: z.string(),
  title: text.extend({ en: z.string().regex(/\(.*[가-힣].*\)$/) }),
  remedies: text,
  keywords: z.string(),
  event: z.enum(['served', 'received', 'learned', 'pronounced', 'dismissed', 'inherited']),
  ways: z.array(way.strict()),
  question: text.optional(),
  limitedFrom: date.optional(),
  rules: z.array(rule.strict()).nonempty(),
  caution: text.optional(),
  nextSteps: z.array(text).min(2),
  relief: z.array(text).nonempty(),
});

const KOREAN_UNITS = { day: '일', week: '주', month: '개월' };

test.each(DOCUMENT_TYPES)(
  '$id is whole in both languages, and its words state its periods',
  (type) => {
    expect(documentType.strict().safeParse(type).error).toBeUndefined();
    for (const { periodValue, periodUnit, text: words } of type.rules) {
      expect(words.en).toContain(` ${periodValue} ${periodUnit}`);
      expect(words.ko).toContain(` ${periodValue}${KOREAN_UNITS[periodUnit]}`);
    }
  }
);

test('the periods are the statutes’, with the commonest papers first', () => {
  const length = ({ periodValue, periodUnit }) => `${periodValue}${periodUnit[0]}`;
  const summary = DOCUMENT_TYPES.map(({ id, event, rules }) => {
    const periods = rules.map(
      (each) =>
        length(each) +
        (each.shift === 'doubtful' ? '?' : '') +
        (each.outerLimit ? `/${length(each.outerLimit)}` : '')
    );
    return [id, event, ...periods].join(' ');
  });
  // A question mark is a doubtful shift, and an outer limit follows a slash.
  expect(summary).toEqual([
    'civil-judgment served 2w',
    'payment-order served 2w',
    'civil-ruling served 1w',
    'admin-disposition learned 30d 90d?/180d 90d/12m',
    'civil-complaint served 30d',
    'performance-recommendation served 2w',
    'settlement-recommendation served 2w',
    'mediation-decision served 2w',
    'civil-appeal-record-notice received 40d',
    'civil-final-record-notice received 20d',
    'summary-order served 7d',
    'criminal-judgment pronounced 7d',
    'criminal-record-notice received 20d',
    'police-non-referral received 3m',
    'non-prosecution received 10d 30d?',
    'prosecution-appeal-rejection received 10d',
    'admin-appeal-ruling served 90d/12m',
    'admin-fine received 60d?',
    'dismissal dismissed 3m?',
    'labour-ruling served 10d?',
    'labour-review-ruling served 15d',
    'inheritance inherited 3m',
  ]);
});

test('the holiday table is named, in order, and fills each year that it claims', () => {
  const dates = [...HOLIDAYS.names.keys()];
  expect(z.map(date, text).safeParse(HOLIDAYS.names).error).toBeUndefined();
  expect(
    z.array(date).safeParse([LAW_AS_OF, HOLIDAYS.checkedOn, HOLIDAYS.to]).error
  ).toBeUndefined();
  expect([HOLIDAYS.from, ...dates, HOLIDAYS.to]).toEqual(
    [HOLIDAYS.from, ...dates, HOLIDAYS.to].sort()
  );
  for (let year = parseInt(HOLIDAYS.from); year <= parseInt(HOLIDAYS.to); year++) {
    expect(dates.filter((day) => day.startsWith(`${year}-`)).length).toBeGreaterThanOrEqual(15);
  }
});
