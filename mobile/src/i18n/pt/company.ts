import type { Translation } from '@shiftlark/domain/messages/translation';
import type { company as source } from '../en/company';

export const company: Translation<typeof source> = {};
