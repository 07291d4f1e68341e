export { deleteMatter, saveMatter, useSchedules } from './Matters';
export { useToday } from './Today';
