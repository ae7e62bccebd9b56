import type { Translation } from '@shiftlark/domain/messages/translation';
import type { timesheets as source } from '../en/timesheets';

export const timesheets: Translation<typeof source> = {};
