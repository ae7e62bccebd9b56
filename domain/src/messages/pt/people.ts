import type { Translation } from '../translation';
import type { people as source } from '../en/people';

export const people: Translation<typeof source> = {
  errors: {},
  terms: {},
};
