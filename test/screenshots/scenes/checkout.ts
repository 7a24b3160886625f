import { linkTo } from '@samobranka/core/contract/links';
import { menuRoutes } from '@samobranka/core/contract/menus';
import { preorderRoutes } from '@samobranka/core/contract/preorders';
import { DAY, HOUR } from '@samobranka/core/rules/time';
import { test } from '../../browser/support/fixtures';
import { claim, DINNER, joinBill, openBill } from '../../support/bills';
import { pay, startPayment } from '../../support/payments';
import { takeaway } from '../../support/takeaway';
import type { World } from '../../support/world';
import type { Scene, Step } from '../scene';
import { scenes } from '../scenes';

test.use({ settings: { PAYMENT_SAVED_CARDS: 'true', PAYMENT_SBP: 'true' } });

async function regularGuest(world: World) {
  world.clock.advance(-2 * DAY);
  const { anna, manager, cartOf, dishId } = await takeaway(world, 800);
  world.clock.advance(DAY);
  const refunded = await pay(world, anna, cartOf({ Пирог: 1 }), { pointsUsed: 300 });
  world.clock.advance(HOUR);
  await anna.call(preorderRoutes.cancel, { params: { id: refunded.targetId } });
  await world.runJobs();
  world.clock.advance(DAY - HOUR);
  const paid = await pay(world, anna, cartOf({ Борщ: 2, Капучино: 1 }), {
    pointsUsed: 100,
    tip: 11_400,
    method: { type: 'card', save: true },
  });
  const waiting = await startPayment(anna, cartOf({ Медовик: 1 }));

  const bill = await openBill(manager, DINNER);
  await joinBill(anna, bill);
  await claim(anna, bill, 0);
  await claim(anna, bill, 1, 1, 3);
  // Every later try fails, so a scene that presses Pay can be walked again.
  await world.paymentService.setMode('decline');
  const declined = await startPayment(anna, cartOf({ Пельмени: 1 }));
  const longBill = await openBill(manager, [...DINNER, ...DINNER], '12');
  const setPieAvailable = (available: boolean) =>
    manager.call(menuRoutes.changeDish, {
      params: { itemId: dishId('Пирог') },
      body: { available },
    });
  return { anna, bill, longBill, setPieAvailable, payments: { paid, refunded, waiting, declined } };
}

type Stage = Awaited<ReturnType<typeof regularGuest>>;

const walking = (...steps: Step<Stage>[]): Scene<Stage> => ({ as: ({ anna }) => anna, steps });
const payingAShare = (...steps: Step<Stage>[]): Scene<Stage> => ({
  ...walking('Оплатить свою часть', ...steps),
  link: ({ bill }) => bill.qrUrl ?? '',
});
const backFromTheBank = (which: keyof Stage['payments']): Scene<Stage> => ({
  ...walking(),
  link: ({ payments }, { url }) =>
    linkTo(url, { kind: 'paymentReturn', value: payments[which].id }),
});

scenes(regularGuest, {
  order: walking('Тесто и пар', 'Предзаказ', 'Добавить: Борщ', 'Корзина', 'К оплате'),
  share: payingAShare('Максимум', '10%'),
  'long-bill': { ...walking('Оплатить весь счёт'), link: ({ longBill }) => longBill.qrUrl ?? '' },
  'payment-method': payingAShare(/••/),
  'large-tip': payingAShare(
    'Сумма',
    (page) => page.getByRole('textbox', { name: 'Чаевые' }).fill('1000'),
    'Оплатить 1',
  ),
  declined: payingAShare('Оплатить 840'),
  'sold-out': walking(
    (_, { setPieAvailable }) => setPieAvailable(true),
    'Тесто и пар',
    'Предзаказ',
    'Добавить: Борщ',
    'Добавить: Пирог',
    'Корзина',
    'К оплате',
    (page) => page.getByRole('group', { name: 'Итого' }).waitFor(),
    (_, { setPieAvailable }) => setPieAvailable(false),
    'Оплатить 1',
    (page) => page.getByRole('button', { name: 'Убрать блюдо и продолжить' }).waitFor(),
  ),
  waiting: backFromTheBank('waiting'),
  failed: backFromTheBank('declined'),
  receipt: backFromTheBank('paid'),
  refund: backFromTheBank('refunded'),
  loyalty: walking('Бонусы'),
  ledger: walking('Бонусы', /Списание до/),
  'saved-cards': walking('Профиль', /карты/),
});
