import type { Translation } from '../translation';
import type { leave as source } from '../en/leave';

export const leave: Translation<typeof source> = {
  errors: {},
  terms: {},
};
