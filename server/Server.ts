/** Puts the server together, and starts and stops it. */

import type { AddressInfo } from 'node:net';

import accepts from '@fastify/accepts';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { fastify, type FastifyInstance, LogController } from 'fastify';

import { JUDGE_TIMEOUT_MS } from '@core/court/Limits';
import { BUNDLED_CASES, type ChatModel, readCaseFiles } from '@server/judge';
import {
  BODY_LIMIT_BYTES,
  handleRefusals,
  healthRoutes,
  hearingRoutes,
  refuse,
  reportRoutes,
} from '@server/routes';

import { drainOnClose, dropForwardedPorts } from './Connections';
import { type Database, openDatabase } from './Database';
import { failureKind, OperatorError, Refusal } from './Failures';
import type { ServerSettings } from './Settings';

export interface ServerOptions {
  settings: ServerSettings;
  model: ChatModel;
  casesFolder?: string;
  judgeDeadlineMs?: number;
  /** Takes the log's JSON lines in place of standard output. */
  logStream?: { write(line: string): void };
}

export interface RunningServer {
  port: number;
  /** Stops listening, lets the requests under way finish, and lets go of the database. */
  close(): Promise<void>;
}

const DELIVERY_MS = 3000;

/** Early enough for the refusal to reach an app that is still waiting. */
export const JUDGE_DEADLINE_MS = JUDGE_TIMEOUT_MS - DELIVERY_MS;

async function buildApp(db: Database, options: ServerOptions): Promise<FastifyInstance> {
  const { settings, model, casesFolder = BUNDLED_CASES } = options;
  const deadlineMs = options.judgeDeadlineMs ?? JUDGE_DEADLINE_MS;
  const app = fastify({
    logger: { stream: options.logStream },
    // Request lines would record who called, and when.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: JUDGE_TIMEOUT_MS,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: refuse,
  });
  handleRefusals(app);
  app.removeContentTypeParser('text/plain');
  drainOnClose(app, deadlineMs + DELIVERY_MS);
  app.addHook('onRequest', dropForwardedPorts);

  await app.register(accepts);
  await app.register(cors, {
    origin: settings.webOrigins,
    exposedHeaders: 'Retry-After',
    maxAge: 7200,
  });
  await app.register(rateLimit, {
    global: false,
    timeWindow: '1 hour',
    errorResponseBuilder: (_request, { after }) =>
      new Refusal(429, 'rate_limited', `Too many requests from this address. Retry in ${after}.`),
  });

  await app.register(healthRoutes, { db });
  await app.register(reportRoutes, { db, reportsPerHour: settings.reportsPerHour });
  await app.register(hearingRoutes, {
    db,
    model,
    caseFiles: readCaseFiles(casesFolder),
    dailyCallBudget: settings.dailyCallBudget,
    callsPerHour: settings.judgeCallsPerHour,
    deadlineMs,
  });
  return app;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { databaseUrl, host, port } = options.settings;
  const db = await openDatabase(databaseUrl);
  try {
    const app = await buildApp(db, options);
    await app.listen({ host, port }).catch((error: unknown) => {
      throw new OperatorError(
        `Cannot listen on ${host}:${port} (${failureKind(error)}): check HOST and PORT.`
      );
    });
    return {
      port: (app.server.address() as AddressInfo).port,
      async close(): Promise<void> {
        await app.close();
        await db.destroy();
      },
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
