/**
 * Finds the judge's words in output that ignored the JSON it was asked for. Nothing there marks
 * where reasoning ends, so a passage is shown for being plainly said in court, and doubt drops it.
 */

function anyOf(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'), 'i');
}

/** Talk about the task, which a judge in a hearing has no use for. */
const SELF_TALK = anyOf(
  /^[ ([]*(?:thinking|thoughts?|analysis|plan|draft|scratchpad|생각|분석|속마음) *(?:[:\]\n…]|\.\.|$)/,
  /\b(?:thinking|thought) process\s*:|\bchain[ -]of[ -]thought|\bnote to self|\bstep by step/,
  /\b(?:my|private|internal) (?:reasoning|notes?|thoughts?|monologue)\s*[:\]]/,
  /^(?:okay|ok|alright|hmm+), (?:so|let|i|we|they)\b|\bwait, (?:no|but|maybe|actually|that|this)\b/,
  /\b(?:(?:I|we)(?: should| must| have to| will|['’]ll)|need to|let me|let['’]s) (?:produce|output|draft|craft|write|respond|press|score|mention|acknowledge|phrase|think|analy[sz]e|work through)\b(?![^.?!]*\b(?:you|your)\b)/,
  /\blearner(?:['’]s|:)? \w|\bthe user(?:['’]s)? (?!of\b)\w/,
  /\b(?:json|rubric|system prompt|the (?:instructions|task|prompt) (?:is|says?|asks?)|\d+ (?:words|chars|characters))\b/,
  // 사용자 alone is no sign: in labour law it is the employer.
  /학습자|사용자[가는의] [^.]*(?:요청|원한|원하|역할)|루브릭|프롬프트|합니다체|\d+자 (?:이내|이하|안)|(?:생각|추론) ?과정/,
  /(?:답변|응답|발언|판결문)을 (?:작성|구성|생성)|한국어로 (?:답|작성)|야겠(?:다|어|군)\.|[ 해어펴]보자\./,
  /用户|我需要/
);

/** A quotation may be a party's words or a draft, so it says nothing of who is speaking. */
const QUOTATION = /"[^"]*"|“[^”]*”/g;
const LABEL =
  /^ *(?:(?:final )?(?:answer|response|statement|output)|judge|재판장|(?:최종 ?)?답변) *:\s*/im;
const PARAGRAPH_BREAK = new RegExp(`\\n\\s*\\n|(?=${LABEL.source})`, 'im');

/** How a paragraph shows that it is said in court. */
interface Voice {
  anywhere: RegExp;
  /** Enough in the last paragraph, which is where an answer ends. */
  atTheEnd: RegExp;
}

export const STATEMENT_VOICE: Voice = {
  anywhere: anyOf(
    LABEL,
    /\byour?\b|(?:^|, )(?:(?:defen[cs]e )?counsel|prosecutor)[,.?]/,
    /^(?:변호인|검사|원고|피고)[^.]*니다\.|(?:니까|나요|가요)\?|(?:십시오|주세요|바랍니다)\./
  ),
  atTheEnd: /\?$/,
};

export const VERDICT_VOICE: Voice = {
  anywhere: anyOf(
    LABEL,
    /^\[?(?:(?:final )?(?:verdict|judge?ment|decision)|판 ?결문?|주 ?문) *(?:[:.\]\n]|$)/,
    /^(?:not )?guilty\.|^[^.]*\b(?:the|this) court (?:finds|holds|rules|acquits|convicts|has heard)/,
    /^(?:I find|the (?:defendant|accused|claim))\b[^.]*\b(?:guilty|acquitted|dismissed|upheld)/,
    /^(?:(?:본 |이 )?(?:법원|재판부)|피고|원고)[^.]*(?:무죄|유죄|기각|취소)|^[^.]*선고(?:합|하겠습)니다/
  ),
  atTheEnd: /\b(?:guilty|acquit|convict|dismissed|upheld)|[무유]죄|기각/i,
};

/** The part of the prose that is meant for the learner. It may be empty. */
export function spokenPart(prose: string, { anywhere, atTheEnd }: Voice): string {
  const paragraphs = prose
    .split(PARAGRAPH_BREAK)
    .map((text) => text.trim())
    .filter((text) => /\p{L}/u.test(text))
    .map((text, index, all) => {
      const own = text.replace(QUOTATION, '');
      return {
        text: text.replace(LABEL, ''),
        isSelfTalk: SELF_TALK.test(own),
        isInCourt: anywhere.test(own) || (index === all.length - 1 && atTheEnd.test(own)),
      };
    });

  // Reasoning comes before an answer, so prose that opens in court and never leaves it has none.
  const opensInCourt = paragraphs.length === 1 || paragraphs[0]?.isInCourt;
  const isAllAnswer = opensInCourt && !paragraphs.some(({ isSelfTalk }) => isSelfTalk);
  const start = isAllAnswer ? 0 : paragraphs.findLastIndex(({ isInCourt }) => isInCourt);
  if (start < 0) return '';
  const end = paragraphs.findIndex(({ isSelfTalk }, index) => isSelfTalk && index >= start);
  return paragraphs
    .slice(start, end < 0 ? undefined : end)
    .map(({ text }) => text)
    .join('\n\n');
}
