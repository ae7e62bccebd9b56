import { z } from 'zod';
import { MODULES } from '../enums';
import { isValidTimezone } from '../time/zones';
import { currencySchema, failWith, instantSchema, nameSchema } from './common';

const MAX_ALERT_LEAD_DAYS = 365;
const MAX_RETENTION_DAYS = 3650;
const MAX_VACATION_ALLOWANCE_DAYS = 366;
const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const companySchema = z.object({
  id: z.string(),
  name: z.string(),
  timezone: z.string(),
  currency: z.string(),
  modules: z.array(z.enum(MODULES)),
  photoRequired: z.boolean(),
  locationRequired: z.boolean(),
  alertLeadDays: z.number(),
  /** Days after which selfies and coordinates are erased. Null keeps them. */
  retentionDays: z.number().nullable(),
  /** The yearly allowance. Null hides vacation balances. */
  vacationAllowanceDays: z.number().nullable(),
  /** ISO weekdays: 1 is Monday. */
  workingWeekdays: z.array(z.number()),
  createdAt: instantSchema,
});
export type Company = z.infer<typeof companySchema>;

export const companyCountsSchema = z.object({
  /** The active members, including the invited. */
  memberCount: z.number(),
  invitedCount: z.number(),
  teamCount: z.number(),
});
export type CompanyCounts = z.infer<typeof companyCountsSchema>;

const timezoneSchema = nameSchema.refine(isValidTimezone, failWith('invalid_timezone'));

export const newCompanySchema = z.object({
  name: nameSchema,
  timezone: timezoneSchema,
  currency: currencySchema.default('EUR'),
  /** The name of the creator, who becomes the first admin. */
  displayName: nameSchema,
});
export type NewCompany = z.infer<typeof newCompanySchema>;

/** `modules` and `workingWeekdays` are sets: the output has one order and no duplicates. */
export const companyChangeSchema = z
  .object({
    name: nameSchema,
    timezone: timezoneSchema,
    currency: currencySchema,
    modules: z
      .array(z.enum(MODULES))
      .overwrite((modules) => MODULES.filter((module) => modules.includes(module))),
    photoRequired: z.boolean(),
    locationRequired: z.boolean(),
    alertLeadDays: z.int().min(0).max(MAX_ALERT_LEAD_DAYS),
    retentionDays: z.int().min(1).max(MAX_RETENTION_DAYS).nullable(),
    vacationAllowanceDays: z
      .number()
      .min(0)
      .max(MAX_VACATION_ALLOWANCE_DAYS)
      .multipleOf(0.5, failWith('whole_or_half_days'))
      .nullable(),
    workingWeekdays: z
      .array(z.int().min(1).max(ISO_WEEKDAYS.length))
      .min(1)
      .overwrite((weekdays) => ISO_WEEKDAYS.filter((weekday) => weekdays.includes(weekday))),
  })
  .partial();
export type CompanyChange = z.infer<typeof companyChangeSchema>;

export const namedCurrencySchema = z.object({ code: z.string(), name: z.string() });
export type NamedCurrency = z.infer<typeof namedCurrencySchema>;
