import { loyaltyRoutes } from '@samobranka/core/contract/loyalty';
import { menuRoutes } from '@samobranka/core/contract/menus';
import { preorderRoutes } from '@samobranka/core/contract/preorders';
import type { Person } from '../support/people';
import { takeaway } from '../support/takeaway';
import { expect, test } from './support/fixtures';
import {
  answerBank,
  button,
  checkOut,
  fillCart,
  openMenu,
  openTabs,
  receiptOn,
} from './support/orders';

async function standingOf(guest: Person) {
  const orders = await guest.call(preorderRoutes.mine);
  const balances = await guest.call(loyaltyRoutes.balances);
  return {
    orders: orders.items.map(({ state }) => state),
    points: balances.items[0]?.balance ?? 0,
  };
}

test('acceptance 6: of 800 points at most 300 apply to 1,000 ₽, and typed tips are read exactly', async ({
  world,
  openPhone,
}) => {
  const { anna } = await takeaway(world, 800);
  const phone = await openPhone(anna);
  await openMenu(phone);
  await checkOut(phone, 'Пирог');

  await expect(phone.getByText('Не больше 300: это 30% заказа')).toBeVisible();
  const points = phone.getByRole('textbox', { name: 'Списать' });
  await points.fill('301');
  await expect(phone.getByRole('alert')).toHaveText('Слишком много');
  await expect(button(phone, /^Оплатить/)).toBeDisabled();
  await button(phone, 'Максимум').click();
  await expect(points).toHaveValue('300');
  await phone.getByRole('radio', { name: '10%' }).click();
  await expect(button(phone, 'Оплатить 800 ₽')).toBeEnabled();
  await expect(phone.getByText('Начислим 35 баллов')).toBeVisible();

  await phone.getByRole('radio', { name: 'Сумма' }).click();
  const tip = phone.getByRole('textbox', { name: 'Чаевые' });
  for (const [wrong, right] of [
    ['-100', '150,50'],
    ['1,234', '150.50'],
  ] as const) {
    await tip.fill(wrong);
    await expect(phone.getByRole('alert')).toContainText('Проверьте сумму');
    await expect(button(phone, /^Оплатить/)).toBeDisabled();
    await tip.fill(right);
    await expect(button(phone, 'Оплатить 850,50 ₽')).toBeEnabled();
  }
  await tip.fill('1 500');
  await button(phone, 'Оплатить 2 200 ₽').click();
  await expect(phone.getByRole('dialog')).toContainText('Оставить 1 500 ₽ на чай?');
});

test('points applied in the cart are prefilled at Checkout', async ({ world, openPhone }) => {
  const { anna } = await takeaway(world, 800);
  const phone = await openPhone(anna);
  await openMenu(phone);
  await fillCart(phone, 'Пирог');

  await phone.getByRole('switch', { name: 'Списать 300 баллов' }).click();
  await button(phone, 'К оплате · 700 ₽').click();

  await expect(phone.getByRole('textbox', { name: 'Списать' })).toHaveValue('300');
  await expect(button(phone, 'Оплатить 700 ₽')).toBeEnabled();
});

test('acceptance 10: a declined card leaves the order payable and the points whole', async ({
  world,
  openPhone,
}) => {
  const cafe = await takeaway(world, 800);
  const phone = await openPhone(cafe.anna);
  await openMenu(phone);
  await checkOut(phone, 'Пирог');
  await button(phone, 'Максимум').click();
  await button(phone, 'Оплатить 700 ₽').click();
  await answerBank(phone, 'Отклонить');
  await expect(phone.getByRole('alert')).toContainText('На карте не хватает денег');
  expect(await standingOf(cafe.anna)).toEqual({ orders: ['pending_payment'], points: 800 });

  await button(phone, 'Повторить · 700 ₽').click();
  await answerBank(phone, 'Оплатить');
  await expect(receiptOn(phone)).toBeVisible();
  expect(await standingOf(cafe.anna)).toEqual({ orders: ['paid'], points: 535 });
});

