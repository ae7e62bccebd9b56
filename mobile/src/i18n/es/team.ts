import type { Translation } from '@shiftlark/domain/messages/translation';
import type { team as source } from '../en/team';

export const team: Translation<typeof source> = {};
