/** A language model behind the OpenAI-compatible chat-completions protocol. */

import axios from 'axios';
import { OpenAI } from 'openai';

import type { ModelSettings } from '@server/Settings';

import { hasBegunAnswer } from './ModelOutput';

export interface Prompt {
  /** Ours: the judge's instructions and the case file. */
  system: string;
  /** The learner's words as quoted data, and the task. */
  user: string;
  /** The JSON Schema of the answer, where JSON is wanted. */
  answerSchema?: Record<string, unknown>;
}

/** One attempt, until the signal ends it. Resolves with what the model wrote, which may be nothing. */
export type ChatModel = (prompt: Prompt, signal: AbortSignal) => Promise<string>;

/** Some servers answer in typed parts, with the model's reasoning in a part of its own. */
type Content = string | { type: string; text?: string }[] | null | undefined;

function textOf(content: Content): string {
  if (!Array.isArray(content)) return content ?? '';
  return content.map((part) => (part.type === 'text' ? part.text : '')).join('');
}

/**
 * The client's transport. Node's own `fetch` keeps each finished request until a full garbage
 * collection, which costs memory and long pauses when many hearings are waiting.
 */
const postWithAxios: typeof fetch = async (url, { body, headers, signal } = {}) => {
  const { data, status } = await axios.post<string>(String(url), Buffer.from(String(body)), {
    headers: Object.fromEntries(new Headers(headers)),
    signal: signal ?? undefined,
    responseType: 'text',
    validateStatus: null,
    maxRedirects: 0,
  });
  return new Response(data, { status, headers: { 'content-type': 'application/json' } });
};

export function createChatModel(settings: ModelSettings): ChatModel {
  const client = new OpenAI({
    baseURL: settings.url,
    apiKey: settings.key,
    fetch: postWithAxios,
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
    const [choice] = completion.choices;
    const output = textOf(choice?.message.content);
    return choice?.finish_reason === 'length' && !hasBegunAnswer(output) ? '' : output;
  };
}
