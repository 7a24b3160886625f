import underPressure from '@fastify/under-pressure';
import { healthRoutes } from '@samobranka/core/contract/health';
import { SECOND } from '@samobranka/core/rules/time';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { busy } from '../refusal';

const RETRY_AFTER_SECONDS = 10;

/** Refuses new work at once while the process or the database is too far behind to do it in time. */
export async function shedLoad(app: FastifyInstance, { db, settings }: Context): Promise<void> {
  // It only measures; the hook below answers for both kinds of overload.
  await app.register(underPressure, {
    maxEventLoopDelay: 2 * SECOND,
    pressureHandler: () => undefined,
  });

  app.addHook('onRequest', (request, reply, done) => {
    const overloaded =
      app.isUnderPressure() || db.$client.waitingCount >= settings.MAX_QUEUED_QUERIES;
    // A busy process is still alive, and restarting it would only add to the others' load.
    if (!overloaded || request.url === healthRoutes.alive.path) return done();
    reply.header('retry-after', RETRY_AFTER_SECONDS);
    done(busy());
  });
}
