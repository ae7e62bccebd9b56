import type { Translation } from '@shiftlark/domain/messages/translation';
import type { requests as source } from '../en/requests';

export const requests: Translation<typeof source> = {};
