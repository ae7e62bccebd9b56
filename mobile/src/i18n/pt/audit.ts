import type { Translation } from '@shiftlark/domain/messages/translation';
import type { audit as source } from '../en/audit';

export const audit: Translation<typeof source> = {};
