import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyInstance } from 'fastify';
import type { DatabaseError } from 'pg';
import { languageOf } from '../http/language';
import { busy, invalidInput, notFound, Refusal } from '../refusal';

const MAX_FAULTS_NAMED = 10;

// Lost connection, deadlock, no resources, timeout or shutdown: a retry may well succeed.
const PASSING_SQLSTATE = /^(08|40|53|57)/;
const LOST_CONNECTION = /ECONN|EPIPE|connection (terminated|error)|trying to connect/i;

function isDatabaseUnavailable(error: Error): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  const { code = '', message = '', severity } = (cause ?? {}) as Partial<DatabaseError>;
  return (
    severity === 'FATAL' ||
    PASSING_SQLSTATE.test(code) ||
    LOST_CONNECTION.test(`${code} ${message}`)
  );
}

function refusalFor(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const faults = error.validation.slice(0, MAX_FAULTS_NAMED).map((fault) => {
      const field = fault.instancePath.slice(1).replaceAll('/', '.');
      return [field || (error.validationContext ?? 'body'), fault.message ?? ''] as const;
    });
    return invalidInput(Object.fromEntries(faults));
  }
  if (error.statusCode === 413) {
    return new Refusal(413, 'too_large', {
      ru: 'Запрос или файл слишком большой',
      en: 'The request or file is too large',
    });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new Refusal(400, 'unreadable_request', {
      ru: 'Не удалось прочитать запрос',
      en: 'The request could not be read',
    });
  }
  return isDatabaseUnavailable(error) ? busy() : null;
}

/** Turns whatever is thrown into `{code, message}` in the request's language. */
export function answerErrors(app: FastifyInstance): void {
  app.setNotFoundHandler(() => {
    throw notFound();
  });

  app.setErrorHandler((error: FastifyError, request, reply) => {
    const refusal = refusalFor(error) ?? {
      status: 500,
      code: 'internal_error',
      reason: {
        ru: 'Что-то пошло не так. Попробуйте ещё раз',
        en: 'Something went wrong. Try again',
      },
      details: undefined,
    };
    if (refusal.status >= 500) request.log.error({ err: error, req: request }, 'A request failed');
    return reply
      .code(refusal.status)
      .type('application/json')
      .send({
        code: refusal.code,
        message: refusal.reason[languageOf(request)],
        details: refusal.details,
      });
  });
}
