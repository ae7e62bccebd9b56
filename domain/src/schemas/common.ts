import { z } from 'zod';
import { DEFAULT_PAGE_SIZE, MAX_NAME_LENGTH, MAX_PAGE_SIZE, MAX_TEXT_LENGTH } from '../limits';
import type { ErrorCode } from '../messages/catalog';
import type { MessageParams } from '../messages/translator';
import { countDaysBetween } from '../time/dates';
import { toInstant, type DateRange } from '../time/units';

const MIN_YEAR = 1970;
const MAX_YEAR = 2199;

/** The options of a `refine` or `addIssue` call whose failure shows the message of `code`. */
export function failWith(
  code: ErrorCode,
  params?: MessageParams,
): { message: ErrorCode; params?: MessageParams } {
  return { message: code, params };
}

function hasSupportedYear(value: string): boolean {
  const year = Number(value.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

const yearError = {
  ...failWith('year_out_of_range', { minimum: MIN_YEAR, maximum: MAX_YEAR }),
  abort: true,
};

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const dateSchema = z.iso
  .date({ ...failWith('invalid_date'), abort: true })
  .refine(hasSupportedYear, yearError);

export const yearSchema = z.coerce
  .number<number | string>()
  .int()
  .refine((year) => year >= MIN_YEAR && year <= MAX_YEAR, yearError);

export const timeSchema = z.iso.time({ ...failWith('invalid_time'), precision: -1, abort: true });

/** An instant in a response. */
export const instantSchema = z.string().meta({ format: 'date-time' });

/** An instant in a request, with any offset. The output is in UTC. */
export const instantInputSchema = z.iso
  .datetime({ ...failWith('invalid_time'), offset: true, abort: true })
  .refine(hasSupportedYear, yearError)
  .overwrite((value) => toInstant(Date.parse(value)));

/** Trimmed text of at most `maxLength` characters. May be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  // PostgreSQL stores neither NUL nor an unpaired surrogate.
  const isStorable = (text: string): boolean =>
    !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
  return z.string().trim().max(maxLength).refine(isStorable, failWith('invalid_characters'));
}

/** U+FFFD stands for a letter that a decoder lost, so a name with it is refused. */
export const nameSchema = createTextSchema(MAX_NAME_LENGTH)
  .min(1)
  .refine((name) => !name.includes('\ufffd'), failWith('invalid_characters'));
/** A required reason, note or comment. */
export const reasonSchema = createTextSchema(MAX_TEXT_LENGTH).min(1);
export const searchSchema = createTextSchema(MAX_NAME_LENGTH);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .check(z.email(failWith('invalid_email')));

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, failWith('invalid_currency'));

/** A `superRefine` callback: `to` is not before `from`, and the range has at most `maxDayCount` days. */
export function limitDateRange(
  maxDayCount: number,
  errorField = 'to',
): (range: DateRange, context: z.RefinementCtx) => void {
  return ({ from, to }, context) => {
    if (to < from) {
      context.addIssue({ code: 'custom', path: [errorField], ...failWith('end_before_start') });
    } else if (countDaysBetween(from, to) >= maxDayCount) {
      context.addIssue({
        code: 'custom',
        path: [errorField],
        ...failWith('range_too_long', { maximum: maxDayCount }),
      });
    }
  };
}

/** Add `limitDateRange` to it. */
export const memberRangeSchema = z.object({
  /** Defaults to the caller. */
  memberId: idSchema.optional(),
  from: dateSchema,
  to: dateSchema,
});

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** A message for each invalid field, keyed by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
