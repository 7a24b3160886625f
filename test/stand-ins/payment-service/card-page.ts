import { Eta } from 'eta';
import { formatRoubles } from '@samobranka/core/rules/money';
import type { FastifyInstance } from 'fastify';
import { cardPagePath, TEST_CARD } from './present';
import type { Service } from './service';

const templates = new Eta({ views: import.meta.dirname, cache: true });

interface Choice {
  Params: { id: string };
  Body: { choice?: 'pay' | 'decline' | 'timeout' };
}

/** Where a real service takes the card number, this one asks what should happen. */
export function serveCardPage(app: FastifyInstance, { ledger, timingOut }: Service): void {
  app.get<Pick<Choice, 'Params'>>(cardPagePath(':id'), (request, reply) => {
    const payment = ledger.payment(request.params.id);
    const page = templates.render('card-page', {
      amount: formatRoubles(payment.request.amount),
      description: payment.request.description,
      isSbp: Boolean(payment.request.payment_method_data),
      savesCard: payment.request.save_payment_method,
      isOpen: payment.status === 'pending',
      last4: TEST_CARD.last4,
    });
    return reply.type('text/html; charset=utf-8').send(page);
  });

  app.post<Choice>(cardPagePath(':id'), (request, reply) => {
    const payment = ledger.payment(request.params.id);
    const { choice } = request.body;
    if (choice === 'timeout') timingOut.add(payment.id);
    if (choice === 'decline') ledger.decline(payment);
    else if (choice) ledger.approve(payment);
    return reply.redirect(payment.request.confirmation?.return_url ?? request.url, 303);
  });
}
