import { once } from 'node:events';
import { createServer } from 'node:net';

import { createDatabaseIfMissing } from '@dev/Database';
import { queryRows } from '@test/server/Probes';
import { createThrowAwayDatabase } from '@test/server/ThrowAwayDatabase';

it('leaves a database that exists as it is', async () => {
  const { url, drop } = await createThrowAwayDatabase();
  try {
    await queryRows(url, `create table kept as select '갈림길' as word`);
    await createDatabaseIfMissing(url);
    expect(await queryRows(url, 'select length(word) from kept')).toEqual([{ length: 3 }]);
  } finally {
    await drop();
  }
});

it('names the setting, and not the password, in one line when PostgreSQL does not answer', async () => {
  const hangsUp = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(hangsUp, 'listening');
  try {
    const url = `postgres://me:hush@127.0.0.1:${hangsUp.address().port}/casefork`;
    await expect(createDatabaseIfMissing(url)).rejects.toThrow(/^(?!.*hush).*DATABASE_URL.*$/);
  } finally {
    hangsUp.close();
  }
});
