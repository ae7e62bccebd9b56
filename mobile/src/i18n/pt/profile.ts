import type { Translation } from '@shiftlark/domain/messages/translation';
import type { profile as source } from '../en/profile';

export const profile: Translation<typeof source> = {};
