import type { Translation } from '../translation';
import type { imports as source } from '../en/imports';

export const imports: Translation<typeof source> = {
  errors: {
    import_unreadable:
      'Não é possível ler este ficheiro. Guarde-o como CSV ou XLSX, sem palavra-passe.',
    import_invalid_quotes:
      'A linha {{line}} tem aspas mal colocadas ou por fechar. Corrija-as ou remova-as.',
    import_no_rows:
      'Este ficheiro não tem linhas para importar. Acrescente-as por baixo dos cabeçalhos.',
    import_too_many_rows:
      'Este ficheiro tem mais de {{maximum}} linhas. Divida-o em ficheiros mais pequenos.',
    import_too_many_columns:
      'Este ficheiro tem mais de {{maximum}} colunas. Elimine as que não são necessárias.',
    import_unpacked_too_large:
      'Este ficheiro ocupa mais de {{maximum}} MB depois de aberto. Copie as linhas a importar para um ficheiro novo.',
    import_has_errors: 'Nada foi guardado. Linha {{line}}: {{error}}',
    import_has_questions: 'Nada foi guardado. {{question}}',
    import_outdated:
      'Nada foi guardado, porque o horário acabou de mudar. Verifique o ficheiro de novo.',
    import_value_missing: 'Preencha-o ou elimine a linha.',
    import_formula_error: 'A fórmula desta célula falhou. Escreva o valor.',
    import_email_repeated:
      'A linha {{line}} tem o mesmo endereço. Dê a cada pessoa o seu ou elimine uma das linhas.',
    import_role_unknown: 'Use Colaborador, Gestor ou Administrador.',
    import_manager_unknown:
      'Não corresponde a ninguém do ficheiro nem da empresa. Use o e-mail, o número de colaborador ou o nome completo.',
    import_number_rounded:
      'A folha de cálculo abreviou este número. Formate a coluna como texto e escreva-o de novo.',
    import_person_left: 'Esta pessoa saiu da empresa. Reative-a primeiro ou elimine a linha.',
    import_person_unknown:
      'Não corresponde a ninguém da empresa. Confirme o que escreveu ou adicione primeiro esta pessoa.',
    import_person_ambiguous: 'Corresponde a várias pessoas. Acrescente uma coluna com o e-mail.',
    import_date_invalid:
      'Escreva uma data real como 2027-04-25, ou com o dia e o mês pela ordem das outras linhas.',
    import_time_invalid: 'Escreva uma hora como 09:00 ou 17:30.',
    import_break_invalid: 'Escreva a duração com a unidade, como 30 min ou 1 h.',
    import_day_off: 'Se for uma folga, elimine a linha. Para um turno de 24 horas, escreva 24:00.',
    import_end_date_invalid:
      'Um turno termina até 24 horas depois de começar. Escreva uma linha por turno.',
    import_overlaps_line:
      'Este turno sobrepõe-se ao da linha {{line}}. Altere ou elimine um deles.',
    import_overlaps_roster:
      'Esta pessoa já tem um turno a {{date}}, {{start}}–{{end}}. Altere esta linha ou elimine primeiro esse turno.',
  },
  terms: {
    importFields: {
      displayName: 'Nome',
      firstName: 'Nome próprio',
      lastName: 'Apelido',
      email: 'E-mail',
      role: 'Perfil',
      team: 'Equipa',
      manager: 'Gestor',
      employeeNumber: 'N.º de colaborador',
      date: 'Data',
      start: 'Início',
      end: 'Fim',
      endDate: 'Data de fim',
      breakMinutes: 'Pausa (minutos)',
    },
  },
};
