import { paymentRoutes } from '@samobranka/core/contract/payments';
import { MINUTE } from '@samobranka/core/rules/time';
import type { Behaviour, Fault } from '../stand-ins/payment-service/behaviour';
import type { Dice } from './dice';
import { count } from './journal';
import { NOBODY, type Town } from './town';

const FAULT_RATE = 0.2;

/** A payment service on its worst day. */
export function badService(town: Town, dice: Dice): Behaviour {
  /** Each copy takes its own time, so notifications also overtake each other. */
  function post(event: string, object: { id: string }): void {
    town.later(dice.between(0, 3 * MINUTE), () =>
      town.ask(NOBODY, paymentRoutes.notification, { body: { event, object } }),
    );
  }

  return {
    fault({ kind, isRepeat }) {
      if (!dice.chance(FAULT_RATE)) return undefined;
      const answer = dice.pick<Fault['answer']>(['lost', 'lost', 202, 429, 500, 401]);
      // By the protocol, a 4xx to the first try of a new payment means that nothing was done.
      const mayAct = kind !== 'create' || isRepeat || (answer !== 429 && answer !== 401);
      const acts = mayAct && dice.chance(0.5);
      count(town.journal.faults, `${answer} ${acts ? 'after' : 'before'} acting`);
      return { acts, answer };
    },

    verdict({ id, request }) {
      if (dice.chance(0.05)) {
        count(town.journal.faults, 'false notification');
        const forged = { id, status: 'succeeded' };
        post('payment.succeeded', forged);
      }
      return dice.weighted({ approve: 4, decline: 1, wait: request.confirmation ? 25 : 1 });
    },

    refundStatus() {
      const status = dice.weighted({ succeeded: 4, pending: 3, canceled: 3 });
      if (status === 'canceled') count(town.journal.faults, 'refund refused');
      return status;
    },

    deliver({ event, object }) {
      const fate = dice.weighted({ lost: 15, delivered: 4, repeated: 1 });
      if (fate !== 'delivered') count(town.journal.faults, `notification ${fate}`);
      if (fate !== 'lost') post(event, object);
      if (fate === 'repeated') post(event, object);
    },
  };
}
