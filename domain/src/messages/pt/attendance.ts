import type { Translation } from '../translation';
import type { attendance as source } from '../en/attendance';

export const attendance: Translation<typeof source> = {
  errors: {
    duplicate_clock: 'Já existe um registo de ponto a menos de um minuto deste.',
    clock_member_mismatch:
      'Este registo foi feito por outra pessoa, que tem de iniciar sessão para o enviar.',
    clock_id_taken: 'Não foi possível guardar este registo. Faça-o de novo.',
    clock_in_future: 'Escolha uma hora que já tenha passado.',
    clock_time_skipped: 'Esta hora não existe nesta data, porque os relógios adiantaram.',
    clock_time_repeated:
      'Esta hora ocorreu duas vezes, porque os relógios atrasaram. Escolha qual delas.',
    clock_unchanged: 'Altere o tipo, a data ou a hora para o valor correto.',
    clock_too_far_ahead:
      'Este registo está mais de um dia adiantado. Verifique a data e a hora do telemóvel.',
    clock_photo_required: 'A sua empresa exige uma fotografia em cada registo de ponto.',
    clock_photo_not_image: 'A fotografia do registo tem de ser uma imagem JPEG ou PNG.',
    clock_location_required: 'A sua empresa exige a localização em cada registo de ponto.',
    clock_position_incomplete: 'Uma posição precisa de latitude e de longitude.',
    clock_already_voided: 'Este registo já foi anulado.',
    inconsistency_already_archived: 'Esta anomalia já foi arquivada.',
  },
  terms: {
    clockMarks: {
      synced_later: 'Sincronizado mais tarde',
      clock_skew: 'Hora do telemóvel errada',
      future_dated: 'Com hora adiantada',
      past_deadline: 'Saída muito tardia',
    },
    memberStates: {
      in: 'Presente',
      out: 'Saiu',
      absent: 'Ausente',
      not_yet_clocked: 'Sem registo',
    },
    archiveCauses: {
      synced_clock: 'resolvida por registo sincronizado',
      manual_clock: 'resolvida por registo manual',
      void: 'resolvida por anulação de registo',
      leave: 'resolvida por ausência aprovada',
      roster: 'resolvida por alteração do horário',
    },
  },
};
