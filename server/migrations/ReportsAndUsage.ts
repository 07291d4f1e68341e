/** The first tables: reported answers, and each day's judge calls. */

import { type Kysely, type Migration, sql } from 'kysely';

export const reportsAndUsage: Migration = {
  async up(db: Kysely<unknown>): Promise<void> {
    await db.schema
      .createTable('reports')
      .addColumn('number', 'bigint', (column) => column.generatedAlwaysAsIdentity().primaryKey())
      .addColumn('id', 'text', (column) => column.notNull().unique())
      .addColumn('session_id', 'text', (column) => column.notNull())
      .addColumn('turn_index', 'smallint', (column) => column.notNull())
      .addColumn('reason', 'text', (column) => column.notNull())
      .addColumn('note', 'text', (column) => column.notNull())
      .addColumn('setup_id', 'text')
      .addColumn('answer', 'text')
      .addColumn('received_at', 'timestamptz', (column) => column.notNull().defaultTo(sql`now()`))
      .addColumn('resolved_at', 'timestamptz')
      .execute();

    await db.schema
      .createTable('judge_usage')
      .addColumn('day', 'date', (column) => column.primaryKey())
      .addColumn('calls', 'integer', (column) => column.notNull())
      .addColumn('failures', 'integer', (column) => column.notNull().defaultTo(0))
      .addColumn('malformed', 'integer', (column) => column.notNull().defaultTo(0))
      .execute();
  },
};
