import type { Translation } from '../translation';
import type { schedule as source } from '../en/schedule';

export const schedule: Translation<typeof source> = {
  errors: {},
  terms: {},
};
