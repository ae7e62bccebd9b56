import type { Translation } from '@shiftlark/domain/messages/translation';
import type { home as source } from '../en/home';

export const home: Translation<typeof source> = {
  greeting: 'Olá, {{name}}',
  clockButton: {
    in: 'Registar entrada',
    out: 'Registar saída',
  },
  clocked: {
    in: 'Entrada registada às {{time}}',
    out: 'Saída registada às {{time}}',
  },
  since: {
    in: 'Entrou às {{time}}',
    out: 'Saiu às {{time}}',
  },
  notClockedIn: 'Ainda sem entrada',
  notLoaded: 'Os registos ainda não carregaram',
  justStarted: 'Acabou de começar',
  noHours: 'Ainda sem horas hoje',
  workedSoFar: '{{duration}} até agora',
  noClockOut: 'Sem saída desde as {{time}}',
  correct: 'Corrigir',
  noConnection: 'Sem ligação ao servidor. Pode registar o ponto na mesma.',
  shift: {
    none: 'Sem turnos marcados',
    now: 'Turno em curso, {{times}}',
    today: 'Turno hoje, {{times}}',
    tomorrow: 'Turno amanhã, {{times}}',
    later: 'Próximo turno: {{date}}, {{times}}',
  },
  location: {
    optional: 'A localização está desligada. O seu gestor tem de rever cada dia registado sem ela.',
    required: 'A localização está desligada e a sua empresa exige-a em cada registo.',
    turnOn: 'Ligar',
    denied: 'O Shiftlark não tem permissão para usar a sua localização.',
  },
  counts: {
    pendingApprovals: 'Por aprovar',
    pendingRequests: 'Pendentes',
    unreadAlerts: 'Alertas por ler',
  },
};
