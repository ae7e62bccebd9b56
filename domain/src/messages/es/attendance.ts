import type { Translation } from '../translation';
import type { attendance as source } from '../en/attendance';

export const attendance: Translation<typeof source> = {
  errors: {},
  terms: {},
};
