import type { Translation } from '@shiftlark/domain/messages/translation';
import type { navigation as source } from '../en/navigation';

export const navigation: Translation<typeof source> = {
  menu: 'Menu principal',
  badgeLabel: '{{label}}, {{count}} em espera',
  sections: {
    personal: 'O meu trabalho',
    management: 'Gerir',
  },
  destinations: {
    Home: 'Início',
    MyClocks: 'Ponto',
    MyRequests: 'Pedidos',
    Schedule: 'Horário',
    Documents: 'Documentos',
    Insurance: 'Seguros',
    Projects: 'Projetos',
    TeamDashboard: 'Equipa',
    Approvals: 'Aprovações',
    Inconsistencies: 'Anomalias',
    AddClock: 'Adicionar registo',
    Roster: 'Escala',
    LeaveCalendar: 'Mapa de ausências',
    Timesheets: 'Folhas de horas',
    EmployeeDocuments: 'Documentos da equipa',
    CompanySettings: 'Empresa',
    Alerts: 'Alertas',
    Profile: 'Perfil',
  },
  notFound: {
    title: 'Página indisponível',
    heading: 'Não é possível abrir esta ligação',
    hint: 'Está incompleta, destina-se a outro perfil ou é de uma funcionalidade que a sua empresa desativou.',
    goHome: 'Ir para o Início',
  },
  screenRemoved: 'O ecrã fechou porque um administrador alterou o seu acesso.',
};
