import { billRoutes, billToken } from '@samobranka/core/contract/bills';
import { id } from '@samobranka/core/contract/common';
import { linkPrefixes } from '@samobranka/core/contract/links';
import { MAX_VISITOR_NAME } from '@samobranka/core/contract/visitors';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import type { Executor } from '../db/connection';
import { languageOf } from '../http/language';
import { billIdByToken } from '../modules/bills/join-bill';
import { loadBill } from '../modules/bills/load-bill';
import { toBill } from '../modules/bills/present-bill';
import { readBill } from '../modules/bills/read-bills';
import { listReceipts } from '../modules/payments/find-payments';
import { billOfVisitorPayment } from '../modules/visitors/visitor-payment';
import { admit } from '../plugins/access';
import { found } from '../refusal';
import { appLinks } from './app-links';
import { checkoutView, pageChoices } from './bill/checkout-view';
import { billView, receiptView } from './bill/view';
import { billWords } from './bill/words';
import { sendPage } from './send-page';

/** A visitor's own address for the bill, which outlives its QR. It shows nothing without their token. */
const TABLE_PATH = '/table/';
const RECEIPTS_SHOWN = 20;
const ASSETS = { stylesheet: 'bill.css', script: 'bill.js' };

interface PageRoute {
  Params: { value: string };
}

/** Where someone who comes back from the card page should go, if they paid from the web page. */
export async function visitorReturnPath(db: Executor, value: string): Promise<string | undefined> {
  const paymentId = id.safeParse(value).data;
  const billId = paymentId && (await billOfVisitorPayment(db, paymentId));
  return billId && TABLE_PATH + billId;
}

/**
 * The bill for a friend without the app. Its script calls the app's own routes and then asks for
 * the view again, so every sum is worked out here, by the rules in `core`.
 */
export function serveBillPage(app: FastifyInstance, context: Context): void {
  app.get<PageRoute>(`${linkPrefixes.bill}:value`, async (request, reply) => {
    const token = found(billToken.safeParse(request.params.value).data);
    const bill = toBill(context, await loadBill(context.db, await billIdByToken(context, token)));
    const words = billWords[languageOf(request)];
    return sendPage(reply, 'bill', {
      ...ASSETS,
      title: words.title,
      words,
      billId: bill.id,
      arrival: { token, longestName: MAX_VISITOR_NAME },
      bill: billView(bill, '', words),
      appLinks: appLinks(request, context.settings, { kind: 'bill', value: token }).map((link) => ({
        ...link,
        main: false,
      })),
    });
  });

  app.get<PageRoute>(`${TABLE_PATH}:value`, (request, reply) => {
    const billId = found(id.safeParse(request.params.value).data);
    const words = billWords[languageOf(request)];
    return sendPage(reply, 'bill', { ...ASSETS, title: words.title, words, billId });
  });

  app.get<PageRoute>(`${TABLE_PATH}:value/view`, async (request, reply) => {
    const visitor = await admit(context, billRoutes.get, request);
    const bill = await readBill(context, visitor, found(id.safeParse(request.params.value).data));
    const language = languageOf(request);
    const words = billWords[language];
    const ofBill = { targetId: bill.id, limit: RECEIPTS_SHOWN };
    const receipts = await listReceipts(context.db, visitor.id, ofBill, language);
    return sendPage(reply, 'bill/table', {
      title: words.title,
      words,
      bill: billView(bill, visitor.id, words),
      checkout: checkoutView(bill, visitor.id, pageChoices.parse(request.query), words),
      receipts: receipts.items.map((payment) => receiptView(payment, words)),
      needsContact: context.settings.FISCAL_RECEIPTS,
      offersSbp: context.settings.PAYMENT_SBP,
    });
  });
}
