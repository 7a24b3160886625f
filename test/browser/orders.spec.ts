import type { Page } from '@playwright/test';
import { menuRoutes } from '@samobranka/core/contract/menus';
import { preorderRoutes } from '@samobranka/core/contract/preorders';
import { MINUTE } from '@samobranka/core/rules/time';
import { addDishes } from '../support/menus';
import { pay, startPayment } from '../support/payments';
import { takeaway } from '../support/takeaway';
import { addVenue } from '../support/venues';
import { expect, test } from './support/fixtures';
import { answerBank, button, fillCart, openMenu, openTabs, receiptOn } from './support/orders';

function savedOn(phone: Page, text: string): Promise<unknown> {
  return phone.waitForFunction(
    (wanted) => Object.values(localStorage).join().includes(wanted),
    text,
  );
}

test('acceptance 8: an order goes from the menu to the counter, a staff tap a step', async ({
  world,
  openPhone,
}) => {
  const cafe = await takeaway(world);
  const staff = await openPhone(cafe.manager);
  await openTabs(staff, 'Зал', 'Заказы');
  const phone = await openPhone(cafe.anna);
  await openMenu(phone);

  await fillCart(phone, 'Борщ', 'Борщ', 'Капучино');
  await expect(button(phone, /^Как можно скорее/)).toContainText('к 15:20');
  const name = phone.getByRole('textbox', { name: 'На чьё имя' });
  await expect(name).toHaveValue('Анна');
  await name.fill('А');
  await button(phone, 'К оплате · 1 140 ₽').click();
  await expect(phone.getByRole('alert')).toHaveText('Нужно хотя бы 2 символа');
  await name.fill('Аня');
  await phone.getByRole('textbox', { name: 'Пожелание для кухни' }).fill('Без сметаны');
  await button(phone, 'К оплате · 1 140 ₽').click();
  await button(phone, 'Оплатить 1 140 ₽').click();
  await answerBank(phone, 'Оплатить');
  await button(phone, 'Готово').click();
  const order = phone.getByRole('group', { name: 'заказ № 1' });
  await expect(button(order, 'Отменить')).toBeVisible();

  const ticket = staff.getByRole('group', { name: '№ 1 · Аня' });
  await expect(ticket).toContainText(/15:20.*Новый.*2\s×Борщ.*Без сметаны/);
  await expect(staff.getByRole('tab', { name: 'Заказы · 1' })).toBeVisible();
  await button(ticket, 'Принять').click();
  await expect(order).toContainText('Готовим ваш заказ');
  await expect(button(order, 'Отменить')).toBeHidden();
  await button(ticket, 'Готов').click();
  await expect(order).toContainText('Готов к выдаче на имя Аня');
  await button(ticket, 'Выдан').click();
  await expect(phone.getByText('Оцените визит')).toBeVisible();
  await expect(phone.getByText('В корзине')).toBeHidden();
  await expect(staff.getByText('Заказов пока нет')).toBeVisible();
});

test('the menu offers only what can be ordered, and its cart outlives a restart', async ({
  world,
  openPhone,
}) => {
  const cafe = await takeaway(world);
  const bakery = await addVenue(world, { name: 'Тёплый хлеб' });
  await addDishes(world, bakery, [{ name: 'Круассан', price: 22_000 }]);
  const phone = await openPhone(cafe.anna);
  await openMenu(phone);

  await openTabs(phone, 'Напитки');
  await expect(phone.getByText('Только в зале')).toBeInViewport();
  await expect(button(phone, /Добавить: (Вино|Уха)/)).toHaveCount(0);
  await phone.mouse.move(200, 400);
  await expect(async () => {
    await phone.mouse.wheel(0, -40);
    expect(await phone.getByRole('tab', { selected: true }).innerText()).toBe('Супы');
  }).toPass({ intervals: [100] });

  await button(phone, /^Борщ/).click();
  const details = phone.getByRole('dialog', { name: 'Борщ' });
  await expect(details).toContainText(/350 г.*Глютен/);
  await button(details, 'В корзину').click();
  await button(details, 'Закрыть').click();
  await fillCart(phone);
  await button(phone, /^Как можно скорее/).click();
  await phone.getByRole('radio', { name: '13 марта' }).click();
  await phone.getByRole('radio', { name: '12:30' }).click();
  await phone.getByRole('textbox', { name: 'Пожелание для кухни' }).fill('Погорячее');
  await savedOn(phone, 'Погорячее');

  await phone.reload();
  await openMenu(phone, 'Тёплый хлеб');
  await button(phone, 'Добавить: Круассан').click();
  await expect(phone.getByRole('dialog')).toContainText('Тесто и пар');
  await button(phone, 'Не сейчас').click();
  await button(phone, 'Назад').click();
  await button(phone, 'Назад').click();
  await openTabs(phone, 'Визиты', 'Предзаказы');
  await button(phone, /^В корзине 1 блюдо/).click();
  await expect(button(phone, 'Завтра, 12:30')).toBeVisible();
  await expect(phone.getByRole('textbox', { name: 'Пожелание для кухни' })).toHaveValue(
    'Погорячее',
  );

  await button(phone, 'Назад').click();
  await openTabs(phone, 'Места');
  await openMenu(phone, 'Тёплый хлеб');
  await button(phone, 'Добавить: Круассан').click();
  await button(phone, 'Заменить').click();
  await expect(button(phone, 'Корзина · 220 ₽')).toBeVisible();
});

