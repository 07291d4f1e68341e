/** A judge that needs no model or server. It runs in the app's bundle, so it uses nothing of Node. */

import { JUDGE_TIMEOUT_MS } from '@core/court/Limits';
import type { JudgeService } from '@services/JudgeService';

import { INVENTED_CASE_NUMBER, type ScriptedCase, scriptTurn, scriptVerdict } from './Script';

/**
 * - `canned`: text that fits the case.
 * - `malformed`: a verdict with no scores, which is what the server makes of malformed JSON.
 * - `invented`: text that also cites `INVENTED_CASE_NUMBER`.
 * - `error`: every call rejects.
 * - `slow`: canned text, after `SLOW_JUDGE_MS`.
 * - `timeout`: every call rejects after the app's 30 seconds.
 */
export const JUDGE_MODES = ['canned', 'malformed', 'invented', 'error', 'slow', 'timeout'] as const;
export type JudgeMode = (typeof JUDGE_MODES)[number];

export const SLOW_JUDGE_MS = 3000;

export interface ScriptedJudgeOptions {
  loadCase(setupId: string): ScriptedCase | Promise<ScriptedCase>;
  /** Read as each call starts. */
  getMode?(): JudgeMode;
}

const DELAYS_MS: Partial<Record<JudgeMode, number>> = {
  slow: SLOW_JUDGE_MS,
  timeout: JUDGE_TIMEOUT_MS,
};

function wait(ms: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

function cite(text: string, mode: JudgeMode): string {
  return mode === 'invented' ? `${text} (${INVENTED_CASE_NUMBER})` : text;
}

export function createScriptedJudge({ loadCase, getMode }: ScriptedJudgeOptions): JudgeService {
  async function beginCall(signal?: AbortSignal): Promise<JudgeMode> {
    const mode = getMode?.() ?? 'canned';
    const delay = DELAYS_MS[mode];
    if (delay) await wait(delay, signal);
    if (signal?.aborted) throw new Error('The call was cancelled.');
    if (mode === 'error' || mode === 'timeout') throw new Error(`Scripted judge: ${mode}`);
    return mode;
  }

  return {
    async requestTurn(request, { language, signal }) {
      const mode = await beginCall(signal);
      return { text: cite(scriptTurn(await loadCase(request.setupId), request, language), mode) };
    },
    async requestVerdict(request, { language, signal }) {
      const mode = await beginCall(signal);
      const answer = scriptVerdict(await loadCase(request.setupId), request, language);
      if (mode === 'malformed') return { verdict: answer.verdict, scores: null };
      return { ...answer, verdict: cite(answer.verdict, mode) };
    },
  };
}
