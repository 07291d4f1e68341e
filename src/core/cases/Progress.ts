/** What is remembered of a case across its runs: endings found and scenes seen. */

import type { CaseDef, Ending, Story } from '@core/models/Case';
import type { CaseListing, CaseProgress, EndingFound, PathStep, Run } from '@core/models/Run';

import { followPath, type Trail } from './Trail';

export type Standing = 'new' | 'inProgress' | 'played' | 'bestFound' | 'complete';

/** Makes `run` the case's latest, noting the node it stands on and the ending it has reached. */
export function recordRun(progress: CaseProgress | undefined, run: Run, now: Date): CaseProgress {
  const playedAt = now.toISOString();
  const seen = { ...progress?.seen, [run.currentNodeId]: run.path };
  const earlier = progress?.found ?? [];
  if (run.endingId === null) return { run, playedAt, seen, found: earlier };

  const first = earlier.find((found) => found.endingId === run.endingId);
  const reached: EndingFound = {
    endingId: run.endingId,
    firstFoundAt: first?.firstFoundAt ?? playedAt,
    path: run.path,
  };
  return { run, playedAt, seen, found: [...earlier.filter((found) => found !== first), reached] };
}

export function isFound(progress: CaseProgress | undefined, endingId: string): boolean {
  return progress?.found.some((found) => found.endingId === endingId) ?? false;
}

/** A run that has been opened but has no choice in it yet is nothing to continue or to lose. */
export function isUnderWay(progress: CaseProgress | undefined): boolean {
  return progress?.run.status === 'active' && progress.run.path.length > 0;
}

export function standingOf(def: CaseDef, progress: CaseProgress | undefined): Standing {
  if (isUnderWay(progress)) return 'inProgress';
  const found = def.endingIds.map((endingId) => isFound(progress, endingId));
  if (found.every(Boolean)) return 'complete';
  if (found[0]) return 'bestFound';
  return found.some(Boolean) ? 'played' : 'new';
}

export interface FinishedRun {
  ending: Ending;
  path: PathStep[];
  /** Null when a content update has broken the saved path. The ending stays found. */
  trail: Trail | null;
}

/**
 * The latest run to each ending found, best first. Several nodes can close on one ending; naming
 * one of them as `closeId` gives that ending the latest run to that very node.
 */
export function finishedRuns(
  story: Story,
  progress: CaseProgress | undefined,
  closeId = ''
): FinishedRun[] {
  return story.endings.flatMap((ending) => {
    const found = progress?.found.find((entry) => entry.endingId === ending.id);
    if (!found) return [];
    const closesHere = story.nodes.get(closeId)?.endingId === ending.id;
    const path = (closesHere && progress?.seen[closeId]) || found.path;
    const trail = followPath(story, path);
    const arrives = trail.intact && trail.node.endingId === ending.id;
    return [{ ending, path, trail: arrives ? trail : null }];
  });
}

export function tallyEndings(listings: readonly CaseListing[]): { found: number; total: number } {
  const endings = listings.flatMap(({ def, progress }) =>
    def.endingIds.map((id) => isFound(progress, id))
  );
  return { found: endings.filter(Boolean).length, total: endings.length };
}

export function latestUnderWay(listings: readonly CaseListing[]): CaseListing | undefined {
  const playedAt = ({ progress }: CaseListing): number => Date.parse(progress?.playedAt ?? '');
  return listings
    .filter(({ progress }) => isUnderWay(progress))
    .sort((a, b) => playedAt(b) - playedAt(a))[0];
}
