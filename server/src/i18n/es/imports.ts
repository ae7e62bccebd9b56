import type { Translation } from '@shiftlark/domain/messages/translation';
import type { imports as source } from '../en/imports';

export const imports: Translation<typeof source> = {
  invalidCell: '{{field}} «{{value}}»: {{fix}}',
  emptyCell: 'El campo {{field}} está vacío. {{fix}}',
  columnQuestion: '¿Qué columna contiene «{{field}}»?',
  dateOrderQuestion: 'En «{{value}}», en la línea {{line}}, ¿va primero el día o el mes?',
  managerQuestion:
    'El responsable «{{value}}» coincide con varias personas. ¿A quién se refieren la línea {{line}} y las demás líneas de ese equipo?',
  sheetNames: {
    people: 'Personas',
    shifts: 'Turnos',
  },
  templateNames: {
    people: 'plantilla-personas',
    shifts: 'plantilla-turnos',
  },
};
