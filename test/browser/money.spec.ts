import { readFile } from 'node:fs/promises';
import { addTakings } from '../support/takings';
import { expect, test } from './support/fixtures';

test('a manager refunds a payment, and the takings and the statement follow', async ({
  world,
  openPhone,
}) => {
  const { manager } = await addTakings(world, [1000, 2000, 3000]);
  const page = await openPhone(manager);
  await page.getByRole('tab', { name: 'Зал' }).click();
  await expect(page.getByText('Сегодня 3 000 ₽ · чаевые 100 ₽')).toBeVisible();
  await page.getByRole('button', { name: 'Настройки заведения' }).click();
  await page.getByRole('button', { name: 'Деньги' }).click();
  await expect(page.getByText('6 000 ₽')).toBeVisible();

  const latest = page.getByRole('group', { name: 'Стол 3 · Анна' });
  await latest.getByRole('button', { name: 'Вернуть оплату' }).click();
  await page.getByText('Ошибка в счёте').click();
  await page.getByRole('button', { name: 'Вернуть 2 600 ₽' }).click();
  await expect(latest).toContainText('Марина · Ошибка в счёте');
  await expect(page.getByText('3 500 ₽')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Чаевые по сотрудникам' })).toContainText(
    'Олег200 ₽',
  );

  await page.getByRole('tab', { name: 'Период' }).click();
  await page.getByRole('checkbox', { name: '12 марта' }).click();
  await page.getByRole('checkbox', { name: '11 марта' }).click();
  await page.getByRole('button', { name: 'Показать' }).click();
  const saving = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Скачать выписку' }).click();

  const file = await saving;
  const statement = await readFile(await file.path(), 'utf8');
  expect(file.suggestedFilename()).toBe('samobranka-2027-03-11-2027-03-12.csv');
  expect(statement).toMatch(/^\ufeffДата и время;/);
  expect(statement).toContain('Итого;;;2500;0;1000;1500;100;1600;75;');
});
