/** The PostgreSQL server that dev and the tests use. */

import { Client, escapeIdentifier } from 'pg';

import { failureKind, OperatorError } from '@server/Failures';
import { readDatabaseUrl } from '@server/Settings';

/** The login that `role.sql` makes. */
const LOCAL_DATABASE_URL = 'postgres://casefork:casefork@127.0.0.1:5432/casefork';

const NO_SUCH_DATABASE = '3D000';
const CONNECT_TIMEOUT_MS = 3000;

export function devDatabaseUrl(): string {
  return readDatabaseUrl({ DATABASE_URL: process.env.DATABASE_URL || LOCAL_DATABASE_URL });
}

/** The same server and login, but another database. */
export function withDatabaseName(url: string, name: string): string {
  const address = new URL(url);
  address.pathname = `/${name}`;
  return address.href;
}

async function execute(url: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  try {
    await client.connect();
    await client.query(statement);
  } catch (cause) {
    throw new OperatorError(
      `Cannot use PostgreSQL (${failureKind(cause)}): start it, and set DATABASE_URL to a role that may create databases.`,
      { cause }
    );
  } finally {
    await client.end();
  }
}

/** Runs a statement about the database at `url`, whose quoted name it is given, from outside it. */
export function administer(url: string, statement: (name: string) => string): Promise<void> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  return execute(withDatabaseName(url, 'postgres'), statement(escapeIdentifier(name)));
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await execute(url, 'select 1');
  } catch (error) {
    if (failureKind(error) !== NO_SUCH_DATABASE) throw error;
    await administer(url, (name) => `create database ${name} template template0 encoding 'UTF8'`);
  }
}
