/** What the operator's command can do. Each action resolves with the text to print. */

import { parseArgs } from 'node:util';

import { VERDICT_TURN_INDEX } from '@core/models/Court';
import type { Database } from '@server/Database';
import { OperatorError } from '@server/Failures';
import { listUsage } from '@server/judge/Usage';
import { findReport, listReports, resolveReport, type StoredReport } from '@server/reports';

import { excerpt, quoted, seoulTime, table } from './Terminal';

export type Action = (db: Database) => Promise<string>;

const USAGE = `Usage: npm run reports -- <command>
  list [--all] [--limit 50]  open reports, newest first; --all adds resolved ones
  show <number>              one report in full
  resolve <number>           mark a report as dealt with
  usage [--limit 50]         each day's judge calls, failures and malformed verdicts`;

const EXCERPT_LENGTH = 40;

function subjectOf({ turn_index: index }: StoredReport): string {
  return index === VERDICT_TURN_INDEX ? 'verdict' : `turn ${index}`;
}

async function list(db: Database, includeResolved: boolean, limit: number): Promise<string> {
  const reports = await listReports(db, { includeResolved, limit: limit + 1 });
  if (reports.length === 0) return includeResolved ? 'No reports.' : 'No open reports.';
  const listing = table([
    ['No.', 'Received (Seoul)', 'Status', 'Reason', 'Case', 'About', 'Note'],
    ...reports
      .slice(0, limit)
      .map((report) => [
        report.number,
        seoulTime(report.received_at),
        report.resolved_at ? 'resolved' : 'open',
        report.reason,
        report.setup_id ?? '-',
        subjectOf(report),
        excerpt(report.note, EXCERPT_LENGTH),
      ]),
  ]);
  return reports.length > limit ? `${listing}\nThere are older ones: raise --limit.` : listing;
}

async function show(db: Database, number: number): Promise<string> {
  const report = await findReport(db, number);
  if (!report) throw new OperatorError(`There is no report ${number}.`);
  return [
    table([
      ['Report', report.number],
      ['Received', `${seoulTime(report.received_at)} (Seoul)`],
      ['Status', report.resolved_at ? `resolved ${seoulTime(report.resolved_at)}` : 'open'],
      ['Reason', report.reason],
      ['Case', report.setup_id ?? '-'],
      ['Hearing', report.session_id],
      ['About', subjectOf(report)],
    ]),
    report.note ? `Note\n${quoted(report.note)}` : 'No note.',
    report.answer ? `AI answer\n${quoted(report.answer)}` : 'The AI answer was not sent.',
  ].join('\n\n');
}

async function resolve(db: Database, number: number): Promise<string> {
  if (!(await resolveReport(db, number))) throw new OperatorError(`There is no report ${number}.`);
  return `Report ${number} is resolved.`;
}

async function usage(db: Database, limit: number): Promise<string> {
  const days = await listUsage(db, limit);
  if (days.length === 0) return 'The judge has not been called yet.';
  return table([
    ['Day (Seoul)', 'Calls', 'Failures', 'Malformed verdicts'],
    ...days.map(({ day, calls, failures, malformed }) => [day, calls, failures, malformed]),
  ]);
}

function wholeNumber(text: string | undefined, name: string): number {
  if (text && /^[1-9]\d{0,14}$/.test(text)) return Number(text);
  throw new Error(`${name} must be a whole number from 1.`);
}

function chooseAction(args: string[]): Action {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { all: { type: 'boolean', default: false }, limit: { type: 'string', default: '50' } },
  });
  const [command = 'list', ...operands] = positionals;
  const limit = wholeNumber(values.limit, '--limit');
  if (command === 'list' && operands.length === 0) return (db) => list(db, values.all, limit);
  if (command === 'usage' && operands.length === 0) return (db) => usage(db, limit);
  if ((command === 'show' || command === 'resolve') && operands.length <= 1) {
    const number = wholeNumber(operands[0], 'The report’s number');
    return (db) => (command === 'show' ? show(db, number) : resolve(db, number));
  }
  throw new Error(`Not understood: ${positionals.join(' ')}`);
}

export function parseAction(args: string[]): Action {
  try {
    return chooseAction(args);
  } catch (error) {
    throw new OperatorError(`${(error as Error).message}\n${USAGE}`);
  }
}
