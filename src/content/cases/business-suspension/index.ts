export { default as endings } from './endings.json';
export { default as nodes } from './nodes.json';
export { default as precedents } from './precedents.json';
export { default as trial } from './trial.json';
