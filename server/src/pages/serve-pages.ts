import formBody from '@fastify/formbody';
import staticFiles from '@fastify/static';
import view from '@fastify/view';
import { Eta } from 'eta';
import type { FastifyError, FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { languageOf } from '../http/language';
import { refusalOf } from '../plugins/errors';
import { serverFile } from '../server-file';
import { serveBillPage } from './bill-page';
import { serveConsentPage } from './consent-page';
import { serveErasurePage } from './erasure-page';
import { serveLinkAssociations } from './link-associations';
import { serveLinkPages } from './link-pages';
import { sendPage } from './send-page';

const failureTitle = { ru: 'Не получилось', en: 'That didn’t work' };

/** The few web pages, for people who do not have the app at hand. */
export async function servePages(app: FastifyInstance, context: Context): Promise<void> {
  await app.register(view, {
    engine: { eta: new Eta() },
    root: serverFile('views'),
    production: true,
  });
  await app.register(staticFiles, {
    root: serverFile('public'),
    prefix: '/assets/',
    wildcard: false,
  });
  await app.register(formBody);

  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { status, reason } = refusalOf(error, request);
    const language = languageOf(request);
    return sendPage(reply.code(status), 'message', {
      title: failureTitle[language],
      illustration: 'fried-egg',
      paragraphs: [reason[language]],
    });
  });

  serveLinkAssociations(app, context);
  serveLinkPages(app, context);
  serveConsentPage(app, context);
  serveErasurePage(app, context);
  serveBillPage(app, context);
}
