import { codeForm } from '@samobranka/core/contract/accounts';
import { readContact, type Contact } from '@samobranka/core/contract/contacts';
import { erasureEffects } from '@samobranka/core/rules/erasure';
import { formatPhone } from '@samobranka/core/rules/phone';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { languageOf } from '../http/language';
import { ERASURE_LINK_PREFIX, sendLink, spendLink } from '../modules/accounts/email-links';
import { sendCode, spendCode } from '../modules/accounts/phone-codes';
import { askerOf, type Purpose } from '../modules/accounts/proof';
import { wrongCode } from '../modules/accounts/refusals';
import { findPerson } from '../modules/accounts/users';
import { erasePerson } from '../modules/erasure/erase-person';
import { refusalOf } from '../plugins/errors';
import { erasureWords } from './erasure-words';
import { sendPage } from './send-page';

const START = '/delete';
const BY_CODE = '/delete/phone';
const BY_LINK = `${ERASURE_LINK_PREFIX}:token`;

const toErase: Purpose = { to: 'erase' };

const typed = z.string().max(254).catch('');
const typedFields = z.object({ contact: typed, phone: typed }).catch({ contact: '', phone: '' });

interface Form {
  action: string;
  asks: 'contact' | 'code' | 'consent';
  typed?: string;
  problem?: string;
}

function sendForm(reply: FastifyReply, form: Form): Promise<string> {
  const words = erasureWords[languageOf(reply.request)];
  return sendPage(reply, 'erasure', {
    ...form,
    title: words.title,
    words,
    effects: Object.values(erasureEffects),
    start: START,
  });
}

/** When the step is refused, its form comes back with the reason and what was typed. */
function submit(reply: FastifyReply, form: Form, step: () => Promise<string>): Promise<string> {
  return step().catch((error: FastifyError) => {
    const { status, reason } = refusalOf(error, reply.request);
    return sendForm(reply.code(status), { ...form, problem: reason[languageOf(reply.request)] });
  });
}

async function askForProof(context: Context, reply: FastifyReply, form: Form): Promise<string> {
  const asker = askerOf(reply.request);
  const words = erasureWords[asker.language];
  const contact = readContact(form.typed ?? '');
  if (!contact) return sendForm(reply.code(400), { ...form, problem: words.wrongContact });
  if ('phone' in contact) {
    await sendCode(context, contact.phone, toErase, asker);
    return sendForm(reply, { action: BY_CODE, asks: 'code', typed: formatPhone(contact.phone) });
  }
  await sendLink(context, contact.email, toErase, asker);
  return sendPage(reply, 'message', {
    title: words.letterTitle,
    illustration: 'envelope',
    paragraphs: [words.letterSent],
  });
}

async function eraseProved(
  context: Context,
  reply: FastifyReply,
  contact: Contact,
): Promise<string> {
  const person = await findPerson(context.db, contact);
  if (person) await erasePerson(context, person.id);
  const words = erasureWords[languageOf(reply.request)];
  return sendPage(reply, 'message', {
    title: words.doneTitle,
    illustration: 'plate',
    paragraphs: [words.done],
  });
}

/** Deletion without the app. Every step reads the same whether or not the contact has an account. */
export function serveErasurePage(app: FastifyInstance, context: Context): void {
  app.get(START, (_, reply) => sendForm(reply, { action: START, asks: 'contact', typed: '' }));

  app.post(START, ({ body }, reply) => {
    const form: Form = { action: START, asks: 'contact', typed: typedFields.parse(body).contact };
    return submit(reply, form, () => askForProof(context, reply, form));
  });

  app.post(BY_CODE, ({ body }, reply) =>
    submit(
      reply,
      { action: BY_CODE, asks: 'code', typed: typedFields.parse(body).phone },
      async () => {
        const { data } = codeForm.safeParse(body);
        if (!data) throw wrongCode();
        await spendCode(context, data, toErase);
        return eraseProved(context, reply, { phone: data.phone });
      },
    ),
  );

  // Mail scanners open links, so only the button deletes.
  app.route<{ Params: { token: string } }>({
    method: ['GET', 'POST'],
    url: BY_LINK,
    handler({ method, params: { token } }, reply) {
      const form: Form = {
        action: ERASURE_LINK_PREFIX + encodeURIComponent(token),
        asks: 'consent',
      };
      if (method !== 'POST') return sendForm(reply, form);
      return submit(reply, form, async () =>
        eraseProved(context, reply, { email: await spendLink(context, token, toErase) }),
      );
    },
  });
}
