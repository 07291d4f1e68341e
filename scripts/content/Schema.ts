/** The exact shape of a case's five files. */

import { z } from 'zod';

import { CHOICE_LABELS, OUTCOMES } from '@core/models/Case';
import { ROLES, TRIAL_KINDS } from '@core/models/Trial';

const id = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be lower-case words and hyphens');
const words = z.string().regex(/\S/, 'is empty');
const text = z.strictObject({ ko: words, en: words });
const facts = z.array(words).optional();
const won = z.int().nonnegative();

export const caseSchema = z.strictObject({
  id,
  title: text,
  hook: text,
  artUri: words,
  aiMadeArt: z.boolean(),
  startNodeId: id,
  endingIds: z.array(id),
  trialSetupId: id.nullable(),
  version: z.int().positive(),
  otherParty: text,
  lawAsOf: z.iso.date(),
  checklist: z.array(text).min(5).max(9),
  contentNote: text.optional(),
  rankNote: text.optional(),
  helplines: z
    .array(z.strictObject({ name: text, phone: z.string().regex(/^[\d-]+$/) }))
    .optional(),
});

const exhibit = z.discriminatedUnion('kind', [
  z.strictObject({
    kind: z.literal('chat'),
    title: text,
    messages: z
      .array(
        z.strictObject({
          side: z.enum(['me', 'them', 'system']),
          sender: text.optional(),
          time: words.optional(),
          text,
        })
      )
      .min(1),
  }),
  z.strictObject({
    kind: z.literal('document'),
    title: text,
    issuer: text.optional(),
    sealed: z.boolean().optional(),
    blocks: z
      .array(
        z.discriminatedUnion('type', [
          z.strictObject({
            type: z.literal('fields'),
            rows: z.array(z.strictObject({ label: text, value: text })).min(1),
          }),
          z
            .strictObject({
              type: z.literal('table'),
              columns: z.array(text).min(2).max(3),
              rows: z.array(z.array(text)).min(1),
            })
            .refine(
              ({ columns, rows }) => rows.every((row) => row.length === columns.length),
              'every row needs one cell for each column'
            ),
          z.strictObject({ type: z.literal('text'), text }),
        ])
      )
      .min(1),
  }),
]);

export const choiceSchema = z.strictObject({
  label: z.enum(CHOICE_LABELS),
  text,
  costDelta: z.int(),
  daysDelta: z.int().nonnegative(),
  emotionDelta: z.int().min(-2).max(2),
  nextNodeId: id,
  result: text,
  why: text,
  law: z
    .array(
      z.strictObject({
        act: words,
        article: z.string().regex(/^\d+(의\d+)?$/, 'must read like 347 or 3의3'),
      })
    )
    .optional(),
  sets: facts,
});

export const nodeSchema = z.strictObject({
  id,
  title: text,
  text,
  aiDrafted: z.boolean(),
  endingId: id.nullable(),
  choices: z.array(choiceSchema),
  advised: z.enum(CHOICE_LABELS).optional(),
  exhibit: exhibit.optional(),
  stake: z.strictObject({ atStake: won, kept: won }).optional(),
  requires: facts,
  forbids: facts,
  window: z.strictObject({ minDay: z.int().optional(), maxDay: z.int().optional() }).optional(),
});

export const endingSchema = z.strictObject({
  id,
  title: text,
  outcome: z.enum(OUTCOMES),
  rank: z.int().positive(),
  precedentIds: z.array(words),
  body: text,
  hint: text,
  lesson: text,
  reconciled: z.boolean().optional(),
  convicted: z.enum(['player', 'other']).optional(),
});

export const precedentSchema = z.strictObject({
  id: words,
  court: text,
  decidedOn: z.iso.date(),
  caseNumber: words,
  holding: text,
  relevance: text,
  sourceUrl: z.url({ protocol: /^https$/ }),
});

const role = z.enum(ROLES);

export const trialSchema = z.strictObject({
  id,
  kind: z.enum(TRIAL_KINDS),
  roles: z.array(role).length(ROLES.length),
  question: text,
  parties: z.record(role, text),
  facts: text,
  opposingSummary: z.record(role, text),
  issues: z.record(role, z.array(text).min(3).max(5)),
});
