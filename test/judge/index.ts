export { INVENTED_CASE_NUMBER, SCRIPTED_MARK } from './Script';
export { createScriptedJudge, JUDGE_MODES, type JudgeMode, SLOW_JUDGE_MS } from './ScriptedJudge';
