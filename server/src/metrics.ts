import { SECOND } from '@samobranka/core/rules/time';
import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from './context';
import { paymentFigures } from './modules/payments/payment-figures';

function timeRequests(app: FastifyInstance, registry: Registry): void {
  const durations = new Histogram({
    name: 'samobranka_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / SECOND);
    done();
  });
}

/** A server of its own, so that no proxy rule can make the figures public by accident. */
export function buildMetricsServer(context: Context, app: FastifyInstance): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  timeRequests(app, registry);

  const gauge = (name: string, help: string): Gauge =>
    new Gauge({ name: `samobranka_${name}`, help, registers: [registry] });
  const unresolved = gauge('unresolved_payments', 'Payments neither captured nor failed');
  const oldest = gauge('oldest_unresolved_payment_seconds', 'Age of the oldest of them');
  const orphanedCharges = gauge('orphaned_charges', 'Charges that wait for the operator');
  const pendingRefunds = gauge('pending_refunds', 'Refunds that the service has not confirmed');
  const failedRefunds = gauge('failed_refunds', 'Refunds that wait for the operator');
  const queuedQueries = gauge('queued_queries', 'Queries waiting for a database connection');
  const sockets = gauge('live_sockets', 'Open sockets on this copy');

  return fastify().get('/metrics', async (_request, reply) => {
    // The other figures matter most just when the database is down.
    const money = await paymentFigures(context).catch(() => null);
    unresolved.set(money?.unresolvedPayments ?? NaN);
    oldest.set(money?.oldestUnresolvedSeconds ?? NaN);
    orphanedCharges.set(money?.orphanedCharges ?? NaN);
    pendingRefunds.set(money?.pendingRefunds ?? NaN);
    failedRefunds.set(money?.failedRefunds ?? NaN);
    queuedQueries.set(context.db.$client.waitingCount);
    sockets.set(app.websocketServer.clients.size);
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
