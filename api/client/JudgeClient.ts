/** The judge, reached over HTTP. */

import axios from 'axios';

import { ROUTES, turnResponseSchema, verdictResponseSchema, type WireSchema } from '@api/contract';
import { requestOf } from '@core/court/Exchange';
import { JUDGE_TIMEOUT_MS } from '@core/court/Limits';
import type { HearingRequest, JudgeCallOptions } from '@core/models/Court';
import type { JudgeService } from '@services/JudgeService';

export function createJudgeClient(baseUrl: string): JudgeService {
  async function ask<T>(
    path: string,
    schema: WireSchema<T>,
    request: HearingRequest,
    { language, signal }: JudgeCallOptions
  ): Promise<T> {
    const response = await axios.post<unknown>(path, requestOf(request), {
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
