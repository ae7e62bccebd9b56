import type { Translation } from '../translation';
import type { imports as source } from '../en/imports';

export const imports: Translation<typeof source> = {
  errors: {
    import_unreadable: 'No se puede leer este archivo. Guárdalo como CSV o XLSX, sin contraseña.',
    import_invalid_quotes:
      'La línea {{line}} tiene comillas mal colocadas o sin cerrar. Corrígelas o quítalas.',
    import_no_rows: 'Este archivo no tiene filas que importar. Añádelas bajo los encabezados.',
    import_too_many_rows:
      'Este archivo tiene más de {{maximum}} filas. Divídelo en archivos más pequeños.',
    import_too_many_columns:
      'Este archivo tiene más de {{maximum}} columnas. Elimina las que no necesites.',
    import_unpacked_too_large:
      'Este archivo ocupa más de {{maximum}} MB una vez abierto. Copia las filas que quieras importar a un archivo nuevo.',
    import_has_errors: 'No se ha guardado nada. Línea {{line}}: {{error}}',
    import_has_questions: 'No se ha guardado nada. {{question}}',
    import_outdated:
      'No se ha guardado nada porque el horario acaba de cambiar. Revisa el archivo de nuevo.',
    import_value_missing: 'Rellénalo o elimina la línea.',
    import_formula_error: 'La fórmula de esta celda ha fallado. Escribe el valor.',
    import_email_repeated:
      'La línea {{line}} tiene la misma dirección. Da a cada persona la suya o elimina una de las líneas.',
    import_role_unknown: 'Usa Empleado, Responsable o Administrador.',
    import_manager_unknown:
      'No coincide con nadie del archivo ni de la empresa. Usa su correo, su número de empleado o su nombre completo.',
    import_number_rounded:
      'La hoja de cálculo ha abreviado este número. Da formato de texto a la columna y escríbelo de nuevo.',
    import_person_left: 'Esta persona ha dejado la empresa. Reactívala primero o elimina la línea.',
    import_person_unknown:
      'No coincide con nadie de la empresa. Revisa cómo está escrito o añade primero a esta persona.',
    import_person_ambiguous: 'Coincide con varias personas. Añade una columna con el correo.',
    import_date_invalid:
      'Escribe una fecha real como 2027-04-25, o con el día y el mes en el mismo orden que las demás líneas.',
    import_time_invalid: 'Escribe una hora como 09:00 o 17:30.',
    import_break_invalid: 'Escribe la duración con su unidad, como 30 min o 1 h.',
    import_day_off:
      'Si es un día libre, elimina la línea. Para un turno de 24 horas, escribe 24:00.',
    import_end_date_invalid:
      'Un turno termina como mucho 24 horas después de empezar. Escribe una línea por turno.',
    import_overlaps_line:
      'Este turno se solapa con el de la línea {{line}}. Cambia o elimina uno de los dos.',
    import_overlaps_roster:
      'Esta persona ya tiene un turno el {{date}}, {{start}}–{{end}}. Cambia esta línea o elimina primero ese turno.',
  },
  terms: {
    importFields: {
      displayName: 'Nombre',
      firstName: 'Nombre de pila',
      lastName: 'Apellidos',
      email: 'Correo',
      role: 'Rol',
      team: 'Equipo',
      manager: 'Responsable',
      employeeNumber: 'N.º de empleado',
      date: 'Fecha',
      start: 'Inicio',
      end: 'Fin',
      endDate: 'Fecha de fin',
      breakMinutes: 'Pausa (minutos)',
    },
  },
};
