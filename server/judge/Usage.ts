/** Each Seoul day's judge calls: the budget that all instances share, and what went wrong. */

import { sql } from 'kysely';

import type { Database } from '@server/Database';

export interface DailyUsage {
  day: string;
  calls: number;
  failures: number;
  malformed: number;
}

const TODAY = sql<string>`(now() at time zone 'Asia/Seoul')::date`;

// pg would turn a bare date into a Date at midnight in the process's own time zone.
const DAY_AS_TEXT = sql<string>`to_char(day, 'YYYY-MM-DD')`.as('day');

// Every call queues for today's row, and a normal commit would keep it locked until the disk had
// flushed. The price is that a crash of PostgreSQL itself can forget the last 0.6 seconds' calls.
const WITHOUT_WAITING_FOR_DISK = sql`set_config('synchronous_commit', 'off', true)`.as('commit');

/** Takes one call from today's budget, and gives the day it was charged to, or null if none is left. */
type ReserveCall = () => Promise<string | null>;

/** Checking and counting are one statement, so that instances cannot race past the limit. */
export function prepareReservation(db: Database, budget: number): ReserveCall {
  const query = db
    .insertInto('judge_usage')
    .values({ day: TODAY, calls: 1 })
    .onConflict((conflict) =>
      conflict
        .column('day')
        .doUpdateSet((eb) => ({ calls: eb('judge_usage.calls', '+', 1) }))
        .where('judge_usage.calls', '<', budget)
    )
    .returning([DAY_AS_TEXT, WITHOUT_WAITING_FOR_DISK])
    .compile();
  return async () => (await db.executeQuery(query)).rows[0]?.day ?? null;
}

export async function countMishap(
  db: Database,
  day: string,
  column: 'failures' | 'malformed'
): Promise<void> {
  await db
    .updateTable('judge_usage')
    .set(column, (eb) => eb(column, '+', 1))
    .where('day', '=', day)
    .execute();
}

/** The latest days on which the judge was called, newest first. */
export function listUsage(db: Database, limit: number): Promise<DailyUsage[]> {
  return db
    .selectFrom('judge_usage')
    .select([DAY_AS_TEXT, 'calls', 'failures', 'malformed'])
    .orderBy('day', 'desc')
    .limit(limit)
    .execute();
}
