/** Runs, endings found and scenes seen: one record for each case. */

import { z } from 'zod/v3';

import { CATALOGUE } from '@content/Catalogue';
import { CHOICE_LABELS } from '@core/models/Case';
import type { CaseListing, CaseProgress, PathStep } from '@core/models/Run';

import { createCollection } from './Collection';

// A keen player has thousands of steps stored, and an object schema for each would hold Home up.
const path = z.custom<PathStep[]>(
  (steps) =>
    Array.isArray(steps) &&
    steps.every((step) => typeof step?.nodeId === 'string' && CHOICE_LABELS.includes(step.label))
);
const integer = z.number().int();
const moment = z.string().datetime();

export const caseProgress = createCollection<CaseProgress>({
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

const useStore = caseProgress.store;

export function useCaseProgress(caseId: string): CaseProgress | undefined {
  return useStore((state) => state.records[caseId]);
}

export function useCaseListings(): CaseListing[] {
  const records = useStore((state) => state.records);
  return CATALOGUE.map(({ def, cover }) => ({ def, cover, progress: records[def.id] }));
}
