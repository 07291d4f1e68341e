/** The judge, reached over HTTP. */

import axios from 'axios';

import { ROUTES, turnResponseSchema, verdictResponseSchema, type WireSchema } from '@api/contract';
import { JUDGE_TIMEOUT_MS } from '@core/court/Limits';
import type { HearingRequest, JudgeCallOptions } from '@core/models/Court';
import type { JudgeService } from '@services/JudgeService';

export function createJudgeClient(baseUrl: string): JudgeService {
  async function ask<T>(
    path: string,
    schema: WireSchema<T>,
    { setupId, role, briefTitle, briefBody, turns }: HearingRequest,
    { language, signal }: JudgeCallOptions
  ): Promise<T> {
    // A whole session fits the request's type, so only what the judge needs is picked out.
    const body: HearingRequest = {
      setupId,
      role,
      briefTitle,
      briefBody,
      turns: turns.map(({ speaker, text }) => ({ speaker, text })),
    };
    const response = await axios.post<unknown>(path, body, {
      baseURL: baseUrl,
      headers: { 'Accept-Language': language },
      timeout: JUDGE_TIMEOUT_MS,
      signal,
    });
    return schema.parse(response.data);
  }

  return {
    requestTurn: (request, options) => ask(ROUTES.turn, turnResponseSchema, request, options),
    requestVerdict: (request, options) =>
      ask(ROUTES.verdict, verdictResponseSchema, request, options),
  };
}
