/** The health check. It asks the database and not the model, whose every answer costs money. */

import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import { ROUTES } from '@api/contract';
import type { Database } from '@server/Database';

export async function healthRoutes(app: FastifyInstance, { db }: { db: Database }): Promise<void> {
  app.get(ROUTES.health, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  });
}
