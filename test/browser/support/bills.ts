import type { Locator, Page } from '@playwright/test';
import { expect } from './fixtures';

export function press(place: Page | Locator, name: string | RegExp): Promise<void> {
  return place.getByRole('button', { name }).click();
}

export function dish(page: Page, name: string): Locator {
  return page.getByRole('checkbox', { name });
}

export async function openBoard(page: Page): Promise<Page> {
  await page.getByRole('tab', { name: 'Зал' }).click();
  await page.getByRole('tab', { name: 'Счета' }).click();
  return page;
}

export function tableSeven(board: Page): Locator {
  return board.getByRole('group', { name: 'Стол 7' });
}

/** One tap on Checkout opens the card page; paying there ends in the receipt. */
export async function payByCard(page: Page, total: string): Promise<void> {
  await press(page, `Оплатить ${total}`);
  await page.frameLocator('iframe').getByRole('button', { name: 'Оплатить' }).click();
  await expect(page.getByText('Номер платежа')).toBeVisible();
}
