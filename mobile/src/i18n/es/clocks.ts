import type { Translation } from '@shiftlark/domain/messages/translation';
import type { clocks as source } from '../en/clocks';

export const clocks: Translation<typeof source> = {};
