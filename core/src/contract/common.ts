import { z } from 'zod';

export const languages = ['ru', 'en'] as const;
export type Language = (typeof languages)[number];
export type Localized = Record<Language, string>;

/** Lower case, because PostgreSQL returns ids so and the two must compare equal. */
export const id = z.uuid().toLowerCase().meta({ id: 'Id' });
export const idParams = z.object({ id });

// Of this millennium: PostgreSQL has no year 0, and year 9999 overflows once a day is added.
export const instant = z.iso.datetime({ offset: true }).startsWith('2').meta({ id: 'Instant' });
export const calendarDate = z.iso
  .date({ abort: true })
  .startsWith('2')
  .meta({ id: 'CalendarDate' });

/** 100 million roubles: sums of any realistic number of amounts stay exact integers. */
export const MAX_KOPECKS = 10_000_000_000;
export const kopecks = z.int().min(0).max(MAX_KOPECKS).meta({ id: 'Kopecks' });

// PostgreSQL cannot store NUL, and half of a surrogate pair is not text.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Any text that a person types. */
export function text(min: number, max: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine((value) => !UNSTORABLE.test(value));
}

const DECIMAL_NUMBER = /^-?\d+(\.\d+)?(e[-+]?\d+)?$/i;

/** A number in a query string. `z.coerce` would read `lat=` as 0 and `0x10` as 16. */
export function defineQueryNumber(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === 'string' && DECIMAL_NUMBER.test(value) ? Number(value) : value),
    schema,
  );
}

export const MAX_PAGE_SIZE = 100;
const pageSize = defineQueryNumber(z.int().min(1).max(MAX_PAGE_SIZE));

export const pageQuery = z.object({
  cursor: z.string().max(1000).optional(),
  limit: pageSize.default(20),
});
export type PageQuery = z.output<typeof pageQuery>;

/** For lists that are usually read whole, such as a menu or a day's slots. */
export const longPageQuery = pageQuery.extend({ limit: pageSize.default(MAX_PAGE_SIZE) });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const refusalBody = z
  .object({
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: 'Refusal' });
export type RefusalBody = z.output<typeof refusalBody>;