test('a cancelled order returns the money and the points, and is ordered again at new prices', async ({
  world,
  openPhone,
}) => {
  const { anna, manager, cartOf, dishId } = await takeaway(world, 800);
  const payment = await pay(world, anna, cartOf({ Борщ: 1, Пельмени: 1 }), {
    pointsUsed: 300,
    tip: 10_000,
  });
  const phone = await openPhone(anna);
  await openTabs(phone, 'Бонусы');
  await expect(button(phone, /535 баллов/)).toContainText('35 баллов можно будет потратить');

  await openTabs(phone, 'Визиты', 'Предзаказы');
  await button(phone, 'Отменить').click();
  await button(phone, 'Отменить заказ').click();
  await expect(phone.getByText('Вернём деньги', { exact: true })).toBeVisible();
  await world.runJobs();
  await expect(phone.getByRole('group', { name: 'Тесто и пар' })).toContainText('Деньги вернули');
  expect(world.paymentService.ledger.charged(payment.id)).toBe(0);

  await manager.call(menuRoutes.changeDish, {
    params: { itemId: dishId('Борщ') },
    body: { available: false },
  });
  await manager.call(menuRoutes.changeDish, {
    params: { itemId: dishId('Пельмени') },
    body: { price: 60_000 },
  });
  await button(phone, 'Заказать снова').click();
  await expect(
    phone.getByText('Сейчас нельзя заказать: Борщ. Остальное можно оплатить'),
  ).toBeVisible();
  await expect(phone.getByText('Было 550 ₽')).toBeVisible();
  await expect(button(phone, 'К оплате · 600 ₽')).toBeDisabled();
  await button(phone, 'Убрать: Борщ').click();
  await button(phone, 'К оплате · 600 ₽').click();
  await expect(phone.getByText('У вас 800')).toBeVisible();
});

test('an unpaid order is paid from My visits, as a new one if it has lapsed meanwhile', async ({
  world,
  openPhone,
}) => {
  const { anna, cartOf } = await takeaway(world);
  await world.paymentService.setMode('decline');
  await startPayment(anna, cartOf({ Пирог: 1 }));
  await world.paymentService.setMode('capture');
  const phone = await openPhone(anna);
  await openTabs(phone, 'Визиты', 'Предзаказы');
  await button(phone, 'Оплатить').click();
  await button(phone, 'Оплатить 1 000 ₽').waitFor();

  world.clock.advance(31 * MINUTE);
  await world.runJobs();
  await button(phone, 'Оплатить 1 000 ₽').click();
  await expect(phone.getByRole('alert')).toContainText('отменился');
  await button(phone, 'Повторить · 1 000 ₽').click();
  await expect(receiptOn(phone)).toBeVisible();
  const { items } = await anna.call(preorderRoutes.mine);
  expect(items.map(({ state }) => state)).toEqual(['paid', 'cancelled']);
});

test('orders and their receipts open offline after a cold start', async ({ world, openPhone }) => {
  const { anna, cartOf, order } = await takeaway(world);
  await order(anna, cartOf({ Пирог: 1 }));
  const phone = await openPhone(anna);
  await openTabs(phone, 'Визиты', 'Предзаказы');
  await savedOn(phone, 'pickupName');
  await savedOn(phone, 'capturedAt');

  await phone.route(`${world.url}/**`, (route) => route.abort());
  await phone.reload();
  await openTabs(phone, 'Бонусы', 'Визиты', 'Предзаказы');
  await expect(button(phone, 'Отменить')).toBeDisabled();
  await button(phone, 'Чек').click();
  await expect(phone.getByRole('group', { name: 'Итого' })).toContainText('1 000 ₽');
});

test('staff see orders by pickup time with the late one marked, and cancel with a reason', async ({
  world,
  openPhone,
}) => {
  const { anna, manager, cartOf, order } = await takeaway(world);
  await order(anna, cartOf({ Пирог: 1 }, { pickupAt: '2027-03-12T16:00:00Z' }));
  await order(anna, cartOf({ Борщ: 1 }, { pickupName: 'Борис' }), 'accept');
  world.clock.advance(27 * MINUTE);
  const staff = await openPhone(manager);
  await openTabs(staff, 'Зал', 'Заказы');

  const tickets = staff.getByRole('group', { name: '№' });
  await expect(tickets).toHaveText([/Борис15:20.*Задержка 7\sмин/, /Анна19:00Новый1/]);
  await button(tickets.first(), 'Отменить заказ').click();
  await staff.getByRole('radio', { name: 'Блюдо закончилось' }).click();
  await button(staff, 'Отменить и вернуть деньги').click();
  await expect(tickets).toHaveCount(1);
  await expect
    .poll(async () => (await anna.call(preorderRoutes.mine)).items[1])
    .toMatchObject({ state: 'cancelled', cancelReason: 'Блюдо закончилось' });

  await button(staff, 'Стоп-лист').click();
  await expect(staff.getByRole('switch', { name: 'Борщ' })).toBeVisible();
});
