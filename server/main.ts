/** `npm run server`: the judge and the report store, set up from the environment. */

import { createChatModel } from '@server/judge';

import { runCommand } from './Failures';
import { startServer } from './Server';
import { readModelSettings, readServerSettings } from './Settings';

/** One Ctrl-C can arrive twice: from the terminal, and passed on by npm. */
const ECHO_MS = 1000;

function onStopSignal(listener: () => void): void {
  process.on('SIGINT', listener).on('SIGTERM', listener);
}

/** Resolves at the first signal. A later one ends the process without waiting for anything. */
async function toldToStop(): Promise<void> {
  await new Promise<void>(onStopSignal);
  setTimeout(() => onStopSignal(() => process.exit(1)), ECHO_MS).unref();
}

runCommand(async () => {
  const settings = readServerSettings(process.env);
  const model = createChatModel(readModelSettings(process.env));
  const stopped = toldToStop();
  const server = await startServer({ settings, model });
  await stopped;
  await server.close();
});
