import { CONSENT_PATH } from '@samobranka/core/contract/accounts';
import { linkTo } from '@samobranka/core/contract/links';
import { claim, DINNER, openBill, share } from '../../support/bills';
import { dinnerParty } from '../../support/dinner-party';
import { pay, startPayment } from '../../support/payments';
import type { World } from '../../support/world';
import type { Scene, Step } from '../scene';
import { scenes } from '../scenes';

async function createPartlyPaidBill(world: World) {
  const { venue, waiter, bill, anna, boris, vera } = await dinnerParty(world);
  await claim(anna, bill, 0);
  await claim(boris, bill, 2);
  await claim(vera, bill, 3);
  await pay(world, boris, share(bill));
  await startPayment(vera, share(bill));
  return { venue, bill, unclaimedBill: await openBill(waiter, DINNER, '9') };
}

type Stage = Awaited<ReturnType<typeof createPartlyPaidBill>>;

const openPage = (url: Scene<Stage>['url'], ...steps: Step<Stage>[]): Scene<Stage> => ({
  as: () => null,
  url,
  steps,
});
const openBillPage = (...steps: Step<Stage>[]) =>
  openPage(({ bill }) => bill.qrUrl ?? '', ...steps);

scenes(createPartlyPaidBill, {
  'bill-arrival': openBillPage(),
  'bill-by-dishes': openBillPage('Выбрать и оплатить', (page) =>
    page.getByLabel('Поделить: Чайник').click(),
  ),
  'bill-evenly': openBillPage('Выбрать и оплатить', (page) =>
    page.getByRole('radio', { name: 'Поровну' }).check(),
  ),
  'bill-checkout': openBillPage('Выбрать и оплатить', 'Весь счёт', '10%', async (page) => {
    await page.getByRole('button', { name: 'Оплатить 1 804' }).waitFor();
    await page.locator('#purchase').scrollIntoViewIfNeeded();
  }),
  'bill-receipt': openPage(
    ({ unclaimedBill }) => unclaimedBill.qrUrl ?? '',
    'Выбрать и оплатить',
    (page) => page.getByLabel('Поделить: Чайник').click(),
    '1/6',
    'Оплатить 100',
    (page) => page.getByText('Учебная касса').waitFor(),
    'Оплатить',
    (page) => page.getByRole('region', { name: 'Ваш чек' }).waitFor(),
  ),
  'venue-link': openPage(({ venue }, { url }) => linkTo(url, { kind: 'venue', value: venue.id })),
  'sign-in-link': openPage((_, { url }) => linkTo(url, { kind: 'signIn', value: 'token' })),
  consent: openPage((_, { url }) => url + CONSENT_PATH),
  'delete-data': openPage((_, { url }) => `${url}/delete`),
});
