import type { Localized } from '@samobranka/core/contract/common';
import type { FastifyReply } from 'fastify';
import { languageOf } from '../http/language';

const BRAND: Localized = { ru: 'Самобранка', en: 'Samobranka' };

/** What `views/layout.eta` reads. The two files are named as they lie in `public/`. */
interface Frame {
  title: string;
  subtitle?: string;
  stylesheet?: string;
  script?: string;
}

/** Renders one of `views/`. Addresses and pages hold tokens, so no cache may keep them. */
export function sendPage(
  reply: FastifyReply,
  view: string,
  data: Frame & Record<string, unknown>,
): Promise<string> {
  const language = languageOf(reply.request);
  return reply
    .header('cache-control', 'no-store')
    .viewAsync(view, { ...data, language, brand: BRAND[language] });
}
