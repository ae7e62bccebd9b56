import type { Translation } from '../translation';
import type { requests as source } from '../en/requests';

export const requests: Translation<typeof source> = {
  errors: {
    invalid_amount: 'Introduza um valor como 42,50, sem separador de milhares.',
    amount_too_precise: 'Use no máximo duas casas decimais, sem separador de milhares.',
    amount_not_positive: 'Introduza um valor superior a 0.',
    amount_too_large: 'O valor não pode ser superior a {{maximum}}.',
    vacation_overlap: 'Estas datas sobrepõem-se a férias já aprovadas. Escolha outras datas.',
    absence_not_justifiable: 'Escolha uma ausência sua que não tenha sido retirada.',
    leave_not_cancellable: 'Escolha férias ou uma ausência suas, aprovadas e ainda não canceladas.',
    cancellation_already_pending: 'Já pediu o cancelamento desta ausência.',
    clock_not_correctable: 'Escolha um registo de ponto seu que não tenha sido anulado.',
    correction_already_pending: 'Já pediu a correção deste registo de ponto.',
    request_already_sent:
      'Este pedido já foi enviado, sem as últimas alterações. Retire-o e envie um novo.',
    request_already_approved: '{{name}} já aprovou este pedido.',
    request_already_rejected: '{{name}} já rejeitou este pedido.',
    request_already_withdrawn: '{{name}} já retirou este pedido.',
    comment_already_sent: 'Este comentário já foi enviado, sem as últimas alterações.',
  },
  terms: {},
};
