import type { Translation } from '@shiftlark/domain/messages/translation';
import type { imports as source } from '../en/imports';

export const imports: Translation<typeof source> = {
  people: {
    title: 'Importar personas',
    columnsHint:
      'Una fila por persona, con su nombre y correo. Rol, equipo, responsable y número de empleado son opcionales.',
    save_one: 'Importar {{count}} persona',
    save_other: 'Importar {{count, number}} personas',
    saved_one: '{{count}} persona importada',
    saved_other: '{{count, number}} personas importadas',
    open: 'Ver personas',
  },
  shifts: {
    title: 'Importar cuadrante',
    columnsHint:
      'Una fila por turno, con fecha, inicio y fin, y el correo, número o nombre de la persona. La pausa es opcional.',
    save_one: 'Importar {{count}} turno',
    save_other: 'Importar {{count, number}} turnos',
    saved_one: '{{count}} turno importado',
    saved_other: '{{count, number}} turnos importados',
    open: 'Ver el cuadrante',
  },
  chooseFile: 'Elegir un archivo',
  chooseFileHint: 'Excel (XLSX) o CSV. Podrás revisarlo todo antes de guardar.',
  chooseAnother: 'Elegir otro archivo',
  limits:
    'Hasta {{rows}} filas, {{columns}} columnas y {{size}} MB ({{unpackedSize}} MB al descomprimir un Excel).',
  template: 'Plantilla',
  formats: {
    xlsx: 'Excel',
    csv: 'CSV',
  },
  ownFileHint:
    'Tu propia hoja de cálculo también sirve, con las columnas en cualquier orden. Importar el mismo archivo dos veces no cambia nada.',
  counts: {
    added: 'Nuevos',
    changed: 'Cambios',
    unchanged: 'Iguales',
    errors: 'Errores',
  },
  actions: {
    added: 'Nuevo',
    changed: 'Cambio',
  },
  stages: {
    uploading: 'Enviando el archivo',
    reading: 'Leyendo el archivo',
    checking: 'Revisando las filas',
    saving: 'Guardando',
  },
  columns: 'Cómo se lee el archivo',
  unnamedColumn: 'Columna {{number}}',
  ignored: 'Ignorada',
  ignoredHint: 'No se guarda nada de esta columna',
  sheet: 'Hoja',
  dateOrder: 'Orden en las fechas',
  dateOrders: {
    day_first: 'Primero el día',
    month_first: 'Primero el mes',
  },
  changes: 'Qué se guardará',
  line: 'Línea {{line}}',
  unlisted: 'Y {{number, number}} más en el archivo.',
  noValue: 'ninguno',
  timesWithBreak: '{{times}}, pausa de {{breakMinutes}} min',
  fixErrors_one: 'Aún no se puede guardar. Corrige este error en el archivo y elígelo de nuevo.',
  fixErrors_other:
    'Aún no se puede guardar. Corrige estos {{count, number}} errores en el archivo y elígelo de nuevo.',
  upToDate: 'Todo lo de este archivo ya está en Shiftlark.',
  ready: 'No se guarda nada hasta que importes.',
  willInvite_one: 'Se invitará a {{count}} persona por correo.',
  willInvite_other: 'Se invitará a {{count, number}} personas por correo.',
  newTeams_one: 'Nuevo equipo: {{names}}.',
  newTeams_other: '{{count, number}} equipos nuevos: {{names}}.',
  repeated_one: 'Se omite {{count}} fila repetida.',
  repeated_other: 'Se omiten {{count, number}} filas repetidas.',
  invitedHint: 'Las invitaciones están en camino. Puedes asignarles turnos antes de que se unan.',
  savedHint: 'Las personas afectadas ya pueden ver los cambios.',
  fileChanged: 'Este archivo se ha modificado o movido. Elígelo de nuevo.',
};
