import { cityById } from '@samobranka/core/catalogue/cities';
import { managementRoutes } from '@samobranka/core/contract/management';
import { venueRoutes } from '@samobranka/core/contract/venues';
import { venues } from '@samobranka/server/db/tables/venues';
import { readTable } from '@samobranka/server/importing/read-table';
import { ImportReport } from '@samobranka/server/importing/report';
import { fileInMemory } from '@samobranka/server/importing/table-file';
import { importVenues } from '@samobranka/server/importing/venues/import-venues';
import { venueLayout } from '@samobranka/server/importing/venues/layout';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { onDisk } from '../support/on-disk';
import { runOps } from '../support/ops';
import { addGuest, addManager } from '../support/people';
import { addVenue, everyDay } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();

async function load(content: string | object, { city = 'moscow', dryRun = false } = {}) {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  const report = new ImportReport();
  const rows = readTable(fileInMemory(Buffer.from(text)), venueLayout, report);
  await importVenues(world.db, rows, report, { city: cityById(city), dryRun });
  return report;
}

const named = (name: string) =>
  world.db.select().from(venues).where(eq(venues.name, name)).orderBy(venues.lat);

test('the operator imports a map, finds a venue, and a guest sees it open at night', async () => {
  const feature = (properties: object, lng: number) => ({
    type: 'Feature',
    properties,
    geometry: { type: 'MultiPoint', coordinates: [[lng, 58.01]] },
  });
  const owl = {
    name: null,
    name_2: 'Сова',
    cuisine_2: 'coffee_shop; pizza',
    'addr:street': 'улица Ленина',
    'addr:housenumber': '7',
    when: 'Su-Th 12:00-03:00; Fr-Sa 12:00-06:00',
  };
  const features = [
    feature(owl, 56.25),
    feature({ name: 'Жаворонок', when: '07:00+' }, 56.26),
    feature({}, 56.27),
  ];
  const path = await onDisk(
    JSON.stringify({ type: 'FeatureCollection', crs: { properties: { name: 'CRS84' } }, features }),
  );

  const { stdout } = await runOps(
    world,
    'venues',
    'import',
    path,
    '--city',
    'perm',
    '--column',
    'hours=when',
  );
  expect(stdout).toContain('Row 2: hours "07:00+": could not be read, left unknown');
  expect(stdout).toContain('Row 3 skipped: name');
  expect(stdout).toContain('3 read, 2 added, 0 updated, 0 unchanged, 0 repeated, 1 skipped');

  world.clock.set('2027-03-12T01:00:00+05:00');
  const guest = await addGuest(world);
  const { items } = await guest.call(venueRoutes.list, { query: { city: 'perm', openNow: true } });
  expect(items).toMatchObject([
    {
      name: 'Сова',
      address: 'улица Ленина, 7',
      cuisines: ['coffee', 'pizza'],
      utcOffsetMinutes: 300,
      hasStaff: false,
    },
  ]);
  const found = await runOps(world, 'venues', 'find', 'СОВА', 'ленина');
  expect(found.stdout).toBe(`${items[0]?.id}\tСова\tperm\tулица Ленина, 7`);
});

test("reads an open data portal's records, with text for numbers and a list of phones", async () => {
  const PublicPhone = [{ PublicPhone: 'нет телефона' }, { PublicPhone: '(499) 200-00-22' }];
  await load([
    { Name: 'Зерно', Latitude_WGS84: '55.9040', Longitude_WGS84: '37,5723', PublicPhone },
  ]);
  expect(await named('Зерно')).toMatchObject([
    { lat: 55.904, lng: 37.5723, phone: '+74992000022', hours: null },
  ]);
});

test('a namesake within 30 metres is the same venue, and importing again changes nothing', async () => {
  const csv = `name;lat;lng;address;hours
Ёлка;55.70000;37.6;Тверская, 1;
ЕЛКА!;55.70025;37.6;Тверская, 2;24/7
Ёлка;55.70040;37.6;Тверская, 3;`;
  expect((await load(csv)).counts).toMatchObject({ added: 2, repeated: 1 });
  const first = await named('Ёлка');
  expect(first).toMatchObject([
    { address: 'Тверская, 1', hours: everyDay('00:00', '00:00') },
    { address: 'Тверская, 3', hours: null },
  ]);

  expect((await load(csv)).counts).toEqual({
    added: 0,
    updated: 0,
    unchanged: 2,
    repeated: 1,
    skipped: 0,
  });
  expect(await named('Ёлка')).toEqual(first);
});

test('one row makes a listed venue a partner, and blanks nothing', async () => {
  const venue = await addVenue(world, { name: 'Причал', loyaltyPartner: false, bonusRatePct: 0 });
  const csv =
    'name,lat,lng,address,hours,loyalty_partner,bonus_rate_pct\nпричал,55.7593,37.6456,,ask us,да,5%';
  expect((await load(csv, { city: '' })).counts).toMatchObject({ added: 0, updated: 1 });
  expect(await named('Причал')).toEqual([{ ...venue, loyaltyPartner: true, bonusRatePct: 5 }]);
});

test('keeps what staff edited, and still knows a venue that they renamed and moved', async () => {
  const manager = await addManager(world, await addVenue(world, { name: 'Старое имя' }));
  const edits = { name: 'Новое имя', lat: 55.77, hours: everyDay('08:00', '20:00') };
  await manager.call(managementRoutes.change, { body: edits });

  const report = await load(
    'name,lat,lng,hours,phone\nСтарое имя,55.7592,37.6456,24/7,8 495 123-45-67',
  );
  expect(report.remarksByRow()[0]?.reason.en).toContain('staff');
  expect(await named('Старое имя')).toEqual([]);
  expect(await named('Новое имя')).toMatchObject([{ ...edits, phone: '+74951234567' }]);
});

test('names by row what it cannot read, and guesses none of it', async () => {
  const report = await load(
    `name;lat;lng;city;phone;bonus_rate_pct;prep_minutes
Туман;55.7;37.5;г. Москва;123;0,05;15/20
Наоборот;37.5;55.7;moscow;;;
Нигде;55°42';37.5;moscow;;;
Без города;55.7;37.5;;;;`,
    { city: '' },
  );
  expect(
    report.remarksByRow().map(({ number, field, skipped }) => [number, field, skipped]),
  ).toEqual([
    [2, 'phone', false],
    [2, 'prep_minutes', false],
    [2, 'bonus_rate_pct', false],
    [3, 'name', true],
    [4, 'lat', true],
    [5, undefined, true],
  ]);
  expect(await named('Туман')).toMatchObject([{ city: 'moscow', phone: null, bonusRatePct: 0 }]);
});

test('a dry run and a file that breaks off both save nothing', async () => {
  const rows = Array.from({ length: 600 }, (_, n) => ({
    name: 'Черновик',
    lat: 55 + n / 1000,
    lng: 37,
  }));
  expect((await load(rows, { dryRun: true })).counts.added).toBe(600);
  const cutOff = await onDisk(JSON.stringify(rows).slice(0, -9));
  expect(await runOps(world, 'venues', 'import', cutOff, '--city', 'moscow')).toMatchObject({
    exitCode: 1,
    stderr: 'The JSON is broken or cut off at record 600',
  });
  expect(await named('Черновик')).toEqual([]);
});

test('two imports at once add a venue once', async () => {
  const csv = 'name,lat,lng\nДвойник,55.6,37.4';
  await Promise.all([load(csv), load(csv)]);
  expect(await named('Двойник')).toHaveLength(1);
});
