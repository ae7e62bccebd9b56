import type { Translation } from '@shiftlark/domain/messages/translation';
import type { common as source } from '../en/common';

export const common: Translation<typeof source> = {};
