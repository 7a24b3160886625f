import type { Page } from '@playwright/test';
import { linkTo } from '@samobranka/core/contract/links';
import { dish } from '../browser/support/bills';
import { expect, test as base, type OpenPhone } from '../browser/support/fixtures';
import { button, openMenu } from '../browser/support/orders';
import { nextFrames, Wire } from '../screenshots/wire';
import { claim, joinBill, openBill, type Dish } from '../support/bills';
import { addListings, fromCentre } from '../support/discovery';
import { addDishes } from '../support/menus';
import { addGuest, addStaff } from '../support/people';
import { addVenue } from '../support/venues';
import type { World } from '../support/world';
import { installRenderCounter, takeRenderCounts } from './render-counter';

const test = base.extend<{ wire: Wire; openApp: OpenPhone }>({
  wire: ({ world }, provide) => provide(new Wire(world.url)),
  async openApp({ openPhone, wire }, provide) {
    async function prepare(page: Page): Promise<void> {
      wire.attach(page);
      await installRenderCounter(page);
    }
    await provide((person, options) => openPhone(person, { ...options, prepare }));
  },
});

/** Prints and returns the number of component renders during `action`. */
async function measureRenders(page: Page, wire: Wire, action: () => Promise<unknown>) {
  await wire.settled();
  await takeRenderCounts(page);
  await action();
  const { mountedCount, rendersByName } = await takeRenderCounts(page);
  const entries = Object.entries(rendersByName).sort(([, first], [, second]) => second - first);
  const renderCount = entries.reduce((total, [, count]) => total + count, 0);
  console.log(`${test.info().title}: ${renderCount} renders, ${mountedCount} components mounted`);
  console.log(`  ${entries.map(([name, count]) => `${name} ${count}`).join(', ')}`);
  expect(renderCount, 'the counter must see the action').toBeGreaterThan(0);
  return renderCount;
}

async function addVenueList(world: World): Promise<void> {
  const listings = Array.from({ length: 60 }, (_, index) => ({
    name: `Кафе ${index + 1}`,
    ...fromCentre('moscow', 100 * (index + 1)),
  }));
  await addListings(world, 'moscow', listings);
}

async function openLongBill(world: World) {
  const dishes = Array.from({ length: 60 }, (_, index): Dish => [`Блюдо ${index + 101}`, 500]);
  const bill = await openBill(await addStaff(world, await addVenue(world)), dishes);
  const friend = await addGuest(world, { displayName: 'Борис' });
  await joinBill(friend, bill);
  return { bill, friend };
}

test('a keystroke in search', async ({ world, wire, openApp }) => {
  await addVenueList(world);
  const page = await openApp(await addGuest(world));
  await page.getByRole('searchbox').fill('Ка');
  await page.waitForRequest((request) => request.url().includes(encodeURIComponent('Ка')));

  const renderCount = await measureRenders(page, wire, async () => {
    // With timers paused the debounced search does not start, as between two quick keystrokes.
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
    await page.keyboard.insertText('ф');
  });

  expect(renderCount).toBeLessThan(30);
});

test('a heart in a list of 60 venues', async ({ world, wire, openApp }) => {
  await addVenueList(world);
  const page = await openApp(await addGuest(world));
  const heart = page.getByRole('checkbox', { name: /Кафе 2\b/ });
  await heart.hover();

  const renderCount = await measureRenders(page, wire, async () => {
    await heart.click();
    await expect(heart).toBeChecked();
    await wire.settled();
  });

  expect(renderCount).toBeLessThan(100);
});

test('a claim on a bill of 60 lines', async ({ world, wire, openApp }) => {
  const { bill } = await openLongBill(world);
  const page = await openApp(await addGuest(world), { link: bill.qrUrl ?? '' });
  await dish(page, 'Блюдо 102').hover();

  const renderCount = await measureRenders(page, wire, async () => {
    await dish(page, 'Блюдо 102').click();
    await expect(dish(page, 'Блюдо 102')).toBeChecked();
    await wire.settled();
  });

  // The tap, the reply and the refetch each render once, unless React batches the last two.
  expect(renderCount).toBeLessThan(550);
});

test("a friend's claim on a bill of 60 lines", async ({ world, wire, openApp }) => {
  const { bill, friend } = await openLongBill(world);
  const page = await openApp(await addGuest(world), { link: bill.qrUrl ?? '' });
  await dish(page, 'Блюдо 102').waitFor();

  const renderCount = await measureRenders(page, wire, async () => {
    await Promise.all([page.waitForResponse(`**/bills/${bill.id}`), claim(friend, bill, 1)]);
    await wire.settled();
  });

  expect(renderCount).toBeLessThan(250);
});

test('a stepper in a menu of 200 dishes', async ({ world, wire, openApp }) => {
  const dishes = Array.from({ length: 200 }, (_, index) => ({
    name: `Блюдо ${index + 101}`,
    price: 50_000,
  }));
  await addDishes(world, await addVenue(world), dishes);
  const page = await openApp(await addGuest(world));
  await openMenu(page);
  await button(page, 'Добавить: Блюдо 102').click();
  await button(page, 'Блюдо 102: больше').hover();

  const renderCount = await measureRenders(page, wire, async () => {
    await button(page, 'Блюдо 102: больше').click();
    await wire.settled();
  });

  expect(renderCount).toBeLessThan(100);
});

test('a keystroke in the booking form', async ({ world, wire, openApp }) => {
  const link = linkTo(world.url, { kind: 'venue', value: (await addVenue(world)).id });
  const page = await openApp(await addGuest(world), { link });
  await button(page, 'Забронировать стол').click();
  await page.getByRole('textbox', { name: 'Пожелания' }).fill('У окн');

  const renderCount = await measureRenders(page, wire, async () => {
    await page.keyboard.insertText('а');
    await nextFrames(page);
  });

  expect(renderCount).toBeLessThan(30);
});
