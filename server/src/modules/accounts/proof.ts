import type { Language } from '@samobranka/core/contract/common';
import { RESEND_SECONDS } from '@samobranka/core/contract/accounts';
import { DAY, HOUR, SECOND } from '@samobranka/core/rules/time';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { languageOf } from '../../http/language';
import { forgetTries, spendTry, withinLimits, type Limit } from '../../limits/limit';
import { networkOf } from '../../limits/network';

/** Why somebody proves that a phone or e-mail is theirs. A code or link serves its purpose only. */
export type Purpose = { to: 'signIn' | 'erase'; userId?: never } | { to: 'attach'; userId: string };

export interface Asker {
  network: string;
  language: Language;
}

export function askerOf(request: FastifyRequest): Asker {
  return { network: networkOf(request), language: languageOf(request) };
}

const perNetwork: Limit = { name: 'proofs-per-network', tries: 60, periodMs: HOUR };

const perContact: Limit = {
  name: 'proofs-per-contact',
  tries: 10,
  periodMs: DAY,
  reason: {
    ru: 'На сегодня попытки закончились. Попробуйте завтра',
    en: 'No tries are left for today. Please try tomorrow',
  },
};

const resending: Limit = {
  name: 'proof-resending',
  tries: 1,
  periodMs: RESEND_SECONDS * SECOND,
  code: 'already_sent',
  reason: {
    ru: 'Мы только что отправили вам сообщение. Повторить можно через минуту',
    en: 'We have just sent you a message. You can ask again in a minute',
  },
};

/** A message that did not go out costs its contact nothing. */
export async function sendProof(
  context: Context,
  contact: string,
  asker: Asker,
  send: () => Promise<void>,
): Promise<void> {
  await spendTry(context, perNetwork, asker.network);
  await withinLimits(
    context,
    [
      [resending, contact],
      [perContact, contact],
    ],
    send,
  );
}

/** Whoever has used their code or link need not wait for the next. */
export function allowNextProof(context: Context, contact: string): Promise<void> {
  return forgetTries(context, resending, contact);
}
