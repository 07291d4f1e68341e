/**
 * Finds the judge's words in output that ignored the JSON it was asked for. Nothing there marks
 * where reasoning ends, so it goes by paragraphs: where one is plainly said in court, the answer starts.
 */

function anyOf(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'), 'i');
}

/** Talk about the task, which a judge in a hearing has no use for. */
const SELF_TALK = anyOf(
  /^[ ([]*(?:thinking|thoughts?|analysis|plan|draft|scratchpad|생각|분석|속마음) *(?:[:\]\n…]|\.\.|$)/,
  /\b(?:thinking|thought) process\s*:|\bchain[ -]of[ -]thought|\bnote to self/,
  /\b(?:my|private|internal) (?:reasoning|notes?|thoughts?|monologue)\s*[:\]]/,
  /^(?:okay|ok|alright|hmm+), (?:so|let|i|we|they)\b|\bwait, (?:no|but|maybe|actually|that|this)\b/,
  /\b(?:(?:I|we)(?: should| must| have to| will|['’]ll)|need to|let me|let['’]s) (?:produce|output|draft|craft|write|respond|press|score|mention|acknowledge|phrase|think|analy[sz]e|work through)\b(?![^.?!]*\b(?:you|your)\b)/,
  /\b(?:json|rubric|system prompt|the (?:instructions|task|prompt) (?:is|says?|asks?)|\d+ (?:words|chars|characters))\b/,
  /루브릭|프롬프트|합니다체|\d+자 (?:이내|이하|안)|(?:생각|추론) ?과정/,
  /(?:답변|응답|발언|판결문)을 (?:작성|구성|생성)|한국어로 (?:답|작성)|야겠(?:다|어|군)\.|[ 해어펴]보자\./,
  /用户|我需要/
);

/** A judge may slip into these too, and in labour law 사용자 is the employer. */
const TALK_OF_THE_LEARNER =
  /\blearner(?:['’]s|:)? \w|\bthe user\b|\bstep by step|학습자|사용자[가는의] [^.]*(?:요청|원한|원하|역할)/i;

/** A quotation may be a party's words or a draft, so it says nothing of who is speaking. */
const QUOTATION = /"[^"]*"|“[^”]*”/g;
const FIRST_SENTENCE = /^[^.?!]*.?/;
const LABEL =
  /^ *(?:(?:final )?(?:answer|response|statement|output)|judge|재판장|(?:최종 ?)?답변) *:\s*/im;
const PARAGRAPH_BREAK = new RegExp(`\\n\\s*\\n|(?=${LABEL.source})`, 'im');

/** How a paragraph shows that it is said in court. */
interface Voice {
  anywhere: RegExp;
  /** Enough in the last paragraph, unless it would then be torn from an earlier one like it. */
  atTheEnd: RegExp;
}

export const STATEMENT_VOICE: Voice = {
  anywhere: anyOf(
    LABEL,
    /(?<![\w-])your?\b|(?:^|, )(?:(?:defen[cs]e )?counsel|prosecutor)[,.?]/,
    /^(?:변호인|검사|원고|피고)[^.]*니다\.|(?:니까|나요|가요)\?|(?:십시오|주세요|바랍니다)\./
  ),
  atTheEnd: /\?$/,
};

export const VERDICT_VOICE: Voice = {
  anywhere: anyOf(
    LABEL,
    /^\[?(?:(?:final )?(?:verdict|judge?ment|decision)|판 ?결문?|주 ?문) *(?:[:.\]\n]|$)/,
    /^(?:not )?guilty\.|^[^.]*\b(?:the|this) court (?:finds|holds|rules|acquits|convicts|has heard)/,
    /^I (?:acquit|convict)|^(?:I find|the (?:defendant|accused|claim))\b[^.]*\b(?:guilty|acquitted|dismissed|upheld)/,
    /^(?:(?:본 |이 )?(?:법원|재판부)|피고|원고)[^.]*(?:무죄|유죄|기각|취소)|^[^.]*선고(?:합|하겠습)니다/
  ),
  atTheEnd: /\b(?:guilty|acquit|convict|dismissed|upheld)|[무유]죄|기각/i,
};

interface Paragraph {
  text: string;
  isSelfTalk: boolean;
  isInCourt: boolean;
}

function readParagraph(text: string, { anywhere }: Voice): Paragraph {
  const own = text.replace(QUOTATION, '');
  const opensInCourt = anywhere.test(FIRST_SENTENCE.exec(own)?.[0] ?? '');
  const isSelfTalk = SELF_TALK.test(own) || (!opensInCourt && TALK_OF_THE_LEARNER.test(own));
  return {
    text: text.replace(LABEL, ''),
    isSelfTalk,
    isInCourt: !isSelfTalk && anywhere.test(own),
  };
}

/** The stretches between one piece of self-talk and the next. */
function passagesOf(paragraphs: Paragraph[]): Paragraph[][] {
  const passages: Paragraph[][] = [[]];
  for (const paragraph of paragraphs) {
    if (paragraph.isSelfTalk) passages.push([]);
    else passages.at(-1)?.push(paragraph);
  }
  return passages;
}

function answerAmong(paragraphs: Paragraph[], { atTheEnd }: Voice): Paragraph[] {
  const passages = passagesOf(paragraphs);
  const spoken = passages.findLast((passage) => passage.some(({ isInCourt }) => isInCourt));
  if (spoken) return spoken.slice(spoken.findIndex(({ isInCourt }) => isInCourt));

  const last = passages.at(-1) ?? [];
  const endsAlone = last.findIndex(({ text }) => atTheEnd.test(text)) === last.length - 1;
  return endsAlone || paragraphs.length === 1 ? last.slice(-1) : [];
}

/** The part of the prose that is meant for the learner. It may be empty. */
export function spokenPart(prose: string, voice: Voice): string {
  const paragraphs = prose
    .split(PARAGRAPH_BREAK)
    .filter((text) => /\p{L}/u.test(text))
    .map((text) => readParagraph(text.trim(), voice));
  return answerAmong(paragraphs, voice)
    .map(({ text }) => text)
    .join('\n\n');
}
