import type { Translation } from '@shiftlark/domain/messages/translation';
import type { records as source } from '../en/records';

export const records: Translation<typeof source> = {};
