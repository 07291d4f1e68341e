/** Holds a case, or an outline, to every row at once. */

import { basename } from 'node:path';

import { buildStory } from '@core/cases';
import type { Story } from '@core/models/Case';

import { checkBalance } from './checks/Balance';
import { checkContinuity } from './checks/Continuity';
import { checkCitations, checkSources } from './checks/Law';
import { checkLinks } from './checks/Links';
import { checkShape } from './checks/Shape';
import { checkSize } from './checks/Size';
import { ALL_HABITS, checkTells, GRAPH_HABITS } from './checks/Tells';
import { checkText } from './checks/Text';
import type { Fault } from './Fault';
import { readCase, readOutline, type Reading } from './ReadCase';

export interface Findings {
  name: string;
  /** Null when the files are too broken to measure. */
  story: Story | null;
  faults: Fault[];
}

type Row = (story: Story) => Fault[];

function hold(name: string, { files, faults: formatFaults }: Reading, rows: Row[]): Findings {
  const wellFormed = formatFaults.length === 0;
  // A format fault should not hide the others, so every row that can still be worked out is. One
  // that trips over the malformed value has nothing to add to the fault already listed.
  const attempt = <Result>(work: () => Result): Result | null => {
    try {
      return work();
    } catch (error) {
      if (wellFormed) throw error;
      return null;
    }
  };
  const shape = files && attempt(() => checkShape(files));
  const story = files && shape?.walkable ? attempt(() => buildStory(files.def, files.pack)) : null;
  const others = story ? rows.flatMap((row) => attempt(() => row(story)) ?? []) : [];
  return {
    name,
    story: wellFormed ? story : null,
    faults: [...formatFaults, ...(shape?.faults ?? []), ...others],
  };
}

export function checkCases(folders: readonly string[], lawFolder?: string): Findings[] {
  const firstUses = new Map<string, string>();
  return folders.map((folder) =>
    hold(basename(folder), readCase(folder), [
      (story) => checkLinks(story, basename(folder)),
      checkSize,
      checkBalance,
      (story) => checkTells(story, ALL_HABITS),
      checkContinuity,
      (story) => checkText(story, firstUses),
      checkCitations,
      (story) => (lawFolder === undefined ? [] : checkSources(story, lawFolder)),
    ])
  );
}

export function checkOutline(file: string): Findings {
  return hold(basename(file), readOutline(file), [
    checkBalance,
    (story) => checkTells(story, GRAPH_HABITS),
    checkContinuity,
  ]);
}
