import { randomUUID } from 'node:crypto';
import { MAX_DISHES, menuRoutes } from '@samobranka/core/contract/menus';
import { photoRoutes } from '@samobranka/core/contract/photos';
import { expect, test } from 'vitest';
import { snapshot, uploadOf, workbook } from '../support/files';
import { onDisk } from '../support/on-disk';
import { runOps } from '../support/ops';
import { addManager, addStaff } from '../support/people';
import { addVenue } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();

async function kitchen() {
  const venue = await addVenue(world);
  const manager = await addManager(world, venue);
  const dishes = async () =>
    (await manager.call(menuRoutes.whole, { params: { id: venue.id } })).items;
  return {
    venue,
    manager,
    dishes,
    lines: async () =>
      (await dishes()).map(({ category, name, price }) => `${category}: ${name} ${price / 100}`),
    add: (category: string, name: string) =>
      manager.call(menuRoutes.addDish, { body: { category, name, price: 10_000 } }),
    upload: (file: string | Buffer, dryRun = false) =>
      manager.call(menuRoutes.importFile, { query: { dryRun }, body: uploadOf(file) }),
  };
}

test('dishes gather under their categories, which can be ordered, renamed and merged', async () => {
  const { manager, add, lines } = await kitchen();
  await add('Супы', 'Щи');
  const tea = await add('Чай', 'Таёжный');
  await add('супы', 'Уха');
  await add('Напитки', 'Морс');
  expect(await lines()).toEqual([
    'Супы: Щи 100',
    'Супы: Уха 100',
    'Чай: Таёжный 100',
    'Напитки: Морс 100',
  ]);

  await manager.call(menuRoutes.orderCategories, { body: { names: ['Напитки'] } });
  await manager.call(menuRoutes.renameCategory, { body: { from: 'Чай', to: 'напитки' } });
  await manager.call(menuRoutes.renameCategory, { body: { from: 'Супы', to: 'Первое' } });
  await manager.call(menuRoutes.changeDish, {
    params: { itemId: tea.id },
    body: { price: 15_050 },
  });
  expect(await lines()).toEqual([
    'Напитки: Таёжный 150.5',
    'Напитки: Морс 100',
    'Первое: Щи 100',
    'Первое: Уха 100',
  ]);
});

test('paging through a menu gives each dish once, in the order of the whole', async () => {
  const { venue, manager, add, dishes } = await kitchen();
  for (const [place, category] of ['Супы', 'Чай', 'Супы'].entries())
    await add(category, `№ ${place}`);
  const page = (cursor?: string) =>
    manager.call(menuRoutes.list, { params: { id: venue.id }, query: { limit: 2, cursor } });
  const first = await page();
  const second = await page(String(first.nextCursor));
  expect([...first.items, ...second.items]).toEqual(await dishes());
});

test('a dish sent twice is added once, and another venue can neither take nor change it', async () => {
  const [ours, theirs] = [await kitchen(), await kitchen()];
  const body = { id: randomUUID(), category: 'Супы', name: 'Щи', price: 30_000 };
  await Promise.all([1, 2].map(() => ours.manager.call(menuRoutes.addDish, { body })));

  const theft = { params: { itemId: body.id }, body: { ...body, price: 100 } };
  for (const route of [menuRoutes.addDish, menuRoutes.changeDish, menuRoutes.removeDish]) {
    expect((await theirs.manager.refusal(route, theft)).status).toBe(404);
  }
  expect(await ours.lines()).toEqual(['Супы: Щи 300']);
});

test('a waiter may mark a dish sold out, and may not change its price', async () => {
  const { venue, add } = await kitchen();
  const params = { itemId: (await add('Супы', 'Щи')).id };
  const waiter = await addStaff(world, venue);
  expect(
    (await waiter.refusal(menuRoutes.changeDish, { params, body: { price: 100 } })).status,
  ).toBe(403);
  expect(
    await waiter.call(menuRoutes.changeDish, { params, body: { available: false } }),
  ).toMatchObject({ available: false, price: 10_000 });
});

test("a dish's photo goes when it is replaced, and when the dish is removed", async () => {
  const { manager, add } = await kitchen();
  const params = { itemId: (await add('Супы', 'Щи')).id };
  const body = uploadOf(await snapshot());
  const statusOf = async ({ photo }: { photo: { id: string } | null }) =>
    (
      await world.nobody.attempt(photoRoutes.read, {
        params: { id: String(photo?.id), size: 'small' },
      })
    ).status;

  const first = await manager.call(menuRoutes.setPhoto, { params, body });
  const second = await manager.call(menuRoutes.setPhoto, { params, body });
  expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);
  await manager.call(menuRoutes.removeDish, { params });
  expect(await statusOf(second)).toBe(404);
});

