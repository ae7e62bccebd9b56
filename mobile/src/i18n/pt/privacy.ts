import type { Translation } from '@shiftlark/domain/messages/translation';
import type { privacy as source } from '../en/privacy';

export const privacy: Translation<typeof source> = {};
