import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { fastify, LogController, type FastifyInstance } from 'fastify';
import type { Context } from './context';
import { endpoints } from './endpoints';
import { servePages } from './pages/serve-pages';
import { serveApi } from './plugins/api';
import { answerError } from './plugins/errors';
import { serveLiveUpdates } from './plugins/live';
import { shedLoad } from './plugins/shed-load';
import { notFound } from './refusal';

const MAX_BODY_BYTES = 128 * 1024;

export async function buildApp(context: Context): Promise<FastifyInstance> {
  const { settings, log } = context;
  const app = fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: answerError,
  });

  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => Promise.reject(notFound()));
  if (settings.CORS_ORIGINS.length > 0) {
    await app.register(cors, {
      origin: settings.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: 600,
    });
  }
  await shedLoad(app, context);
  await app.register(multipart, { limits: { files: 1, fields: 0 } });

  await serveLiveUpdates(app, context);
  await app.register(async (pages) => {
    // Pages load only from their own address, so there is nothing to upgrade.
    await pages.register(helmet, {
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    });
    await servePages(pages, context);
  });
  await serveApi(app, context, endpoints);
  return app;
}
