/** The tables, and the connection pool that reaches them. */

import { type Generated, Kysely, Migrator, PostgresDialect } from 'kysely';
import { Pool } from 'pg';

import type { ReportReason } from '@core/models/Court';
import { MIGRATIONS } from '@server/migrations';

import { failureKind, OperatorError } from './Failures';

export interface ReportsTable {
  /** What the operator calls a report by. */
  number: Generated<string>;
  id: string;
  session_id: string;
  turn_index: number;
  reason: ReportReason;
  note: string;
  setup_id: string | null;
  answer: string | null;
  received_at: Generated<Date>;
  resolved_at: Date | null;
}

interface JudgeUsageTable {
  day: string;
  calls: number;
  failures: Generated<number>;
  malformed: Generated<number>;
}

export type Database = Kysely<{ reports: ReportsTable; judge_usage: JudgeUsageTable }>;

const CONNECT_TIMEOUT_MS = 3000;
const QUERY_TIMEOUT_MS = 10_000;

/** Connects, and brings the tables up to date. Instances that start together take turns. */
export async function openDatabase(url: string): Promise<Database> {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  // A dropped connection, idle or in use, emits an error that would end the process. The pool
  // replaces the connection, and any query on it rejects, so there is nothing more to do.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  const db: Database = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return db;
  await db.destroy();
  throw new OperatorError(
    `Cannot reach or migrate the database at DATABASE_URL (${failureKind(error)}).`
  );
}
