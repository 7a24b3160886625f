import { staffBillRoutes } from '@samobranka/core/contract/staff-bills';
import { claim, openBill, readBill, share } from '../support/bills';
import { dinnerParty } from '../support/dinner-party';
import { addDishes } from '../support/menus';
import { startPayment } from '../support/payments';
import { addGuest, addStaff } from '../support/people';
import { addVenue } from '../support/venues';
import { dish, openBoard, payByCard, press, tableSeven } from './support/bills';
import { showQr, withCamera } from './support/camera';
import { expect, test } from './support/fixtures';

test('acceptance 7: a scanned bill of 1,000 with a tip of 100 earns 50 points', async ({
  world,
  openPhone,
}) => {
  const venue = await addVenue(world);
  await addDishes(world, venue, [{ name: 'Пельмени', price: 42_475 }]);
  const waiter = await addStaff(world, venue);
  const board = await openBoard(await openPhone(waiter));

  await press(board, 'Открыть счёт');
  await board.getByRole('textbox', { name: 'Стол' }).fill('7');
  await press(board, 'Пельмени');
  await press(board, 'Пельмени: больше');
  await press(board, 'Своя позиция');
  await board.getByRole('textbox', { name: 'Название' }).fill('Хлеб');
  await board.getByRole('textbox', { name: 'Цена' }).fill('1,234');
  await press(board, 'Добавить позицию');
  await expect(board.getByText('Проверьте сумму')).toBeVisible();
  await board.getByRole('textbox', { name: 'Цена' }).fill('150,50');
  await press(board, 'Добавить позицию');
  await press(board, 'Открыть счёт · 1 000 ₽');
  await expect(tableSeven(board)).toContainText('Осталось 1 000 ₽');
  const [bill] = (await waiter.call(staffBillRoutes.list)).items;

  const phone = await openPhone(await addGuest(world), withCamera);
  await showQr(phone, bill.qrUrl);
  await press(phone, 'Оплатить счёт');
  await press(phone, 'Оплатить весь счёт');
  await phone.getByRole('radio', { name: '10%' }).click();
  await payByCard(phone, '1 100 ₽');

  await expect(tableSeven(board)).toContainText('чаевые 100 ₽');
  await press(board, 'Закрыть счёт');
  await expect(board.getByText('Открытых счетов нет')).toBeVisible();
  await phone.reload();
  await phone.getByRole('tab', { name: 'Бонусы' }).click();
  await press(phone, 'Тесто и пар');
  await expect(phone.getByText('+50', { exact: true }).last()).toBeVisible();
});

test('acceptance 9: a bill is partly paid by the first share, and paid by the second', async ({
  world,
  openPhone,
}) => {
  const waiter = await addStaff(world, await addVenue(world));
  const bill = await openBill(waiter, [
    ['Утка', 1000],
    ['Щука', 1400],
    ['Морс', 300, 2],
  ]);
  const board = await openBoard(await openPhone(waiter));
  const anna = await openPhone(await addGuest(world), { link: bill.qrUrl });
  const boris = await openPhone(await addGuest(world, { displayName: 'Борис' }));
  await press(boris, 'Оплатить счёт');
  await boris.getByRole('textbox', { name: 'Код счёта' }).fill(bill.code);

  await dish(anna, 'Утка').click();
  await expect(dish(boris, 'Утка, 1 000 ₽, Берёт Анна')).toBeDisabled();
  await dish(boris, 'Щука').click();
  await dish(boris, 'Морс').click();
  await press(anna, 'Оплатить свою часть · 1 000 ₽');
  await payByCard(anna, '1 000 ₽');

  await expect(tableSeven(board)).toContainText('Оплачен частично');
  await expect(boris.getByRole('listitem').filter({ hasText: 'Анна' })).toContainText('Оплачено');
  await press(boris, 'Оплатить свою часть · 2 000 ₽');
  await payByCard(boris, '2 000 ₽');

  await expect(tableSeven(board).getByText('Оплачен', { exact: true })).toBeVisible();
  await boris.reload();
  await boris.getByRole('tab', { name: 'Визиты' }).click();
  await boris.getByRole('tab', { name: 'Счета' }).click();
  await expect(boris.getByText('Оцените визит')).toBeVisible();
  await press(boris, 'Ваш чек');
  await expect(boris.getByText('Морс × 2')).toBeVisible();
});

