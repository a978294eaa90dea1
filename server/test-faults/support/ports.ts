import { once } from 'node:events';
import { createServer } from 'node:net';

/** A free loopback port, for a process that must keep its address across a restart. */
export async function allocatePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}
