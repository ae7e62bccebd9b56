import type { Translation } from '../translation';
import type { timesheets as source } from '../en/timesheets';

export const timesheets: Translation<typeof source> = {
  errors: {},
  terms: {},
};
