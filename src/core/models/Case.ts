/** A case as it is bundled (`CasePack`) and as it is played (`Story`). */

import type { Exhibit } from './Exhibit';
import type { LocalizedText } from './Text';
import type { TrialSetup } from './Trial';

export const CHOICE_LABELS = ['A', 'B', 'C', 'D'] as const;
export type ChoiceLabel = (typeof CHOICE_LABELS)[number];

export const OUTCOMES = [
  'win',
  'loss',
  'settlement',
  'dropped',
  'criminal_conviction',
  'recovered',
  'unrecovered',
] as const;
type Outcome = (typeof OUTCOMES)[number];

export interface Helpline {
  name: LocalizedText;
  phone: string;
}

export interface CaseDef {
  id: string;
  title: LocalizedText;
  hook: LocalizedText;
  artUri: string;
  aiMadeArt: boolean;
  startNodeId: string;
  /** In rank order, best first. */
  endingIds: string[];
  trialSetupId: string | null;
  version: number;
  otherParty: LocalizedText;
  lawAsOf: string;
  checklist: LocalizedText[];
  contentNote?: LocalizedText;
  /** What the ranks measure, where they could be misread as blame. */
  rankNote?: LocalizedText;
  helplines?: Helpline[];
}

export interface StatuteRef {
  act: string;
  /** `347`, or `3의3` for 제3조의3. */
  article: string;
}

export interface Choice {
  label: ChoiceLabel;
  text: LocalizedText;
  costDelta: number;
  daysDelta: number;
  emotionDelta: number;
  nextNodeId: string;
  /** What happened, shown above the next scene. */
  result: LocalizedText;
  /** Why it helped or hurt, shown only after the ending. */
  why: LocalizedText;
  law?: StatuteRef[];
  sets?: string[];
}

/** Won at stake, and won kept or recovered, apart from costs. */
export interface Stake {
  atStake: number;
  kept: number;
}

export interface AuthoredNode {
  id: string;
  title: LocalizedText;
  text: LocalizedText;
  aiDrafted: boolean;
  choices: Choice[];
  endingId: string | null;
  /** On a scene: the best move that the Ending screen holds up, where several reach one rank. */
  advised?: ChoiceLabel;
  exhibit?: Exhibit;
  stake?: Stake;
  /** These three, with a choice's `sets`, are for the content checker. The engine has no variables. */
  requires?: string[];
  forbids?: string[];
  window?: { minDay?: number; maxDay?: number };
}

export interface StoryNode extends AuthoredNode {
  caseId: string;
  /** The earliest day on which the node can be reached. */
  day: number;
  /** The lowest rank number among the endings that can be reached from here. */
  bestRank: number;
}

export interface Ending {
  id: string;
  caseId: string;
  title: LocalizedText;
  outcome: Outcome;
  rank: number;
  precedentIds: string[];
  body: LocalizedText;
  hint: LocalizedText;
  lesson: LocalizedText;
  reconciled?: boolean;
  convicted?: 'player' | 'other';
}

export interface Precedent {
  id: string;
  court: LocalizedText;
  decidedOn: string;
  caseNumber: string;
  holding: LocalizedText;
  relevance: LocalizedText;
  sourceUrl: string;
}

/** The files of a case's folder that load on demand. */
export interface CasePack {
  nodes: AuthoredNode[];
  endings: Omit<Ending, 'caseId'>[];
  precedents: Precedent[];
  trial: Omit<TrialSetup, 'caseId'>;
}

export interface Story {
  def: CaseDef;
  /** Every node stands before all the nodes that it leads to. */
  nodes: ReadonlyMap<string, StoryNode>;
  /** Best first. */
  endings: readonly Ending[];
  precedents: readonly Precedent[];
  trial: TrialSetup;
  /** The most that any path can cost and take, which is where the meter bars are full. */
  ceiling: { cost: number; days: number };
}
