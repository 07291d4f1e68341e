/** Finds what is said in court in output that ignored the JSON it was asked for. */

import { withoutDebris } from './LooseJson';
import type { ModelOutput } from './ModelOutput';
import { anyOf } from './Patterns';
import { withoutScores } from './ProseScores';
import { findThoughts } from './SelfTalk';

/** A quotation may be a party's words or a draft, so it says nothing of who is speaking. */
const QUOTATION = /"[^"]*"|“[^“”]*”/g;

/** The model's own mark that its answer starts here. */
const LABEL =
  /^ *(?:(?:final )?(?:answer|response|statement|output|solution(?: section)?)|judge|재판장(?: 발언)?|(?:최종 ?)?답변) *:|^(?= *(?:(?:final )?verdict|판결|주문|선고) *(?::|$))/gim;

/** How a line shows that it is said in court. */
interface Voice {
  opening: RegExp;
  /** Lines after the last one like this are dropped. */
  closing: RegExp;
}

/** The speech level in which a model answers but does not think. */
const FORMAL_KOREAN = /^[^※]*(?:니다\.|니까\?|십시오\.)/;
const VOCATIVE = /(?:^|, )(?:(?:defen[cs]e )?counsel|prosecutor)[,.?]|^(?:변호인|검사)님?,/i;
const COURTESY = anyOf(
  FORMAL_KOREAN,
  VOCATIVE,
  /^(?:all rise|thank you|good (?:morning|afternoon))\b|^(?:issues?|facts|reasons)$/
);
const ADDRESS = anyOf(COURTESY, /(?<![\w-])your?\b|(?:나요|가요)\?|주세요\./);

export const STATEMENT_VOICE: Voice = { opening: ADDRESS, closing: anyOf(ADDRESS, /\?$/) };

export const VERDICT_VOICE: Voice = {
  opening: anyOf(
    /^[^\p{L}]*(?:(?:final )?(?:verdict|judge?ment|decision|ruling|findings of fact)|판 ?결문?|주 ?문|선고) *(?:[:.\]】]|[^\p{L}]*$)/u,
    /^(?:not )?guilty\b(?![^.]*\?)|\b(?:the|this) court (?:finds|holds|rules|acquits|convicts|has heard)\b/,
    /\bI (?:acquit|convict|(?:find|hold|rule)\b[^.]{0,80}\b(?:guilty|accused|defendant|charge|claim|prosecution|defen[cs]e))/,
    /(?:^|\. )(?!so\b|if\b).{0,70}\b(?:is|are|stands) (?:found )?(?:(?:not )?guilty|acquitted|convicted|dismissed|upheld)/,
    /^(?:(?:본 |이 )?(?:법원|재판부)|피고|원고)[^.]*(?:[무유]죄|기각|취소|인정한다|처한다)|(?:선고(?:합|하겠습)|[무유]죄(?:입|로 [가-힣]+))니다/
  ),
  closing: /./,
};

/** A line as written, and without its quotations. */
interface Line {
  text: string;
  own: string;
}

/** From the first line that is said in court to the last. Null if none shows that it is. */
function inCourt(lines: Line[], { opening, closing }: Voice): Line[] | null {
  const last = lines.findLastIndex(({ own }) => closing.test(own));
  const first = lines.findIndex(
    ({ own }, index) =>
      opening.test(own) || COURTESY.test(own) || (index === last && own.endsWith('?'))
  );
  return first < 0 ? null : lines.slice(first, last + 1);
}

function spokenLines(lines: Line[], voice: Voice, followsReasoning: boolean): Line[] {
  const ownWords = lines.map(({ own }) => own);
  const thoughts = findThoughts(ownWords, anyOf(voice.opening, VOCATIVE), followsReasoning);
  if (!thoughts.includes(true)) {
    // An English verdict may name counsel only after a decision whose wording is unknown here.
    const hasStart = ownWords.some((line) => voice.opening.test(line) || FORMAL_KOREAN.test(line));
    return (hasStart && inCourt(lines, voice)) || lines;
  }
  // The model thinks aloud, so a line is shown only if it can be seen to be outside the thinking.
  if (thoughts.at(-1) && voice.opening.test(ownWords[0] ?? '')) {
    const before = lines.slice(0, thoughts.indexOf(true));
    const lastSentence = before.findLastIndex(({ text }) => /[.?!]/.test(text));
    return inCourt(before.slice(0, lastSentence + 1), voice) ?? [];
  }
  return inCourt(lines.slice(thoughts.lastIndexOf(true) + 1), voice) ?? [];
}

/** The part of the prose that is said in court, or nothing. */
export function spokenPart({ prose, followsReasoning }: ModelOutput, voice: Voice): string {
  const lines = (withoutDebris(prose).split(LABEL).at(-1) ?? '')
    .trim()
    .split('\n')
    .map((text) => ({ text, own: text.replace(QUOTATION, '').trim() }));
  const spoken = spokenLines(lines, voice, followsReasoning).map(({ text }) => text);
  return withoutScores(spoken, voice.opening).join('\n');
}
