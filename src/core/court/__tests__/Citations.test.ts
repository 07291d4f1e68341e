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
  '2020-Do-5813', '2020\u202FDo\u202F5813', '2020‑도‑5813', '2020 Do. 5813', '2020 Do No. 5813', '2020도 제5813',
];

test.each(WAYS)('%s is our ruling, whatever follows it', (text) => {
  for (const after of [
    '',
    ' 판결',
    '에서',
    '만',
    '호',
    '번',
    '번 판결',
    " won't help",
    ', 3000여 명',
    ' and 1000 others',
    ' 및 2021년 판결',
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
  '2021초기1234', '2021타채1234', '2020차1234', '2017로12', '2019루1234', '2021카임1234', '2020타경12345',
  '2021부해123', '2018헌사12', '2021재고단12', '2021Chogi1234', '2016 헌나 1', '2016 Hun-Na 1', '2019 Do. 1234',
  '2019 Ga Hap 1234', '2019 No 1234',
])('%s is not verified', (text) => {
  expect(citationsIn(`(${text})`)).toEqual([{ text, ruling: null }]);
});

test.each([
  ['2019도 1234번 판결', '2019도1234'],
  ['2019도 5번 판결', '2019도5'],
  ['2021 초기 1234 결정', '2021초기1234'],
  ['1998. 1. 5.자 98차1234', '98차1234'],
  ['2003도373, 347조의 사기죄', '2003도373'],
  ['2003도373 및 347조', '2003도373'],
])('%s cites %s alone', (text, caseNumber) => {
  expect(findCaseNumbers(text)).toEqual([caseNumber]);
});

test.each([
  [', 12345(병합)', '12345'],
  [', 12(병합)', '12'],
  [', 99999', '99999'],
  [' 및 5814', '5814'],
  ['과 5814', '5814'],
  [', and 5814', '5814'],
])('2020도5813%s has a second number, not verified', (tail, text) => {
  expect(citationsIn(`2020도5813${tail}`)).toEqual([
    { text: '2020도5813', ruling: single },
    { text, ruling: null },
  ]);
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
  'in 2026 no 302 tenant', 'from 2020 to 2023', '302호 201호', '2020년11', '2020Nov19', '2000만5000', '2020에서2023',
  '2020부터2023', '2001동1203호', '2021초기300만 원', '52가1234', 'Act of 2019 No. 1234', '2000도 30번',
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

it.each([
  '2020 도 5813조차',
  '2020 도 5813항소심',
  '2020선고2020도5813',
  '2020도5813 및 2019 판결',
  '2020학년1학기의 2020도5813, 2026-covid-19',
])('finds one case number in %j', (text) => {
  expect(findCaseNumbers(text)).toEqual(['2020도5813']);
});
