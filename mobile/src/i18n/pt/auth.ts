import type { Translation } from '@shiftlark/domain/messages/translation';
import type { auth as source } from '../en/auth';

export const auth: Translation<typeof source> = {};
