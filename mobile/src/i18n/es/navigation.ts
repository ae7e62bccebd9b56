import type { Translation } from '@shiftlark/domain/messages/translation';
import type { navigation as source } from '../en/navigation';

export const navigation: Translation<typeof source> = {
  menu: 'Menú principal',
  badgeLabel: '{{label}}, {{count}} en espera',
  sections: {
    personal: 'Mi trabajo',
    management: 'Gestionar',
  },
  destinations: {
    Home: 'Inicio',
    MyClocks: 'Fichajes',
    MyRequests: 'Solicitudes',
    Schedule: 'Horario',
    Documents: 'Documentos',
    Insurance: 'Seguros',
    Projects: 'Proyectos',
    TeamDashboard: 'Equipo',
    Approvals: 'Aprobaciones',
    Inconsistencies: 'Incidencias',
    AddClock: 'Añadir fichaje',
    Roster: 'Cuadrante',
    LeaveCalendar: 'Ausencias',
    Timesheets: 'Partes de horas',
    EmployeeDocuments: 'Documentos del equipo',
    CompanySettings: 'Empresa',
    Alerts: 'Avisos',
    Profile: 'Perfil',
  },
  notFound: {
    title: 'Página no disponible',
    heading: 'No se puede abrir este enlace',
    hint: 'Está incompleto, es para otro rol o lleva a una función que tu empresa ha desactivado.',
    goHome: 'Ir a Inicio',
  },
  screenRemoved: 'La pantalla se cerró porque un administrador cambió tu acceso.',
};
