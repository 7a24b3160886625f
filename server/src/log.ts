import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import pg from 'pg';
import { pino, type DestinationStream } from 'pino';

/** Database errors quote the values of their query, so they are logged by code and place alone. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const quotesValues = error instanceof DrizzleQueryError || error instanceof pg.DatabaseError;
  const { code, constraint, routine } = error as Partial<pg.DatabaseError>;
  return {
    type: error.constructor.name,
    message: quotesValues ? undefined : error.message,
    code,
    constraint,
    routine,
    stack: error.stack
      ?.replace(error.message, '')
      .match(/^ {4}at .*$/gm)
      ?.join('\n'),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Addresses can hold a sign-in or bill token, so a request is logged by its route. */
function describeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLog(level: string, destination?: DestinationStream): FastifyBaseLogger {
  return pino({ level, serializers: { err: describeError, req: describeRequest } }, destination);
}
