/** The routes of one case and their addresses on the web. */

export type CaseParams = {
  CasePlay: { caseId: string };
  Ending: { caseId: string; endingId: string; closeId?: string };
  CaseFile: { caseId: string };
};

export const CASE_PATHS: Record<keyof CaseParams, string> = {
  CasePlay: 'cases/:caseId',
  Ending: 'cases/:caseId/endings/:endingId',
  CaseFile: 'cases/:caseId/file',
};
