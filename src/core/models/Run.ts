/** One play of a case, and what is remembered of all of them. */

import type { CaseDef, ChoiceLabel } from './Case';

export interface PathStep {
  nodeId: string;
  label: ChoiceLabel;
}

export interface Meters {
  /** Unfloored: a refund can take it below zero. */
  cost: number;
  days: number;
  emotion: number;
}

export interface Run extends Meters {
  id: string;
  caseId: string;
  caseVersion: number;
  currentNodeId: string;
  path: PathStep[];
  status: 'active' | 'ended';
  endingId: string | null;
  startedAt: string;
}

export interface EndingFound {
  endingId: string;
  firstFoundAt: string;
  /** The latest path that reached it. */
  path: PathStep[];
}

/** Bounded by the size of the case, however often it is played. */
export interface CaseProgress {
  /** The latest run, active or ended. */
  run: Run;
  playedAt: string;
  found: EndingFound[];
  /** For each node seen, the latest path taken to it. */
  seen: Record<string, PathStep[]>;
}

/** A case as Home and the case list show it, without its scenes. */
export interface CaseListing {
  def: CaseDef;
  cover: number;
  progress: CaseProgress | undefined;
}
