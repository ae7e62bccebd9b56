import type { Translation } from '@shiftlark/domain/messages/translation';
import type { requests as source } from '../en/requests';

export const requests: Translation<typeof source> = {
  comments: {
    title: 'Comentários',
    empty: 'Ainda não há comentários.',
    inputLabel: 'Comentário',
    placeholder: 'Escreva um comentário',
    send: 'Enviar comentário',
  },
};
