import { fileURLToPath } from 'node:url';
import { brand } from '@samobranka/mobile/theme/colors';
import { MARK_SIDE, stitches } from '@samobranka/mobile/theme/mark';
import sharp from 'sharp';

interface Icon {
  pixels: number;
  /** How much of the side the mark takes. */
  share: number;
  ground?: string;
  /** One colour for every stitch. */
  thread?: string;
}

const icons: Record<string, Icon> = {
  icon: { pixels: 1024, share: 0.72, ground: brand.green },
  // A launcher may cut away all but the middle 61%.
  'adaptive-icon': { pixels: 1024, share: 0.52 },
  splash: { pixels: 512, share: 1 },
  'notification-icon': { pixels: 96, share: 0.94, thread: brand.white },
};

function draw({ pixels, share, thread }: Icon): Buffer {
  const side = MARK_SIDE / share;
  const corner = (MARK_SIDE - side) / 2;
  const squares = stitches.map(
    ({ x, y, width, height, rx, fill }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" fill="${thread ?? fill}"/>`,
  );
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${corner} ${corner} ${side} ${side}">${squares.join('')}</svg>`,
  );
}

for (const [name, icon] of Object.entries(icons)) {
  await sharp(draw(icon))
    .flatten(icon.ground ? { background: icon.ground } : false)
    .toFile(fileURLToPath(new URL(`../mobile/assets/${name}.png`, import.meta.url)));
}
