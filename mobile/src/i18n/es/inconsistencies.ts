import type { Translation } from '@shiftlark/domain/messages/translation';
import type { inconsistencies as source } from '../en/inconsistencies';

export const inconsistencies: Translation<typeof source> = {
  detailTitle: 'Incidencia',
  openCount: '{{count}} por revisar',
  kind: 'Tipo',
  allKinds: 'Todos los tipos',
  open: {
    tab: 'Abiertas',
    empty: 'Nada que revisar',
    emptyHint:
      'Los fichajes que faltan, los retrasos y las faltas aparecen aquí tras la revisión de cada noche.',
  },
  archived: {
    tab: 'Archivadas',
    empty: 'Aún no hay nada archivado',
    emptyHint: 'Lo que archives o corrijas queda aquí, con su nota y sus comentarios.',
  },
  findings: {
    missing_out: '{{clock}}, sin salida',
    missing_in: '{{clock}}, sin entrada',
    late_in: '{{clock}}, {{duration}} después del inicio',
    early_out: '{{clock}}, {{duration}} antes del final',
    no_show: 'Sin fichajes en el turno {{shift}}',
    location_missing: '{{clock}}, sin ubicación',
  },
  addClock: {
    in: 'Añadir entrada',
    out: 'Añadir salida',
    any: 'Añadir',
  },
  reportAbsence: 'Comunicar una ausencia',
  archivedBy: 'Archivada por {{name}}',
  archivedAutomatically: 'Archivada automáticamente',
  archive: {
    action: 'Archivar',
    several: 'Archivar varias',
    selected: 'Archivar ({{count}})',
    title_one: '¿Archivar esta incidencia?',
    title_other: '¿Archivar {{count}} incidencias?',
    message: 'Archivar no cambia las horas. La persona puede leer tu nota.',
    missingClockMessage:
      'Archivar no cambia las horas. Si se trabajó ese tiempo, añade el fichaje que falta.',
    note: 'Nota',
    notePlaceholder: 'O escribe otra nota',
    agreed: 'Acordado antes',
    discussed: 'Ya hablado',
    done_one: 'Incidencia archivada',
    done_other: '{{count}} incidencias archivadas',
  },
};
