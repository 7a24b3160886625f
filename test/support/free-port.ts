import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** The server must know its own address before it listens, to write it into links. */
export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
