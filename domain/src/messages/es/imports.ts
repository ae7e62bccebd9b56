import type { Translation } from '../translation';
import type { imports as source } from '../en/imports';

export const imports: Translation<typeof source> = {
  errors: {},
  terms: {},
};
