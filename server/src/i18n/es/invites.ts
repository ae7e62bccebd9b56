import type { Translation } from '@shiftlark/domain/messages/translation';
import type { invites as source } from '../en/invites';

export const invites: Translation<typeof source> = {};
