export { buildHearing, buildReport, buildTurns, FIXTURE_CASES, fixtureCaseFile } from './Fixtures';
export { MODEL_STATEMENT, MODEL_VERDICT, startLoopbackModel } from './LoopbackModel';
export { eventually, post, queryRows } from './Probes';
export { type Program, startProgram, startScript } from './Programs';
export { MODEL_KEY, serverEnvironment, startTestServer, type TestServer } from './TestServer';
export { createThrowAwayDatabase } from './ThrowAwayDatabase';
