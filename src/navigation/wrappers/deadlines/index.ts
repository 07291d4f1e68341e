export const DeadlineList = (): null => null;
export const NearestDeadline = (): null => null;
