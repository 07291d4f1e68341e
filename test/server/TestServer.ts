/** The real server on a free loopback port, with a loopback model and a database of its own. */

import { createChatModel } from '@server/judge';
import { type ServerOptions, startServer } from '@server/Server';
import { readModelSettings, readServerSettings } from '@server/Settings';

import { type LoopbackModel, startLoopbackModel } from './LoopbackModel';
import { startProgram } from './Programs';
import { createThrowAwayDatabase } from './ThrowAwayDatabase';

export interface TestServerOptions extends Pick<ServerOptions, 'casesFolder' | 'judgeDeadlineMs'> {
  /** Settings as the server reads them. A browser test names its page in `WEB_ORIGINS`. */
  env?: Record<string, string>;
}

export interface TestServer {
  url: string;
  port: number;
  databaseUrl: string;
  model: LoopbackModel;
  /** The server's log, line by line. */
  log: string[];
  /** Runs `npm run reports` on this server's database, and resolves with what it printed. */
  runReports(...args: string[]): Promise<string>;
  close(): Promise<void>;
}

export const MODEL_KEY = 'loopback-model-key';

export function serverEnvironment(databaseUrl: string, modelUrl: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    JUDGE_MODEL_URL: modelUrl,
    JUDGE_MODEL_NAME: 'loopback',
    JUDGE_MODEL_KEY: MODEL_KEY,
  };
}

/** Serves the app's own cases unless given another folder. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const database = await createThrowAwayDatabase();
  const model = await startLoopbackModel();
  const cleanUp = (): Promise<unknown> => Promise.all([model.close(), database.drop()]);
  const env = { ...serverEnvironment(database.url, model.url), ...options.env };
  const log: string[] = [];

  try {
    const settings = readServerSettings(env);
    const server = await startServer({
      ...options,
      settings,
      model: createChatModel(readModelSettings(env)),
      logStream: { write: (line) => log.push(line) },
    });
    return {
      url: `http://127.0.0.1:${server.port}`,
      port: server.port,
      databaseUrl: settings.databaseUrl,
      model,
      log,
      async runReports(...args) {
        const result = await startProgram('server/commands/reports.ts', env, args).finished;
        if (result.exitCode !== 0) throw new Error(result.stderr);
        return result.stdout;
      },
      async close() {
        await server.close();
        await cleanUp();
      },
    };
  } catch (error) {
    await cleanUp();
    throw error;
  }
}
