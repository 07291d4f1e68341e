/** The bundled set-up of a case's mock trial. */

import type { LocalizedText } from './Text';

/** Outside criminal trials, `prosecution` is the claimant's seat and `defense` the respondent's. */
export const ROLES = ['prosecution', 'defense'] as const;
export type Role = (typeof ROLES)[number];

export const OPPONENT: Record<Role, Role> = { prosecution: 'defense', defense: 'prosecution' };

export const TRIAL_KINDS = ['criminal', 'civil', 'administrative'] as const;
export type TrialKind = (typeof TRIAL_KINDS)[number];

export interface TrialSetup {
  id: string;
  caseId: string;
  kind: TrialKind;
  roles: Role[];
  /** The charge or claim that the court has to decide. */
  question: LocalizedText;
  /** Whom each seat speaks for. */
  parties: Record<Role, LocalizedText>;
  facts: LocalizedText;
  /** By the learner's seat: what the other side argues. */
  opposingSummary: Record<Role, LocalizedText>;
  /** By the learner's seat: what a strong argument must deal with. */
  issues: Record<Role, LocalizedText[]>;
}
