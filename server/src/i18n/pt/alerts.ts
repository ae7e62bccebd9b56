import type { Translation } from '@shiftlark/domain/messages/translation';
import type { alerts as source } from '../en/alerts';

export const alerts: Translation<typeof source> = {};
