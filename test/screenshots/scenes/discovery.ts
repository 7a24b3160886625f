import type { Page } from '@playwright/test';
import { favouriteRoutes } from '@samobranka/core/contract/favourites';
import { linkTo } from '@samobranka/core/contract/links';
import { managementRoutes } from '@samobranka/core/contract/management';
import { staffPostRoutes } from '@samobranka/core/contract/posts';
import { breakMapRendering } from '../../browser/support/map';
import { addReview } from '../../support/bookings';
import { addListings, fromCentre } from '../../support/discovery';
import { snapshot, uploadOf } from '../../support/files';
import { addDishes } from '../../support/menus';
import { addGuest, addManager, addStaff } from '../../support/people';
import { addVenue, everyDay } from '../../support/venues';
import type { World } from '../../support/world';
import type { Scene, Step } from '../scene';
import { scenes } from '../scenes';

const nearby = (north: number, east: number) => fromCentre('moscow', north, east);
const rated = (average: number, ratingCount: number) => ({
  ratingSum: Math.round(average * ratingCount),
  ratingCount,
});

const DISHES = [
  { name: 'Пельмени с судаком', price: 64_000, weight: '250 г', description: 'Со сметаной' },
  { name: 'Вареники с вишней', price: 56_000, weight: '220 г' },
  { name: 'Бефстроганов', price: 80_000, weight: '320 г' },
  { name: 'Борщ', price: 48_000, weight: '350 г', category: 'Супы' },
  { name: 'Уха', price: 52_000, weight: '350 г', category: 'Супы' },
  { name: 'Чайник сбитня', price: 60_000, weight: '800 мл', category: 'Напитки' },
  { name: 'Морс', price: 20_000, weight: '300 мл', category: 'Напитки' },
];

/** In another city, so that no list has cached its card and a link shows the skeleton. */
async function addVenueWithPhotos(world: World) {
  const venue = await addVenue(world, {
    name: 'Чак-чак',
    city: 'kazan',
    ...fromCentre('kazan', 400),
  });
  const manager = await addManager(world, venue);
  for (const colour of ['#B8482A', '#4F6633']) {
    await manager.call(managementRoutes.addPhoto, { body: uploadOf(await snapshot(colour)) });
  }
  return venue;
}

async function setStage(world: World) {
  const venue = await addVenue(world, {
    ...nearby(250, 245),
    cuisines: ['russian', 'dumplings'],
    phone: '+74950000017',
    averageBill: 120_000,
    description: 'Лепим пельмени и вареники на глазах у гостей, варим сбитень и морсы.',
  });
  await addVenue(world, {
    name: 'Северный рамен',
    cuisines: ['noodles', 'japanese'],
    hours: everyDay('12:00', '02:00'),
    ...nearby(-420, -430),
    ...rated(4.6, 80),
  });
  await addListings(world, 'moscow', [
    {
      name: 'Тёплый хлеб',
      address: 'Маросейка, 4',
      phone: '+74950000004',
      cuisines: ['bakery', 'coffee'],
      hours: everyDay('07:00', '15:20'),
      ...nearby(700, -570),
      ...rated(4.9, 40),
    },
    {
      name: 'Печь во дворе',
      cuisines: ['pizza', 'italian'],
      hours: everyDay('17:00', '23:00'),
      ...nearby(-900, 600),
    },
    ...['georgian', 'sushi', 'burgers'].map((cuisine, index) => ({
      name: ['Сулико', 'Рис и рыба', 'Котлета'][index],
      cuisines: [cuisine],
      ...nearby(-1200, -1100),
    })),
  ]);

  await addDishes(world, venue, DISHES);
  const staff = await addStaff(world, venue);
  await staff.call(staffPostRoutes.publish, {
    body: { kind: 'news', title: 'Открыли веранду', body: 'С пледами и обогревателями.' },
  });
  await staff.call(staffPostRoutes.publish, {
    body: {
      kind: 'promotion',
      title: 'Чайник чая к двум порциям',
      body: 'По будням с 12:00 до 16:00',
      validUntil: '2027-03-31',
    },
  });
  await addReview(world, await addGuest(world, { displayName: 'Вера' }), venue, {
    stars: 5,
    text: 'Пришли вшестером, счёт разделили за минуту. Берите с судаком.',
  });

  const guest = await addGuest(world);
  await guest.call(favouriteRoutes.save, { params: { venueId: venue.id } });
  return { guest, venueWithPhotos: await addVenueWithPhotos(world) };
}

type Stage = Awaited<ReturnType<typeof setStage>>;

function inTown(...steps: Step<Stage>[]): Scene<Stage> {
  const { lat, lng } = nearby(0, 0);
  return {
    as: ({ guest }) => guest,
    steps,
    phone: { permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng } },
  };
}

async function scrollMenu(page: Page) {
  await page.getByText('Пельмени с судаком').hover();
  await page.mouse.wheel(0, 500);
  await page.getByRole('heading', { name: 'Супы' }).waitFor();
}

scenes(setStage, {
  discover: inTown(),
  'no-location': { as: ({ guest }) => guest },
  cities: inTown('Город'),
  cuisines: inTown('Кухня'),
  sort: inTown('Сначала ближайшие'),
  map: inTown('Карта'),
  'map-pin': inTown('Карта', 'Тесто и пар'),
  'map-point': inTown('Карта', '3 места'),
  'map-failure': inTown(breakMapRendering, 'Карта'),
  favourites: inTown('Избранное'),
  venue: inTown('Тесто и пар'),
  'venue-hours': inTown('Тесто и пар', 'Открыто до'),
  'venue-menu': inTown('Тесто и пар', 'Меню'),
  'venue-scrolled': inTown('Тесто и пар', 'Меню', scrollMenu),
  'venue-news': inTown('Тесто и пар', 'Новости'),
  'venue-reviews': inTown('Тесто и пар', 'Отзывы'),
  'venue-photos': {
    ...inTown(),
    link: ({ venueWithPhotos }, { url }) =>
      linkTo(url, { kind: 'venue', value: venueWithPhotos.id }),
  },
  listing: inTown('Тёплый хлеб'),
});
