/** The mock court's routes and their addresses on the web. */

export type CourtParams = {
  CourtSetup: { caseId?: string } | undefined;
  CourtHistory: { reason?: 'full' } | undefined;
  CourtBrief: { sessionId: string };
  CourtHearing: { sessionId: string };
  CourtVerdict: { sessionId: string };
};

export const COURT_PATHS: Record<keyof CourtParams, string> = {
  CourtSetup: 'court',
  CourtHistory: 'court/history',
  CourtBrief: 'court/brief/:sessionId',
  CourtHearing: 'court/hearing/:sessionId',
  CourtVerdict: 'court/verdict/:sessionId',
};
