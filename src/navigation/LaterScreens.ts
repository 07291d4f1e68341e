/** Everything that Home and the case list do not need, each wrapper under its route's name. */

export { EdgeSwipe } from './EdgeSwipe';
export {
  CaseFileWrapper as CaseFile,
  CasePlayWrapper as CasePlay,
  EndingWrapper as Ending,
} from './wrappers/CaseWrappers';
export * from './wrappers/court';
export * from './wrappers/deadlines';
export { SettingsWrapper as Settings } from './wrappers/SettingsWrapper';
