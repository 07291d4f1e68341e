/** What Fastify leaves undone about callers' connections. */

import type { Socket } from 'node:net';

import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Node's `close` ends only connections that are between requests, and stops timing the others. */
export function drainOnClose(app: FastifyInstance, graceMs: number): void {
  const { server } = app;
  const unused = new Set<Socket>();
  server.on('connection', (socket) => {
    unused.add(socket);
    socket.once('close', () => unused.delete(socket));
  });
  server.on('request', ({ socket }) => unused.delete(socket));

  app.addHook('preClose', async () => {
    for (const socket of unused) socket.destroy();
    // A connection that is busy when closing starts would otherwise idle on for over a minute.
    server.keepAliveTimeout = 1;
    const cutOff = setTimeout(() => server.closeAllConnections(), graceMs);
    server.once('close', () => clearTimeout(cutOff));
  });
}

/** Some proxies write `192.0.2.1:5001` or `[2001:db8::1]:5001`, which Fastify takes for the address. */
export async function dropForwardedPorts({ raw: { headers } }: FastifyRequest): Promise<void> {
  headers['x-forwarded-for'] &&= String(headers['x-forwarded-for']).replace(
    /\[|\](?::\d+)?|(\.\d+):\d+/g,
    '$1'
  );
}
