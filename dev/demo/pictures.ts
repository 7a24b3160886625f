import { fileURLToPath } from 'node:url';
import { preparePhoto, type PreparedPhoto } from '@samobranka/server/modules/photos/prepare-photo';
import sharp, { type OverlayOptions } from 'sharp';
import type { Kitchen } from './kitchens';

const WIDTH = 960;
const HEIGHT = 600;

const grounds = [
  ['#F8DFB4', '#E0A458'],
  ['#DDE8C6', '#A9C27F'],
  ['#F9DCCF', '#E5A78E'],
  ['#D9E6EC', '#9DBACB'],
  ['#EADFF0', '#BBA3CC'],
];

/** The middle one is all that a square thumbnail shows. */
const places = [
  { size: 340, left: 310, top: 150 },
  { size: 150, left: 26, top: 280 },
  { size: 150, left: 784, top: 280 },
];

function illustrationFile(emoji: string): string {
  const name = emoji.codePointAt(0)?.toString(16);
  return fileURLToPath(import.meta.resolve(`@lobehub/fluent-emoji-3d/assets/${name}.webp`));
}

export function cycled<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** A still life of three illustrations, standing in for a photograph. */
async function drawPicture(emojis: string[], first: number, ground: number): Promise<Buffer> {
  const [light, deep] = cycled(grounds, ground);
  const backdrop = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="ground" x2="1" y2="1">
      <stop stop-color="${light}"/><stop offset="1" stop-color="${deep}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#ground)"/>
  </svg>`;
  const illustrations = places.map(async ({ size, left, top }, index): Promise<OverlayOptions> => {
    const file = illustrationFile(cycled(emojis, first + index));
    return {
      input: await sharp(file).resize(size).png({ compressionLevel: 0 }).toBuffer(),
      left,
      top,
    };
  });
  return sharp(Buffer.from(backdrop))
    .composite(await Promise.all(illustrations))
    .jpeg({ quality: 95 })
    .toBuffer();
}

const drawn = new Map<Kitchen, PreparedPhoto[]>();

/** Venues with the same kitchen share their pictures, which keeps the first start quick. */
export async function drawPhotos(kitchen: Kitchen, ground: number): Promise<PreparedPhoto[]> {
  const draw = async (first: number): Promise<PreparedPhoto> =>
    preparePhoto(await drawPicture(kitchen.pictures, first, ground + first));
  const photos = drawn.get(kitchen) ?? (await Promise.all([0, 1, 2].map(draw)));
  drawn.set(kitchen, photos);
  return photos;
}
