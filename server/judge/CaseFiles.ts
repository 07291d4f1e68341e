/** Each case's trial and rulings, read from the same JSON that the app bundles. */

import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { CasePack } from '@core/models/Case';
import { OperatorError } from '@server/Failures';

export type CaseFile = Pick<CasePack, 'trial' | 'precedents'>;

export const BUNDLED_CASES = join(__dirname, '../../src/content/cases');

/** The shape is not checked again here: `npm run content:check` holds it. */
function readContent<T>(path: string): T {
  try {
    return JSON.parse(readFileSync(path, 'utf8'));
  } catch {
    throw new OperatorError(`${path} is missing or is not JSON: run npm run content:check.`);
  }
}

/** By setup id, which is the name of the case's folder. */
export function readCaseFiles(casesFolder: string): Map<string, CaseFile> {
  const withTrial = readdirSync(casesFolder).filter((id) =>
    existsSync(join(casesFolder, id, 'trial.json'))
  );
  return new Map(
    withTrial.map((id): [string, CaseFile] => [
      id,
      {
        trial: readContent(join(casesFolder, id, 'trial.json')),
        precedents: readContent(join(casesFolder, id, 'precedents.json')),
      },
    ])
  );
}
