import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { serveBillPage } from './bill-page';

export async function servePages(app: FastifyInstance, context: Context): Promise<void> {
  await serveBillPage(app, context);
}
