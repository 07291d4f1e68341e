/** `npm run dev`: the app's dev entry and the server, started and stopped together. */

import { spawn } from 'node:child_process';
import { once } from 'node:events';

import getPort, { portNumbers } from 'get-port';

import { OperatorError, Refusal, runCommand } from '@server/Failures';
import { type ChatModel, createChatModel } from '@server/judge';
import { type RunningServer, startServer } from '@server/Server';
import { readModelSettings, readServerSettings, type ServerSettings } from '@server/Settings';

import { createDatabaseIfMissing, devDatabaseUrl } from './Database';

const APP_PORT = 8081;

const absentModel: ChatModel = () =>
  Promise.reject(new Refusal(503, 'no_model', 'No model is configured: set JUDGE_MODEL_URL.'));

/** Null, after one line that says why, if the server cannot start. The app runs without it. */
async function tryServer(
  settings: ServerSettings,
  model: ChatModel
): Promise<RunningServer | null> {
  try {
    await createDatabaseIfMissing(settings.databaseUrl);
    return await startServer({ settings, model });
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.warn(`${error.message} The app runs without its server, and reports stay queued.`);
    return null;
  }
}

runCommand(async () => {
  const { env } = process;
  const model = env.JUDGE_MODEL_URL ? createChatModel(readModelSettings(env)) : null;
  const settings = readServerSettings({ ...env, DATABASE_URL: devDatabaseUrl() });

  // Expo stops to ask when its port is taken, so it is given a free one.
  const appPort = await getPort({ port: portNumbers(APP_PORT, APP_PORT + 100) });
  const apiPort = await getPort({ port: settings.port });
  const webOrigins = [
    new RegExp(`^http://(localhost|[\\d.]+):${appPort}$`),
    ...settings.webOrigins,
  ];
  const server = await tryServer({ ...settings, port: apiPort, webOrigins }, model ?? absentModel);

  console.log(`App:    http://localhost:${appPort}`);
  if (server) console.log(`Server: http://localhost:${apiPort}`);
  console.log(`Judge:  ${model ? env.JUDGE_MODEL_NAME : 'scripted, until JUDGE_MODEL_URL is set'}`);

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--web', '--port', String(appPort)],
    {
      // Expo reads the favicon's path from the working folder.
      cwd: __dirname,
      stdio: 'inherit',
      env: {
        BROWSER: 'none',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        // Everything compiles before Home, not behind the first tap on a case.
        EXPO_NO_METRO_LAZY: '1',
        // Skips downloading the desktop debugger.
        EXPO_UNSTABLE_HEADLESS: '1',
        ...env,
        EXPO_PUBLIC_DEV_API_PORT: String(apiPort),
        EXPO_PUBLIC_DEV_JUDGE: model ? 'model' : 'scripted',
      },
    }
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

  const [exitCode] = await once(expo, 'exit');
  await server?.close();
  process.exitCode = exitCode ?? 0;
});
