import type { PaymentMethod, PaymentRequest } from '@samobranka/core/contract/checkout';
import { readContact, type Contact } from '@samobranka/core/contract/contacts';
import { linkTo } from '@samobranka/core/contract/links';
import { isTableNumber } from '@samobranka/core/rules/bills';
import type { Kopecks } from '@samobranka/core/rules/money';
import { eq, sql } from 'drizzle-orm';
import { prepared, type Executor } from '../../db/connection';
import { users } from '../../db/tables/accounts';
import type { Charge } from '../../gateways/payment-service';
import type { Caller } from '../../http/caller';
import type { Settings } from '../../settings';
import { fiscalItems } from './fiscal-items';
import type { Price } from './payable';
import { contactNeeded, methodUnavailable } from './refusals';
import { canSaveCards, findCardRef } from './saved-cards';
import type { Terms } from './terms';

async function findSource(
  db: Executor,
  settings: Settings,
  payer: Caller,
  method: PaymentMethod,
): Promise<Charge['source']> {
  if (method.type === 'sbp') {
    if (!settings.PAYMENT_SBP) throw methodUnavailable();
    return method;
  }
  if (method.type === 'card' && !method.save) return { type: 'card', save: false };
  if (!canSaveCards(settings, payer)) throw methodUnavailable();
  if (method.type === 'card') return { type: 'card', save: true };

  const ref = await findCardRef(db, payer.id, method.cardId);
  if (!ref) throw methodUnavailable();
  return { type: 'saved_card', ref };
}

const contactsOf = prepared((db) =>
  db
    .select({ email: users.email, phone: users.phone })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('payer_contacts'),
);

async function findCustomer(db: Executor, payer: Caller, typed?: string): Promise<Contact> {
  const [user] = await contactsOf(db).execute({ userId: payer.id });
  const contact = readContact(typed ?? user?.email ?? user?.phone ?? '');
  if (!contact) throw contactNeeded();
  return contact;
}

function describeTarget({ table }: Price): string {
  if (table === null) return 'предзаказ';
  return isTableNumber(table) ? `стол ${table}` : table;
}

interface Sale {
  payer: Caller;
  request: Omit<PaymentRequest, 'target'>;
  price: Price;
  venue: Terms['venue'];
  amount: Kopecks;
}

/** What the service will be asked for. It is stored, so that a repeat is the same to the letter. */
export async function prepareCharge(
  db: Executor,
  settings: Settings,
  { payer, request, price, venue, amount }: Sale,
): Promise<Charge> {
  const { id, tip } = request;
  return {
    paymentId: id,
    amount: amount + tip,
    description: `${venue.name}, ${describeTarget(price)}`,
    returnUrl: linkTo(settings.PUBLIC_URL, { kind: 'paymentReturn', value: id }),
    source: await findSource(db, settings, payer, request.method),
    ...(settings.FISCAL_RECEIPTS && {
      receipt: {
        customer: await findCustomer(db, payer, request.contact),
        vatCode: venue.vatCode,
        items: fiscalItems({ lines: price.lines, amount, tip }),
      },
    }),
  };
}
