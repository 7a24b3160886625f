import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { setImmediate as nextTurn } from 'node:timers/promises';
import formbody from '@fastify/formbody';
import type { Clock } from '@samobranka/server/context';
import { fastify, type FastifyInstance } from 'fastify';
import { serveApi } from './api';
import { goodBehaviour, type Behaviour, type Notification, type PaymentMode } from './behaviour';
import { serveCardPage } from './card-page';
import { Ledger, type LedgerPayment } from './ledger';
import { present } from './present';
import type { Service } from './service';

/** Controls name a payment by the server's id for it. */
export interface PaymentStandIn {
  url: string;
  settings: Record<'PAYMENT_SERVICE_URL' | 'PAYMENT_SHOP_ID' | 'PAYMENT_SECRET', string>;
  ledger: Ledger;
  mode(): PaymentMode;
  setMode(mode: PaymentMode): Promise<void>;
  /** Replaces the last call's changes. With none, the service behaves well again. */
  behave(changes?: Partial<Behaviour>): void;
  /** What the guest does on the card page. */
  approve(paymentId: string): void;
  decline(paymentId: string, reason?: string): void;
  /** Until it has an address for them, the service sends no notifications. */
  notifyAt(address: string | null): void;
  stop(): Promise<void>;
}

interface Options {
  clock: Clock;
  /** `0.0.0.0` lets a phone reach the card page. The server always calls on loopback. */
  host?: string;
  port?: number;
  /** Where a browser finds the card page. */
  publicUrl?: string;
  /** How long a call that is told to time out hangs. Tests do not wait. */
  timeoutMs?: number;
  /** Where to keep the ledger, so that saved cards and refunds work after a restart. */
  file?: string;
}

function keepInFile(app: FastifyInstance, ledger: Ledger, file: string): void {
  const kept: LedgerPayment[] = existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : [];
  for (const payment of kept) ledger.enter(payment);
  app.addHook('onResponse', async () => writeFileSync(file, JSON.stringify(ledger.payments())));
}

export async function startPaymentStandIn(options: Options): Promise<PaymentStandIn> {
  const { clock, host = '127.0.0.1', timeoutMs = 0 } = options;
  let notificationAddress: string | null = null;

  async function send(notification: Notification): Promise<void> {
    if (!notificationAddress) return;
    await fetch(notificationAddress, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(notification),
    })
      .then((response) => response.text())
      // The protocol allows a notification never to come.
      .catch(() => undefined);
  }

  const ledger = new Ledger(clock, (entry) => {
    const event = `${'paymentId' in entry ? 'refund' : 'payment'}.${entry.status}`;
    const object = present(entry, service.publicUrl);
    service.behaviour.deliver({ type: 'notification', event, object }, send);
  });
  const service: Service = {
    clock,
    ledger,
    shopId: 'stand-in',
    secret: randomBytes(16).toString('hex'),
    publicUrl: '',
    mode: 'ask',
    behaviour: goodBehaviour,
    timingOut: new Set(),
    timeoutMs,
  };

  const app = fastify({ forceCloseConnections: true });
  if (options.file) keepInFile(app, ledger, options.file);
  await app.register(async (api) => serveApi(api, service));
  await app.register(async (page) => serveCardPage(page.register(formbody), service));
  await app.listen({ host, port: options.port });
  const { server } = app;
  const { port } = server.address() as AddressInfo;
  const url = `http://127.0.0.1:${port}`;
  service.publicUrl = options.publicUrl ?? url;

  async function refuseConnections(): Promise<void> {
    server.close().closeAllConnections();
    await once(server, 'close');
    // A client in this process needs a whole turn to see that its idle connections are gone.
    await nextTurn();
    await nextTurn();
  }

  return {
    url,
    settings: {
      PAYMENT_SERVICE_URL: url,
      PAYMENT_SHOP_ID: service.shopId,
      PAYMENT_SECRET: service.secret,
    },
    ledger,
    mode: () => service.mode,
    async setMode(mode) {
      service.mode = mode;
      if (mode === 'unreachable' && server.listening) await refuseConnections();
      if (mode !== 'unreachable' && !server.listening) {
        await once(server.listen(port, host), 'listening');
      }
    },
    behave(changes) {
      service.behaviour = { ...goodBehaviour, ...changes };
    },
    approve(paymentId) {
      for (const payment of ledger.payments(paymentId)) ledger.approve(payment);
    },
    decline(paymentId, reason) {
      for (const payment of ledger.payments(paymentId)) ledger.decline(payment, reason);
    },
    notifyAt(address) {
      notificationAddress = address;
    },
    stop: () => app.close(),
  };
}
