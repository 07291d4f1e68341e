/** The wording by which a model that marks no reasoning can be seen to be talking to itself. */

import { anyOf } from './Patterns';

/** Talk about the task, which a judge in a hearing has no use for. */
const TASK_TALK = anyOf(
  /^[ ([]*(?:thinking|thought(?:s| section)?|plan|draft|scratchpad|생각|초안|속마음|속으로|내부 ?[가-힣]+) *(?:[:\]…]|\.\.|$)/,
  /\b(?:thinking|thought) process\s*:|\bmy thought process|\bno,? wait\b|\bchain[ -]of[ -]thought|\bnote to self|\b(?:self|double)-check/,
  /\b(?:my|private|internal) (?:reasoning|notes?|thoughts?|monologue)\s*[:\]]|^[ ([]*(?:analysis|분석) *[:\]] *\S/,
  /^(?:okay|ok|alright|hmm+), (?:so|let|i|we|they)\b|\bwait, (?:no|but|maybe|actually|that|this)\b/,
  /\b(?:(?:I|we)(?: should| must| have to| will|['’]ll)|need(?: to)?|let me|let['’]s|now) (?:produce|output|draft|craft|write|respond|reply|comply|press|score|mention|acknowledge|phrase|think|analy[sz]e|work through)\b(?![^.?!]{0,200}\byour?\b)/,
  /(?:^|[.?] |, so |\()(?:need|must not|could add|go with|keep it)\b|\buser (?:just )?(?:ask|want|sa[iy]|is ask)/,
  /\b(?:json|markdown|rubric|role-?play|system prompt|word (?:count|limit)|the (?:instructions|task|prompt) (?:is|says?|asks?)|\d+ (?:words|chars|characters))\b/,
  /루브릭|프롬프트|시스템 메시지|합니다체|존댓말|글자 수|\d+자 (?:이내|이하|안)|(?:생각|추론) ?과정/,
  /(?:답변|응답|발언|판결문)을 (?:작성|구성|생성)|한국어로 (?:답|작성)|(?:요청|과제)이다|써야 한다/,
  // In labour law, 사용자 is the employer.
  /사용자[가는의] [^.]{0,60}(?:판결|판사|재판장|모의|역할)[^.]{0,60}(?:요청|원[한하합]|맡)/,
  // Endings that Korean keeps for speaking to oneself.
  /(?:야겠[다어군]|겠[지네]|[하했되]네|잖아|[았었였]지|[ 해어펴]보자|[하되]려나|[할될일을를]까)[.?…]/,
  /用户|我需要/,
  // A server that strips control tokens leaves the reasoning and the answer run together.
  /[a-z가-힣]{2}\.(?:[가-힣]|(?:counsel|the|that|your?)\b)/
);

/** Signs only in a line that does not open in court. */
const MUSING = anyOf(
  /^[^\p{L}]*(?:okay|ok|alright|hmm+|oh|wait|actually|maybe|probably|also|we need|I think)\b/u,
  /\bstep by step|\blet me(?! explain| remind| add| begin| start| turn| be | say| put| ask)/,
  /\bI(?:['’](?:ll|m|ve|d)| need(?! to (?:hear|know))| should(?! add| explain)| \w+n['’]t)\b|\b\d+(?:, \d+){3}\b/,
  /^\W{0,2}(?:음|흠|아|좋아|잠깐)[,.…]|(?:것 같다|하면 된다|겠다|[하주두가내]자)\./
);

/** No sign once the answer has begun: small models call counsel this in their verdicts. */
const THIRD_PERSON = anyOf(
  /\blearner(?:['’]s|[:,])? \w|\bthe user\b(?! of)/,
  /학습자|사용자[가는의] [^.]{0,60}(?:답변|요청|원한|원하|역할)/
);

const HANGUL_SENTENCE = /[가-힣][.?]$/;
const ENGLISH_PHRASE = /\b(?:[a-z]+,? ){4}/i;
const BLANK_OR_LISTED = /^(?:$|[-*•] |\d+\. )/;
const FIRST_SENTENCE = /^[^.?!]*.?/;

/** For each line, whether the model is talking to itself in it. */
export function findThoughts(
  lines: string[],
  inCourt?: RegExp,
  followsReasoning = false
): boolean[] {
  const opens = lines.map((line) => Boolean(inCourt?.test(FIRST_SENTENCE.exec(line)?.[0] ?? '')));
  const isAnswer = followsReasoning || opens[0];
  const hasSign = lines.map(
    (line, index) =>
      TASK_TALK.test(line) ||
      (!opens[index] && (MUSING.test(line) || (!isAnswer && THIRD_PERSON.test(line))))
  );
  // Models think in English whatever language they answer in.
  const answersInKorean = lines.some(
    (line, index) => HANGUL_SENTENCE.test(line) && !ENGLISH_PHRASE.test(line) && !hasSign[index]
  );
  // After a decision this heads the court's reasons, but not at the very start.
  let isThinking = /^(?:reasoning|추론) *:/i.test(lines[0] ?? '');
  return lines.map((line, index) => {
    // A thought runs to the end of its paragraph, and through a list that it leads into.
    isThinking &&= lines[index - 1] !== '' || BLANK_OR_LISTED.test(line);
    isThinking ||= hasSign[index] || (answersInKorean && ENGLISH_PHRASE.test(line));
    return isThinking;
  });
}
