export { CourtBackground } from './CourtBackground';
export {
  CourtHistoryWrapper as CourtHistory,
  CourtSetupWrapper as CourtSetup,
} from './DocketWrappers';
export {
  CourtBriefWrapper as CourtBrief,
  CourtHearingWrapper as CourtHearing,
  CourtVerdictWrapper as CourtVerdict,
} from './SessionWrappers';
