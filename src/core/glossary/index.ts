export { createTermFinder, type Passage, type TermFinder } from './TermFinder';
