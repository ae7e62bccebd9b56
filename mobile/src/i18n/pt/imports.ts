import type { Translation } from '@shiftlark/domain/messages/translation';
import type { imports as source } from '../en/imports';

export const imports: Translation<typeof source> = {
  people: {
    title: 'Importar pessoas',
    columnsHint:
      'Uma linha por pessoa, com nome e e-mail. Perfil, equipa, gestor e número de colaborador são opcionais.',
    save_one: 'Importar {{count}} pessoa',
    save_other: 'Importar {{count, number}} pessoas',
    saved_one: '{{count}} pessoa importada',
    saved_other: '{{count, number}} pessoas importadas',
    open: 'Ver pessoas',
  },
  shifts: {
    title: 'Importar escala',
    columnsHint:
      'Uma linha por turno, com data, início e fim, e o e-mail, número ou nome da pessoa. A pausa é opcional.',
    save_one: 'Importar {{count}} turno',
    save_other: 'Importar {{count, number}} turnos',
    saved_one: '{{count}} turno importado',
    saved_other: '{{count, number}} turnos importados',
    open: 'Ver a escala',
  },
  chooseFile: 'Escolher ficheiro',
  chooseFileHint: 'Excel (XLSX) ou CSV. Pode rever tudo antes de guardar.',
  chooseAnother: 'Escolher outro ficheiro',
  limits:
    'Até {{rows}} linhas, {{columns}} colunas e {{size}} MB ({{unpackedSize}} MB depois de descomprimir um Excel).',
  template: 'Modelo',
  formats: {
    xlsx: 'Excel',
    csv: 'CSV',
  },
  ownFileHint:
    'A sua própria folha de cálculo também serve, com as colunas em qualquer ordem. Importar o mesmo ficheiro duas vezes não altera nada.',
  counts: {
    added: 'Novos',
    changed: 'Alterados',
    unchanged: 'Iguais',
    errors: 'Erros',
  },
  actions: {
    added: 'Novo',
    changed: 'Alterado',
  },
  stages: {
    uploading: 'A enviar o ficheiro',
    reading: 'A ler o ficheiro',
    checking: 'A verificar as linhas',
    saving: 'A guardar',
  },
  columns: 'Como o ficheiro é lido',
  unnamedColumn: 'Coluna {{number}}',
  ignored: 'Ignorada',
  ignoredHint: 'Nada desta coluna é guardado',
  sheet: 'Folha',
  dateOrder: 'Ordem nas datas',
  dateOrders: {
    day_first: 'Primeiro o dia',
    month_first: 'Primeiro o mês',
  },
  changes: 'O que será guardado',
  line: 'Linha {{line}}',
  unlisted: 'E mais {{number, number}} no ficheiro.',
  noValue: 'nenhum',
  timesWithBreak: '{{times}}, pausa de {{breakMinutes}} min',
  fixErrors_one: 'Ainda não é possível guardar. Corrija este erro no ficheiro e escolha-o de novo.',
  fixErrors_other:
    'Ainda não é possível guardar. Corrija estes {{count, number}} erros no ficheiro e escolha-o de novo.',
  upToDate: 'Tudo o que está neste ficheiro já está no Shiftlark.',
  ready: 'Nada é guardado até importar.',
  willInvite_one: '{{count}} pessoa será convidada por e-mail.',
  willInvite_other: '{{count, number}} pessoas serão convidadas por e-mail.',
  newTeams_one: 'Nova equipa: {{names}}.',
  newTeams_other: '{{count, number}} novas equipas: {{names}}.',
  repeated_one: '{{count}} linha repetida é ignorada.',
  repeated_other: '{{count, number}} linhas repetidas são ignoradas.',
  invitedHint: 'Os convites estão a caminho. Pode escalar as pessoas antes de aderirem.',
  savedHint: 'As pessoas envolvidas já podem ver as alterações.',
  fileChanged: 'Este ficheiro foi alterado ou movido. Escolha-o de novo.',
};
