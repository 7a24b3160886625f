import type { Locator, Page } from '@playwright/test';
import { lastCode } from '../../support/accounts';
import type { World } from '../../support/world';

/** The banner that the browser's notifier draws for a push. */
export const pushOn = (phone: Page): Locator => phone.getByRole('complementary', { name: 'Push' });

export async function askForCode(phone: Page, number: string): Promise<void> {
  await phone.getByLabel('Номер телефона').fill(number);
  await phone.getByRole('checkbox').check();
  await phone.getByRole('button', { name: 'Получить код' }).click();
  await phone.getByLabel('Код из SMS').waitFor();
}

export async function askForLink(phone: Page, email: string): Promise<void> {
  await phone.getByRole('tab', { name: 'По почте' }).click();
  await phone.getByLabel('Электронная почта').fill(email);
  await phone.getByRole('checkbox').check();
  await phone.getByRole('button', { name: 'Получить ссылку' }).click();
  await phone.getByRole('heading', { name: 'Проверьте почту' }).waitFor();
}

/** Give a name when the number has no account yet. */
export async function signInOn(
  phone: Page,
  world: World,
  number: string,
  name?: string,
): Promise<void> {
  await askForCode(phone, number);
  await phone.getByLabel('Код из SMS').fill(lastCode(world, number));
  if (name) {
    await phone.getByLabel('Имя').fill(name);
    await phone.getByRole('button', { name: 'Продолжить' }).click();
  }
  await phone.getByRole('tab', { name: 'Места', selected: true }).waitFor();
}
