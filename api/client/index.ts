export { createJudgeClient } from './JudgeClient';
export { createReportClient } from './ReportClient';
