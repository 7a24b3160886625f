import type { Language } from '@samobranka/core/contract/common';
import type { FastifyRequest } from 'fastify';

export function languageOf(request: FastifyRequest): Language {
  return /^\s*en\b/i.test(request.headers['accept-language'] ?? '') ? 'en' : 'ru';
}
