import type { Translation } from '../translation';
import type { requests as source } from '../en/requests';

export const requests: Translation<typeof source> = {
  errors: {},
  terms: {},
};
