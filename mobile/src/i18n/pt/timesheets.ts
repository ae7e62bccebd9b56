import type { Translation } from '@shiftlark/domain/messages/translation';
import type { timesheets as source } from '../en/timesheets';

export const timesheets: Translation<typeof source> = {
  memberTitle: 'Folha de horas',
  worked: 'Trabalhado',
  scheduled: 'Previsto',
  difference: 'Diferença',
  onLeave: 'Férias e ausências',
  upcoming: 'Por decorrer',
  secondsNote:
    'As durações incluem os segundos, por isso podem diferir um minuto das horas indicadas.',
  differenceNote:
    'A diferença é face às horas esperadas, que excluem férias, ausências e turnos por decorrer.',
  allowances: 'Ajudas de custo',
  totals: 'Totais',
  people: 'Pessoas',
  days: 'Dias',
  leftOn: 'Saiu a {{date}}',
  emptyTitle: 'Ninguém neste período',
  emptyHint: 'Escolha outro período ou outra equipa.',
  memberEmptyTitle: 'Nada neste período',
  memberEmptyHint: 'Os dias com turno, registo de ponto, ausência ou valor aprovado aparecem aqui.',
  chartLabels: {
    day: 'Horas trabalhadas por dia',
    week: 'Horas trabalhadas por semana',
    month: 'Horas trabalhadas por mês',
  },
  period: {
    title: 'Período',
    lastMonth: 'Mês passado',
    lastWeek: 'Semana passada',
    custom: 'Outras datas',
    apply: 'Mostrar estas datas',
  },
  warnings: {
    title: 'Por rever antes de processar os salários ({{count}})',
    count: '{{count}} por rever',
    undecided: '{{type}} por decidir',
    none: 'Nada por rever antes de processar os salários.',
    truncated: 'Estes são os mais antigos. Os restantes aparecem à medida que os resolver.',
  },
  export: {
    title: 'Exportar',
    submitAnyway: 'Exportar mesmo assim',
    warning_one: 'Há {{count}} item por rever, que pode alterar estes valores.',
    warning_other: 'Há {{count}} itens por rever, que podem alterar estes valores.',
    format: 'Formato',
    xlsx: {
      label: 'Salários (XLSX)',
      hint: 'Horas, ausências e valores, para o Excel',
    },
    csv: {
      label: 'Salários (CSV)',
      hint: 'Os mesmos dados, para o programa de salários',
    },
    pdf: {
      label: 'Registo de tempos de trabalho (PDF)',
      hint: 'As horas de cada dia, para imprimir e assinar',
    },
    perPerson: 'Linha por pessoa',
    perDay: 'Linha por dia',
  },
  due: '{{duration}} esperadas',
  leave: 'Ausências',
  vacationCount: '{{count}} de férias',
  openCount_one: '{{count}} aberta',
  openCount_other: '{{count}} abertas',
};
