/** `npm run reports`: the operator's view of reported answers and of the judge's use. */

import { openDatabase } from '@server/Database';
import { runCommand } from '@server/Failures';
import { readDatabaseUrl } from '@server/Settings';

import { parseAction } from './ReportActions';

runCommand(async () => {
  const action = parseAction(process.argv.slice(2));
  const db = await openDatabase(readDatabaseUrl(process.env));
  try {
    console.log(await action(db));
  } finally {
    await db.destroy();
  }
});
