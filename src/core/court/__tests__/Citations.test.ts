import * as fc from 'fast-check';

import { findCaseNumbers, indexRulings, splitCitations } from '@core/court';
import { bundledStory, CASE_IDS } from '@scripts/content/ReadCase';
import { SEEDED } from '@test/builders/Graphs';

const [single, joined] = [{ caseNumber: '2020도5813' }, { caseNumber: '2014다11574, 11581' }];
const RULINGS = indexRulings([single, joined]);
const citationsIn = (text, rulings = RULINGS) =>
  splitCitations(text, rulings).filter(({ ruling }) => ruling !== undefined);

// prettier-ignore
const WAYS = [
  '2020도5813', '2020 도 5813', '2020도 5813', '２０２０도５８１３', '2020Do5813', '2020do5813', '2020 Do 5813',
  '2020-Do-5813', '2020\u202FDo\u202F5813', '2020‑도‑5813',
];

test.each(WAYS)('%s is our ruling, whatever follows it', (text) => {
  for (const after of [
    '',
    ' 판결',
    '에서',
    '만',
    '호',
    ', 2020. 11. 19.',
    ', 19 November 2020',
    ', 5000만 원',
    '.',
  ]) {
    expect(citationsIn(`대법원 2020. 11. 19. 선고 ${text}${after}`)).toEqual([
      { text, ruling: single },
    ]);
  }
});

test.each([
  '2014다11574',
  '2014다11581',
  '2014다11574,11581',
  '2014다11574(본소), 11581',
  '2014Da11574·11581',
])('%s is one citation of the joined cases', (text) =>
  expect(citationsIn(`See ${text}.`)).toEqual([{ text, ruling: joined }])
);

// prettier-ignore
test.each([
  '2020도581', '2020도58130', '2020다5813', '2021도5813', '99도1', '87다카1234', '2019고단123', '2018가합 501234',
  '2017헌바127', '2017Hun-Ba127', '2021No1234', '2019 Da 123456', '2099도99999',
])('%s is not verified', (text) => {
  expect(citationsIn(`(${text})`)).toEqual([{ text, ruling: null }]);
});

test('in a list, each number is judged by itself', () => {
  expect(citationsIn('2020도5813, 5814, 2014다11574')).toEqual([
    { text: '2020도5813', ruling: single },
    { text: '5814', ruling: null },
    { text: '2014다11574', ruling: joined },
  ]);
  expect(findCaseNumbers('2019도2015, 2020도5813 and 1997다22393')).toEqual([
    '2019도2015',
    '2020도5813',
    '97다22393',
  ]);
});

// prettier-ignore
test.each([
  '2020년 11월 19일', '2020년11월19일', '2020-11-19', '19 November 2020', '2020 Nov 19', '1억 8000만 원', '50만5000원',
  '180,000,000원', '₩2,020,000', '2000도 500만 원도 아닙니다', '2000나 3,000', '90도 30분', '제347조의2', '제70조2항',
  'in 2026 no 302 tenant', 'from 2020 to 2023', '302호 201호',
])('%s is no citation', (text) => {
  expect(findCaseNumbers(text)).toEqual([]);
});

test.each(CASE_IDS)('every ruling of %s is known, and its trial cites no other', (caseId) => {
  const { trial, precedents } = bundledStory(caseId);
  const rulings = indexRulings(precedents);
  for (const ruling of precedents) {
    expect(citationsIn(ruling.caseNumber, rulings)).toEqual([{ text: ruling.caseNumber, ruling }]);
  }
  expect(citationsIn(JSON.stringify(trial), rulings).filter(({ ruling }) => !ruling)).toEqual([]);
});

test('the passages always add up to the text', () => {
  const piece = fc.constantFrom(
    ...WAYS,
    '2014다11574',
    '11581',
    '2020',
    '58',
    '도',
    'Da',
    ', ',
    ' ',
    '😀'
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const passages = splitCitations(pieces.join(''), RULINGS);
      expect(passages.map(({ text }) => text).join('')).toBe(pieces.join(''));
    }),
    SEEDED
  );
});
