/** A language model behind the OpenAI-compatible chat-completions protocol. */

import { type Dispatcher, EnvHttpProxyAgent, request } from 'undici';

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

async function readCompletion({ statusCode, body }: Dispatcher.ResponseData): Promise<string> {
  if (statusCode >= 300) {
    await body.dump();
    throw Object.assign(new Error('The model refused the call.'), { status: statusCode });
  }
  const [choice] = ((await body.json()) as Completion).choices;
  const output = textOf(choice?.message.content);
  return choice?.finish_reason === 'length' && !hasBegunAnswer(output) ? '' : output;
}

export function createChatModel(settings: ModelSettings): ChatModel {
  const url = new URL(`${settings.url.replace(/\/$/, '')}/chat/completions`);
  const headers = {
    authorization: `Bearer ${settings.key}`,
    'content-type': 'application/json',
    'user-agent': 'Casefork',
  };
  const dispatcher = new EnvHttpProxyAgent();

  // Not `fetch`, which keeps each finished request until a full garbage collection, and not `await`,
  // which would keep the prompt for as long as the model takes.
  return (prompt, signal) => {
    const body = encodeRequest(settings, prompt);
    return request(url, { method: 'POST', headers, body, signal, dispatcher }).then(readCompletion);
  };
}
