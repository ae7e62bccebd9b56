import type { Translation } from '@shiftlark/domain/messages/translation';
import type { home as source } from '../en/home';

export const home: Translation<typeof source> = {
  greeting: 'Hola, {{name}}',
};
