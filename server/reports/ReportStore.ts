/** Reported AI answers in PostgreSQL. */

import { randomUUID } from 'node:crypto';

import { type Selectable, sql } from 'kysely';

import type { ReportRequest } from '@core/models/Court';
import type { Database, ReportsTable } from '@server/Database';

export type StoredReport = Selectable<ReportsTable>;

/** A report whose id is already stored changes nothing, so a resend is harmless. */
export async function storeReport(db: Database, report: ReportRequest): Promise<void> {
  const { id = randomUUID(), sessionId, turnIndex, reason, note, setupId, answer } = report;
  // Plain SQL, since this is the busiest route and the query builder is slow beside one insert.
  await sql`
    insert into reports (id, session_id, turn_index, reason, note, setup_id, answer)
    values (${id}, ${sessionId}, ${turnIndex}, ${reason}, ${note}, ${setupId}, ${answer})
    on conflict (id) do nothing`.execute(db);
}

/** Newest first. */
export function listReports(
  db: Database,
  { includeResolved, limit }: { includeResolved: boolean; limit: number }
): Promise<StoredReport[]> {
  return db
    .selectFrom('reports')
    .selectAll()
    .$if(!includeResolved, (query) => query.where('resolved_at', 'is', null))
    .orderBy('number', 'desc')
    .limit(limit)
    .execute();
}

export function findReport(db: Database, number: number): Promise<StoredReport | undefined> {
  return db
    .selectFrom('reports')
    .selectAll()
    .where('number', '=', String(number))
    .executeTakeFirst();
}

/** False if there is no such report. One that was already resolved keeps its date. */
export async function resolveReport(db: Database, number: number): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('reports')
    .set({ resolved_at: sql`coalesce(resolved_at, now())` })
    .where('number', '=', String(number))
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows) > 0;
}
