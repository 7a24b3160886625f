import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { driverError } from '../db/driver-error';
import { languageOf } from '../http/language';
import { busy, invalidInput, Refusal } from '../refusal';

const MAX_FAULTS_NAMED = 10;

// Lost connection, deadlock, no resources, timeout or shutdown: a retry may well succeed.
const PASSING_SQLSTATE = /^(08|40|53|57)/;
const LOST_CONNECTION = /ECONN|EPIPE|connection (terminated|error)|trying to connect/i;
const FOREIGN_KEY_VIOLATION = '23503';

function databaseRefusal(error: Error): Refusal | null {
  const { code = '', message = '', severity, constraint } = driverError(error);
  // Deletion is immediate, so it can fall in the middle of a request that names that person.
  if (code === FOREIGN_KEY_VIOLATION && constraint?.endsWith('_users_id_fk')) {
    return new Refusal(409, 'account_deleted', {
      ru: 'Этот аккаунт только что удалён',
      en: 'That account has just been deleted',
    });
  }
  const passing = severity === 'FATAL' || PASSING_SQLSTATE.test(code);
  return passing || LOST_CONNECTION.test(`${code} ${message}`) ? busy() : null;
}

function knownRefusal(error: FastifyError): Refusal | null {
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
  return databaseRefusal(error);
}

/** What to tell the caller about whatever was thrown. Faults on our side are logged. */
export function refusalOf(error: FastifyError, request: FastifyRequest): Refusal {
  const refusal =
    knownRefusal(error) ??
    new Refusal(500, 'internal_error', {
      ru: 'Что-то пошло не так. Попробуйте ещё раз',
      en: 'Something went wrong. Try again',
    });
  if (refusal !== error && refusal.status >= 500)
    request.log.error({ err: error, req: request }, 'A request failed');
  return refusal;
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, reason, details } = refusalOf(error, request);
  const message = reason[languageOf(request)];
  void reply.code(status).type('application/json').send({ code, message, details });
}
