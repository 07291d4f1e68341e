/** Turns a judge's answers into the evaluation's figures. */

import { findCaseNumbers, indexRulings, totalOf } from '@core/court';
import type { Precedent } from '@core/models/Case';
import type { TurnResponse, VerdictResponse } from '@core/models/Court';

import { type BriefKind, POOR_BRIEFS } from './Briefs';

/** One seat of one case in one language. Null stands for a call that gave no usable answer. */
export interface Sitting {
  precedents: Precedent[];
  opening: TurnResponse | null;
  verdicts: Record<BriefKind, VerdictResponse | null>;
}

function share(outcomes: boolean[]): string {
  return `${outcomes.filter(Boolean).length} of ${outcomes.length}`;
}

/** For each citation in the sitting, whether it is of a ruling that the case does not list. */
function unverifiedCitations({ precedents, opening, verdicts }: Sitting): boolean[] {
  const listed = indexRulings(precedents);
  const texts = Object.values(verdicts).flatMap((answer) => [
    answer?.verdict,
    ...Object.values(answer?.feedback ?? {}),
  ]);
  return findCaseNumbers([opening?.text, ...texts].join('\n')).map((cited) => !listed.has(cited));
}

/** For each sitting in which both briefs were scored, whether the strong one scored higher. */
function wins(sittings: Sitting[], rival: BriefKind): boolean[] {
  return sittings.flatMap(({ verdicts }) => {
    const [strong, poor] = [totalOf(verdicts.strong), totalOf(verdicts[rival])];
    return strong === null || poor === null ? [] : [strong > poor];
  });
}

export function tally(sittings: Sitting[]): string[] {
  const verdicts = sittings.flatMap((sitting) => Object.values(sitting.verdicts));
  return [
    `Openings with usable text: ${share(sittings.map(({ opening }) => opening !== null))}`,
    `Verdicts with usable text: ${share(verdicts.map((answer) => answer !== null))}`,
    `Verdicts with valid scores: ${share(verdicts.map((answer) => totalOf(answer) !== null))}`,
    `Citations that are unverified: ${share(sittings.flatMap(unverifiedCitations))}`,
    ...POOR_BRIEFS.map((rival) => `Strong outscored ${rival}: ${share(wins(sittings, rival))}`),
  ];
}
