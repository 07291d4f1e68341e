/** Finds case numbers in the judge's text, as models write them, and tells ours from any other. */

import type { Precedent } from '@core/models/Case';

import { foldTyping } from './Folding';
import { WON } from './Screening';

/** The common marks between a case number's year and its serial, with their romanisations. */
// prettier-ignore
const MARKS: Record<string, string[]> = {
  도: ['do'], 다: ['da'], 두: ['du', 'doo'], 마: ['ma'], 모: ['mo'], 므: ['meu'], 스: ['seu'],
  후: ['hu'], 그: ['geu'], 무: ['mu'], 추: ['chu'], 다카: ['daka'], 재다: ['jaeda'], 재도: ['jaedo'],
  감도: ['gamdo'], 전도: ['jeondo'], 나: ['na'], 노: ['no'], 누: ['nu'], 라: ['ra'], 르: ['reu'],
  가합: ['gahap'], 가단: ['gadan'], 가소: ['gaso'], 고합: ['gohap'], 고단: ['godan'],
  고정: ['gojeong'], 고약: ['goyak'], 구합: ['guhap'], 구단: ['gudan'], 카합: ['kahap'],
  카단: ['kadan'], 카기: ['kagi'], 드합: ['deuhap'], 드단: ['deudan'], 차전: ['chajeon'],
  헌가: ['heonga', 'hunga', 'hunka'], 헌나: ['heonna', 'hunna'], 헌라: ['heonra', 'hunra'],
  헌마: ['heonma', 'hunma'], 헌바: ['heonba', 'hunba'],
};

const SPELLINGS = new Map(
  Object.entries(MARKS).flatMap(([mark, roman]) => [mark, ...roman].map((way) => [way, mark]))
);

const CASE_NUMBER =
  /(?<!\d)((?:19|20|42)\d\d|[5-9]\d)[ -]{0,2}([가-힣]{1,3}?|[a-z]{2,10}(?:[ -][a-z]{2,6})??\.?)[ -]{0,2}(?:제 ?|no\. ?)?(?=(\d+))/gi;
/** Units, particles and months, which also stand between two numbers. */
const NOT_A_MARK =
  /^(?:[년월원만억천백조항층번제에]|(?:[일호동개명회건대의은는이을를와과]|부터|까지|또는|내지|학년도?|선고|판결|to)$|jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec)/i;
const BEFORE_A_RULING = /(?:선고|\. ?자) ?$/;
const AFTER_A_RULING = /^[번호]? ?(?:판결|결정|사건|전원합의체|\((?:병합|본소|반소|참가)\))/;
const JOINED = /^(?: ?\([가-힣]{2}\))? ?(?:,? ?(?:and|및)|[,·ㆍ/&와과]) {0,2}(\d+)/;
/** A number that is a sum, a count, a date or an article. 번 also follows a serial. */
const QUANTITY = new RegExp(
  String.raw`^(?:\d\d?0*번|\d+(?:백?만 ?원|${WON}|[억천년월일개명회건분층%]|여(?!기)|조(?!차)|항(?![소고])|,\d{3}(?!\d)|\.\d|\. \d\d?\.))`
);
/** A day, a year or a round figure. */
const EVERYDAY_NUMBER = /^(?:\d\d?|(?:19|20)\d\d|\d+00)$/;
/** Joined cases were filed together, so their serials lie close. */
const NEARBY = 100;

interface Mention {
  /** As the court writes it. */
  caseNumber: string;
  start: number;
  end: number;
  /** A bare serial that continues the mention before it. */
  joined: boolean;
}

