/** The route that takes a report about an AI answer. */

import type { FastifyInstance } from 'fastify';

import { reportRequestSchema, ROUTES } from '@api/contract';
import type { ReportRequest } from '@core/models/Court';
import type { Database } from '@server/Database';
import { storeReport } from '@server/reports';

export async function reportRoutes(
  app: FastifyInstance,
  { db, reportsPerHour }: { db: Database; reportsPerHour: number }
): Promise<void> {
  app.post<{ Body: ReportRequest }>(
    ROUTES.reports,
    { schema: { body: reportRequestSchema }, config: { rateLimit: { max: reportsPerHour } } },
    async (request) => {
      await storeReport(db, request.body);
      return { status: 'stored' };
    }
  );
}
