/** The strings that load with the later screens. */

export { court } from './Court';
export { deadlines } from './Deadlines';
export { settings } from './Settings';
