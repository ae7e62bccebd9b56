import type { Translation } from '@shiftlark/domain/messages/translation';
import type { imports as source } from '../en/imports';

export const imports: Translation<typeof source> = {
  invalidCell: '{{field}} «{{value}}»: {{fix}}',
  emptyCell: 'O campo {{field}} está vazio. {{fix}}',
  columnQuestion: 'Que coluna contém «{{field}}»?',
  dateOrderQuestion: 'Em «{{value}}», na linha {{line}}, vem primeiro o dia ou o mês?',
  managerQuestion:
    'O gestor «{{value}}» corresponde a várias pessoas. A quem se referem a linha {{line}} e as outras linhas dessa equipa?',
  sheetNames: {
    people: 'Pessoas',
    shifts: 'Turnos',
  },
  templateNames: {
    people: 'modelo-pessoas',
    shifts: 'modelo-turnos',
  },
};
