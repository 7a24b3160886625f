import { menuRoutes } from '@samobranka/core/contract/menus';
import { preorderRoutes } from '@samobranka/core/contract/preorders';
import { DAY, MINUTE } from '@samobranka/core/rules/time';
import { startPayment } from '../../support/payments';
import { takeaway } from '../../support/takeaway';
import type { World } from '../../support/world';
import type { Scene, Step } from '../scene';
import { scenes } from '../scenes';

async function lunchRush(world: World) {
  world.clock.advance(-3 * DAY);
  const { anna, manager, addRegular, cartOf, dishId, order } = await takeaway(world);
  const { id } = await order(anna, cartOf({ Медовик: 1, Капучино: 2 }));
  const body = { reason: 'Блюдо закончилось' };
  await manager.call(preorderRoutes.staffCancel, { params: { id }, body });
  await manager.call(menuRoutes.changeDish, {
    params: { itemId: dishId('Медовик') },
    body: { available: false },
  });
  await manager.call(menuRoutes.changeDish, {
    params: { itemId: dishId('Капучино') },
    body: { price: 26_000 },
  });
  await world.runJobs();
  world.clock.advance(DAY);
  await order(anna, cartOf({ Пирог: 1 }), 'ready', 'collect');

  world.clock.advance(2 * DAY - 26 * MINUTE);
  const boris = await addRegular('Борис');
  await order(boris, cartOf({ Пельмени: 3 }), 'accept');
  world.clock.advance(16 * MINUTE);
  await order(anna, cartOf({ Борщ: 2, Капучино: 1 }), 'ready');
  world.clock.advance(10 * MINUTE);
  await order(boris, cartOf({ Борщ: 1, Пирог: 1 }, { note: 'Без сметаны, пожалуйста' }));
  await world.paymentService.setMode('decline');
  await startPayment(boris, cartOf({ Капучино: 2 }));
  return { anna, boris, manager };
}

type Stage = Awaited<ReturnType<typeof lunchRush>>;

const onTheMenu = (...steps: Step<Stage>[]): Scene<Stage> => ({
  as: ({ anna }) => anna,
  steps: ['Тесто и пар', 'Предзаказ', ...steps],
});
const inTheCart = (...steps: Step<Stage>[]): Scene<Stage> =>
  onTheMenu('Добавить: Борщ', 'Борщ: больше', 'Добавить: Пельмени', 'Корзина', ...steps);
const inMyOrders = (...steps: Step<Stage>[]): Scene<Stage> => ({
  as: ({ anna }) => anna,
  steps: ['Визиты', 'Предзаказы', ...steps],
});
const inTheQueue = (...steps: Step<Stage>[]): Scene<Stage> => ({
  as: ({ manager }) => manager,
  steps: ['Зал', 'Заказы', ...steps],
});

scenes(lunchRush, {
  menu: onTheMenu(),
  'menu-with-cart': onTheMenu('Добавить: Борщ', 'Добавить: Пирог'),
  dish: onTheMenu('Борщ'),
  cart: inTheCart('Списать'),
  'empty-cart': onTheMenu('Добавить: Борщ', 'Корзина', 'Борщ: меньше'),
  'pickup-time': inTheCart('Как можно скорее'),
  'order-again': inMyOrders('Заказать снова'),
  'my-orders': inMyOrders(),
  'my-orders-unpaid': { ...inMyOrders(), as: ({ boris }) => boris },
  queue: inTheQueue(),
  'cancel-an-order': inTheQueue('Отменить заказ'),
});
