import formBody from '@fastify/formbody';
import staticFiles from '@fastify/static';
import view from '@fastify/view';
import { Eta } from 'eta';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { serverFile } from '../server-file';
import { serveBillPage } from './bill-page';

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

  await app.register((billPage) => serveBillPage(billPage, context));
}
