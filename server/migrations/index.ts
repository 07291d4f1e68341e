/** Every migration, run in the order of these names. A released one is never edited or renamed. */

import type { Migration } from 'kysely';

import { reportsAndUsage } from './ReportsAndUsage';

export const MIGRATIONS: Record<string, Migration> = {
  '001_reports_and_usage': reportsAndUsage,
};
