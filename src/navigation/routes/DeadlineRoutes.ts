/** The deadline tool's routes. Params become URLs, so they hold a random id and no matter data. */

export type DeadlineParams = {
  DeadlineList: undefined;
  DeadlineEditor: { matterId?: string } | undefined;
  DeadlineResult: { matterId: string };
};

export const DEADLINE_PATHS: Record<keyof DeadlineParams, string> = {
  DeadlineList: 'deadlines',
  DeadlineEditor: 'deadlines/editor/:matterId?',
  DeadlineResult: 'deadlines/result/:matterId',
};
