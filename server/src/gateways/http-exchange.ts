import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';

export type Exchange =
  { status: number; body: string } | { status: null; connected: boolean; cause: string };

/** One HTTP request. Unlike `fetch`, a failure tells whether anything can have been sent. */
export function exchange(url: URL, options: http.RequestOptions, body?: string): Promise<Exchange> {
  const isSecure = url.protocol === 'https:';
  return new Promise((resolve) => {
    let connected = false;
    const fail = (error: NodeJS.ErrnoException): void => {
      resolve({ status: null, connected, cause: error.code ?? error.name });
    };
    const request = (isSecure ? https : http).request(url, options, (response) => {
      text(response).then((body) => resolve({ status: response.statusCode ?? 0, body }), fail);
    });
    request.on('socket', (socket) => {
      if (!socket.connecting) connected = true;
      else socket.once(isSecure ? 'secureConnect' : 'connect', () => (connected = true));
    });
    request.on('error', fail).end(body);
  });
}
