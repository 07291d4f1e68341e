/** The two judge routes: each spends one call of the day's budget on one attempt at the model. */

import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { ROUTES, turnRequestSchema, verdictRequestSchema } from '@api/contract';
import type { HearingRequest, TurnResponse, VerdictResponse } from '@core/models/Court';
import { LANGUAGES } from '@core/models/Text';
import type { Database } from '@server/Database';
import { failureKind, invalidField, Refusal } from '@server/Failures';
import {
  buildTurnPrompt,
  buildVerdictPrompt,
  type CaseFile,
  type ChatModel,
  countMishap,
  type Hearing,
  prepareReservation,
  type Prompt,
  readStatement,
  readVerdict,
} from '@server/judge';

interface HearingOptions {
  db: Database;
  model: ChatModel;
  caseFiles: Map<string, CaseFile>;
  dailyCallBudget: number;
  callsPerHour: number;
  deadlineMs: number;
}

type HearingCall = FastifyRequest<{ Body: HearingRequest }>;

const CALLER_LEFT = new Refusal(499, 'caller_left', 'The caller closed the connection.');
const TOO_SLOW = new Refusal(504, 'judge_timeout', 'The judge took too long to answer.');
const SILENT = new Refusal(502, 'judge_silent', 'The judge gave no usable answer.');
const BUDGET_SPENT = new Refusal(503, 'budget_spent', 'The judge sits again at midnight in Seoul.');

/** Fastify's `request.signal` will not do: it fires as soon as a POST's body has been read. */
function abortWhenPointless(reply: FastifyReply, deadlineMs: number): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(TOO_SLOW), deadlineMs);
  reply.raw.once('close', () => {
    clearTimeout(timer);
    if (!reply.raw.writableEnded) controller.abort(CALLER_LEFT);
  });
  return controller.signal;
}

export async function hearingRoutes(app: FastifyInstance, options: HearingOptions): Promise<void> {
  const { db, model, caseFiles } = options;
  const reserveCall = prepareReservation(db, options.dailyCallBudget);

  /** In the background: a statistic is not worth delaying or losing an answer for. */
  function count(day: string, mishap: 'failures' | 'malformed'): void {
    countMishap(db, day, mishap).catch((error: unknown) =>
      app.log.warn({ cause: failureKind(error) }, 'usage_not_counted')
    );
  }

  async function hear<Answer extends TurnResponse | VerdictResponse>(
    call: HearingCall,
    reply: FastifyReply,
    buildPrompt: (hearing: Hearing) => Prompt,
    read: (output: string) => Answer | null
  ): Promise<Answer> {
    const file = caseFiles.get(call.body.setupId);
    if (!file) throw invalidField('setupId', 'No trial has this id');
    const language = call.languages([...LANGUAGES]) === 'en' ? 'en' : 'ko';
    const signal = abortWhenPointless(reply, options.deadlineMs);

    const day = await reserveCall();
    if (!day) throw BUDGET_SPENT;

    try {
      const answer = read(await model(buildPrompt({ file, request: call.body, language }), signal));
      if (!answer) throw SILENT;
      if ('scores' in answer && !answer.scores) count(day, 'malformed');
      return answer;
    } catch (error) {
      const cause: unknown = signal.aborted ? signal.reason : error;
      if (cause !== CALLER_LEFT) count(day, 'failures');
      if (cause instanceof Refusal) throw cause;
      throw new Refusal(502, 'judge_unavailable', 'The judge is unavailable.', { cause });
    }
  }

  // One limiter for both routes, so that an address has one allowance.
  app.addHook('onRequest', app.rateLimit({ max: options.callsPerHour }));

  app.post(ROUTES.turn, { schema: { body: turnRequestSchema } }, (call: HearingCall, reply) =>
    hear(call, reply, buildTurnPrompt, readStatement)
  );
  app.post(ROUTES.verdict, { schema: { body: verdictRequestSchema } }, (call: HearingCall, reply) =>
    hear(call, reply, buildVerdictPrompt, readVerdict)
  );
}
