/** An empty database for one run, on the PostgreSQL server that dev uses. */

import { randomBytes } from 'node:crypto';

import {
  administer,
  createDatabaseIfMissing,
  devDatabaseUrl,
  withDatabaseName,
} from '@dev/Database';

export interface ThrowAwayDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createThrowAwayDatabase(): Promise<ThrowAwayDatabase> {
  const url = withDatabaseName(devDatabaseUrl(), `casefork_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(url);
  return { url, drop: () => administer(url, (name) => `drop database ${name}`) };
}
