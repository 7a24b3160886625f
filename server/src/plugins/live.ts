import websocket, { type WebSocket } from '@fastify/websocket';
import { LIVE_PATH, LIVE_TOKEN_REFUSED, liveGreeting } from '@samobranka/core/contract/live';
import { SECOND } from '@samobranka/core/rules/time';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { Hub, send, TRY_AGAIN_LATER } from '../live/hub';
import { listenForSignals } from '../live/listen';
import { findCaller } from '../modules/accounts/sessions';

const GREETING_WAIT = 5 * SECOND;
const HEARTBEAT = 30 * SECOND;
const MAX_MESSAGE_BYTES = 1024;

function awaitGreeting(socket: WebSocket, hub: Hub): void {
  const deadline = setTimeout(() => socket.close(TRY_AGAIN_LATER), GREETING_WAIT).unref();
  socket.once('message', (message: Buffer) => {
    clearTimeout(deadline);
    try {
      hub.subscribe(socket, liveGreeting.parse(JSON.parse(message.toString())).token);
      socket.on('message', () => send(socket, { type: 'alive' }));
    } catch {
      socket.close(LIVE_TOKEN_REFUSED);
    }
  });
}

/** Phones vanish without closing; a socket that misses a ping is dropped. */
function startHeartbeat(sockets: Set<WebSocket>): NodeJS.Timeout {
  const silent = new WeakSet<WebSocket>();
  return setInterval(() => {
    for (const socket of sockets) {
      if (silent.has(socket)) socket.terminate();
      silent.add(socket);
      socket.once('pong', () => silent.delete(socket)).ping();
    }
  }, HEARTBEAT);
}

export async function serveLiveUpdates(app: FastifyInstance, context: Context): Promise<void> {
  await app.register(websocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });
  const sockets = app.websocketServer.clients;
  const hub = new Hub((token) => findCaller(context, token));
  app.get(LIVE_PATH, { websocket: true }, (socket) => awaitGreeting(socket, hub));

  const heartbeat = startHeartbeat(sockets);
  const stopListening = await listenForSignals(context.settings.DATABASE_URL, {
    onSignal: (signal) => hub.deliver(signal),
    // Apps refetch when they reconnect, which makes up for lost signals.
    onConnected: () => sockets.forEach((socket) => socket.close(TRY_AGAIN_LATER)),
    onError: (err) => context.log.warn({ err }, 'Lost the connection that listens for changes'),
  });
  app.addHook('onClose', async () => {
    clearInterval(heartbeat);
    await stopListening();
  });
}
