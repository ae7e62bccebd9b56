import type { Translation } from '@shiftlark/domain/messages/translation';
import type { schedule as source } from '../en/schedule';

export const schedule: Translation<typeof source> = {};
