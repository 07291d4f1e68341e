export { readStatement, readVerdict } from './Answers';
export { BUNDLED_CASES, type CaseFile, readCaseFiles } from './CaseFiles';
export { type ChatModel, createChatModel, type Prompt } from './ChatModel';
export { buildTurnPrompt, buildVerdictPrompt, type Hearing } from './Prompts';
export { countMishap, prepareReservation } from './Usage';
