import type { PhotoSize } from '@samobranka/core/contract/venue-brief';
import { Refusal } from '../../refusal';

export interface PreparedPhoto extends Record<PhotoSize, Buffer> {
  /** A `data:` address of the picture at 16 pixels, which blurs when it is stretched. */
  placeholder: string;
}

const LONGEST_SIDE = { large: 1440, small: 480, placeholder: 16 };
const MAX_MEGAPIXELS = 64;
// JPEG, PNG and WebP. Checked first, so that sharp's SVG and TIFF parsers never see an upload.
const SIGNATURES = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

function notAPhoto(): Refusal {
  return new Refusal(400, 'unreadable_photo', {
    ru: `Не удалось открыть фото. Подойдёт JPEG, PNG или WebP до ${MAX_MEGAPIXELS} мегапикселей`,
    en: `The photo could not be opened. Use JPEG, PNG or WebP of up to ${MAX_MEGAPIXELS} megapixels`,
  });
}

async function shrink(picture: Buffer, side: number): Promise<Buffer> {
  // Loaded on first use: libvips takes memory that a copy which sees no upload never needs.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  try {
    return await sharp(picture, { autoOrient: true, limitInputPixels: MAX_MEGAPIXELS * 2 ** 20 })
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
  } catch {
    throw notAPhoto();
  }
}

/** Turns a picture upright, resizes it and drops its metadata. Slow: call it outside a transaction. */
export async function preparePhoto(upload: Buffer): Promise<PreparedPhoto> {
  if (!SIGNATURES.test(upload.toString('latin1', 0, 12))) throw notAPhoto();
  const large = await shrink(upload, LONGEST_SIDE.large);
  const small = await shrink(large, LONGEST_SIDE.small);
  const tiny = await shrink(small, LONGEST_SIDE.placeholder);
  return { large, small, placeholder: `data:image/webp;base64,${tiny.toString('base64')}` };
}
