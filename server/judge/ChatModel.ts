/** A language model behind the OpenAI-compatible chat-completions protocol. */

import { OpenAI } from 'openai';

import type { ModelSettings } from '@server/Settings';

export interface Prompt {
  /** Ours: the judge's instructions and the case file. */
  system: string;
  /** The learner's words as quoted data, and the task. */
  user: string;
  /** The JSON Schema of the answer, where JSON is wanted. */
  answerSchema?: Record<string, unknown>;
}

/** Makes one attempt, and resolves with whatever the model wrote, which may be nothing. */
export type ChatModel = (prompt: Prompt, signal: AbortSignal) => Promise<string>;

/** Some servers answer in typed parts, with the model's reasoning in a part of its own. */
type Content = string | { type: string; text?: string }[] | null | undefined;

function textOf(content: Content): string {
  if (!Array.isArray(content)) return content ?? '';
  return content.map((part) => (part.type === 'text' ? part.text : '')).join('');
}

export function createChatModel(settings: ModelSettings): ChatModel {
  // The client's own timeout ends when the headers arrive, so the caller's signal is the deadline.
  const client = new OpenAI({
    baseURL: settings.url,
    apiKey: settings.key,
    maxRetries: 0,
    // Left out, these would come from OPENAI_* variables, and debug logging prints each brief.
    organization: null,
    project: null,
    logLevel: 'off',
  });

  return async ({ system, user, answerSchema: schema }, signal) => {
    const completion = await client.chat.completions.create(
      {
        model: settings.name,
        messages: [
          { role: 'system', content: system },
          { role: 'user', content: user },
        ],
        [settings.maxTokensField]: settings.maxTokens,
        response_format:
          schema && settings.verdictFormat === 'json_schema'
            ? { type: 'json_schema', json_schema: { name: 'verdict', strict: true, schema } }
            : undefined,
      },
      { signal }
    );
    return textOf(completion.choices[0]?.message.content);
  };
}
