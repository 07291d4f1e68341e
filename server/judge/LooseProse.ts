/**
 * Decides whether output that ignored the JSON it was asked for can be shown. Where a model thinks
 * aloud and marks no answer, nothing says where the thinking stops, so all of it is refused.
 */

function anyOf(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'), 'i');
}

/** Talk about the task, which a judge in a hearing has no use for. */
const SELF_TALK = anyOf(
  /^[ ([]*(?:thinking|thoughts?|analysis|plan|draft|scratchpad|생각|분석|속마음) *(?:[:\]…]|\.\.|$)/,
  /\b(?:thinking|thought) process\s*:|\bchain[ -]of[ -]thought|\bnote to self/,
  /\b(?:my|private|internal) (?:reasoning|notes?|thoughts?|monologue)\s*[:\]]/,
  /^(?:okay|ok|alright|hmm+), (?:so|let|i|we|they)\b|\bwait, (?:no|but|maybe|actually|that|this)\b/,
  /\b(?:(?:I|we)(?: should| must| have to| will|['’]ll)|need to|let me|let['’]s) (?:produce|output|draft|craft|write|respond|press|score|mention|acknowledge|phrase|think|analy[sz]e|work through)\b(?![^.?!]*\byour?\b)/,
  /\b(?:json|rubric|system prompt|the (?:instructions|task|prompt) (?:is|says?|asks?)|\d+ (?:words|chars|characters))\b/,
  /루브릭|프롬프트|합니다체|\d+자 (?:이내|이하|안)|(?:생각|추론) ?과정/,
  /(?:답변|응답|발언|판결문)을 (?:작성|구성|생성)|한국어로 (?:답|작성)|야겠(?:다|어|군)\.|[ 해어펴]보자\./,
  /用户|我需要/,
  // A server that strips control tokens leaves the reasoning and the answer run together.
  /[a-z가-힣]{2}\.(?:[가-힣]|(?:counsel|the|that|your?)\b)/
);

/** Signs only in a line that does not open in court. In labour law, 사용자 is the employer. */
const MUSING = anyOf(
  /\blearner(?:['’]s|:)? \w|\bthe user\b(?! of)|\bstep by step/,
  /^\W*(?:okay|ok|alright|hmm+|oh|wait|actually|maybe|probably|also|let me(?! explain| remind| add))\b/,
  /\bI(?:['’](?:ll|m|ve|d)| need(?! to (?:hear|know))| should(?! add| explain)| \w+n['’]t)\b|\b\d+(?:, \d+){3}\b/,
  /학습자|사용자[가는의] [^.]*(?:요청|원한|원하|역할)/,
  /^\W{0,2}(?:음|흠|아|좋아|잠깐)[,.…]|(?:것 같다|하면 된다|겠다|[하주두가]자)\./
);

/** A quotation may be a party's words or a draft, so it says nothing of who is speaking. */
const QUOTATION = /"[^"]*"|“[^“”]*”/g;
const FIRST_SENTENCE = /^[^.?!]*.?/;
const HANGUL_SENTENCE = /[가-힣][.?]$/;
const ENGLISH_PHRASE = /\b(?:[a-z]+,? ){4}/i;

/** The model's own mark that its answer starts here. */
const LABEL =
  /^ *(?:(?:final )?(?:answer|response|statement|output)|judge|재판장|(?:최종 ?)?답변) *:|^(?= *(?:(?:final )?verdict|판결|주문) *(?::|$))/gim;

/** How a line shows that it is said in court. */
interface Voice {
  opening: RegExp;
  /** Lines after the last one like this are dropped. */
  closing: RegExp;
}

const ADDRESS = anyOf(
  /(?<![\w-])your?\b|(?:^|, )(?:(?:defen[cs]e )?counsel|prosecutor|변호인|검사)[,.?]/,
  /^(?:변호인|검사|원고|피고)[^.]*니다\.|(?:니까|나요|가요)\?|(?:십시오|주세요|바랍니다)\./
);

export const STATEMENT_VOICE: Voice = { opening: ADDRESS, closing: anyOf(ADDRESS, /\?$/) };

export const VERDICT_VOICE: Voice = {
  opening: anyOf(
    /^\[?(?:(?:final )?(?:verdict|judge?ment|decision)|판 ?결문?|주 ?문) *(?:[:.\]]|$)/,
    /^(?:not )?guilty\b(?![^.]*\?)|\b(?:(?:the|this) court|I) (?:finds?|holds?|rules?|acquits?|convicts?|has heard)\b/,
    /(?:^|\. )(?!so\b|if\b).{0,40}\b(?:is|are|stands) (?:found )?(?:(?:not )?guilty|acquitted|convicted|dismissed|upheld)/,
    /^(?:(?:본 |이 )?(?:법원|재판부)|피고|원고)[^.]*(?:[무유]죄|기각|취소)|(?:선고(?:합|하겠습)|[무유]죄(?:입|로 [가-힣]+))니다/
  ),
  closing: /./,
};

function isSelfTalk(line: string, { opening }: Voice): boolean {
  const opensInCourt = opening.test(FIRST_SENTENCE.exec(line)?.[0] ?? '');
  return SELF_TALK.test(line) || (!opensInCourt && MUSING.test(line));
}

function thinksAloud(lines: string[], voice: Voice): boolean {
  // Models think in English whatever language they answer in.
  const changesLanguage =
    lines.some((line) => HANGUL_SENTENCE.test(line) && !ENGLISH_PHRASE.test(line)) &&
    lines.some((line) => ENGLISH_PHRASE.test(line));
  return changesLanguage || lines.some((line) => isSelfTalk(line, voice));
}

/** The part of the prose that is said in court, or nothing. */
export function spokenPart(prose: string, voice: Voice): string {
  const lines = (prose.split(LABEL).at(-1) ?? '').trim().split('\n');
  const ownWords = lines.map((line) => line.replace(QUOTATION, '').trim());
  if (thinksAloud(ownWords, voice)) return '';
  if (lines.length === 1) return lines.join('');

  const last = ownWords.findLastIndex((line) => voice.closing.test(line));
  const first = ownWords.findIndex(
    (line, index) => voice.opening.test(line) || (index === last && line.endsWith('?'))
  );
  return first < 0 ? '' : lines.slice(first, last + 1).join('\n');
}
