/** Runs the project's TypeScript programs as processes of their own. */

import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface Program {
  process: ChildProcess;
  finished: Promise<{ exitCode: number | null; stdout: string; stderr: string }>;
  /** The first loopback address that the program prints. */
  address(): Promise<string>;
}

const ROOT = join(__dirname, '../..');
// As `npm run server` has them, between `exec node` and its file.
const NODE_FLAGS: string[] = JSON.parse(readFileSync(`${ROOT}/package.json`, 'utf8'))
  .scripts.server.split(' ')
  .slice(2, -1);
const ADDRESS = /http:\/\/127\.0\.0\.1:\d+(?=\D)/;

/** The program sees only the variables given, so a developer's own model is never called. */
function start(command: string, args: string[], env: Record<string, string | undefined>): Program {
  const child = spawn(command, args, { cwd: ROOT, env: { NODE_ENV: 'production', ...env } });
  let stdout = '';
  let stderr = '';
  child.stdout.setEncoding('utf8').on('data', (chunk: string) => (stdout += chunk));
  child.stderr.setEncoding('utf8').on('data', (chunk: string) => (stderr += chunk));
  const finished = once(child, 'close').then(([exitCode]) => ({ exitCode, stdout, stderr }));

  async function address(): Promise<string> {
    const found = ADDRESS.exec(stdout)?.[0];
    if (found) return found;
    const next = await Promise.race([once(child.stdout, 'data'), finished]);
    if ('exitCode' in next) throw new Error(`The program ended before it listened: ${stderr}`);
    return address();
  }

  return { process: child, finished, address };
}

export function startProgram(
  path: string,
  env: Record<string, string>,
  args: string[] = []
): Program {
  return start(process.execPath, [...NODE_FLAGS, path, ...args], env);
}

export function startScript(name: string, env: Record<string, string>): Program {
  return start('npm', ['run', '--no-update-notifier', name], { PATH: process.env.PATH, ...env });
}
