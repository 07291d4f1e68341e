/** `npm run server`: the judge and the report store, set up from the environment. */

import { createChatModel } from '@server/judge';

import { runCommand } from './Failures';
import { startServer } from './Server';
import { readModelSettings, readServerSettings } from './Settings';

runCommand(async () => {
  const settings = readServerSettings(process.env);
  const model = createChatModel(readModelSettings(process.env));
  const stopped = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const server = await startServer({ settings, model });
  await stopped;
  await server.close();
});