test('acceptance 11: offline Pay is disabled, and a payment lost on its way waits for a new tap', async ({
  world,
  openPhone,
}) => {
  await world.paymentService.setMode('capture');
  const { anna } = await takeaway(world);
  const phone = await openPhone(anna);
  await openMenu(phone);
  await fillCart(phone, 'Пирог');
  await phone.context().setOffline(true);
  await button(phone, /^К оплате/).click();
  await expect(button(phone, 'Оплатить')).toBeDisabled();
  await expect(phone.getByText('Для этого нужен интернет').last()).toBeVisible();
  await phone.context().setOffline(false);

  await phone.route(
    `${world.url}/payments`,
    async (route) => {
      await phone.context().setOffline(true);
      await route.abort();
    },
    { times: 1 },
  );
  await button(phone, 'Оплатить 1 000 ₽').click();
  await expect(phone.getByText('Проверяем оплату')).toBeVisible();
  await phone.context().setOffline(false);
  await expect(phone.getByRole('alert')).toContainText('деньги не списаны');
  expect(world.paymentService.ledger.payments()).toHaveLength(0);

  const sent: string[] = [];
  phone.on('request', (request) => sent.push(`${request.method()} ${request.url()}`));
  await expect(button(phone, 'Повторить · 1 000 ₽')).toBeEnabled();
  await button(phone, 'Повторить · 1 000 ₽').evaluate((retry: HTMLElement) => {
    retry.click();
    retry.click();
  });
  await expect(receiptOn(phone)).toBeVisible();
  expect(sent.filter((request) => request === `POST ${world.url}/payments`)).toHaveLength(1);
});

test('a new price, a sold-out soup and a late pickup each stop the payment, and the rest is paid', async ({
  world,
  openPhone,
}) => {
  await world.paymentService.setMode('capture');
  const cafe = await takeaway(world);
  const soup = { params: { itemId: cafe.dishId('Борщ') } };
  const phone = await openPhone(cafe.anna);
  await openMenu(phone);
  await fillCart(phone, 'Борщ', 'Борщ', 'Пирог');
  await button(phone, /^Как можно скорее/).click();
  await phone.getByRole('radio', { name: '22:50' }).click();
  await button(phone, /^К оплате/).click();
  await button(phone, 'Оплатить 1 900 ₽').waitFor();

  await cafe.manager.call(menuRoutes.changeDish, { ...soup, body: { price: 52_000 } });
  await button(phone, 'Оплатить 1 900 ₽').click();
  await expect(phone.getByText('Сумма изменилась')).toBeVisible();
  await expect(phone.getByText(/^Борщ × 21\s040\s₽Было 900\s₽$/)).toBeVisible();

  await cafe.manager.call(menuRoutes.changeDish, { ...soup, body: { available: false } });
  await button(phone, 'Оплатить 2 040 ₽').click();
  await button(phone, 'Убрать блюдо и продолжить').waitFor();
  await expect(phone.getByText('Блюдо «Борщ» закончилось')).toBeVisible();
  await button(phone, 'Убрать блюдо и продолжить').click();
  await button(phone, 'Оплатить 1 000 ₽').waitFor();

  world.clock.set('2027-03-12T22:41:00+03:00');
  await button(phone, 'Оплатить 1 000 ₽').click();
  await expect(phone.getByText('К этому времени кухня не успеет')).toBeVisible();
  expect(world.paymentService.ledger.payments()).toHaveLength(0);

  await button(phone, 'Вернуться к заказу').click();
  await button(phone, 'Сегодня, 22:50').click();
  await phone.getByRole('radio', { name: 'Как можно скорее' }).click();
  await button(phone, 'К оплате · 1 000 ₽').click();
  await phone.clock.setSystemTime(world.clock.now());
  await expect(phone.getByRole('status')).toContainText(/заведение откроется.*завтра к 12:00/);
  await button(phone, 'Оплатить 1 000 ₽').click();
  await button(phone, 'Готово').click();
  await expect(phone.getByRole('group', { name: 'заказ № 1' })).toContainText('завтра к 12:00');
});

