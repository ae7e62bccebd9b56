import type { Translation } from '@shiftlark/domain/messages/translation';
import type { company as source } from '../en/company';

export const company: Translation<typeof source> = {
  saved: 'Cambios guardados',
  sections: {
    organization: 'Organización',
    clocking: 'Al fichar',
    modules: 'Módulos',
    setup: 'Configuración',
    records: 'Avisos y privacidad',
  },
  links: {
    people: {
      title: 'Personas',
      hint: 'Roles, responsables y bajas',
    },
    teams: {
      title: 'Equipos',
      hint: 'Quién depende de quién',
    },
    invites: {
      title: 'Invitaciones',
      hint: 'Quién no se ha unido aún',
    },
    importPeople: {
      title: 'Importar personas',
      hint: 'Desde un archivo Excel o CSV',
    },
    roster: {
      title: 'Cuadrante',
      hint: 'Planifica los turnos de todos',
    },
    importRoster: {
      title: 'Importar cuadrante',
      hint: 'Desde un archivo Excel o CSV',
    },
    holidays: {
      title: 'Festivos',
      hint: 'Festivos y días de cierre',
    },
    vacation: {
      title: 'Vacaciones',
      hint: 'Días al año y días laborables',
    },
    insurance: {
      title: 'Pólizas de seguro',
      hint: 'La cobertura de cada persona',
    },
    projects: {
      title: 'Asignaciones a proyectos',
      hint: 'Quién trabaja en qué',
    },
    audit: {
      title: 'Auditoría',
      hint: 'Quién cambió qué y cuándo',
    },
  },
  details: {
    title: 'Datos de la empresa',
    timezoneHint: 'Se aplica desde ahora. Los fichajes y turnos existentes conservan su zona.',
    currency: 'Moneda',
    currencyHint: 'La predeterminada para nuevos gastos y dietas.',
  },
  photoRequired: {
    title: 'Exigir foto',
    hint: 'Un selfi en cada fichaje',
  },
  locationRequired: {
    title: 'Exigir ubicación',
    onHint: 'Sin ella, el fichaje se bloquea',
    offHint: 'Desactivado: sin ella, el fichaje solo se señala',
  },
  modules: {
    disable: 'Desactivar',
    disableTitle: '¿Desactivar {{module}}?',
    dataKept: 'No se borra nada. Todo vuelve cuando lo actives de nuevo.',
    hints: {
      clock: 'Fichajes y asistencia',
      requests: 'Ausencias, vacaciones y justificaciones',
      expenses: 'Gastos y dietas',
      schedule: 'Turnos y cuadrantes',
      insurance: 'Pólizas y su caducidad',
      projects: 'Asignaciones a proyectos',
      documents: 'Documentos y su caducidad',
    },
    effects: {
      clock:
        'Nadie podrá fichar, ni siquiera quien ya ha entrado. Las correcciones e incidencias quedan congeladas y deja de revisarse la asistencia.',
      requests:
        'Las ausencias, vacaciones y justificaciones no se podrán enviar, decidir ni retirar, incluidas las pendientes. Cesan los avisos de vacaciones.',
      expenses:
        'Los gastos y las dietas no se podrán enviar, decidir ni retirar, incluidos los pendientes.',
      schedule:
        'Los turnos se ocultan y no se pueden cambiar. Ya no se señalan retrasos, salidas anticipadas ni faltas.',
      insurance:
        'Las pólizas se ocultan a todos y no se pueden cambiar. Cesan sus avisos de caducidad.',
      projects: 'Las asignaciones se ocultan a todos y no se pueden cambiar.',
      documents:
        'Los documentos se ocultan a todos y no se pueden subir ni cambiar. Cesan sus avisos de caducidad.',
    },
  },
  alertLeadDays: {
    title: 'Avisos anticipados',
    message:
      'Se avisa antes de que caduque un documento o una póliza y antes de que empiecen unas vacaciones.',
    label: 'Días de antelación',
    hint: 'También se avisa el día en que caduca.',
    summary_one: '{{count}} día antes de caducidades y vacaciones',
    summary_other: '{{count}} días antes de caducidades y vacaciones',
    none: 'Solo el mismo día',
  },
  retentionDays: {
    title: 'Borrar selfis y ubicaciones',
    message: 'Las horas fichadas se conservan siempre.',
    warning: 'El borrado es irreversible. También afecta a los selfis y ubicaciones ya guardados.',
    label: 'Días de conservación',
    hint: 'Déjalo vacío para no borrar nunca.',
    summary_one: 'Tras {{count}} día',
    summary_other: 'Tras {{count}} días',
    none: 'Nunca',
  },
  guide: {
    title: 'Configura tu empresa',
    team: 'Crear un equipo',
    teamHint: 'Sus miembros dependen de su responsable',
    teamCount_one: '{{count}} equipo creado',
    teamCount_other: '{{count}} equipos creados',
    inviteHint: 'Recibirá un código por correo',
    import: 'O importar a todos a la vez',
  },
  people: {
    status: 'Estado',
    allRoles: 'Todos los roles',
    filters: {
      active: 'Activos',
      invited: 'Sin unirse',
      inactive: 'Desactivados',
    },
  },
  member: {
    edit: 'Editar persona',
    name: 'Nombre',
    emailHint: 'La invitación solo sirve para esta dirección.',
    role: 'Rol',
    roleHints: {
      employee: 'Solo ve sus propios registros.',
      manager: 'También ve a las personas a su cargo y decide sus solicitudes.',
      admin: 'Ve a todos y cambia los ajustes de la empresa.',
    },
    noTeam: 'Sin equipo',
    followTeam: 'El responsable del equipo',
    teamManager: 'Responsable del equipo',
    employeeNumberHint: 'Aparece en las exportaciones de nóminas.',
    inactive: 'Desactivado',
    notJoined: 'Sin unirse',
    joinedOn: 'Se unió el',
    leftOn: 'Baja el',
    records: 'Registros',
  },
  deactivation: {
    action: 'Desactivar',
    title: '¿Desactivar a {{name}}?',
    message: 'Su sesión se cierra al instante y pierde el acceso. Su historial se conserva.',
    shiftWarning: 'Sus turnos futuros se eliminan para siempre.',
    successorTitle: '¿Quién le sustituye?',
    successorMessage:
      'Hay personas a cargo de {{name}}. Elige quién será su responsable desde ahora.',
    successor: 'Nuevo responsable',
    done: '{{name}} ya no tiene acceso',
  },
  reactivation: {
    action: 'Reactivar',
    title: '¿Reactivar a {{name}}?',
    message:
      'Recupera el acceso, con el rol {{role}}. Si no tiene cuenta, recibe una nueva invitación.',
    done: '{{name}} ya puede iniciar sesión',
  },
  invites: {
    new: 'Invitar a alguien',
    send: 'Enviar invitación',
    sent: 'Invitación en camino a {{email}}',
    validUntil: 'Sirve una vez, hasta el {{date}}',
    share: 'Compartir invitación',
    copy: 'Copiar invitación',
    copied: 'Invitación copiada',
    shareMessage:
      'Únete a {{companyName}} en Shiftlark. Abre la aplicación o {{appUrl}} e inicia sesión con {{email}}. Después escribe el código {{code}}. Es válido hasta el {{date}}.',
    resend: 'Reenviar',
    revoke: 'Revocar',
    revokeTitle: '¿Revocar esta invitación?',
    revokeMessage: 'El código deja de servir y {{name}} pasa a desactivados.',
    revoked: 'Invitación revocada',
    expired: 'Caducada',
    expiredMessage: 'Esta invitación ha caducado. Reenvíala para que pueda unirse.',
    accountDeleted: 'Esta persona eliminó su cuenta. Invítala de nuevo o desactívala.',
    emptyTitle: 'No hay invitaciones pendientes',
    emptyHint: 'Las personas que invites aparecen aquí hasta que se unan.',
  },
  teams: {
    new: 'Nuevo equipo',
    edit: 'Editar equipo',
    name: 'Nombre del equipo',
    created: 'Equipo creado',
    noManager: 'Sin responsable',
    managerHint: 'Sin responsable, las solicitudes y los avisos van a los administradores.',
    noManagerHint: 'Elige uno o invita a un responsable a este equipo',
    emptyTitle: 'Aún no hay equipos',
    emptyHint: 'El responsable de un equipo aprueba sus solicitudes y sigue su asistencia.',
    noMembersTitle: 'Aún no hay nadie',
    noMembersHint: 'Invita a alguien nuevo o añade a alguien que ya esté en la empresa.',
    add: 'Añadir',
    addTitle: 'Mover a {{team}}',
    added: '{{name}} ahora está en {{team}}',
    invite: 'Invitar',
    delete: 'Eliminar equipo',
    deleteTitle: '¿Eliminar {{team}}?',
    deleteMessage:
      'Sus miembros siguen en la empresa, sin equipo. Quienes dependían de su responsable pasan a depender de los administradores.',
    deleted: 'Equipo eliminado',
  },
};
