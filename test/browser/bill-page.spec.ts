import { AxeBuilder } from '@axe-core/playwright';
import { sum } from '@samobranka/core/rules/money';
import { openBill, readBill } from '../support/bills';
import { addGuest, addStaff } from '../support/people';
import { addVenue } from '../support/venues';
import { dish, openBoard, payByCard, press, tableSeven } from './support/bills';
import { expect, test as base } from './support/fixtures';

const test = base.extend({
  async friend({ browser }, provide) {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: 'ru-RU',
    });
    await provide(await context.newPage());
    await context.close();
  },
});

async function answerOnCardPage(page, answer) {
  await page.getByText('Учебная касса').waitFor();
  await press(page, answer);
}

async function expectAccessible(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  }
}

test('two with the app, a friend on the web page and one with cash settle a bill', async ({
  world,
  openPhone,
  friend,
}) => {
  const waiter = await addStaff(world, await addVenue(world));
  const bill = await openBill(waiter);
  const anna = await openPhone(await addGuest(world), { link: bill.qrUrl });
  const boris = await openPhone(await addGuest(world, { displayName: 'Борис' }), {
    link: bill.qrUrl,
  });
  const board = await openBoard(await openPhone(waiter));

  const downloads = [];
  const weigh = (response) => downloads.push(response.body().then((body) => body.length));
  friend.on('response', weigh);
  await friend.goto(bill.qrUrl);
  await friend.getByLabel('Как вас зовут').fill('Глеб');
  await press(friend, 'Выбрать и оплатить');
  await dish(friend, 'Бефстроганов').click();
  friend.off('response', weigh);
  expect(sum(await Promise.all(downloads))).toBeLessThan(100_000);

  await expect(dish(anna, 'Берёт Глеб')).toBeVisible();
  await dish(anna, 'Пельмени').click();
  await expect(dish(friend, 'Берёт Анна')).toBeDisabled();
  await boris.getByRole('tab', { name: 'Поровну' }).click();
  await press(boris, 'Взять свою часть · 520 ₽');
  await friend.getByRole('radio', { name: 'Поровну' }).check();
  await press(friend, 'Ваших частей: больше');
  await friend.getByRole('radio', { name: '10%' }).check();
  await press(friend, 'Оплатить 1 452 ₽');
  await expect(anna.getByRole('listitem').filter({ hasText: 'Глеб' })).toContainText('Платит');
  await answerOnCardPage(friend, 'Оплатить');
  await expect(friend.getByRole('region', { name: 'Ваш чек' })).toContainText('Итого 1 452 ₽');

  await press(anna, 'Оплатить свою часть');
  await payByCard(anna, '640 ₽');
  await press(boris, 'Оплатить свою часть');
  await payByCard(boris, '520 ₽');
  await expect(tableSeven(board)).toContainText('Осталось 520 ₽');
  await press(board, 'Внести оплату');
  await press(board, 'Внести 520 ₽');

  await expect(friend.getByText('Счёт оплачен', { exact: true })).toBeVisible();
  expect(await readBill(waiter, bill)).toMatchObject({ state: 'paid', settled: 300_000 });
});

test.describe('with fiscal receipts', () => {
  test.use({ settings: { FISCAL_RECEIPTS: 'true' } });

  test('a friend whose card is declined keeps their tip, and pays at the second try', async ({
    world,
    friend,
  }) => {
    const bill = await openBill(await addStaff(world, await addVenue(world)));
    const payWithContact = async () => {
      await friend.getByLabel('Телефон или почта').fill('gleb@example.com');
      await press(friend, 'Оплатить 350,50 ₽');
    };
    await friend.goto(bill.qrUrl);
    await press(friend, 'Выбрать и оплатить');
    await friend.getByLabel('Поделить: Морс').click();
    await press(friend, '1 из 2');
    await friend.getByRole('radio', { name: 'Сумма' }).check();
    await friend.getByLabel('Чаевые, ₽').fill('150,50');

    await payWithContact();
    await answerOnCardPage(friend, 'Отклонить');
    await expect(friend.getByRole('alert')).toContainText('не хватает денег');
    await expectAccessible(friend);
    await payWithContact();
    await answerOnCardPage(friend, 'Оплатить');

    await expect(friend.getByRole('region', { name: 'Ваш чек' })).toContainText('Чаевые 150,50 ₽');
  });
});
