import { CATALOGUE } from '@content/Catalogue';
import glossary from '@content/glossary.json';
import { createTermFinder } from '@core/glossary';
import { LANGUAGES } from '@core/models/Text';

const find = { ko: createTermFinder(glossary, 'ko'), en: createTermFinder(glossary, 'en') };

const idsIn = (language, text) => find[language](text).flatMap(({ term }) => term?.id ?? []);
const formsOf = (term, language) => term.forms?.[language] ?? [term.name[language]];
const asText = (wording) => wording.replace(/[[\]]/g, '');
const repeated = (values) => values.filter((value, index) => values.indexOf(value) !== index);
const idsWhere = (isFaulty) => glossary.filter(isFaulty).map(({ id }) => id);

const NAME = { ko: /^[가-힣][가-힣· ]+$/, en: /^[A-Z][A-Za-z’ -]+$/ };
const TWO_SENTENCES = { ko: /^[^.]+니다\. [^.]+니다\.$/, en: /^[A-Z][^.]+\. [A-Z][^.]+\.$/ };

test('ids are unique and in kebab case', () => {
  expect(repeated(glossary.map(({ id }) => id))).toEqual([]);
  expect(idsWhere(({ id }) => !/^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
});

describe.each(LANGUAGES)('in %s', (language) => {
  test('every term has a name of its own', () => {
    expect(idsWhere(({ name }) => !NAME[language].test(name[language]))).toEqual([]);
    expect(repeated(glossary.map(({ name }) => name[language]))).toEqual([]);
  });

  test('every meaning is two sentences', () => {
    expect(idsWhere(({ meaning }) => !TWO_SENTENCES[language].test(meaning[language]))).toEqual([]);
  });

  test('no wording is claimed twice', () => {
    const wordings = glossary.flatMap((term) => [
      ...formsOf(term, language),
      ...(term.lookalikes?.[language] ?? []),
    ]);
    expect(repeated(wordings.map((wording) => wording.toLowerCase()))).toEqual([]);
  });

  test('every form opens its own term, and no lookalike does', () => {
    const opens = (term) => (wording) => idsIn(language, asText(wording)).includes(term.id);
    expect(idsWhere((term) => !formsOf(term, language).every(opens(term)))).toEqual([]);
    expect(idsWhere((term) => term.lookalikes?.[language]?.some(opens(term)))).toEqual([]);
  });
});

test.each([
  ['ko', '사기업에 다니는 봉 소장은 전세계를 돌며 고소한 냄새가 나는 빵을 사기로 한다.'],
  ['ko', '감정이 상해 공유를 해제하고, 진정하려고 창고의 미수금 장부를 편다.'],
  ['en', 'Stay at home: the service charge is due, and you notice the balance of your deposit.'],
  ['en', 'You suspect that she has no objection to an appeal for witnesses, or to your review.'],
])('everyday words are left alone: %s “%s”', (language, text) => {
  expect(idsIn(language, text)).toEqual([]);
});

test('every term is used by a scene, an ending or a holding', async () => {
  const packs = await Promise.all(CATALOGUE.map(({ loadPack }) => loadPack()));
  const texts = packs.flatMap(({ nodes, endings, precedents }) => [
    ...nodes.map(({ text }) => text),
    ...endings.map(({ body }) => body),
    ...precedents.map(({ holding }) => holding),
  ]);
  const used = new Set(
    texts.flatMap((text) => LANGUAGES.flatMap((language) => idsIn(language, text[language])))
  );
  expect(idsWhere(({ id }) => !used.has(id))).toEqual([]);
});
