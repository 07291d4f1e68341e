export { healthRoutes } from './HealthRoutes';
export { hearingRoutes } from './HearingRoutes';
export { BODY_LIMIT_BYTES, handleRefusals, refuse } from './Refusals';
export { reportRoutes } from './ReportRoutes';
