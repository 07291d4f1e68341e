export { deleteHearing } from './Deletion';
export { abandonCalls, addressJudge, useCall, type CallState } from './Judge';
export { useLoadedStories } from './LoadedStories';
export { keepFlushing, queueReport, useReports } from './ReportQueue';
export {
  openDraft,
  saveDraft,
  useHasSubmitted,
  useHearings,
  useSession,
  useSessionsLoaded,
  type Move,
} from './Sessions';
