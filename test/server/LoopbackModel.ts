/** A chat-completions server on loopback whose answers the test decides. */

import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

interface ModelCall {
  headers: IncomingHttpHeaders;
  body: { messages: { role: string; content: string }[] } & Record<string, unknown>;
  wantsVerdict: boolean;
  /** Whether the caller hung up before the answer was complete. */
  abandoned: boolean;
}

interface ModelAnswer {
  /** The assistant's message. By default `MODEL_STATEMENT`, or `MODEL_VERDICT` as JSON. */
  content?: unknown;
  status?: number;
  /** Replaces the whole response body. */
  body?: unknown;
  /** The headers go out at once, and the body after this long. */
  delayMs?: number;
}

export interface LoopbackModel {
  /** Ends in `/v1`. */
  url: string;
  calls: ModelCall[];
  /** Sets the answer to every later call. */
  answerWith(answer: ModelAnswer | ((call: ModelCall) => ModelAnswer)): void;
  /** Forgets the calls so far, and goes back to the default answers. */
  reset(): void;
  close(): Promise<void>;
}

export const MODEL_STATEMENT = 'Counsel, which fact on the record best supports your position?';

export const MODEL_VERDICT = {
  verdict: 'The court has heard both sides, and finds for the learner.',
  scores: { facts: 20, law: 18, precedent: 15, persuasion: 22 },
  feedback: {
    facts: 'You tied the facts to the issues.',
    law: 'Say who bears the burden of proof.',
    precedent: 'Answer the ruling that helps the other side.',
    persuasion: 'You met each question directly.',
  },
};

function respond(response: ServerResponse, call: ModelCall, answer: ModelAnswer): void {
  const { content = call.wantsVerdict ? JSON.stringify(MODEL_VERDICT) : MODEL_STATEMENT } = answer;
  const body = answer.body ?? {
    object: 'chat.completion',
    choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }],
  };
  response.writeHead(answer.status ?? 200, { 'content-type': 'application/json' }).flushHeaders();
  const timer = setTimeout(() => response.end(JSON.stringify(body)), answer.delayMs ?? 0);
  response.once('close', () => {
    clearTimeout(timer);
    call.abandoned = !response.writableEnded;
  });
}

export async function startLoopbackModel(): Promise<LoopbackModel> {
  const calls: ModelCall[] = [];
  let decide: (call: ModelCall) => ModelAnswer = () => ({});

  const server = createServer(async (request, response) => {
    const json = await text(request).catch(() => '');
    if (!json || request.url !== '/v1/chat/completions') return void response.writeHead(404).end();
    const body: ModelCall['body'] = JSON.parse(json);
    const wantsVerdict = body.messages[0]!.content.includes('# Rubric');
    const call = { headers: request.headers, body, wantsVerdict, abandoned: false };
    calls.push(call);
    respond(response, call, decide(call));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    calls,
    answerWith(answer) {
      decide = typeof answer === 'function' ? answer : () => answer;
    },
    reset() {
      calls.length = 0;
      decide = () => ({});
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
