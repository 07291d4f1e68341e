/** The server's settings, read from the environment. */

import { z } from 'zod/v3';

import { OperatorError } from './Failures';

export type Environment = Record<string, string | undefined>;

export interface ServerSettings {
  databaseUrl: string;
  host: string;
  port: number;
  webOrigins: (string | RegExp)[];
  trustedProxies: string[];
  dailyCallBudget: number;
  judgeCallsPerHour: number;
  reportsPerHour: number;
}

export interface ModelSettings {
  url: string;
  name: string;
  key: string;
  maxTokens: number;
  maxTokensField: 'max_tokens' | 'max_completion_tokens';
  /** Whether an answer's shape is only described in the prompt, or also sent as a schema. */
  verdictFormat: 'prompt' | 'json_schema';
}

const count = z.coerce.number().int().min(1).max(1e9).describe('a whole number from 1');

function listOf(item: z.ZodType<string>): z.ZodType<string[], z.ZodTypeDef, string | undefined> {
  return z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));
}

const httpUrl = z
  .string()
  .url()
  .regex(/^https?:\/\//i);
const origin = httpUrl.pipe(z.string().transform((url) => new URL(url).origin));
const proxy = z.union([
  z.string().ip(),
  // Fastify refuses /0, under which any caller could name its own address.
  z
    .string()
    .cidr()
    .refine((range) => !range.endsWith('/0')),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const databaseVariables = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .url()
    .describe(
      'an address like postgres://user:password@host:5432/casefork, with the password percent-encoded'
    ),
});

const serverVariables = databaseVariables.extend({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787).describe('a port number'),
  WEB_ORIGINS: listOf(origin).describe('a list of origins, as in https://casefork.example'),
  TRUSTED_PROXIES: listOf(proxy).describe('a list of IP addresses or CIDR ranges, none of them /0'),
  JUDGE_DAILY_BUDGET: count.default(3000),
  JUDGE_CALLS_PER_HOUR: count.default(900),
  REPORTS_PER_HOUR: count.default(300),
});

const modelVariables = z.object({
  JUDGE_MODEL_URL: httpUrl.describe('the base of an OpenAI-compatible API, ending in /v1'),
  JUDGE_MODEL_NAME: z.string().describe('the name of the model to call'),
  JUDGE_MODEL_KEY: z
    .string()
    .regex(/^[!-~]+$/)
    .describe('the model’s API key, or any word if its server needs none'),
  JUDGE_MAX_TOKENS: count.default(2000),
  JUDGE_MAX_TOKENS_FIELD: z
    .enum(['max_tokens', 'max_completion_tokens'])
    .default('max_tokens')
    .describe('max_tokens or max_completion_tokens'),
  JUDGE_VERDICT_FORMAT: z
    .enum(['prompt', 'json_schema'])
    .default('json_schema')
    .describe('prompt or json_schema'),
});

/** A blank variable counts as unset. A refused value is never repeated: it may be a secret. */
function read<Schema extends z.AnyZodObject>(schema: Schema, env: Environment): z.output<Schema> {
  const values = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [name, env[name]?.trim() || undefined])
  );
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const name = String(result.error.issues[0]?.path[0]);
  const problem = values[name] === undefined ? 'is not set' : 'is not valid';
  throw new OperatorError(`${name} ${problem}: set it to ${schema.shape[name].description}.`);
}

export function readDatabaseUrl(env: Environment): string {
  return read(databaseVariables, env).DATABASE_URL;
}

export function readServerSettings(env: Environment): ServerSettings {
  const values = read(serverVariables, env);
  return {
    databaseUrl: values.DATABASE_URL,
    host: values.HOST,
    port: values.PORT,
    webOrigins: values.WEB_ORIGINS,
    trustedProxies: values.TRUSTED_PROXIES,
    dailyCallBudget: values.JUDGE_DAILY_BUDGET,
    judgeCallsPerHour: values.JUDGE_CALLS_PER_HOUR,
    reportsPerHour: values.REPORTS_PER_HOUR,
  };
}

export function readModelSettings(env: Environment): ModelSettings {
  const values = read(modelVariables, env);
  return {
    url: values.JUDGE_MODEL_URL,
    name: values.JUDGE_MODEL_NAME,
    key: values.JUDGE_MODEL_KEY,
    maxTokens: values.JUDGE_MAX_TOKENS,
    maxTokensField: values.JUDGE_MAX_TOKENS_FIELD,
    verdictFormat: values.JUDGE_VERDICT_FORMAT,
  };
}