test('each QR opens its bill once, and the card page is then 2 taps away, or 3 for a dish', async ({
  world,
  openPhone,
}) => {
  const waiter = await addStaff(world, await addVenue(world));
  const [first, second] = [await openBill(waiter), await openBill(waiter, undefined, '8')];
  const phone = await openPhone(await addGuest(world), withCamera);
  const cardPage = phone.frameLocator('iframe').getByRole('heading');
  const joins = [];
  phone.on('request', (request) => request.url().endsWith('/bills/join') && joins.push(request));

  await press(phone, 'Оплатить счёт');
  await showQr(phone, 'WIFI:S:Testo;T:WPA;P:pelmeni;;');
  await expect(phone.getByText('Это не QR-код счёта')).toHaveCount(1);
  await showQr(phone, first.qrUrl);
  await press(phone, 'Оплатить весь счёт');
  await press(phone, 'Оплатить 3 000 ₽');
  await expect(cardPage).toHaveText('3 000 ₽');

  await press(phone, 'Закрыть страницу');
  await press(phone, 'Назад');
  await expect(phone.getByRole('button', { name: 'Вернуться к оплате' })).toBeVisible();
  await press(phone, 'Назад');
  await showQr(phone, second.qrUrl);
  await press(phone, 'Оплатить счёт');
  await expect(phone.getByRole('heading', { name: 'Стол 8' })).toBeVisible();
  await dish(phone, 'Бефстроганов').click();
  await press(phone, 'Оплатить свою часть');
  await press(phone, 'Оплатить 800 ₽');
  await expect(cardPage).toHaveText('800 ₽');
  expect(joins).toHaveLength(2);
});

test('a claim shows before the server answers, and goes back when it is refused', async ({
  world,
  openPhone,
}) => {
  const { bill, anna, boris, vera } = await dinnerParty(world, [
    ['Утка', 1000],
    ['Пирог', 100],
    ['Чай', 100],
  ]);
  await claim(vera, bill, 1, 1, 3);
  await claim(anna, bill, 2, 1, 3);
  const phone = await openPhone(anna, { link: bill.qrUrl });
  const held = [];
  await phone.route('**/claims/*', (route) => held.push(route), { times: 1 });

  await dish(phone, 'Утка').click();
  await expect(dish(phone, 'Утка')).toBeChecked();
  await claim(boris, bill, 0);
  await expect.poll(() => held).toHaveLength(1);
  await held[0].continue();

  await expect(phone.getByText('Это уже выбрал другой гость')).toBeVisible();
  await expect(dish(phone, 'Берёт Борис')).not.toBeChecked();

  await dish(phone, 'Пирог').click();
  await press(phone, 'Взять на себя 33,33 ₽');
  await expect(phone.getByText('⅓ от 100 ₽ + ⅓ от 100 ₽ + 0,01 ₽')).toBeVisible();
  await phone.getByRole('tab', { name: 'Весь счёт' }).click();
  await press(phone, 'Оплатить весь счёт');
  await expect(phone.getByText('ещё не заплатили: Борис, Вера')).toBeVisible();
  await press(phone, 'Не сейчас');

  await phone.getByRole('tab', { name: 'По блюдам' }).click();
  await phone.context().setOffline(true);
  await expect(dish(phone, 'Чай')).toBeDisabled();
});

test('a waiter ends a stalled payment, corrects a line, undoes cash and voids the bill', async ({
  world,
  openPhone,
}) => {
  const { waiter, bill, anna } = await dinnerParty(world);
  await claim(anna, bill, 4);
  await startPayment(anna, share(bill));
  const phone = await openBoard(await openPhone(waiter));

  await press(phone, 'Стол 7');
  await press(phone, 'Прервать оплату');
  await press(phone, /^Прервать$/);
  await press(phone, 'Морс');
  await press(phone, 'Снять выбор: Анна');
  await press(phone, 'Количество: больше');
  await press(phone, 'Сохранить');
  await expect(phone.getByText('из 3 200 ₽', { exact: true })).toBeVisible();
  await press(phone, 'Внести оплату');
  await press(phone, 'Внести 3 200 ₽');
  await press(phone, 'Внесено по ошибке');
  await press(phone, 'Отменить оплату');
  await press(phone, 'Отменить счёт');
  await press(phone.getByLabel('Отменить счёт?'), 'Отменить счёт');

  await expect(phone.getByText('Открытых счетов нет')).toBeVisible();
  expect(await readBill(anna, bill)).toMatchObject({ state: 'closed', settled: 0, claims: [] });
});
