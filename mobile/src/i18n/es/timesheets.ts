import type { Translation } from '@shiftlark/domain/messages/translation';
import type { timesheets as source } from '../en/timesheets';

export const timesheets: Translation<typeof source> = {
  memberTitle: 'Parte de horas',
  worked: 'Trabajado',
  scheduled: 'Previsto',
  difference: 'Diferencia',
  onLeave: 'Vacaciones y ausencias',
  upcoming: 'Por llegar',
  secondsNote:
    'Las duraciones incluyen los segundos, por lo que pueden diferir un minuto de las horas indicadas.',
  differenceNote:
    'La diferencia es respecto a las horas esperadas, sin vacaciones, ausencias ni turnos por llegar.',
  allowances: 'Dietas',
  totals: 'Totales',
  people: 'Personas',
  days: 'Días',
  leftOn: 'Baja el {{date}}',
  emptyTitle: 'Nadie en este periodo',
  emptyHint: 'Elige otro periodo u otro equipo.',
  memberEmptyTitle: 'Nada en este periodo',
  memberEmptyHint: 'Aquí verás los días con turno, fichaje, ausencia o importe aprobado.',
  chartLabels: {
    day: 'Horas trabajadas por día',
    week: 'Horas trabajadas por semana',
    month: 'Horas trabajadas por mes',
  },
  period: {
    title: 'Periodo',
    lastMonth: 'Mes pasado',
    lastWeek: 'Semana pasada',
    custom: 'Otras fechas',
    apply: 'Mostrar estas fechas',
  },
  warnings: {
    title: 'Antes de la nómina ({{count}})',
    count: '{{count}} por revisar',
    undecided: '{{type}} sin decidir',
    none: 'Nada que revisar antes de la nómina.',
    truncated: 'Estos son los más antiguos. Los demás aparecerán según los resuelvas.',
  },
  export: {
    title: 'Exportar',
    submitAnyway: 'Exportar igualmente',
    warning_one: 'Queda {{count}} asunto por revisar, que puede cambiar estas cifras.',
    warning_other: 'Quedan {{count}} asuntos por revisar, que pueden cambiar estas cifras.',
    format: 'Formato',
    xlsx: {
      label: 'Nóminas (XLSX)',
      hint: 'Horas, ausencias e importes, para Excel',
    },
    csv: {
      label: 'Nóminas (CSV)',
      hint: 'Los mismos datos, para el programa de nóminas',
    },
    pdf: {
      label: 'Registro de jornada (PDF)',
      hint: 'Las horas de cada día, para imprimir y firmar',
    },
    perPerson: 'Fila por persona',
    perDay: 'Fila por día',
  },
  due: '{{duration}} esperadas',
  leave: 'Ausencias',
  vacationCount: '{{count}} de vacaciones',
  openCount_one: '{{count}} abierta',
  openCount_other: '{{count}} abiertas',
};
