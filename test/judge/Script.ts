/** What the stand-in judge says: fixed lines filled in from the case, each marked as scripted. */

import { MAX_CRITERION_SCORE, MAX_USER_TURNS } from '@core/court/Limits';
import type { CasePack } from '@core/models/Case';
import type { HearingRequest, VerdictResponse } from '@core/models/Court';
import type { Language, LocalizedText } from '@core/models/Text';
import { textLength } from '@core/text';

export type ScriptedCase = Pick<CasePack, 'trial'> & {
  precedents: Readonly<CasePack['precedents']>;
};

export const SCRIPTED_MARK: LocalizedText = { ko: '[대본 판사]', en: '[Scripted judge]' };

/** From a year that has not come, so that it can never be a real ruling. */
export const INVENTED_CASE_NUMBER = '2099도99999';

function repliesIn({ turns }: HearingRequest): string[] {
  return turns.filter(({ speaker }) => speaker === 'user').map(({ text }) => text);
}

/** The other side's case first, then each issue, then each ruling, and at last the call to rest. */
export function scriptTurn(
  { trial, precedents }: ScriptedCase,
  request: HearingRequest,
  language: Language
): string {
  const opposing = trial.opposingSummary[request.role];
  const questions: LocalizedText[] = [
    {
      ko: `심리를 시작합니다. 상대방의 주장은 이렇습니다.\n\n${opposing.ko}\n\n이에 어떻게 답하시겠습니까?`,
      en: `The hearing is open. This is the other side’s case.\n\n${opposing.en}\n\nWhat is your answer?`,
    },
    ...trial.issues[request.role].slice(0, 3).map((issue) => ({
      ko: `다음 쟁점입니다.\n\n${issue.ko}\n\n기록의 어떤 사실이 그 주장을 뒷받침합니까?`,
      en: `The court turns to the next issue.\n\n${issue.en}\n\nWhich facts on the record support you?`,
    })),
    ...precedents.map(({ caseNumber, holding }) => ({
      ko: `${caseNumber} 판례의 요지는 이렇습니다.\n\n${holding.ko}\n\n이 사건에는 어떻게 적용됩니까?`,
      en: `Consider ${caseNumber}.\n\n${holding.en}\n\nHow does that apply here?`,
    })),
  ];
  const lastCall = {
    ko: '상대방의 가장 강한 주장에 대해 더 하실 말씀이 있습니까?',
    en: 'Have you anything to add on the other side’s strongest point?',
  };
  const closing = {
    ko: '충분히 들었습니다. 이제 변론을 마쳐 주십시오.',
    en: 'The court has heard enough. Please rest your case.',
  };
  const replies = repliesIn(request).length;
  const line = replies < MAX_USER_TURNS ? (questions[replies] ?? lastCall) : closing;
  return `${SCRIPTED_MARK[language]} ${line[language]}`;
}

/** The scores count characters, citations and replies, so that a second try can move them. */
export function scriptVerdict(
  { trial, precedents }: ScriptedCase,
  request: HearingRequest,
  language: Language
): VerdictResponse {
  const replies = repliesIn(request);
  const argument = [request.briefBody, ...replies].join('\n');
  const numbers = precedents.map(({ caseNumber }) => caseNumber);
  const cited = numbers.filter((number) => argument.includes(number)).length;
  const party = trial.parties[request.role];
  const verdict = {
    ko: `${trial.question.ko}\n\n법원은 ‘${party.ko}’ 쪽의 주장을 받아들입니다. 관련 판례는 ${numbers[0]}입니다.\n\n이 판결은 미리 써 둔 대본이며, 변론의 내용을 읽고 판단한 것이 아닙니다.`,
    en: `${trial.question.en}\n\nThe court finds for your side (${party.en}). See ${numbers[0]}.\n\nThis verdict is scripted: no model has weighed your argument.`,
  };
  const feedback = {
    ko: {
      facts: '대본 점수: 서면의 길이만 셉니다.',
      law: '대본 점수: 언제나 같습니다.',
      precedent: '대본 점수: 인용한 판례의 수만 셉니다.',
      persuasion: '대본 점수: 답변한 횟수만 셉니다.',
    },
    en: {
      facts: 'Scripted: this counts only the length of your brief.',
      law: 'Scripted: this is always the same.',
      precedent: 'Scripted: this counts only the rulings you cited.',
      persuasion: 'Scripted: this counts only your replies.',
    },
  };
  return {
    verdict: `${SCRIPTED_MARK[language]} ${verdict[language]}`,
    scores: {
      facts: Math.min(MAX_CRITERION_SCORE, 12 + Math.floor(textLength(request.briefBody) / 200)),
      law: 18,
      precedent: Math.min(MAX_CRITERION_SCORE, 5 + 8 * cited),
      persuasion: 12 + 2 * replies.length,
    },
    feedback: feedback[language],
  };
}
