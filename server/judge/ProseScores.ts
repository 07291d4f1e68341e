/** Scores that were not given as JSON are not trusted, so the learner is not shown them. */

import { anyOf } from './Patterns';

const SCORE = anyOf(
  /\b(?:facts|law|precedent(?: use)?|persuasi\w+|score)(?: (?:is|gets|stays|about|under)){0,2}[ :(|=–-]{1,4}\d{1,3} ?(?:$|[/()|]|[.,;](?!\d)|[–—-] |points|out of)/,
  /(?:사실(?: ?관계| 활용)?|법리|법률|판례(?: 활용)?|설득력?|총점|점수)[은는]?[ :(|]{1,4}\d{1,3} ?(?:점|\/ ?(?:25|100)|\||$)/
);
const SCORE_HEADING =
  /^\|(?:[-:| ]+$|.*(?:score|점수))|^[^\p{L}]*(?:scores?(?: breakdown)?|total|점수|채점)[^\p{L}]*$/iu;
const SENTENCE_BREAK = /(?<=\D[.?!] )/;

/** A line that starts with a score is all about it. A sentence that matches `kept` always stays. */
export function withoutScores(lines: string[], kept: RegExp): string[] {
  const isScore = (sentence = ''): boolean => SCORE.test(sentence) && !kept.test(sentence);
  return lines
    .filter((line) => !SCORE_HEADING.test(line))
    .map((line) => line.split(SENTENCE_BREAK))
    .filter(([first]) => !isScore(first))
    .map((sentences) => sentences.filter((sentence) => !isScore(sentence)).join(''));
}
