/** Runs, endings found and scenes seen: one record for each case. */

import { randomUUID } from 'expo-crypto';
import { z } from 'zod/v3';

import { CATALOGUE } from '@content/Catalogue';
import { recordRun, repairRun, startRun, takeStep } from '@core/cases';
import { CHOICE_LABELS, type Story } from '@core/models/Case';
import type { CaseListing, CaseProgress, PathStep, Run } from '@core/models/Run';

import { createCollection } from './Collection';

const path = z.array(z.object({ nodeId: z.string(), label: z.enum(CHOICE_LABELS) }));
const integer = z.number().int();
const moment = z.string().datetime();

const {
  store: useStore,
  ready,
  update,
} = createCollection<CaseProgress>({
  name: 'cases',
  schema: z.object({
    run: z.object({
      id: z.string(),
      caseId: z.string(),
      caseVersion: integer,
      currentNodeId: z.string(),
      path,
      cost: integer,
      days: integer,
      emotion: integer,
      status: z.enum(['active', 'ended']),
      endingId: z.string().nullable(),
      startedAt: moment,
    }),
    playedAt: moment,
    found: z.array(z.object({ endingId: z.string(), firstFoundAt: moment, path })),
    seen: z.record(path),
  }),
});

export const progressReady = ready;

export function useCaseProgress(caseId: string): CaseProgress | undefined {
  return useStore((state) => state.records[caseId]);
}

export function useCaseListings(): CaseListing[] {
  const records = useStore((state) => state.records);
  return CATALOGUE.map(({ def, cover }) => ({ def, cover, progress: records[def.id] }));
}

function newRun(story: Story, taken: readonly PathStep[] = []): Run {
  return startRun(story, { id: randomUUID(), startedAt: new Date().toISOString() }, taken);
}

function save(run: Run): Promise<boolean> {
  return update(run.caseId, (progress) => recordRun(progress, run, new Date()));
}

/** The active run, repaired if the case has changed, or a new one that its first choice will save. */
export function runToPlay(story: Story, progress: CaseProgress | undefined): Run {
  return progress?.run.status === 'active' ? repairRun(story, progress.run) : newRun(story);
}

/** Returns null when the step answers a scene that the run has already left. */
export function choose(story: Story, step: PathStep): { run: Run; saved: Promise<boolean> } | null {
  const before = runToPlay(story, useStore.getState().records[story.def.id]);
  const run = takeStep(story, before, step);
  return run === before ? null : { run, saved: save(run) };
}

/** Replaces the case's run with a new one that has taken `taken`. Endings found are untouched. */
export function playFrom(story: Story, taken: readonly PathStep[]): void {
  void save(newRun(story, taken));
}
