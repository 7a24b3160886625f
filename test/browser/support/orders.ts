import type { Locator, Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name, exact: true });

export async function openTabs(phone: Page, ...names: string[]): Promise<void> {
  for (const name of names) await phone.getByRole('tab', { name }).click();
}

/** From Discover to the menu. */
export async function openMenu(phone: Page, venue = 'Тесто и пар'): Promise<void> {
  await button(phone, new RegExp(`^${venue}`))
    .first()
    .click();
  await button(phone, 'Предзаказ').click();
}

/** From the menu to the cart. */
export async function fillCart(phone: Page, ...dishes: string[]): Promise<void> {
  for (const dish of dishes)
    await button(phone, new RegExp(`Добавить: ${dish}|${dish}: больше`)).click();
  await button(phone, /^Корзина/).click();
}

/** From the menu to Checkout, with its sums shown. */
export async function checkOut(phone: Page, ...dishes: string[]): Promise<void> {
  await fillCart(phone, ...dishes);
  await button(phone, /^К оплате/).click();
  await phone.getByRole('group', { name: 'Итого' }).waitFor();
}

export function answerBank(phone: Page, name: 'Оплатить' | 'Отклонить'): Promise<void> {
  return phone.frameLocator('iframe').getByRole('button', { name }).click();
}

export const receiptOn = (phone: Page): Locator =>
  phone.getByRole('heading', { name: 'Оплачено', exact: true });
