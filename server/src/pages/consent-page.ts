import { CONSENT_PATH } from '@samobranka/core/contract/accounts';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { languageOf } from '../http/language';
import { sendPage } from './send-page';

const titles = {
  ru: 'Согласие на обработку персональных данных',
  en: 'Consent to the processing of personal data',
};

/** The operator's own text if there is one; otherwise a plain account of what the service keeps. */
export function serveConsentPage(app: FastifyInstance, { settings }: Context): void {
  app.get(CONSENT_PATH, (request, reply) => {
    if (settings.CONSENT_URL) return reply.redirect(settings.CONSENT_URL);
    const language = languageOf(request);
    return sendPage(reply, `consent-${language}`, { title: titles[language] });
  });
}
