import type { Translation } from '../translation';
import type { schedule as source } from '../en/schedule';

export const schedule: Translation<typeof source> = {
  errors: {
    shift_overlap: 'Sobrepõe-se ao turno de {{date}}, {{start}}–{{end}}.',
    shift_break_too_long: 'A pausa tem de ser mais curta do que o turno.',
    shift_in_skipped_hour: 'Nesse dia a hora adianta, pelo que este turno não teria duração.',
    shift_after_leaving:
      'Esta pessoa saiu da empresa antes deste turno. Escolha uma data anterior.',
    pattern_empty: 'Adicione pelo menos um turno ao padrão.',
    pattern_not_a_week: 'Um padrão semanal tem sete dias, de segunda a domingo.',
    roster_too_large: 'São mais de {{maximum}} turnos. Escolha menos pessoas ou menos datas.',
    week_copied_to_itself: 'Escolha semanas diferentes da que está a copiar.',
    holiday_date_taken: 'Esta data já é feriado: {{name}}.',
    holiday_country_unknown: 'Escolha um país da lista.',
    holiday_region_unknown: 'Escolha uma região da lista.',
    own_shift_started:
      'Depois da hora de início, só o seu gestor ou outro administrador pode adicionar, alterar ou remover um turno seu.',
    rotation_too_long: 'Uma rotação pode durar no máximo {{maximum}} dias.',
  },
  terms: {},
};
