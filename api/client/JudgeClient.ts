/** The judge, reached over HTTP. */

import axios, { isAxiosError } from 'axios';
import { z } from 'zod/v3';

import { ROUTES, turnResponseSchema, verdictResponseSchema, type WireSchema } from '@api/contract';
import { requestOf } from '@core/court/Exchange';
import { JUDGE_TIMEOUT_MS } from '@core/court/Limits';
import type { HearingRequest, JudgeCallOptions } from '@core/models/Court';
import { type JudgeService, RecessError } from '@services/JudgeService';

/** An allowance lasts an hour, so that is the wait when `Retry-After` does not come through. */
const retryAfter = z.coerce.number().int().positive().max(86_400).catch(3600);

function rethrowNamingLimits(error: unknown): never {
  const refusal = isAxiosError<{ error?: unknown } | null>(error) ? error.response : undefined;
  const reason = refusal?.data?.error;
  const at = new Date();
  if (reason === 'budget_spent') throw new RecessError({ reason, at });
  if (reason !== 'rate_limited') throw error;
  const waitSeconds = retryAfter.parse(refusal?.headers['retry-after']);
  throw new RecessError({ reason, at, waitSeconds });
}

export function createJudgeClient(baseUrl: string): JudgeService {
  async function ask<T>(
    path: string,
    schema: WireSchema<T>,
    request: HearingRequest,
    { language, signal }: JudgeCallOptions
  ): Promise<T> {
    const response = await axios
      .post<unknown>(path, requestOf(request), {
        baseURL: baseUrl,
        headers: { 'Accept-Language': language },
        timeout: JUDGE_TIMEOUT_MS,
        signal,
      })
      .catch(rethrowNamingLimits);
    return schema.parse(response.data);
  }

  return {
    requestTurn: (request, options) => ask(ROUTES.turn, turnResponseSchema, request, options),
    requestVerdict: (request, options) =>
      ask(ROUTES.verdict, verdictResponseSchema, request, options),
  };
}
