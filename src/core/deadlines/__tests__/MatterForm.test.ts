import { DOCUMENT_TYPES, findDocumentType, HOLIDAYS } from '@content/deadlines';
import { isLongAgo, matterSchema, scheduleOf, UNLISTED, valuesOf } from '@core/deadlines';
import { sampleMatters } from '@scripts/bench/Matters';

const TODAY = '2027-01-09';
const schema = matterSchema(DOCUMENT_TYPES, TODAY);
const FILLED = {
  ...valuesOf(undefined),
  docType: 'payment-order',
  arrival: 'delivered',
  dates: { received: TODAY },
  label: 'Claim',
};

function faults(changes) {
  const issues = schema.safeParse({ ...FILLED, ...changes }).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')} ${message}`);
}

test.each([
  [{}, []],
  [valuesOf(undefined), ['docType noType', 'dates.received noDate', 'label noLabel']],
  [{ docType: UNLISTED }, ['docType noType']],
  [{ arrival: null }, ['arrival noChoice']],
  [{ arrival: 'gazetted' }, ['arrival noChoice']],
  [{ docType: 'non-prosecution' }, ['answer noChoice']],
  [{ dates: { received: '2027-01-10' } }, ['dates.received futureDate']],
  [{ dates: { received: '2026-02-29' } }, ['dates.received badDate']],
  [{ dates: { received: '0027-01-05' } }, ['dates.received badDate']],
  [{ dates: { received: '2001-01-05' } }, []],
  [{ docType: 'admin-disposition' }, ['decidedOn noDate']],
  [{ docType: 'admin-disposition', decidedOn: TODAY }, []],
  [
    { docType: 'admin-appeal-ruling', dates: { received: '2027-01-08' }, decidedOn: TODAY },
    ['decidedOn decidedLater'],
  ],
  [{ label: ' \u3000\n' }, ['label noLabel']],
])('%j gives %j', (changes, expected) => {
  expect(faults(changes)).toEqual(expected);
});

test('a syllable or an emoji counts once towards the limits, however it is composed', () => {
  const label = `${'풋'.repeat(59)}😀`;
  const note = '가'.repeat(500);
  expect(schema.parse({ ...FILLED, label: ` ${label.normalize('NFD')} `, note })).toMatchObject({
    label,
    note,
  });
  expect(faults({ label: `${label}.`, note: `${note}.` })).toEqual([
    'label longLabel',
    'note longNote',
  ]);
});

test('the day of delivery never stands in for a pronouncement or an alert', () => {
  expect(faults({ docType: 'criminal-judgment' })).toEqual(['dates.pronounced noDate']);
  expect(faults({ arrival: 'unopened' })).toEqual(['dates.unopened noDate']);
});

test('answers left over from another type are dropped', () => {
  const leftOver = {
    docType: 'dismissal',
    dates: { dismissed: TODAY },
    answer: 'yes',
    decidedOn: '2099-01-01',
  };
  expect(schema.parse({ ...FILLED, ...leftOver })).toMatchObject({
    arrival: null,
    answer: null,
    decidedOn: null,
  });
});

test('only a date more than five years back is long ago', () => {
  const dates = ['2022-01-08', '2022-01-09', '0002-01-01', ''];
  expect(dates.filter((date) => isLongAgo(date, TODAY))).toEqual(['2022-01-08']);
});

test('a matter of any type and arrival is edited and saved back unchanged', () => {
  const matters = Object.values(sampleMatters(500, TODAY));
  expect(matters).toHaveLength(500);
  for (const matter of matters) {
    const saved = scheduleOf(matter, findDocumentType(matter.docType), HOLIDAYS);
    expect(matter).toMatchObject(schema.parse(valuesOf(saved)));
  }
});
