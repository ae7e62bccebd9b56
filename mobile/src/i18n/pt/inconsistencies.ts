import type { Translation } from '@shiftlark/domain/messages/translation';
import type { inconsistencies as source } from '../en/inconsistencies';

export const inconsistencies: Translation<typeof source> = {
  detailTitle: 'Anomalia',
  openCount: '{{count}} por rever',
  kind: 'Tipo',
  allKinds: 'Todos os tipos',
  open: {
    tab: 'Em aberto',
    empty: 'Nada por rever',
    emptyHint:
      'Registos em falta, atrasos e faltas aparecem aqui após a verificação de cada noite.',
  },
  archived: {
    tab: 'Arquivadas',
    empty: 'Ainda nada arquivado',
    emptyHint: 'O que arquivar ou corrigir fica aqui, com a nota e os comentários.',
  },
  findings: {
    missing_out: '{{clock}}, sem saída',
    missing_in: '{{clock}}, sem entrada',
    late_in: '{{clock}}, {{duration}} após o início',
    early_out: '{{clock}}, {{duration}} antes do fim',
    no_show: 'Sem registos no turno {{shift}}',
    location_missing: '{{clock}}, sem localização',
  },
  addClock: {
    in: 'Adicionar entrada',
    out: 'Adicionar saída',
    any: 'Adicionar',
  },
  reportAbsence: 'Comunicar ausência',
  archivedBy: 'Arquivada por {{name}}',
  archivedAutomatically: 'Arquivada automaticamente',
  archive: {
    action: 'Arquivar',
    several: 'Arquivar várias',
    selected: 'Arquivar ({{count}})',
    title_one: 'Arquivar esta anomalia?',
    title_other: 'Arquivar {{count}} anomalias?',
    message: 'Arquivar não altera as horas. A pessoa pode ler a sua nota.',
    missingClockMessage:
      'Arquivar não altera as horas. Se o tempo foi trabalhado, adicione antes o registo em falta.',
    note: 'Nota',
    notePlaceholder: 'Ou escreva outra nota',
    agreed: 'Combinado antes',
    discussed: 'Já conversado',
    done_one: 'Anomalia arquivada',
    done_other: '{{count}} anomalias arquivadas',
  },
};
