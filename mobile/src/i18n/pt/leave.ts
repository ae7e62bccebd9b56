import type { Translation } from '@shiftlark/domain/messages/translation';
import type { leave as source } from '../en/leave';

export const leave: Translation<typeof source> = {};
