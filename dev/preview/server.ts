import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import type { MessageCatchers } from '@samobranka/test/stand-ins/message-catchers';
import type { PaymentMode } from '@samobranka/test/stand-ins/payment-service/behaviour';
import type { PaymentStandIn } from '@samobranka/test/stand-ins/payment-service/index';
import { fastify } from 'fastify';
import getPort from 'get-port';
import { testLogins } from '../logins';

interface PreviewParts {
  /** Null when the app runs on a real phone. */
  appUrl: string | null;
  catchers: MessageCatchers;
  paymentService: PaymentStandIn;
}

const outcomes: Record<PaymentMode, string> = {
  ask: 'Shows its card page',
  capture: 'Captures at once',
  decline: 'Declines',
  timeout: 'Charges, but times out',
  unreachable: 'Cannot be reached',
};

/** The page with two phones, the test logins and the messages caught. */
export async function startPreview({
  appUrl,
  catchers,
  paymentService,
}: PreviewParts): Promise<{ url: string; stop(): Promise<void> }> {
  const app = fastify({ forceCloseConnections: true });
  const folders = [
    new URL('page', import.meta.url),
    new URL('.', import.meta.resolve('@expo-google-fonts/onest')),
  ];
  await app.register(staticFiles, { root: folders.map((folder) => fileURLToPath(folder)) });

  app.get('/state', () => ({
    appUrl,
    logins: testLogins,
    messages: catchers.messages,
    outcomes,
    outcome: paymentService.mode(),
  }));
  for (const mode of Object.keys(outcomes) as PaymentMode[]) {
    app.put(`/outcome/${mode}`, () => paymentService.setMode(mode));
  }

  const host = '127.0.0.1';
  const port = await getPort({ host, port: 4000 });
  await app.listen({ host, port });
  // The same site as the app, or the browser would keep its frames from their storage.
  return { url: `http://localhost:${port}`, stop: () => app.close() };
}
