import { formatDate, formatWon } from '@i18n/Format';
import { i18n } from '@i18n/I18n';

function flatten(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`)
  );
}

const english = Object.fromEntries(flatten(i18n.getResourceBundle('en', 'translation')));

test('a Korean string asks only for values that its English twin is given', () => {
  const strays = flatten(i18n.getResourceBundle('ko', 'translation')).filter(([key, korean]) =>
    korean.match(/{{\w+}}/g)?.some((slot) => !english[key].includes(slot))
  );
  expect(strays).toEqual([]);
});

test('counts read right on an engine without Intl.PluralRules', () => {
  const missing = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Not a constructor');
  });
  const days = (lng, count) => i18n.t('cases.meters.days', { lng, count, days: count });
  expect([days('ko', 1), days('ko', 2), days('en', 1), days('en', 2)]).toEqual([
    '1일',
    '2일',
    '1 day',
    '2 days',
  ]);
  expect(missing).toHaveBeenCalled();
});

test('money and dates are written as each language does', () => {
  expect([0, 999, 1400, 180_000_000].map(formatWon)).toEqual([
    '₩0',
    '₩999',
    '₩1,400',
    '₩180,000,000',
  ]);
  expect(['ko', 'en'].map((language) => formatDate('2027-01-09', language))).toEqual([
    '2027년 1월 9일',
    '9 January 2027',
  ]);
});
