import type { Translation } from '@shiftlark/domain/messages/translation';
import type { clocks as source } from '../en/clocks';

export const clocks: Translation<typeof source> = {
  myTitle: 'O meu ponto',
  subtitle: 'Registos e horas',
  worked: '{{duration}} de trabalho',
  noClocks: 'Sem registos',
  now: 'agora',
  shift: 'Turno {{times}}',
  emptyTitle: 'Sem registos neste mês',
  askCorrection: 'Pedir uma correção',
  pendingSync: 'Por sincronizar',
  needsAttention: 'Requer atenção',
  voided: 'Anulado',
  manual: 'Manual',
  photo: 'Fotografia do registo',
  addedBy: 'Adicionado por {{name}}',
  voidedBy: 'Anulado por {{name}}',
  clockAt: {
    in: 'Entrada às {{time}}',
    out: 'Saída às {{time}}',
  },
  failures: {
    location_denied:
      'Ainda não pode registar o ponto: a sua empresa exige a localização e o Shiftlark não tem permissão para a usar.',
    location_unavailable:
      'Ainda não pode registar o ponto: não foi possível obter a localização. Confirme que está ligada ou aproxime-se de uma janela.',
    not_stored:
      'Não foi possível guardar o registo neste dispositivo. Liberte espaço e tente de novo.',
    camera_unavailable:
      'A câmara não arrancou. Feche outras aplicações que a usem e tente de novo.',
    camera_denied:
      'A sua empresa exige uma fotografia em cada registo e o Shiftlark não tem permissão para usar a câmara.',
  },
  queue: {
    duplicateDropped:
      'O registo das {{time}} foi descartado: já existe outro a menos de um minuto.',
    refused: 'O registo das {{time}} não foi aceite.',
    pending_one:
      '{{count}} registo por sincronizar. Está guardado neste dispositivo e mantém a hora.',
    pending_other:
      '{{count}} registos por sincronizar. Estão guardados neste dispositivo e mantêm a hora.',
    syncNow: 'Enviar já',
    unreadable:
      'Não é possível ler um registo guardado neste dispositivo. Verifique os seus registos e peça uma correção se faltar algum.',
    parked_one: '{{count}} registo requer atenção',
    parked_other: '{{count}} registos requerem atenção',
    notCounted: 'Este registo não foi aceite, por isso não conta.',
    discard: 'Descartar',
    discardTitle: 'Descartar este registo?',
    discardMessage:
      'Só existe neste dispositivo. Se trabalhou este tempo, peça primeiro uma correção.',
    signOutWarning_one:
      '{{count}} registo não foi enviado. Fica neste dispositivo e não conta até voltar a iniciar sessão aqui.',
    signOutWarning_other:
      '{{count}} registos não foram enviados. Ficam neste dispositivo e não contam até voltar a iniciar sessão aqui.',
  },
  capture: {
    faceHint: 'Mantenha o rosto dentro da moldura',
    shutter: 'Tirar fotografia',
    locating: 'A obter a localização…',
    located: 'Localização obtida',
    deniedTitle: 'Permita a câmara para registar o ponto',
  },
  detail: {
    title: 'Registo de ponto',
    workDay: 'Conta para a jornada',
    location: 'Localização',
    locationErased: 'Apagada após o prazo de conservação',
    source: 'Origem',
    selfSource: 'Registado na aplicação',
    received: 'Recebido',
    confirmedBy: 'Confirmado por {{name}}',
    markHints: {
      synced_later: 'O telemóvel enviou-o mais de 2 minutos depois, normalmente por falta de rede.',
      clock_skew: 'A hora do telemóvel tinha mais de 2 minutos de desvio no envio.',
      future_dated: 'A hora do registo é mais de 2 minutos posterior à da receção.',
      past_deadline: 'Foi feito muito depois do fim previsto da jornada.',
    },
    needsConfirmation:
      'Um gestor deve confirmar ou anular este registo antes de processar os salários.',
    confirm: 'Confirmar',
    confirmed: 'Registo confirmado',
    void: 'Anular',
    voidTitle: 'Anular este registo?',
    voidMessage: 'Deixa de contar e fica no histórico com o seu nome e o motivo.',
    voided: 'Registo anulado',
  },
  emptyHint: 'Os dias com registos aparecem aqui, com as respetivas horas.',
  addMissingDay: 'Adicionar um dia em falta',
  todaySoFar: 'Hoje até agora',
};
