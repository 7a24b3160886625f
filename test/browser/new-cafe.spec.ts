import { readFile } from 'node:fs/promises';
import { workbook } from '../support/files';
import { runOps } from '../support/ops';
import { addGuest } from '../support/people';
import { signInOn } from './support/accounts';
import { pickFile } from './support/files';
import { expect, test } from './support/fixtures';
import { answerBank, button, checkOut, openMenu, openTabs, receiptOn } from './support/orders';

const ID = /[\da-f-]{36}/;

const menu = workbook({
  Меню: [
    ['Кофейня «Маяк»'],
    [],
    ['Раздел', 'Название', 'Цена'],
    ['Кофе', 'Капучино', 250.5],
    ['Выпечка', 'Пян-се', '190р'],
    ['Выпечка', 'Блины', '145/180'],
  ],
});

test('a new number becomes a Vladivostok cafe with a collected order and its statement', async ({
  world,
  openPhone,
}) => {
  test.slow();
  world.clock.set('2027-03-12T12:00:00+10:00');
  const owner = await openPhone(null, { timezoneId: 'Asia/Vladivostok' });
  const press = (name: string | RegExp) => owner.getByRole('button', { name }).click();

  await test.step('the owner applies', async () => {
    await signInOn(owner, world, '+79140000001', 'Марина');
    await openTabs(owner, 'Профиль');
    await press('Подключить заведение');
    await press('Добавить заведение');
    await owner.getByRole('textbox', { name: 'Название' }).fill('Маяк');
    await press('Город');
    await owner.getByRole('radio', { name: 'Владивосток' }).click();
    await owner.getByRole('checkbox', { name: 'Кофе' }).click();
    await press('Дальше');
    await owner.getByLabel('Улица и дом').fill('Светланская, 5');
    await expect(owner.getByRole('button', { name: 'Дальше' })).toBeDisabled();
    await owner.getByLabel('Карта для метки заведения').click();
    await press('Дальше');
    await press('Понедельник');
    await owner.getByLabel('Открытие').fill('830');
    await press('Готово');
    await expect(owner.getByText('08:30–22:00')).toHaveCount(7);
    await press('Дальше');
    await press('Отправить заявку');
    await expect(owner.getByText('Заявка на проверке')).toBeVisible();
  });

  await test.step('the operator approves', async () => {
    const { stdout: waiting } = await runOps(world, 'applications');
    expect(waiting).toContain('Маяк\tvladivostok\tСветланская, 5');
    const { stdout } = await runOps(world, 'applications', 'approve', String(ID.exec(waiting)));
    expect(stdout).toContain('now manages Маяк');
  });

  await test.step('the owner loads a menu and switches pre-orders on', async () => {
    await press('Вы управляете заведением');
    await press('Составить меню');
    await press('Загрузить из файла');
    await pickFile(owner, 'Выбрать файл', 'Меню.xlsx', menu);
    await expect(owner.getByText('Строку 6 пропустим')).toBeVisible();
    await press('Сохранить 2 блюда');
    await expect(owner.getByRole('switch', { name: 'В наличии: Капучино' })).toBeChecked();
    await press('Назад');
    await press('Включить предзаказы');
    await owner.getByRole('switch', { name: 'Принимать предзаказы' }).click();
    await press('Сохранить');
    await expect(owner.getByText('3 из 4')).toBeVisible();
    await press('Назад');
  });

  await test.step('a guest orders', async () => {
    const guest = await openPhone(await addGuest(world, { city: 'vladivostok' }));
    await openMenu(guest, 'Маяк');
    await checkOut(guest, 'Капучино', 'Пян-се');
    await button(guest, 'Оплатить 440,50 ₽').click();
    await answerBank(guest, 'Оплатить');
    await expect(receiptOn(guest)).toBeVisible();
  });

  await test.step('the owner hands it over, and finds it in the statement', async () => {
    await openTabs(owner, 'Зал', 'Заказы');
    const ticket = owner.getByRole('group', { name: '№ 1 · Анна' });
    await expect(ticket).toContainText('12:20');
    await button(ticket, 'Готов').click();
    await button(ticket, 'Выдан').click();
    await expect(ticket).toBeHidden();

    await press('Настройки заведения');
    await press('Деньги');
    const download = owner.waitForEvent('download');
    await press('Скачать выписку');
    const statement = await readFile(await (await download).path(), 'utf8');
    expect(statement).toMatch(/^\ufeffДата и время;/);
    expect(statement).toContain('12.03.2027 12:00;Оплата;Заказ № 1;440,50;');
    expect(statement).toContain('Итого;;;440,50;');
  });
});