/** The less a match looks like the court's own spelling, the more its context has to vouch for it. */
function isCaseNumber(match: RegExpExecArray, commonMark: string | undefined): boolean {
  const [lead, year = '', spelling = '', serial = ''] = match;
  const [before, rest] = [
    match.input.slice(0, match.index),
    match.input.slice(match.index + lead.length),
  ];
  const spaced = lead.includes(' ');
  if (commonMark && !spaced) return true;
  if (NOT_A_MARK.test(spelling)) return false;
  if (BEFORE_A_RULING.test(before.slice(-4)) || AFTER_A_RULING.test(rest.slice(serial.length)))
    return true;
  if (QUANTITY.test(rest)) return false;
  // With a short year, a rare mark is likelier a number plate: 52가1234.
  if (!commonMark) return !/[ -]/.test(lead) && year.length === 4;
  // A mark of one syllable may be a plain word: "2000도 5", "in 2026 no 302".
  return commonMark.length > 1 || (serial.length > 1 && !/^(?:no\.?|N[Oo]\.)$/.test(spelling));
}

function continues(first: string, serial: string, after: string): boolean {
  if (AFTER_A_RULING.test(after) && (/^ ?\(/.test(after) || !EVERYDAY_NUMBER.test(serial)))
    return true;
  if (QUANTITY.test(serial + after)) return false;
  const distance = Number(serial) - Number(first);
  const sameLength = serial.length === first.length;
  if (EVERYDAY_NUMBER.test(serial)) return sameLength && distance > 0 && distance < NEARBY;
  return sameLength || serial.length > 3;
}

function joinedTo(folded: string, prefix: string, first: string, from: number): Mention[] {
  const [tail, serial] = JOINED.exec(folded.slice(from)) ?? [];
  if (!tail || !serial) return [];
  const end = from + tail.length;
  if (!continues(first, serial, folded.slice(end))) return [];
  const mention = { caseNumber: prefix + serial, start: end - serial.length, end, joined: true };
  return [mention, ...joinedTo(folded, prefix, first, end)];
}

function mentionsIn(text: string): Mention[] {
  const folded = foldTyping(text);
  const mentions: Mention[] = [];
  for (const match of folded.matchAll(CASE_NUMBER)) {
    const [lead, year = '', spelling = '', serial = ''] = match;
    const mark = SPELLINGS.get(spelling.toLowerCase().replace(/[ .-]/g, ''));
    const [start, end] = [match.index, match.index + lead.length + serial.length];
    if (!isCaseNumber(match, mark)) continue;

    // What looked like a joined serial was this number's year.
    if (mentions.at(-1)?.start === start) mentions.pop();
    if (start < (mentions.at(-1)?.end ?? 0)) continue;
    const prefix = year.replace(/^19(?=\d\d)/, '') + (mark ?? spelling);
    mentions.push(
      { caseNumber: prefix + serial, start, end, joined: false },
      ...joinedTo(folded, prefix, serial, end)
    );
  }
  return mentions;
}

/** Each as the court writes it, with joined numbers written out. */
export function findCaseNumbers(text: string): string[] {
  return mentionsIn(text).map(({ caseNumber }) => caseNumber);
}

/** By each of their case numbers. Of two entries for one ruling, the later is kept. */
export function indexRulings(rulings: readonly Precedent[]): ReadonlyMap<string, Precedent> {
  return new Map(
    rulings.flatMap((ruling) => findCaseNumbers(ruling.caseNumber).map((key) => [key, ruling]))
  );
}

export interface CitedPassage {
  text: string;
  /** Absent in plain text, and null for a case number that is none of our rulings. */
  ruling?: Precedent | null;
}

/** The passages, joined, are the text. */
export function splitCitations(
  text: string,
  rulings: ReadonlyMap<string, Precedent>
): CitedPassage[] {
  const passages: CitedPassage[] = [];
  let read = 0;
  for (const { caseNumber, start, end, joined } of mentionsIn(text)) {
    const ruling = rulings.get(caseNumber) ?? null;
    const last = passages.at(-1);
    if (joined && last?.ruling === ruling) last.text += text.slice(read, end);
    else passages.push({ text: text.slice(read, start) }, { text: text.slice(start, end), ruling });
    read = end;
  }
  return [...passages, { text: text.slice(read) }];
}
