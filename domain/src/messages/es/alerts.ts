import type { Translation } from '../translation';
import type { alerts as source } from '../en/alerts';

export const alerts: Translation<typeof source> = {
  errors: {},
  terms: {},
};
