/** A language model behind the OpenAI-compatible chat-completions protocol. */

import { create } from 'axios';

import type { ModelSettings } from '@server/Settings';

import { hasBegunAnswer } from './ModelOutput';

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

interface Completion {
  choices: { finish_reason: string; message: { content: Content } }[];
}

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

function outputOf({ choices: [choice] }: Completion): string {
  const output = textOf(choice?.message.content);
  return choice?.finish_reason === 'length' && !hasBegunAnswer(output) ? '' : output;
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
      .then(({ data }) => outputOf(data));
}
