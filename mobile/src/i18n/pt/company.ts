import type { Translation } from '@shiftlark/domain/messages/translation';
import type { company as source } from '../en/company';

export const company: Translation<typeof source> = {
  saved: 'Alterações guardadas',
  sections: {
    organization: 'Organização',
    clocking: 'Registo de ponto',
    modules: 'Módulos',
    setup: 'Configuração',
    records: 'Alertas e privacidade',
  },
  links: {
    people: {
      title: 'Pessoas',
      hint: 'Perfis, gestores e ex-colaboradores',
    },
    teams: {
      title: 'Equipas',
      hint: 'Quem reporta a quem',
    },
    invites: {
      title: 'Convites',
      hint: 'Quem ainda não aderiu',
    },
    importPeople: {
      title: 'Importar pessoas',
      hint: 'De um ficheiro Excel ou CSV',
    },
    roster: {
      title: 'Escala',
      hint: 'Planeie os turnos de todos',
    },
    importRoster: {
      title: 'Importar escala',
      hint: 'Turnos de um ficheiro Excel ou CSV',
    },
    holidays: {
      title: 'Feriados',
      hint: 'Feriados e dias de encerramento',
    },
    vacation: {
      title: 'Férias',
      hint: 'Dias por ano e dias úteis',
    },
    insurance: {
      title: 'Apólices de seguro',
      hint: 'A cobertura de cada pessoa',
    },
    projects: {
      title: 'Afetações a projetos',
      hint: 'Quem trabalha em quê',
    },
    audit: {
      title: 'Auditoria',
      hint: 'Quem alterou o quê e quando',
    },
  },
  details: {
    title: 'Dados da empresa',
    timezoneHint:
      'Aplica-se a partir de agora. Os registos de ponto e turnos existentes mantêm o seu fuso.',
    currency: 'Moeda',
    currencyHint: 'A predefinição para novas despesas e ajudas de custo.',
  },
  photoRequired: {
    title: 'Exigir fotografia',
    hint: 'Uma selfie em cada registo',
  },
  locationRequired: {
    title: 'Exigir localização',
    onHint: 'Sem ela, o registo é bloqueado',
    offHint: 'Desligado: sem ela, o registo é só assinalado',
  },
  modules: {
    disable: 'Desativar',
    disableTitle: 'Desativar {{module}}?',
    dataKept: 'Nada é apagado. Tudo regressa quando voltar a ativar.',
    hints: {
      clock: 'Registos e assiduidade',
      requests: 'Ausências, férias e justificações',
      expenses: 'Despesas e ajudas de custo',
      schedule: 'Turnos e escalas',
      insurance: 'Apólices e a sua validade',
      projects: 'Afetações a projetos',
      documents: 'Documentos e a sua validade',
    },
    effects: {
      clock:
        'Ninguém pode registar o ponto, nem quem já deu entrada. As correções e anomalias ficam congeladas e a assiduidade deixa de ser verificada.',
      requests:
        'Ausências, férias e justificações não podem ser enviadas, decididas nem retiradas, incluindo as pendentes. Os alertas de férias param.',
      expenses:
        'Despesas e ajudas de custo não podem ser enviadas, decididas nem retiradas, incluindo as pendentes.',
      schedule:
        'Os turnos ficam ocultos e não podem ser alterados. Deixam de ser assinalados atrasos, saídas antecipadas e faltas.',
      insurance:
        'As apólices ficam ocultas para todos e não podem ser alteradas. Os alertas de validade param.',
      projects: 'As afetações ficam ocultas para todos e não podem ser alteradas.',
      documents:
        'Os documentos ficam ocultos para todos e não podem ser carregados nem alterados. Os alertas de validade param.',
    },
  },
  alertLeadDays: {
    title: 'Alertas antecipados',
    message:
      'As pessoas são alertadas antes de um documento ou apólice expirar e antes do início das férias.',
    label: 'Dias de antecedência',
    hint: 'Há também um alerta no dia em que expira.',
    summary_one: '{{count}} dia antes de validades e férias',
    summary_other: '{{count}} dias antes de validades e férias',
    none: 'Só no próprio dia',
  },
  retentionDays: {
    title: 'Apagar selfies e localizações',
    message: 'As horas registadas são sempre mantidas.',
    warning: 'Apagar é irreversível. Aplica-se também às selfies e localizações já guardadas.',
    label: 'Dias de conservação',
    hint: 'Deixe em branco para nunca apagar.',
    summary_one: 'Após {{count}} dia',
    summary_other: 'Após {{count}} dias',
    none: 'Nunca',
  },
  guide: {
    title: 'Configure a sua empresa',
    team: 'Criar uma equipa',
    teamHint: 'As pessoas reportam ao gestor da equipa',
    teamCount_one: '{{count}} equipa criada',
    teamCount_other: '{{count}} equipas criadas',
    inviteHint: 'A pessoa recebe um código por e-mail',
    import: 'Ou importar todos de uma vez',
  },
  people: {
    status: 'Estado',
    allRoles: 'Todos os perfis',
    filters: {
      active: 'Ativos',
      invited: 'Por aderir',
      inactive: 'Desativados',
    },
  },
  member: {
    edit: 'Editar pessoa',
    name: 'Nome',
    emailHint: 'O convite só funciona com este endereço.',
    role: 'Perfil',
    roleHints: {
      employee: 'Vê apenas os seus próprios registos.',
      manager: 'Também acompanha quem lhe reporta e decide os seus pedidos.',
      admin: 'Vê todas as pessoas e altera as definições da empresa.',
    },
    noTeam: 'Sem equipa',
    followTeam: 'O gestor da equipa',
    teamManager: 'Gestor da equipa',
    employeeNumberHint: 'Aparece nas exportações para salários.',
    inactive: 'Desativado',
    notJoined: 'Por aderir',
    joinedOn: 'Aderiu a',
    leftOn: 'Saiu a',
    records: 'Registos',
  },
  deactivation: {
    action: 'Desativar',
    title: 'Desativar {{name}}?',
    message: 'A sessão termina de imediato e perde o acesso. O histórico mantém-se.',
    shiftWarning: 'Os seus turnos futuros são apagados de vez.',
    successorTitle: 'Quem fica no lugar?',
    successorMessage: 'Há quem reporte a {{name}}. Escolha quem passa a gerir essas pessoas.',
    successor: 'Novo gestor',
    done: '{{name}} já não tem acesso',
  },
  reactivation: {
    action: 'Reativar',
    title: 'Reativar {{name}}?',
    message:
      'Volta a ter acesso, com o perfil {{role}}. Se não tiver conta, recebe um novo convite.',
    done: '{{name}} já pode iniciar sessão',
  },
  invites: {
    new: 'Convidar alguém',
    send: 'Enviar convite',
    sent: 'Convite a caminho de {{email}}',
    validUntil: 'Funciona uma vez, até {{date}}',
    share: 'Partilhar convite',
    copy: 'Copiar convite',
    copied: 'Convite copiado',
    shareMessage:
      'Junte-se a {{companyName}} no Shiftlark. Abra a aplicação ou {{appUrl}} e inicie sessão com {{email}}. Depois introduza o código {{code}}. É válido até {{date}}.',
    resend: 'Reenviar',
    revoke: 'Revogar',
    revokeTitle: 'Revogar este convite?',
    revokeMessage: 'O código deixa de funcionar e {{name}} passa para os desativados.',
    revoked: 'Convite revogado',
    expired: 'Expirado',
    expiredMessage: 'Este convite expirou. Reenvie-o para que a pessoa possa aderir.',
    accountDeleted: 'Esta pessoa eliminou a conta. Convide-a de novo ou desative-a.',
    emptyTitle: 'Sem convites pendentes',
    emptyHint: 'Quem convidar aparece aqui até aderir.',
  },
  teams: {
    new: 'Nova equipa',
    edit: 'Editar equipa',
    name: 'Nome da equipa',
    created: 'Equipa criada',
    noManager: 'Sem gestor',
    managerHint: 'Sem gestor, os pedidos e alertas vão para os administradores.',
    noManagerHint: 'Escolha ou convide um gestor para esta equipa',
    emptyTitle: 'Ainda sem equipas',
    emptyHint: 'O gestor de uma equipa aprova os pedidos e acompanha a assiduidade.',
    noMembersTitle: 'Ainda sem ninguém',
    noMembersHint: 'Convide alguém novo ou adicione quem já está na empresa.',
    add: 'Adicionar',
    addTitle: 'Mover para {{team}}',
    added: '{{name}} está agora em {{team}}',
    invite: 'Convidar',
    delete: 'Eliminar equipa',
    deleteTitle: 'Eliminar {{team}}?',
    deleteMessage:
      'As pessoas ficam na empresa, sem equipa. Quem reportava ao gestor da equipa passa a reportar aos administradores.',
    deleted: 'Equipa eliminada',
  },
};
