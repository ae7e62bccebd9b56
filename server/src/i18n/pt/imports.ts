import type { Translation } from '@shiftlark/domain/messages/translation';
import type { imports as source } from '../en/imports';

export const imports: Translation<typeof source> = {};
