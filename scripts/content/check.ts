/** `npm run content:check`: lists every fault of the bundled cases, and prints their figures. */

import { join } from 'node:path';
import { Command, Option } from 'commander';

import { LANGUAGES, type Language } from '@core/models/Text';

import { checkCases, checkOutline } from './Checker';
import { ALL_HABITS, CARRIED_HABITS, checkTellsTogether, GRAPH_HABITS } from './checks/Tells';
import type { Fault } from './Fault';
import { figuresOf, tellFigures } from './Figures';
import { CASE_IDS, CASES_FOLDER } from './ReadCase';
import { transcriptsOf } from './Transcripts';

const options = new Command('npm run content:check --')
  .addOption(new Option('--case <id>', 'check one case').choices(CASE_IDS))
  .option('--law <folder>', 'also check rulings and articles against their source files')
  .addOption(
    new Option('--transcripts <language>', 'print playthroughs that cover every choice').choices(
      LANGUAGES
    )
  )
  .addOption(
    new Option('--outline <file>', 'check a graph that has no prose yet').conflicts([
      'case',
      'law',
      'transcripts',
    ])
  )
  .parse()
  .opts<{ case?: string; law?: string; transcripts?: Language; outline?: string }>();

function report(name: string, figures: string[], faults: Fault[]): void {
  console.log(`${faults.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
  for (const line of figures) console.log(`     ${line}`);
  for (const { check, place, message } of faults)
    console.log(`  ✗  ${check}: ${name} ${place}: ${message}`);
  if (faults.length > 0) process.exitCode = 1;
}

const folders = (options.case ? [options.case] : CASE_IDS).map((id) => join(CASES_FOLDER, id));
const findings = options.outline
  ? [checkOutline(options.outline)]
  : checkCases(folders, options.law);

for (const { name, story, faults } of findings) {
  if (story && options.transcripts)
    console.log(transcriptsOf(story, options.transcripts).join('\n'));
  report(name, story ? figuresOf(story, options.outline ? GRAPH_HABITS : ALL_HABITS) : [], faults);
}

const stories = findings.flatMap(({ story }) => story ?? []);
if (stories.length > 1)
  report('all cases together', [tellFigures(stories, CARRIED_HABITS)], checkTellsTogether(stories));
if (!options.law && !options.outline)
  console.log('Rulings and articles were not compared with their sources: pass --law <folder>.');