test('an unreachable service makes no order, and one that times out charges once', async ({
  world,
  openPhone,
}) => {
  const cafe = await takeaway(world);
  const phone = await openPhone(cafe.anna);
  await openMenu(phone);
  await checkOut(phone, 'Пирог');

  await world.paymentService.setMode('unreachable');
  for (const label of ['Оплатить', 'Повторить ·', 'Повторить ·']) {
    const refused = phone.waitForResponse((response) => response.status() === 503);
    await button(phone, `${label} 1 000 ₽`).click();
    await refused;
    await expect(phone.getByRole('alert')).toContainText('Платёжный сервис недоступен');
  }
  expect(await standingOf(cafe.anna)).toEqual({ orders: [], points: 0 });

  await world.paymentService.setMode('timeout');
  await button(phone, 'Повторить · 1 000 ₽').click();
  await expect(receiptOn(phone)).toBeVisible();
  expect(world.paymentService.ledger.payments()).toHaveLength(1);
  expect(await standingOf(cafe.anna)).toEqual({ orders: ['paid'], points: 50 });
});

test('checking a payment carries on after a restart', async ({ world, openPhone }) => {
  const cafe = await takeaway(world);
  await world.paymentService.setMode('capture');
  world.paymentService.behave({ fault: () => ({ acts: true, answer: 500 }) });
  const phone = await openPhone(cafe.anna);
  await openMenu(phone);
  await checkOut(phone, 'Пирог');
  await button(phone, 'Оплатить 1 000 ₽').click();
  await expect(phone.getByText('Проверяем оплату')).toBeVisible();

  await phone.reload();
  await expect(phone.getByText('Проверяем оплату')).toBeVisible();
  world.paymentService.behave();
  await button(phone, 'Готово').click();
  await expect(phone.getByText('Ждём ответа кухни')).toBeVisible();
  await expect(phone.getByText('В корзине')).toBeHidden();
  expect(world.paymentService.ledger.payments()).toHaveLength(1);
});

test.describe('with saved cards and SBP', () => {
  test.use({ settings: { PAYMENT_SAVED_CARDS: 'true', PAYMENT_SBP: 'true' } });

  test('a saved card pays in one tap, and is removed in Profile', async ({ world, openPhone }) => {
    const cafe = await takeaway(world);
    const phone = await openPhone(cafe.anna);
    await openMenu(phone);
    await checkOut(phone, 'Пирог');
    await phone.getByRole('checkbox', { name: 'Запомнить карту' }).click();
    await button(phone, 'Оплатить 1 000 ₽').click();
    await answerBank(phone, 'Оплатить');
    await button(phone, 'Готово').click();

    await openTabs(phone, 'Места');
    await openMenu(phone);
    await checkOut(phone, 'Борщ');
    await button(phone, 'Оплатить 450 ₽').click();
    await button(phone, 'Готово').click();
    expect(await standingOf(cafe.anna)).toEqual({ orders: ['paid', 'paid'], points: 72 });

    await openTabs(phone, 'Профиль');
    await button(phone, /карты/).click();
    await button(phone, 'Удалить карту').click();
    await button(phone, 'Удалить').click();
    await expect(phone.getByText('Сохранённых карт нет')).toBeVisible();
  });

  test('a card payment left waiting is reopened, given up and made by SBP', async ({
    world,
    openPhone,
  }) => {
    const { anna } = await takeaway(world);
    const phone = await openPhone(anna);
    await openMenu(phone);
    await checkOut(phone, 'Пирог');
    await button(phone, 'Оплатить 1 000 ₽').click();
    await button(phone, 'Закрыть страницу').click();
    await button(phone, 'Назад').click();
    await button(phone, /^К оплате/).click();
    await button(phone, 'Отменить оплату').click();
    await expect(phone.getByText('Вы отменили оплату')).toBeVisible();
    await button(phone, 'Повторить').click();

    await button(phone, /Банковская карта/).click();
    await phone.getByRole('radio', { name: 'СБП' }).click();
    await button(phone, 'Оплатить 1 000 ₽').click();
    await expect(phone.frameLocator('iframe').getByText('СИСТЕМА БЫСТРЫХ ПЛАТЕЖЕЙ')).toBeVisible();
    await answerBank(phone, 'Оплатить');
    await expect(receiptOn(phone)).toBeVisible();
  });
});
