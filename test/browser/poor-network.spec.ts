import { SECOND } from '@samobranka/core/rules/time';
import { claim, joinBill, openBill } from '../support/bills';
import { dinnerParty } from '../support/dinner-party';
import { dish } from './support/bills';
import { expect, test } from './support/fixtures';
import { openTabs } from './support/orders';

test('a busy table shows each slow reply, and reads once more for all that came meanwhile', async ({
  world,
  openPhone,
}) => {
  const { bill, anna, boris } = await dinnerParty(world);
  const phone = await openPhone(anna, { link: bill.qrUrl });
  const takenByBoris = dish(phone, 'Берёт Борис');
  await dish(phone, 'Морс').waitFor();
  await claim(boris, bill, 0);
  await expect(takenByBoris).toHaveCount(1);
  const slowReplies = [];
  await phone.route(`**/bills/${bill.id}`, async (route) => {
    const response = await route.fetch();
    slowReplies.push(() => route.fulfill({ response }));
  });

  await claim(boris, bill, 1);
  await expect.poll(() => slowReplies).toHaveLength(1);
  for (const line of [2, 3, 4]) await claim(boris, bill, line);
  await slowReplies[0]();
  await expect(takenByBoris).toHaveCount(2);

  await expect.poll(() => slowReplies).toHaveLength(2);
  await slowReplies[1]();
  await expect(takenByBoris).toHaveCount(5);
});

test('a network that swallows requests times out at 15 seconds, and then counts as offline', async ({
  world,
  openPhone,
}) => {
  const { bill, anna } = await dinnerParty(world);
  const phone = await openPhone(anna, { link: bill.qrUrl });
  const drink = dish(phone, 'Морс');
  await drink.waitFor();
  await phone.route(`${world.url}/**`, () => undefined);

  await drink.click();
  await expect(drink).toBeChecked();
  await expect(drink).not.toBeChecked({ timeout: 28 * SECOND });
  await expect(drink).toBeDisabled();

  await phone.route(`${world.url}/**`, (route) => route.continue());
  await expect(drink).toBeEnabled();
});

test('My visits opens offline though never opened before, and catches up once online', async ({
  world,
  openPhone,
}) => {
  const { bill, anna, waiter } = await dinnerParty(world);
  const phone = await openPhone(anna);
  await phone.waitForFunction((id) => JSON.stringify(localStorage).includes(id), bill.id);

  await phone.route(`${world.url}/**`, (route) => route.abort());
  await phone.reload();
  await openTabs(phone, 'Визиты', 'Счета');
  await expect(phone.getByText('из 3 000 ₽', { exact: true })).toBeVisible();

  await joinBill(anna, await openBill(waiter, [['Чай', 100]], '8'));
  await phone.route(`${world.url}/**`, (route) => route.continue());
  await expect(phone.getByText('из 100 ₽', { exact: true })).toBeVisible();
});
