/** Playing a case: each change to its run is saved as it is made. */

import { randomUUID } from 'expo-crypto';

import { recordRun, repairRun, startRun, takeStep } from '@core/cases';
import type { Story } from '@core/models/Case';
import type { CaseProgress, PathStep, Run } from '@core/models/Run';

import { caseProgress } from './CaseProgress';

function newRun(story: Story, taken: readonly PathStep[] = []): Run {
  return startRun(story, { id: randomUUID(), startedAt: new Date().toISOString() }, taken);
}

function save(run: Run): Promise<boolean> {
  return caseProgress.update(run.caseId, (progress) => recordRun(progress, run, new Date()));
}

/** The active run, repaired if the case has changed, or a new one that its first choice will save. */
export function runToPlay(story: Story, progress: CaseProgress | undefined): Run {
  return progress?.run.status === 'active' ? repairRun(story, progress.run) : newRun(story);
}

/** Returns null when the step answers a scene that the run has already left. */
export function choose(story: Story, step: PathStep): { run: Run; saved: Promise<boolean> } | null {
  const before = runToPlay(story, caseProgress.store.getState().records[story.def.id]);
  const run = takeStep(story, before, step);
  return run === before ? null : { run, saved: save(run) };
}

/** Replaces the case's run with a new one that has taken `taken`. Endings found are untouched. */
export function playFrom(story: Story, taken: readonly PathStep[]): void {
  void save(newRun(story, taken));
}
