import { z } from 'zod';
import { MODULES } from '../enums';
import { isValidTimezone } from '../time/zones';
import { currencySchema, failWith, instantSchema, nameSchema } from './common';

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

const timezoneSchema = nameSchema.refine(isValidTimezone, failWith('invalid_timezone'));

export const newCompanySchema = z.object({
  name: nameSchema,
  timezone: timezoneSchema,
  currency: currencySchema.default('EUR'),
  /** The name of the creator, who becomes the first admin. */
  displayName: nameSchema,
});
export type NewCompany = z.infer<typeof newCompanySchema>;
