/**
 * Everything that Home and the case list do not need, each route's wrapper under the route's name.
 * It is one chunk because Metro loads whatever two chunks share before the first screen.
 */

import '@i18n/LaterStrings';

export { EdgeSwipe } from './EdgeSwipe';
export {
  CaseFileWrapper as CaseFile,
  CasePlayWrapper as CasePlay,
  EndingWrapper as Ending,
} from './wrappers/CaseWrappers';
export * from './wrappers/court';
export * from './wrappers/deadlines';
export { SettingsWrapper as Settings } from './wrappers/SettingsWrapper';
