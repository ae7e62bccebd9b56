import type { Translation } from '@shiftlark/domain/messages/translation';
import type { files as source } from '../en/files';

export const files: Translation<typeof source> = {};
