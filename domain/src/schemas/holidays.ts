import { z } from 'zod';
import { dateSchema, nameSchema, yearSchema } from './common';

export const holidaySchema = z.object({ id: z.string(), date: z.string(), name: z.string() });
export type Holiday = z.infer<typeof holidaySchema>;

export const newHolidaySchema = z.object({ date: dateSchema, name: nameSchema });
export type NewHoliday = z.infer<typeof newHolidaySchema>;

export const holidayChangesSchema = newHolidaySchema.partial();
export type HolidayChanges = z.infer<typeof holidayChangesSchema>;

/** `year` defaults to the current one. */
export const holidayQuerySchema = z.object({ year: yearSchema.optional() });

/** A country or a region. */
export const holidayAreaSchema = z.object({ code: z.string(), name: z.string() });
export type HolidayArea = z.infer<typeof holidayAreaSchema>;

export const countryParamsSchema = z.object({ country: nameSchema.toUpperCase() });

export const holidayFillSchema = countryParamsSchema.extend({
  /** Without one, only the national holidays are added. */
  region: nameSchema.nullish(),
  year: yearSchema,
});
export type HolidayFill = z.infer<typeof holidayFillSchema>;

export const holidayFillResultSchema = z.object({
  addedCount: z.number(),
  /** Public holidays whose date already was a holiday. */
  existingCount: z.number(),
});
export type HolidayFillResult = z.infer<typeof holidayFillResultSchema>;
