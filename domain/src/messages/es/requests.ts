import type { Translation } from '../translation';
import type { requests as source } from '../en/requests';

export const requests: Translation<typeof source> = {
  errors: {
    invalid_amount: 'Escribe un importe como 42,50, sin separador de miles.',
    amount_too_precise: 'Usa como máximo dos decimales, sin separador de miles.',
    amount_not_positive: 'Escribe un importe mayor que 0.',
    amount_too_large: 'El importe no puede superar {{maximum}}.',
    vacation_overlap:
      'Estas fechas se solapan con unas vacaciones ya aprobadas. Elige otras fechas.',
    absence_not_justifiable: 'Elige una ausencia tuya que no se haya retirado.',
    leave_not_cancellable: 'Elige una ausencia o unas vacaciones tuyas, aprobadas y sin cancelar.',
    cancellation_already_pending: 'Ya has pedido cancelar esta ausencia.',
    clock_not_correctable: 'Elige un fichaje tuyo que no se haya anulado.',
    correction_already_pending: 'Ya has pedido corregir este fichaje.',
    request_already_sent:
      'Esta solicitud ya se envió, sin tus últimos cambios. Retírala y envía una nueva.',
    request_already_approved: '{{name}} ya ha aprobado esta solicitud.',
    request_already_rejected: '{{name}} ya ha rechazado esta solicitud.',
    request_already_withdrawn: '{{name}} ya ha retirado esta solicitud.',
    comment_already_sent: 'Este comentario ya se envió, sin tus últimos cambios.',
  },
  terms: {},
};
