import { randomUUID } from 'node:crypto';
import { staffBillRoutes } from '@samobranka/core/contract/staff-bills';
import { tillRoutes } from '@samobranka/core/contract/tills';
import { ROUBLE } from '@samobranka/core/rules/money';
import { MINUTE } from '@samobranka/core/rules/time';
import { showQr, withCamera } from '../../browser/support/camera';
import { claim, DINNER, joinBill, openBill, share, takeCash, wholeBill } from '../../support/bills';
import { dinnerParty } from '../../support/dinner-party';
import { addDishes } from '../../support/menus';
import { pay, startPayment } from '../../support/payments';
import { addManager } from '../../support/people';
import type { World } from '../../support/world';
import type { Scene, Step } from '../scene';
import { scenes } from '../scenes';

async function busyEvening(world: World) {
  world.clock.advance(-40 * MINUTE);
  const {
    venue,
    waiter,
    bill: paid,
    anna,
    boris,
    vera,
  } = await dinnerParty(world, [['Гусь с яблоками', 5420]], '11');
  await pay(world, anna, wholeBill(paid), { tip: 54_000 });
  world.clock.advance(28 * MINUTE);
  await openBill(waiter, [['Уха', 620, 3]], '3');
  world.clock.advance(12 * MINUTE);

  const bill = await openBill(waiter, DINNER);
  for (const [friend, dish] of [
    [anna, 0],
    [boris, 2],
    [vera, 3],
  ] as const) {
    await joinBill(friend, bill);
    await claim(friend, bill, dish);
    await claim(friend, bill, 1, 1, 3);
  }
  await pay(world, boris, share(bill), { tip: 10_000 });
  await startPayment(vera, share(bill));
  const settlementId = randomUUID();
  await takeCash(waiter, bill, 40_000, { id: settlementId });
  await waiter.call(staffBillRoutes.undoSettlement, { params: { id: bill.id, settlementId } });

  await addDishes(
    world,
    venue,
    DINNER.map(([name, roubles]) => ({ name, price: roubles * ROUBLE })),
  );
  const manager = await addManager(world, venue);
  await manager.call(tillRoutes.create, { body: { name: 'Касса у бара' } });

  const voided = await joinBill(vera, await openBill(waiter, [['Сырники', 420]], '5'));
  await waiter.call(staffBillRoutes.close, { params: { id: voided.id }, query: { only: 'void' } });
  return { waiter, manager, anna, vera, bill, paid };
}

type Stage = Awaited<ReturnType<typeof busyEvening>>;

const atTheTable = (...steps: Step<Stage>[]): Scene<Stage> => ({
  as: ({ anna }) => anna,
  link: ({ bill }) => bill.qrUrl ?? '',
  steps,
});
const inTheHall = (...steps: Step<Stage>[]): Scene<Stage> => ({
  as: ({ waiter }) => waiter,
  steps: ['Зал', 'Счета', ...steps],
});
const findingABill = (...steps: Step<Stage>[]): Scene<Stage> => ({
  as: ({ manager }) => manager,
  steps: ['Визиты', 'Счета', 'Оплатить счёт', ...steps],
});
const amongTillKeys = (...steps: Step<Stage>[]): Scene<Stage> => ({
  as: ({ manager }) => manager,
  steps: ['Зал', 'Настройки заведения', /касс/i, ...steps],
});

scenes(busyEvening, {
  'pay-bill': findingABill(),
  'pay-bill-venue': findingABill(/другое заведение/),
  'pay-bill-wrong-qr': {
    ...findingABill(async (page) => {
      await showQr(page, 'WIFI:S:Testo;;');
      await page.getByRole('alert').waitFor();
    }),
    phone: withCamera,
  },
  'by-dishes': atTheTable(),
  'divide-a-dish': atTheTable('Поделить: Морс'),
  'my-sum': atTheTable('Из чего сложилась сумма'),
  evenly: atTheTable('Поровну'),
  'whole-bill': atTheTable('Весь счёт'),
  invitation: atTheTable('Позвать друга'),
  paid: { ...atTheTable(), link: ({ paid }) => paid.qrUrl ?? '' },
  voided: { as: ({ vera }) => vera, steps: ['Визиты', 'Счета', /Отменён/] },
  'my-bills': { as: ({ anna }) => anna, steps: ['Визиты', 'Счета'] },
  board: inTheHall(),
  'new-bill': inTheHall('Открыть счёт'),
  'add-dishes': inTheHall('Добавить блюдо', 'Пельмени', 'Пельмени с судаком: больше'),
  'own-line': inTheHall('Открыть счёт', 'Своя позиция'),
  settlement: inTheHall('Внести оплату', 'За блюда', 'Морс'),
  'staff-bill': inTheHall('Стол 7'),
  'correct-a-line': inTheHall('Стол 7', 'Пельмени'),
  'staff-bill-payments': inTheHall('Стол 7', (page) =>
    page.getByRole('button', { name: 'Прервать оплату' }).scrollIntoViewIfNeeded(),
  ),
  'release-claims': inTheHall('Стол 7', 'Снять выбор гостя'),
  history: inTheHall('Стол 7', 'История счёта'),
  'till-keys': amongTillKeys(),
  'new-till-key': amongTillKeys('Новый ключ'),
  'till-key-created': amongTillKeys('Новый ключ', async (page) => {
    await page.getByRole('textbox', { name: 'Название кассы' }).fill('Касса на веранде');
    await page.getByRole('button', { name: 'Создать ключ' }).click();
  }),
});