test('a preview saves nothing, names an ambiguous price by row, and is what the import then does', async () => {
  const { upload, dishes } = await kitchen();
  const csv = `Меню на весну
Раздел;Название;Цена, руб.;Вес, г;Аллергены;Алкоголь

Горячее;Стерлядь;1 250 ₽;320;Рыба, молоко;
;Пельмени;365р;;;
;Блины;145/180;;;
Бар;Сидр;300;;;слабый
;Медовуха;190,50;;;да
;Итого:;2 105,50;;;`;
  const preview = await upload(csv, true);
  expect(preview.counts).toMatchObject({ added: 3, skipped: 3 });
  expect(preview.remarks).toMatchObject([
    { row: 6, value: '145/180', skipped: true },
    { row: 7, value: 'слабый', skipped: true },
    { row: 9, value: 'Итого:', skipped: true },
  ]);
  expect(await dishes()).toEqual([]);

  expect((await upload(csv)).counts).toEqual(preview.counts);
  expect(await dishes()).toMatchObject([
    {
      category: 'Горячее',
      name: 'Стерлядь',
      price: 125_000,
      weight: '320 г',
      allergens: ['fish', 'milk'],
    },
    { category: 'Горячее', name: 'Пельмени', price: 36_500 },
    { category: 'Бар', name: 'Медовуха', price: 19_050, alcohol: true },
  ]);
  expect((await upload(csv)).counts).toMatchObject({ added: 0, updated: 0, unchanged: 3 });
});

test('a price list changes prices and nothing else', async () => {
  const { manager, add, upload, dishes } = await kitchen();
  const soup = await manager.call(menuRoutes.changeDish, {
    params: { itemId: (await add('Супы', 'Щи зелёные')).id },
    body: { available: false, description: 'Со щавелем' },
  });
  const tea = await add('Чай', 'Таёжный');
  const outcome = await upload(
    workbook({
      Цены: [
        ['Блюдо', 'Цена'],
        ['ЩИ ЗЕЛЕНЫЕ', 120.5],
      ],
    }),
  );
  expect(outcome.dishes).toMatchObject([{ id: soup.id, price: 12_050, formerPrice: 10_000 }]);
  expect(await dishes()).toEqual([{ ...soup, price: 12_050 }, tea]);
});

test('namesakes in other categories or sizes stay apart, and none is picked by guessing', async () => {
  const { upload, lines } = await kitchen();
  const csv = `category;name;weight;price
Салаты;Цезарь;;500
Пицца;Цезарь;;700
Кофе;Латте;0,3 л;200
Кофе;Латте;0,4 л;250
Кофе;латте;0,4 л;999`;
  expect((await upload(csv)).counts).toMatchObject({ added: 4, repeated: 1 });
  expect((await upload(csv)).counts).toMatchObject({ unchanged: 4, repeated: 1 });
  expect((await upload('name;price\nЦезарь;1\nЛатте;1')).counts.skipped).toBe(2);
  expect(await lines()).toEqual([
    'Салаты: Цезарь 500',
    'Пицца: Цезарь 700',
    'Кофе: Латте 200',
    'Кофе: Латте 250',
  ]);
});

test('a full menu and an oversized file are refused', async () => {
  const { add, upload } = await kitchen();
  const rows = Array.from({ length: MAX_DISHES }, (_, n) => `Блюдо ${n};100`);
  expect((await upload(['name;price', ...rows].join('\n'))).counts.added).toBe(MAX_DISHES);
  await expect(upload('name;price\nЕщё одно;100')).rejects.toThrow('menu_full');
  await expect(add('Супы', 'Щи')).rejects.toThrow('menu_full');
  await expect(upload(Buffer.alloc(3 * 1024 * 1024, 'a'))).rejects.toThrow('до 2 МБ');
});

test('the operator imports a menu with columns of its own', async () => {
  const { venue, lines } = await kitchen();
  const path = await onDisk('name;kind;price_rub;tags\nПицца 28 см;main;999;gluten,meat');
  const { stdout } = await runOps(
    world,
    'menu',
    'import',
    venue.id,
    path,
    '--column',
    'category=kind',
  );
  expect(stdout).toContain('1 read, 1 added');
  expect(await lines()).toEqual(['main: Пицца 28 см 999']);
});
