/** Reads a case's folder, or a bare outline of its graph, naming the place of every format fault. */

import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { z } from 'zod';

import { buildStory } from '@core/cases';
import type { CaseDef, CasePack, Story } from '@core/models/Case';

import type { Fault } from './Fault';
import {
  caseSchema,
  choiceSchema,
  endingSchema,
  nodeSchema,
  precedentSchema,
  trialSchema,
} from './Schema';

export const CASES_FOLDER = join(__dirname, '../../src/content/cases');

export const CASE_IDS = readdirSync(CASES_FOLDER, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

export interface CaseFiles {
  def: CaseDef;
  pack: CasePack;
}

export interface Reading {
  /** Null when a file is missing or is not JSON. Otherwise as written, faults and all. */
  files: CaseFiles | null;
  faults: Fault[];
}

/** Spells a path with ids and labels in place of indexes: `nodes.json viewing/choices/B/why/en`. */
function placeOf(file: string, json: unknown, path: readonly PropertyKey[]): string {
  let value = json as Record<PropertyKey, unknown> | undefined;
  const names = path.map((key) => {
    value = value?.[key] as typeof value;
    const name = typeof key === 'number' ? (value?.id ?? value?.label) : undefined;
    return typeof name === 'string' ? name : String(key);
  });
  return `${basename(file)} ${names.join('/')}`.trim();
}

function readJson<Shape>(file: string, schema: z.ZodType<Shape>, faults: Fault[]): Shape | null {
  try {
    const json: unknown = JSON.parse(new TextDecoder().decode(readFileSync(file)));
    for (const { path, message } of schema.safeParse(json).error?.issues ?? []) {
      faults.push({ check: 'Format', place: placeOf(file, json, path), message });
    }
    return json as Shape;
  } catch (error) {
    faults.push({ check: 'Format', place: basename(file), message: (error as Error).message });
    return null;
  }
}

export function readCase(folder: string): Reading {
  const faults: Fault[] = [];
  const def = readJson(join(folder, 'case.json'), caseSchema, faults);
  const nodes = readJson(join(folder, 'nodes.json'), z.array(nodeSchema), faults);
  const endings = readJson(join(folder, 'endings.json'), z.array(endingSchema), faults);
  const precedents = readJson(join(folder, 'precedents.json'), z.array(precedentSchema), faults);
  const trial = readJson(join(folder, 'trial.json'), trialSchema, faults);
  if (!def || !nodes || !endings || !precedents || !trial) return { files: null, faults };
  return { files: { def, pack: { nodes, endings, precedents, trial } }, faults };
}

/** For tools that need a case as the app plays it. */
export function bundledStory(caseId: string): Story {
  const { files } = readCase(join(CASES_FOLDER, caseId));
  if (!files) throw new Error(`${caseId} cannot be read: run npm run content:check.`);
  return buildStory(files.def, files.pack);
}

const outlineSchema = z.object({
  startNodeId: caseSchema.shape.startNodeId,
  endings: z.array(endingSchema.pick({ id: true, rank: true }).loose()),
  nodes: z.array(
    nodeSchema
      .extend({ choices: z.array(choiceSchema.partial({ text: true, result: true, why: true })) })
      .partial()
      .required({ id: true })
  ),
});

/** An outline holds only what the graph checks read, so nothing else may be asked of its files. */
export function readOutline(file: string): Reading {
  const faults: Fault[] = [];
  const outline = readJson(file, outlineSchema, faults);
  if (!outline || faults.length > 0) return { files: null, faults };
  const nodes = outline.nodes.map((node) => ({ endingId: null, choices: [], ...node }));
  const files = {
    def: { id: basename(file), startNodeId: outline.startNodeId },
    pack: { nodes, endings: outline.endings },
  };
  return { files: files as CaseFiles, faults };
}
