import type { Translation } from '@shiftlark/domain/messages/translation';
import type { team as source } from '../en/team';

export const team: Translation<typeof source> = {
  overdueCount: '{{count}} em atraso',
  openInconsistencies_one: '{{count}} anomalia em aberto',
  openInconsistencies_other: '{{count}} anomalias em aberto',
  notJoined: 'Ainda não aderiu',
  dayOff: 'Folga',
  due: 'Entra às {{time}}',
  overdue: '{{duration}} de atraso',
  socketDown: 'A ligação em direto caiu. A lista atualiza a cada 5 segundos.',
  empty: {
    title: 'Ainda não há mais ninguém',
    adminHint: 'Convide a sua equipa para ver, no momento, quem entrou, saiu ou está ausente.',
    managerHint: 'As pessoas aparecem aqui quando um administrador as colocar na sua equipa.',
    invite: 'Convidar pessoas',
  },
  workDay: 'Jornada · {{date}}',
  form: {
    type: 'Tipo',
    date: 'Data',
    time: 'Hora',
    reasonPlaceholder: 'Ou escreva outro motivo',
    reasons: {
      forgot: 'Esquecimento',
      phone: 'Falha do telemóvel',
      offSite: 'Serviço externo',
      mistake: 'Registo por engano',
      wrongTime: 'Hora errada',
    },
    occurrence: {
      question: 'A qual das {{time}} se refere?',
      first: '{{time}}, da primeira vez',
      firstHint: 'Antes da mudança da hora',
      second: '{{time}}, da segunda vez',
      secondHint: 'Depois da mudança da hora',
    },
    suggestion: {
      in: 'Falta a entrada de {{date}}.',
      out: 'Falta a saída de {{date}}.',
      shift: 'Pelo turno, seria às {{time}}.',
      estimate: 'Não havia turno, por isso {{time}} é só uma estimativa.',
    },
    pairing: {
      in: 'Conta {{duration}} desde as {{time}}.',
      out: 'Conta {{duration}} até às {{time}}.',
      unpaired: 'Este registo não faz par com nenhum outro, por isso não conta horas.',
      long_pair: 'São mais de 16 horas seguidas.',
      splits_pair: 'Divide um par que já existe, por isso o resto desse tempo deixa de contar.',
      outMissing: 'Esta entrada não conta horas sem uma saída.',
    },
  },
  addClock: {
    subtitle: 'Fica com o seu nome e o motivo',
    save: 'Guardar registo',
    confirmTitle: 'Guardar este registo?',
    confirm: 'Guardar mesmo assim',
    saved: {
      in: 'Entrada às {{time}} adicionada',
      out: 'Saída às {{time}} adicionada',
    },
    cancel: 'Continuar a editar',
  },
  correction: {
    subtitle: 'Conta depois de aprovada',
    action: 'O que fazer a este registo?',
    actionHint: 'O original fica no seu histórico, riscado.',
    change: 'Alterar',
    remove: 'Remover',
    send: 'Enviar para aprovação',
    sent: 'Correção enviada para aprovação',
  },
};
