import type { Translation } from '@shiftlark/domain/messages/translation';
import type { alerts as source } from '../en/alerts';

export const alerts: Translation<typeof source> = {
  unreadCount_one: '{{count}} alerta por ler',
  unreadCount_other: '{{count}} alertas por ler',
  newCount_one: '{{count}} novo alerta',
  newCount_other: '{{count}} novos alertas',
  filters: {
    all: 'Todos',
    unread: 'Por ler',
  },
  markRead: 'Marcar como lido: {{title}}',
  markAllRead: 'Marcar todos como lidos',
  todayAt: 'Hoje, {{time}}',
  yesterdayAt: 'Ontem, {{time}}',
  moduleOff: 'Funcionalidade desativada',
  empty: {
    all: {
      title: 'Ainda não há alertas',
      hint: 'As decisões, respostas e datas importantes aparecem aqui.',
    },
    unread: {
      title: 'Está tudo em dia',
      hint: 'Os alertas que já leu estão em Todos.',
    },
  },
  notification: 'Notificação',
  dismiss: 'Fechar',
  kinds: {
    request_new: 'Pedido por decidir',
    request_decided: 'Pedido decidido',
    reply: 'Novo comentário',
    inconsistency: 'Assiduidade',
    doc_expiry: 'Data de validade',
    key_date: 'Férias em breve',
  },
  decision: {
    failedTitle: 'Verifique este pedido',
    reasonMissing: 'Escreva um motivo para rejeitar. O pedido continua pendente.',
    unconfirmed: 'A sua decisão pode não ter sido guardada. Verifique a ligação e tente de novo.',
  },
  preferences: {
    open: 'Preferências de notificação',
    channels: {
      push: 'Na aplicação',
      email: 'Por e-mail',
    },
    bannerDescription:
      'Um aviso assim que algo acontece, enquanto o Shiftlark está aberto. Com ele fechado, nada aparece.',
    pushDescription:
      'Uma notificação assim que algo acontece. Com o Shiftlark fechado, pode só chegar quando o abrir.',
    emailDescription:
      'Os alertas por ler ao fim de {{minutes}} minutos seguem para {{email}} numa só mensagem, sem motivos nem valores.',
    permissionMissing:
      'As notificações do Shiftlark estão desativadas neste telemóvel, por isso só recebe avisos com ele aberto.',
    listNote: 'Seja qual for a escolha, todos os alertas ficam em Alertas.',
    kinds: {
      request_new: 'Pedidos por decidir',
      request_decided: 'Decisões sobre os seus pedidos',
      reply: 'Respostas e comentários',
      inconsistency: 'Assiduidade da sua equipa',
      doc_expiry: 'Datas de validade',
      key_date: 'Férias em breve',
    },
    emptyTitle: 'Nada para notificar',
    emptyHint: 'A sua empresa desativou todos os módulos que enviam alertas.',
  },
};
