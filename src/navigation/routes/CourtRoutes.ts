/** The mock court's routes and their addresses on the web. */

export type CourtParams = {
  CourtSetup: { caseId?: string } | undefined;
};

export const COURT_PATHS: Record<keyof CourtParams, string> = {
  CourtSetup: 'court',
};
