export {
  DeadlineEditorWrapper as DeadlineEditor,
  DeadlineListWrapper as DeadlineList,
  DeadlineResultWrapper as DeadlineResult,
  NearestDeadline,
} from './DeadlineWrappers';
