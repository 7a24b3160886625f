import { randomUUID } from 'node:crypto';
import { favouriteRoutes } from '@samobranka/core/contract/favourites';
import { postRoutes, staffPostRoutes } from '@samobranka/core/contract/posts';
import { MINUTE } from '@samobranka/core/rules/time';
import { favourites } from '@samobranka/server/db/tables/favourites';
import { inbox } from '@samobranka/server/db/tables/inbox';
import { findVenue } from '@samobranka/server/modules/venues/find-venue';
import { updateVenue } from '@samobranka/server/modules/venues/save-venues';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { addGuest, addStaff } from '../support/people';
import { addVenue } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();

async function scene(changes) {
  const venue = await addVenue(world, changes);
  const guest = await addGuest(world, { city: venue.city });
  const favourite = { userId: guest.id, venueId: venue.id, createdAt: world.clock.now() };
  await world.db.insert(favourites).values(favourite);
  return { venue, guest, staff: await addStaff(world, venue) };
}

const promotion = { kind: 'promotion', title: 'Чайник чая', body: 'К двум порциям' };

const publish = (staff, changes) =>
  staff.call(staffPostRoutes.publish, { body: { ...promotion, ...changes } });

const titles = async (person, route, input) =>
  (await person.call(route, input)).items.map(({ title }) => title);

test('a Vladivostok promotion valid until 12 March shows at 13:59Z and is gone at 14:00Z', async () => {
  const { venue, guest, staff } = await scene({
    city: 'vladivostok',
    timeZone: 'Asia/Vladivostok',
  });
  await publish(staff, { validUntil: '2027-03-12' });
  const everywhere = async () => [
    ...(await titles(guest, postRoutes.promotions)),
    ...(await titles(guest, postRoutes.feed)),
    ...(await titles(guest, postRoutes.ofVenue, { params: { id: venue.id } })),
  ];

  world.clock.set('2027-03-12T13:59:00Z');
  expect(await everywhere()).toEqual(Array(3).fill(promotion.title));
  world.clock.advance(MINUTE);
  expect(await everywhere()).toEqual([]);
  expect(await titles(staff, staffPostRoutes.list)).toEqual([promotion.title]);
});

test('the feed pages through the posts of favourites only, newest first', async () => {
  const { guest, staff } = await scene();
  await publish((await scene()).staff, { title: 'Чужая' });
  for (const title of ['Первая', 'Вторая', 'Третья']) {
    world.clock.advance(MINUTE);
    await publish(staff, { kind: 'news', title });
  }
  const { items, nextCursor } = await guest.call(postRoutes.feed, { query: { limit: 2 } });
  expect(items.map(({ title }) => title)).toEqual(['Третья', 'Вторая']);
  expect(await titles(guest, postRoutes.feed, { query: { cursor: nextCursor } })).toEqual([
    'Первая',
  ]);
});

test('the feed misses nothing when it has more venues than a page has posts', async () => {
  const { guest } = await scene();
  const published = [];
  for (let round = 0; round < 4; round++) {
    const { venue, staff } = await scene();
    await guest.call(favouriteRoutes.save, { params: { venueId: venue.id } });
    published.push((await publish(staff)).id, (await publish(staff)).id);
  }

  const listed = [];
  let cursor;
  do {
    const page = await guest.call(postRoutes.feed, { query: { limit: 1, cursor } });
    listed.push(page.items[0].id);
    cursor = page.nextCursor;
  } while (cursor);
  expect(listed).toEqual(published.sort().reverse());
});

test('a venue is promoted until its last promotion ends, through edits and withdrawals', async () => {
  const { venue, staff } = await scene();
  const promotedUntil = async () => (await findVenue(world.db, venue.id)).promotedUntil;
  const short = await publish(staff, { validUntil: '2027-03-14' });
  const open = await publish(staff);
  expect((await promotedUntil()).getFullYear()).toBeGreaterThan(3000);

  const body = { validUntil: '2027-03-31' };
  await staff.call(staffPostRoutes.edit, { params: { id: open.id }, body });
  expect(await promotedUntil()).toEqual(new Date('2027-03-31T21:00:00Z'));
  await staff.call(staffPostRoutes.withdraw, { params: { id: open.id } });
  expect(await promotedUntil()).toEqual(new Date('2027-03-14T21:00:00Z'));
  await staff.call(staffPostRoutes.edit, { params: { id: short.id }, body: { kind: 'news' } });
  expect(await promotedUntil()).toBeNull();
});

test('a venue that is no longer a partner has news but no promotions', async () => {
  const { venue, guest, staff } = await scene();
  await publish(staff);
  await updateVenue(world.db, venue.id, { loyaltyPartner: false });
  const { id } = await publish(staff, { kind: 'news', title: 'Открыли веранду' });

  const refusals = [
    await staff.refusal(staffPostRoutes.publish, { body: promotion }),
    await staff.refusal(staffPostRoutes.edit, { params: { id }, body: { kind: 'promotion' } }),
  ];
  expect(refusals.map(({ code }) => code)).toEqual(['not_a_partner', 'not_a_partner']);
  expect(await titles(guest, postRoutes.feed)).toEqual(['Открыли веранду']);
});

test('a post that has already ended is refused, and a repeated one is published once', async () => {
  const { staff } = await scene();
  const body = { ...promotion, validUntil: '2027-03-11' };
  expect((await staff.refusal(staffPostRoutes.publish, { body })).code).toBe('already_ended');

  const id = randomUUID();
  await Promise.all([publish(staff, { id }), publish(staff, { id })]);
  expect(await titles(staff, staffPostRoutes.list)).toHaveLength(1);
});

test("staff cannot edit, withdraw or take over another venue's post", async () => {
  const params = { id: (await publish((await scene()).staff)).id };
  const { staff } = await scene();
  const statuses = [
    await staff.refusal(staffPostRoutes.edit, { params, body: { title: 'Моё' } }),
    await staff.refusal(staffPostRoutes.withdraw, { params }),
    await staff.refusal(staffPostRoutes.publish, { body: { ...promotion, ...params } }),
  ].map(({ status }) => status);
  expect(statuses).toEqual([404, 404, 409]);
});

test("a city's offers are its partners' promotions and rates, the most generous first", async () => {
  const { guest, staff } = await scene({ city: 'perm', bonusRatePct: 7.5 });
  await publish(staff);
  await addVenue(world, { city: 'perm', bonusRatePct: 10 });
  await addVenue(world, { city: 'perm', bonusRatePct: 20, loyaltyPartner: false });

  const first = await guest.call(postRoutes.privileges, { query: { limit: 1 } });
  const rest = await guest.call(postRoutes.privileges, { query: { cursor: first.nextCursor } });
  expect([...first.items, ...rest.items].map((item) => item.bonusRatePct)).toEqual([10, 7.5]);
  expect(await guest.call(postRoutes.offerCounts)).toEqual({ promotions: 1, privileges: 2 });
});

test('followers are told after the request, once each, and withdrawing takes it back', async () => {
  const { venue, staff } = await scene();
  await world.db.execute(sql`
    with crowd as (
      insert into users (created_at) select now() from generate_series(1, 5100) returning id
    )
    insert into favourites (user_id, venue_id, created_at) select id, ${venue.id}, now() from crowd`);
  const { id } = await publish(staff);
  const told = () => world.db.$count(inbox, eq(inbox.subjectId, id));
  expect(await told()).toBe(0);

  await world.runJobs();
  expect(await told()).toBe(5101);

  await staff.call(staffPostRoutes.withdraw, { params: { id } });
  await world.runJobs();
  expect(await told()).toBe(0);
});
