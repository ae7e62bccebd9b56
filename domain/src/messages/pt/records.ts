import type { Translation } from '../translation';
import type { records as source } from '../en/records';

export const records: Translation<typeof source> = {
  errors: {},
  terms: {},
};
