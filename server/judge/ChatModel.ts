/** A language model behind the OpenAI-compatible chat-completions protocol. */

import { type AxiosError, create } from 'axios';

import { Refusal } from '@server/Failures';
import type { ModelSettings } from '@server/Settings';

import { salvageCutOff } from './ModelOutput';

export interface Prompt {
  /** Ours: the judge's instructions and the case file. */
  system: string;
  /** The learner's words as quoted data, and the task. */
  user: string;
  /** The JSON Schema of the answer. */
  answerSchema: Record<string, unknown>;
}

/** One attempt, until the signal ends it. Resolves with what the model wrote, which may be nothing. */
export type ChatModel = (prompt: Prompt, signal: AbortSignal) => Promise<string>;

/** Some servers answer in typed parts, with the model's reasoning in a part of its own. */
type Content = string | { type: string; text?: string }[] | null | undefined;

interface Message {
  content: Content;
  reasoning?: string | null;
  reasoning_content?: string | null;
}

/** A gateway that has already sent its 200 reports a failure as a body with no choices. */
interface Completion {
  choices?: { finish_reason: string; message: Message }[];
}

const SCHEMA_REFUSED = new Refusal(
  502,
  'schema_refused',
  'The model takes no JSON schema: set JUDGE_VERDICT_FORMAT to prompt.'
);

function textOf(content: Content): string {
  if (!Array.isArray(content)) return content ?? '';
  return content.map((part) => (part.type === 'text' ? part.text : '')).join('');
}

function encodeRequest(settings: ModelSettings, { system, user, answerSchema }: Prompt): string {
  return JSON.stringify({
    model: settings.name,
    messages: [
      { role: 'system', content: system },
      { role: 'user', content: user },
    ],
    [settings.maxTokensField]: settings.maxTokens,
    response_format:
      settings.verdictFormat === 'json_schema'
        ? {
            type: 'json_schema',
            json_schema: { name: 'answer', strict: true, schema: answerSchema },
          }
        : undefined,
  });
}

function outputOf({ choices }: Completion): string {
  if (!choices?.[0]) return '';
  const { finish_reason, message } = choices[0];
  const output = textOf(message.content);
  const isReasoningApart = Boolean(message.reasoning || message.reasoning_content);
  return finish_reason === 'length' ? salvageCutOff(output, isReasoningApart) : output;
}

function nameRefusedSchema(error: AxiosError): never {
  const isBadRequest = error.status === 400 || error.status === 422;
  const complaint = JSON.stringify(error.response?.data ?? '');
  throw isBadRequest && /response_format|json_schema/.test(complaint) ? SCHEMA_REFUSED : error;
}

export function createChatModel(settings: ModelSettings): ChatModel {
  const client = create({
    baseURL: settings.url,
    headers: { authorization: `Bearer ${settings.key}`, 'content-type': 'application/json' },
    maxRedirects: 0,
  });
  // Bytes and `then`, so that no string of the prompt stays on the heap while the model thinks.
  return (prompt, signal) =>
    client
      .post<Completion>('/chat/completions', Buffer.from(encodeRequest(settings, prompt)), {
        signal,
      })
      .then(({ data }) => outputOf(data), nameRefusedSchema);
}
