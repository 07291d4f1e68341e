export { mapOf, pathTakenTo, type CaseMap, type MapLink, type MapStop } from './CaseMap';
export { MAX_EMOTION, metersAfter, moodOf, OPENING_METERS, shownCost, shownDay } from './Meters';
export { repairRun, startRun, takeStep } from './Play';
export {
  finishedRuns,
  isFound,
  isUnderWay,
  latestUnderWay,
  recordRun,
  standingOf,
  tallyEndings,
  type FinishedRun,
  type Standing,
} from './Progress';
export { buildStory, endingOf, nodeOf, precedentsOf } from './Story';
export { followPath, partingOf, type Trail, type TrailStep } from './Trail';
export {
  decisivePoints,
  rankAfter,
  soundMoves,
  turningPoints,
  type TurningPoint,
} from './TurningPoints';
