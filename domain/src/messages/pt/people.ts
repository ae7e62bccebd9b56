import type { Translation } from '../translation';
import type { people as source } from '../en/people';

export const people: Translation<typeof source> = {
  errors: {
    already_member: 'Já pertence a uma empresa.',
    company_creation_restricted:
      'Este endereço não pode criar uma empresa aqui. Peça um convite à sua entidade empregadora.',
    malformed_invite_code: 'Introduza as 8 letras e algarismos do código do convite.',
    invalid_invite_code: 'O código está errado ou não é para {{email}}. Verifique o seu convite.',
    invite_expired: 'Este convite expirou. Peça ao administrador que o reenvie.',
    already_invited: 'Este endereço já foi convidado. Reenvie o convite.',
    member_email_taken: 'Já existe alguém na empresa com este endereço. Procure em Pessoas.',
    member_email_locked: 'O endereço não pode ser alterado depois de a pessoa aderir.',
    employee_number_taken: 'Outra pessoa já tem este número de colaborador. Use outro.',
    team_name_taken: 'Já existe uma equipa com este nome. Use outro.',
    team_not_found: 'Esta equipa já não existe. Escolha outra.',
    manager_not_eligible: 'Escolha uma pessoa ativa com o perfil Gestor ou Administrador.',
    reporting_loop:
      'Assim, alguém ficaria a reportar a si próprio, diretamente ou através de outros. Escolha outro gestor.',
    member_has_reports: 'Ainda há quem reporte a esta pessoa. Atribua-lhes primeiro outro gestor.',
    last_admin:
      'A empresa precisa de um administrador. Atribua primeiro esse perfil a outra pessoa que já tenha aderido.',
    whole_or_half_days: 'Use dias inteiros ou meios dias.',
  },
  terms: {},
};
