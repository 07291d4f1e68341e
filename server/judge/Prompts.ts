/** Builds the judge's prompts from a case file and what the learner has argued. */

import { MAX_USER_TURNS } from '@core/court/Limits';
import { CRITERIA, type HearingRequest } from '@core/models/Court';
import type { Language } from '@core/models/Text';
import { OPPONENT } from '@core/models/Trial';

import type { CaseFile } from './CaseFiles';
import type { Prompt } from './ChatModel';
import {
  CONDUCT,
  LANGUAGE_RULES,
  PROCEDURE,
  RUBRIC,
  SEATS,
  STANDARDS,
  STATEMENT_FORMAT,
  TURN_TASKS,
  VERDICT_TASK,
} from './Instructions';

export interface Hearing {
  file: CaseFile;
  request: HearingRequest;
  language: Language;
}

type JsonSchema = Record<string, unknown>;

function objectOf(properties: Record<string, JsonSchema>): JsonSchema {
  const required = Object.keys(properties);
  return { type: 'object', properties, required, additionalProperties: false };
}

function perCriterion(value: JsonSchema): JsonSchema {
  return objectOf(Object.fromEntries(CRITERIA.map((criterion) => [criterion, value])));
}

const STATEMENT_SCHEMA = objectOf({ statement: { type: 'string' } });

const VERDICT_SCHEMA = objectOf({
  verdict: { type: 'string' },
  // No bounds: some servers refuse them, and one that enforces them turns 80 into a valid 8.
  scores: perCriterion({ type: 'integer' }),
  feedback: perCriterion({ type: 'string' }),
});

/** How a tag or a chat template's control token begins: `</record>`, `<|im_end|>`, `[/INST]`. */
const MARKUP_OPENING = /<|\[(?=\/?[A-Z_]+\])/g;

/** JSON in which nothing that the caller wrote can end the quotation or start a new message. */
function quoteRecord({ briefTitle, briefBody, turns }: HearingRequest): string {
  const record = JSON.stringify({
    brief: { title: briefTitle, body: briefBody },
    transcript: turns.map(({ speaker, text }) => ({
      speaker: speaker === 'user' ? 'learner' : 'judge',
      text,
    })),
  }).replace(MARKUP_OPENING, (mark) => `\\u00${mark.charCodeAt(0).toString(16)}`);
  return `<record>\n${record}\n</record>`;
}

function describeCase({
  file: { trial, precedents },
  request: { role },
  language,
}: Hearing): string {
  const opponent = OPPONENT[role];
  const seats = SEATS[trial.kind];
  const rulings = precedents.map(
    ({ caseNumber, court, decidedOn, holding }) =>
      `- ${caseNumber} (${court[language]}, ${decidedOn}): ${holding[language]}`
  );
  return `# Procedure
${STANDARDS[trial.kind]}
${PROCEDURE}

# The question
${trial.question[language]}

# Fact sheet
${trial.facts[language]}

# The only rulings you may cite
${rulings.join('\n')}

# Seats
The learner appears as ${seats[role]}: ${trial.parties[role][language]}
The other side is ${seats[opponent]}: ${trial.parties[opponent][language]}

# What the other side argues
${trial.opposingSummary[role][language]}

# Issues that a strong argument must meet
${trial.issues[role].map((issue) => `- ${issue[language]}`).join('\n')}`;
}

// The task follows the record, so that the last words the model reads are ours.
function buildPrompt(
  hearing: Hearing,
  task: string,
  answerSchema: JsonSchema,
  ...extraSections: string[]
): Prompt {
  const languageRule = LANGUAGE_RULES[hearing.language];
  return {
    system: [CONDUCT, describeCase(hearing), ...extraSections, languageRule].join('\n\n'),
    user: [quoteRecord(hearing.request), task, languageRule].join('\n\n'),
    answerSchema,
  };
}

function turnTask({ turns }: HearingRequest): string {
  const replies = turns.filter(({ speaker }) => speaker === 'user').length;
  if (replies === 0) return TURN_TASKS.opening;
  return replies < MAX_USER_TURNS ? TURN_TASKS.questioning : TURN_TASKS.closing;
}

export function buildTurnPrompt(hearing: Hearing): Prompt {
  const seat = SEATS[hearing.file.trial.kind][hearing.request.role];
  const task = `Speak as the judge, to ${seat}. ${turnTask(hearing.request)} ${STATEMENT_FORMAT}`;
  return buildPrompt(hearing, task, STATEMENT_SCHEMA);
}

export function buildVerdictPrompt(hearing: Hearing): Prompt {
  return buildPrompt(hearing, VERDICT_TASK, VERDICT_SCHEMA, RUBRIC);
}
