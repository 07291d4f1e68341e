/** The deadline tool's routes. Params become URLs, so they hold a random id and no matter data. */

export type DeadlineParams = {
  DeadlineList: undefined;
};

export const DEADLINE_PATHS: Record<keyof DeadlineParams, string> = {
  DeadlineList: 'deadlines',
};
