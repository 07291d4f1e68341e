/** The strings of the first screens. */

export { caseFile } from './CaseFile';
export { cases } from './Cases';
export { common } from './Common';
export { home } from './Home';
