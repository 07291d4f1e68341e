export { dueCall, settleCall, type JudgeAnswer, type JudgeCall } from './Calls';
export { bytesOf, hasRoomForHearing, hasRoomForReport } from './Capacity';
export { findCaseNumbers, indexRulings, splitCitations, type CitedPassage } from './Citations';
export { requestOf, totalOf } from './Exchange';
export {
  atSeat,
  findDraft,
  listHearings,
  scoreChange,
  scoreTrend,
  type ScoredSession,
} from './History';
export { draftReport, findReport, markReported, markSent, type Complaint } from './Reports';
export { findIdentifiers, maskIdentifiers, type Identifier } from './Screening';
export {
  BLANK_BRIEF,
  canRest,
  fitsDraft,
  hasFloor,
  isOver,
  repliesLeft,
  restCase,
  sendReply,
  startSession,
  submitBrief,
  takesReplies,
  writeDraft,
  type DraftField,
} from './Session';
export { insertWords, misfitOf, type Misfit } from './Writing';
