import * as fc from 'fast-check';

import { createTermFinder } from '@core/glossary';
import { LANGUAGES } from '@core/models/Text';

const term = (id, ko, en, more = {}) => ({
  id,
  name: { ko, en },
  meaning: { ko: '뜻입니다.', en: 'A meaning.' },
  ...more,
});

const TERMS = [
  term('fraud', '사기', 'Fraud', { lookalikes: { ko: ['사기로 한'] } }),
  term('indictment', '기소', 'Indictment'),
  term('suspended', '기소유예', 'Suspended indictment'),
  term('referral', '송치', 'Referral'),
  term('non-referral', '불송치', 'Non-referral'),
  term('intent', '고의', 'Intent', { lookalikes: { en: ['place and [intent]'] } }),
  term('conditional', '미필적 고의', 'Conditional intent'),
  term('settlement', '합의', 'Settlement'),
  term('compromise', '화해', 'Formal settlement'),
  term('lien', '유치권', 'Lien'),
  term('hearing', '청문', 'Formal hearing', { forms: { en: ['[hearing] (청문)'] } }),
  term('stay', '집행정지', 'Stay', { forms: { en: ['stay of execution', 'a [stay]'] } }),
];

const find = { ko: createTermFinder(TERMS, 'ko'), en: createTermFinder(TERMS, 'en') };

const marks = (language, text, earlier) =>
  find[language](text, earlier)
    .filter((passage) => passage.term)
    .map((passage) => `${passage.text}=${passage.term.id}`);

describe('in Korean', () => {
  test.each(['는', '가', '를', '의', '로', '에서', '까지', '라고', '입니다', '했다', '.', ''])(
    'a term is found before “%s”, which is left unmarked',
    (particle) => {
      expect(marks('ko', `결국 합의${particle}`)).toEqual(['합의=settlement']);
    }
  );

  test('a suffix that names the document or the offence is marked with the term', () => {
    expect(marks('ko', '사기죄의 합의서를')).toEqual(['사기죄=fraud', '합의서=settlement']);
  });

  test.each(['사기업에 다닌다', '수사기관', '주기소', '창고의 문'])(
    '“%s” holds no term',
    (text) => {
      expect(marks('ko', text)).toEqual([]);
    }
  );

  test('a term of three syllables or more is found at the head of a compound', () => {
    expect(marks('ko', '유치권자')).toEqual(['유치권=lien']);
  });

  test('a lookalike is passed over and does not use up the first use', () => {
    expect(find.ko('사기로 한다. 사기로 신고한다.').map(({ text }) => text)).toEqual([
      '사기로 한다. ',
      '사기',
      '로 신고한다.',
    ]);
  });
});

describe('in English', () => {
  test('plurals and capitals are found and kept as written', () => {
    expect(marks('en', 'Settlements, a LIEN and the fraud’s end')).toEqual([
      'Settlements=settlement',
      'LIEN=lien',
      'fraud=fraud',
    ]);
  });

  test.each(['a client', 'an intention', 'fraudsters', 'a self-referral', 'place and intent'])(
    '“%s” holds no term',
    (text) => {
      expect(marks('en', text)).toEqual([]);
    }
  );

  test('an everyday word is marked only in the company that its form names', () => {
    expect(marks('en', 'Stay for the hearing, or an extra stay.')).toEqual([]);
    expect(marks('en', 'A stay until the hearing (청문).')).toEqual([
      'stay=stay',
      'hearing=hearing',
    ]);
  });

  test('the Korean in brackets decides which term the English opens', () => {
    expect(marks('en', 'A settlement (화해), not a settlement (합의).')).toEqual([
      'settlement=compromise',
      'settlement=settlement',
    ]);
    expect(marks('en', 'A settlement (in cash).')).toEqual(['settlement=settlement']);
  });

  test('the Korean in brackets is marked itself after a paraphrase', () => {
    expect(marks('en', 'The file is sent on (송치).')).toEqual(['송치=referral']);
  });

  test('a letter whose lower case is longer does not shift the mark', () => {
    expect(marks('en', 'İİ Fraud')).toEqual(['Fraud=fraud']);
  });
});

test.each([
  ['ko', '기소유예, 또 기소유예', '기소유예=suspended'],
  ['ko', '불송치, 또 불송치', '불송치=non-referral'],
  ['ko', '미필적 고의, 또 미필적 고의', '미필적 고의=conditional'],
  ['en', 'suspended indictment, suspended indictments', 'suspended indictment=suspended'],
  ['en', 'non-referral, non-referral', 'non-referral=non-referral'],
  ['en', 'a stay of execution, a stay of execution', 'stay of execution=stay'],
])(
  'a longer term wins over one inside it, on its second use too: %s “%s”',
  (language, text, mark) => {
    expect(marks(language, text)).toEqual([mark]);
  }
);

test('the shorter term is still marked where it stands alone', () => {
  expect(marks('ko', '기소유예는 기소가 아니다')).toEqual([
    '기소유예=suspended',
    '기소=indictment',
  ]);
});

test('only the first use is marked, whichever wording it has', () => {
  expect(marks('en', 'A stay is a stay of execution.')).toEqual(['stay=stay']);
});

test('a term that the earlier text used is left unmarked, for that call alone', () => {
  expect(marks('ko', '사기와 기소', '사기죄로 기소유예')).toEqual(['기소=indictment']);
  expect(marks('ko', '사기와 기소')).toEqual(['사기=fraud', '기소=indictment']);
});

test.each(LANGUAGES)('the passages rejoin to the text, with no term twice: %s', (language) => {
  const piece = fc.oneof(
    fc.constantFrom(...TERMS.flatMap(({ name }) => [name.ko, name.en])),
    fc.constantFrom(' ', ' (', ')', '\n\n', '-', 's', 'a ', '를', '서', '로 한다', 'İ'),
    fc.string({ unit: 'grapheme', maxLength: 3 })
  );
  const prose = fc.array(piece, { size: 'medium' }).map((pieces) => pieces.join(''));
  fc.assert(
    fc.property(prose, prose, (text, earlier) => {
      const passages = find[language](text, earlier);
      const ids = passages.flatMap((passage) => passage.term?.id ?? []);
      expect(passages.map((passage) => passage.text).join('')).toBe(text);
      expect(ids).toEqual([...new Set(ids)]);
      expect(marks(language, text, text)).toEqual([]);
    }),
    { seed: 2027, numRuns: 300 }
  );
});
