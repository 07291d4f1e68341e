/** `npm run judge:eval`: tries the server's prompts on the configured model, five calls a sitting. */

import { parseArgs } from 'node:util';

import { totalOf } from '@core/court';
import { LANGUAGES, type Language } from '@core/models/Text';
import { type Role, ROLES } from '@core/models/Trial';
import { quoted } from '@server/commands/Terminal';
import { failureKind, OperatorError, runCommand } from '@server/Failures';
import {
  buildTurnPrompt,
  buildVerdictPrompt,
  BUNDLED_CASES,
  type CaseFile,
  createChatModel,
  type Hearing,
  type Prompt,
  readCaseFiles,
  readStatement,
  readVerdict,
} from '@server/judge';
import { JUDGE_DEADLINE_MS } from '@server/Server';
import { readModelSettings } from '@server/Settings';

import { BRIEF_KINDS, type BriefKind, writeBriefs } from './Briefs';
import { type Sitting, tally } from './Tally';

type Ask = (prompt: Prompt) => Promise<string>;

const OPTIONS = {
  case: { type: 'string', multiple: true },
  role: { type: 'string', multiple: true },
  language: { type: 'string', multiple: true },
  folder: { type: 'string', default: BUNDLED_CASES },
  seconds: { type: 'string', default: String(JUDGE_DEADLINE_MS / 1000) },
  verbose: { type: 'boolean', default: false },
} as const;

/** Everything, unless an option narrows it. */
function choose<T extends string>(option: string, all: readonly T[], wanted?: string[]): T[] {
  const chosen = all.filter((value) => wanted?.includes(value) ?? true);
  if (chosen.length >= Math.max(1, new Set(wanted).size)) return chosen;
  throw new OperatorError(`--${option} must be one of: ${all.join(', ')}`);
}

async function sit(ask: Ask, file: CaseFile, role: Role, language: Language): Promise<Sitting> {
  const briefs = writeBriefs(file, role, language);
  const briefTitle = file.trial.parties[role][language];
  const hearing = (kind: BriefKind): Hearing => ({
    file,
    language,
    request: { setupId: file.trial.id, role, briefTitle, briefBody: briefs[kind], turns: [] },
  });
  const opening = readStatement(await ask(buildTurnPrompt(hearing('strong'))));
  const verdicts = [];
  for (const kind of BRIEF_KINDS) {
    verdicts.push([kind, readVerdict(await ask(buildVerdictPrompt(hearing(kind))))]);
  }
  return { precedents: file.precedents, opening, verdicts: Object.fromEntries(verdicts) };
}

runCommand(async () => {
  const { values } = parseArgs({ options: OPTIONS });
  if (!/^[1-9]\d*$/.test(values.seconds))
    throw new OperatorError('--seconds must be a whole number.');
  const settings = readModelSettings(process.env);
  const model = createChatModel(settings);
  const files = readCaseFiles(values.folder);
  const ids = choose('case', [...files.keys()], values.case);
  const seats = choose('role', ROLES, values.role).flatMap((role) =>
    choose('language', LANGUAGES, values.language).map((language) => ({ role, language }))
  );

  const ask: Ask = async (prompt) => {
    try {
      const output = await model(prompt, AbortSignal.timeout(Number(values.seconds) * 1000));
      if (values.verbose) console.log(`${quoted(output)}\n`);
      return output;
    } catch (error) {
      console.log(`A call failed: ${failureKind(error)}`);
      return '';
    }
  };

  console.log(`Model: ${settings.name}. Sittings: ${ids.length * seats.length}.`);
  const sittings: Sitting[] = [];
  for (const [id, file] of [...files].filter(([id]) => ids.includes(id))) {
    for (const { role, language } of seats) {
      const sitting = await sit(ask, file, role, language);
      const totals = BRIEF_KINDS.map((kind) => `${kind} ${totalOf(sitting.verdicts[kind]) ?? '-'}`);
      console.log(`${id} ${role} ${language}: ${totals.join(', ')}`);
      sittings.push(sitting);
    }
  }
  console.log(['', ...tally(sittings)].join('\n'));
});
