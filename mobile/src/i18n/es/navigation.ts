import type { Translation } from '@shiftlark/domain/messages/translation';
import type { navigation as source } from '../en/navigation';

export const navigation: Translation<typeof source> = {};
