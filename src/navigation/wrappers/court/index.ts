export const CourtSetup = (): null => null;
export const CourtBackground = (): null => null;
