export const court = {};
