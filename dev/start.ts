import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { paymentRoutes } from '@samobranka/core/contract/payments';
import { SECOND } from '@samobranka/core/rules/time';
import { systemClock } from '@samobranka/server/context';
import { createContext } from '@samobranka/server/create-context';
import { migrate } from '@samobranka/server/db/migrate';
import { readSettings } from '@samobranka/server/settings';
import { startServer } from '@samobranka/server/start';
import { startMessageCatchers } from '@samobranka/test/stand-ins/message-catchers';
import { startPaymentStandIn } from '@samobranka/test/stand-ins/payment-service/index';
import closeWithGrace from 'close-with-grace';
import getPort from 'get-port';
import { ensureDevDatabase } from './database';
import { seedOnce } from './demo/seed';
import { testLogins } from './logins';
import { startMetro } from './metro';
import { startPreview } from './preview/server';

const LOOPBACK = '127.0.0.1';

function localNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((one) => one?.family === 'IPv4' && !one.internal)?.address ?? LOOPBACK;
}

const target = process.argv[2] === 'phone' ? 'phone' : 'browser';
const host = target === 'phone' ? (process.env.DEV_HOST ?? localNetworkAddress()) : LOOPBACK;

const databaseUrl = await ensureDevDatabase();
await migrate(databaseUrl);

const apiPort = await getPort({ host, port: Number(process.env.PORT ?? 3000) });
const metroPort = await getPort({ host, port: 8081 });
const apiUrl = `http://${host}:${apiPort}`;
const appUrl = `http://localhost:${metroPort}`;

const catchers = await startMessageCatchers(({ channel, to, text }) => {
  console.log(`\n[${channel} to ${to}] ${text}`);
});
const cardPagePort = await getPort({ host, port: 4001 });
const paymentService = await startPaymentStandIn({
  clock: systemClock,
  host: host === LOOPBACK ? host : '0.0.0.0',
  port: cardPagePort,
  publicUrl: `http://${host}:${cardPagePort}`,
  timeoutMs: 11 * SECOND,
  file: fileURLToPath(new URL('.payments.json', import.meta.url)),
});

const settings = readSettings({
  LOG_LEVEL: 'warn',
  PAYMENT_SAVED_CARDS: 'true',
  PAYMENT_SBP: 'true',
  SMS_DAILY_NOTICES: '1000',
  DATABASE_URL: databaseUrl,
  PUBLIC_URL: `http://${LOOPBACK}`,
  APP_SECRET: 'this secret protects nothing but demo data',
  HOST: host,
  PORT: String(apiPort),
  CORS_ORIGINS: `${appUrl} http://${LOOPBACK}:${metroPort}`,
  ...catchers.settings,
  ...paymentService.settings,
});
// Set past the check for https, which an address on the local network cannot pass.
const context = createContext({ ...settings, PUBLIC_URL: apiUrl }, systemClock);
await seedOnce(context, paymentService);
const server = await startServer(context);
paymentService.notifyAt(apiUrl + paymentRoutes.notification.path);

const preview = await startPreview({
  appUrl: target === 'browser' ? appUrl : null,
  catchers,
  paymentService,
});
const metro = startMetro({ target, host, port: metroPort, apiUrl });

const { close } = closeWithGrace({ delay: 5 * SECOND }, async ({ err }) => {
  if (err) console.error(err);
  await Promise.all([metro.stop(), preview.stop(), server.stop()]);
  await Promise.all([catchers.stop(), paymentService.stop()]);
});
metro.onExit(close);

console.log(`
Samobranka is running. Ctrl-C stops all of it.

  Open      ${preview.url}
  App       ${target === 'browser' ? appUrl : `http://${host}:${metroPort} (enter it in the development build)`}
  API       ${apiUrl}
  For ops   export DATABASE_URL=${process.env.DATABASE_URL ? '"$DATABASE_URL"' : databaseUrl}

Test logins. Their codes appear here and on the page above.
${testLogins.map(({ phone, name, role }) => `  ${phone}  ${name}, ${role}`).join('\n')}
`);
