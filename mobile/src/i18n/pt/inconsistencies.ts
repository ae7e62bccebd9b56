import type { Translation } from '@shiftlark/domain/messages/translation';
import type { inconsistencies as source } from '../en/inconsistencies';

export const inconsistencies: Translation<typeof source> = {};
