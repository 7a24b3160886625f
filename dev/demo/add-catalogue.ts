import { cityById } from '@samobranka/core/catalogue/cities';
import { ROUBLE } from '@samobranka/core/rules/money';
import { addDays, before, HOUR, venueDate } from '@samobranka/core/rules/time';
import type { Context } from '@samobranka/server/context';
import { only } from '@samobranka/server/db/connection';
import type { VenueRow } from '@samobranka/server/db/tables/venues';
import { storePhoto } from '@samobranka/server/modules/photos/photo-store';
import { publishPost } from '@samobranka/server/modules/posts/write-post';
import {
  insertVenues,
  updateVenue,
  type NewVenue,
} from '@samobranka/server/modules/venues/save-venues';
import { found } from '@samobranka/server/refusal';
import { addDishes } from '@samobranka/test/support/menus';
import { kitchens, type Kitchen } from './kitchens';
import { cycled, drawPhotos } from './pictures';
import { addReviewers, addReviews } from './reviews';
import { schedules, venuesByCity, type DemoVenue } from './venues';

function toNewVenue(demo: DemoVenue, city: string, place: number): NewVenue {
  const [name, kitchen, cuisines, address, lat, lng, schedule, standing] = demo;
  const loyaltyPartner = standing === 'partner';
  return {
    name,
    cuisines,
    city,
    address,
    lat,
    lng,
    timeZone: found(cityById(city)).timeZone,
    hours: schedules[schedule],
    phone: '+74950000000',
    description: kitchens[kitchen].about,
    averageBill: cycled([1500, 1200, 700, 1800, 2000], place) * ROUBLE,
    hasStaff: standing !== 'listing',
    acceptsPreorder: loyaltyPartner,
    loyaltyPartner,
    bonusRatePct: loyaltyPartner ? cycled([5, 7, 10], place) : 0,
  };
}

async function addPosts(
  context: Context,
  venue: VenueRow,
  kitchen: Kitchen,
  place: number,
): Promise<void> {
  const now = context.clock.now();
  const hoursAgo = (hours: number): Context => ({
    ...context,
    clock: { now: () => before(now, hours * HOUR) },
  });

  const [title, body] = kitchen.news;
  await publishPost(hoursAgo(30 + 7 * place), venue.id, {
    kind: 'news',
    title,
    body,
    validUntil: null,
  });
  if (venue.loyaltyPartner) {
    const [title, body] = kitchen.promotion;
    const validUntil = addDays(venueDate(now, 0), 60 + place);
    await publishPost(hoursAgo(3 + 11 * place), venue.id, {
      kind: 'promotion',
      title,
      body,
      validUntil,
    });
  }
}

function dishesOf({ menu }: Kitchen): Parameters<typeof addDishes>[2] {
  return Object.entries(menu).flatMap(([category, dishes]) =>
    dishes.map(([name, roubles, description = '']) => ({
      category,
      name,
      description,
      price: roubles * ROUBLE,
      alcohol: category === 'Бар',
    })),
  );
}

export async function addCatalogue(context: Context): Promise<VenueRow[]> {
  const { db } = context;
  const reviewers = await addReviewers(context);
  const added: VenueRow[] = [];

  for (const [city, demos] of Object.entries(venuesByCity)) {
    for (const demo of demos) {
      const place = added.length;
      const kitchen: Kitchen = kitchens[demo[1]];
      const venue = only(await insertVenues(db, [toNewVenue(demo, city, place)]));
      const drawn = await drawPhotos(kitchen, place);
      const photos = await Promise.all(drawn.map((photo) => storePhoto(db, venue.id, photo)));

      await addDishes(context, venue, dishesOf(kitchen));
      await addPosts(context, venue, kitchen, place);
      if (venue.hasStaff)
        await addReviews(context, venue, { reviewers, praise: kitchen.praise, place });
      added.push(await updateVenue(db, venue.id, { photos }));
    }
  }
  return added;
}
