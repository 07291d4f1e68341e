/** Ways for a test to look at a running server from outside. */

import { setTimeout as sleep } from 'node:timers/promises';

import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { Client, type QueryResultRow } from 'pg';

/** Resolves whatever the status. */
export function post(
  url: string,
  body: unknown,
  config: AxiosRequestConfig = {}
): Promise<AxiosResponse> {
  return axios.post(url, body, { validateStatus: null, proxy: false, ...config });
}

export async function queryRows(databaseUrl: string, statement: string): Promise<QueryResultRow[]> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Repeats an assertion until it holds, and fails with its last error after ten seconds. */
export async function eventually(assertion: () => unknown): Promise<void> {
  const deadline = Date.now() + 10_000;
  for (;;) {
    try {
      return void (await assertion());
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(20);
    }
  }
}
