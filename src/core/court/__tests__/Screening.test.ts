import * as fc from 'fast-check';

import { findIdentifiers, maskIdentifiers } from '@core/court';
import { textLength } from '@core/text';
import { bundledStory, CASE_IDS } from '@scripts/content/ReadCase';
import { SEEDED } from '@test/builders/Graphs';

// prettier-ignore
const TYPED = {
  registration: [
    '960101-1234567', '9601011234567', '960101 1234567', '960101 - 2234567', '960101.1234567',
    '960101–1234567', '960101ㅡ1234567', '９６０１０１－１２３４５６７', '960101-5234567', '051231-8234567',
    '96.01.01-1234567', '19960101-1234567', '123456-1234567', '960101-1 234567', '960101\u200B-1234567',
    '010203-3234567', '0102033234567', '9 6 0 1 0 1 1 2 3 4 5 6 7', '1996.01.01-1234567',
    '960101, 1234567', '960101─1234567', '960101 뒷자리 1234567', '960101, 뒷자리는 1234567',
    '960101(1234567)', '960101에 1234567', '960101 다시 1234567', '960101\u119E1234567', '19960101 1234567',
    '960101-123-4567', '960101 1234 567', '960101-123456', '960101-12345678', '96010-1234567',
    '9601011-1234567', '960101-1000000', '960101 1230000', '9601011234000', '구육공이공삼-일이삼사오육칠',
  ],
  phone: [
    '01012345678', '010-1234-5678', '010 1234 5678', '010.1234.5678', '010 - 1234 - 5678',
    '０１０－１２３４－５６７８', '010-12345678', '011-123-4567', '010)1234-5678', '010,1234,5678',
    '+82 10 1234 5678', '+82-10-1234-5678', '+821012345678', '+82 (0)10-1234-5678', '+82 010 1234 5678',
    '82-10-1234-5678', '＋８２ １０ １２３４ ５６７８', '02-123-4567', '02) 1234-5678', '0311234567',
    '070-1234-5678', '0507-1234-5678', '0 1 0 1 2 3 4 5 6 7 8', '공일공 일이삼사 오육칠팔',
    '+44 7700 900123', '010\u00A01234\u00A05678', '010  -  1234  -  5678', '010・1234・5678',
    '010•1234•5678', '010-일이삼사-오육칠팔', 'O1O-1234-5678',
    '010(1234)5678', '02(123)4567', '010-(1234)-(5678)', '010에 1234에 5678', '010 다시 1234 다시 5678',
    '02에 123국에 4567', '010\u119E1234\u119E5678', '011,123,4567', '02,123,4567', '010-1234-567',
    '010-1234-56789', '010-12345-6789', '02 1234567',
  ],
};
const ALL = Object.entries(TYPED).flatMap(([kind, texts]) => texts.map((text) => ({ kind, text })));

test.each(ALL)('$text is a $kind number, whatever touches it', (identifier) => {
  for (const [before, after] of [
    ['', ''],
    ['번호는', '이야'],
    ['(', ')로'],
    ['1.', '. Next'],
    ['2026.01.01. ', ''],
    ...[
      ' 원고는',
      ' 원하시면',
      '원하시면',
      ' 원룸 계약자',
      ' 원만히',
      ' 원인은',
      " won't",
      ' won’t',
    ].map((word) => ['', word]),
  ]) {
    expect(findIdentifiers(before + identifier.text + after)).toEqual([identifier]);
  }
});

// prettier-ignore
test.each([
  '2019도18764', '2014다11574,11581', '2026도100088', '2020Do5813', '2027-01-09', '2027. 1. 9.', '20270109',
  '2026.01.01~2026.12.31', '2026.01.01~2026.1.31', '20260101-20261231', '01.01.2026 10:30', '2027-01-09 10:30:00',
  '180,000,000원', '180000000원', '₩1001011000000', '1001011000000원', '8221234567원', '+1000000000원',
  '100000-2000000원', '26.01.01 1000000원', '2026.01.01 1000000', '제347조 제1항', '132', '302호 201호',
  '260101-261231', '260101-20261231', '2026-01-01 ~ 2026-1-31', '20260101 1500000', '26.03.15 1200000 입금',
  '260101에 1500000 송금', '260101(1234567원)', '260101에 계약한 뒤 1500000을', '2026.02 1500000원',
  '2026.03.02에 1523450원', '2026-03-02 (1500000)', '1000000-2000000', '1,031,000, 2026년', '20260101-123456',
  '3000000 - 1255000 = 1745000원', 'On 20260101 he paid back 1255000.', '260101에 계약한 뒤 1255000을 송금',
  '2020타경12345', '2018가합501234, 501241', '2026. 3. 02. 101-1203호', '26.03.02 1500000원',
])('%s is left alone', (text) => {
  expect(findIdentifiers(`기록상 ${text} 입니다`)).toEqual([]);
});

// prettier-ignore
test.each([
  '원', ' 원', '원을', ' 원입니다', '원으로', '원만', '원인 경우', '원짜리', '원송금', ' won', ' KRW',
])('a figure before "%s" is money', (currency) => {
  expect(findIdentifiers(`260101 1234567${currency}`)).toEqual([]);
});

test('a number in groups is no sum, even before "won"', () => {
  expect(maskIdentifiers('+82-10-1234-5678 won the bid')).toBe('+**-**-****-**** won the bid');
});

test.each([
  '앞자리: 960101\n뒷자리: 1234567',
  '앞자리 960101 / 뒷자리 1234567',
  '생년월일 960101, 주민번호 뒷자리 1234567',
  '앞자리는 960101이고 뒷자리는 1234567입니다',
  '앞 6자리 960101 뒤 7자리 1234567',
  '960101이구요 뒤 일곱 자리는 1234567이에요',
  '96년 1월 1일생, 뒷자리는 1234567',
  'born 960101, last 7 digits 1234567',
])('in %j the halves are masked and the words kept', (text) => {
  expect(maskIdentifiers(text)).toBe(
    text.replace('960101', '******').replace('1234567', '*******')
  );
});

test('a word is not taken for the missing digit of a short number', () => {
  expect(maskIdentifiers('010-1234-567이야')).toBe('***-****-***이야');
});

test.each(CASE_IDS)('quoting the papers of %s raises no warning', (caseId) => {
  const { trial, precedents } = bundledStory(caseId);
  expect(findIdentifiers(JSON.stringify([trial, precedents]))).toEqual([]);
});

test('masking replaces the digits and nothing else', () => {
  expect(maskIdentifiers('😀 960101-1234567이야. 2019도18764, ０１０ 1234 5678로')).toBe(
    '😀 ******-*******이야. 2019도18764, *** **** ****로'
  );
});

test('masked text is as long as it was, and has nothing left to warn of', () => {
  const piece = fc.oneof(
    fc.constantFrom(...ALL.map(({ text }) => text), ' ', '\n', '이야'),
    fc.string({ unit: 'grapheme', maxLength: 4 })
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const masked = maskIdentifiers(pieces.join(''));
      expect(findIdentifiers(masked)).toEqual([]);
      expect(textLength(masked)).toBe(textLength(pieces.join('')));
    }),
    SEEDED
  );
});
