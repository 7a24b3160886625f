import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/**
 * The server must know its own address before it listens, to write it into links. The port stays
 * bound until `releasePort`, so that a parallel test cannot take it meanwhile.
 */
export async function reservePort() {
  const placeholder = createServer().listen(0, '127.0.0.1');
  await once(placeholder, 'listening');
  const { port } = placeholder.unref().address() as AddressInfo;
  return { port, releasePort: () => once(placeholder.close(), 'close') };
}

export async function freePort(): Promise<number> {
  const { port, releasePort } = await reservePort();
  await releasePort();
  return port;
}
