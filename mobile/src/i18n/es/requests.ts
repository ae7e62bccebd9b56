import type { Translation } from '@shiftlark/domain/messages/translation';
import type { requests as source } from '../en/requests';

export const requests: Translation<typeof source> = {
  comments: {
    title: 'Comentarios',
    empty: 'Aún no hay comentarios.',
    inputLabel: 'Comentario',
    placeholder: 'Escribe un comentario',
    send: 'Enviar comentario',
  },
};
