import type { Translation } from '../translation';
import type { people as source } from '../en/people';

export const people: Translation<typeof source> = {
  errors: {
    already_member: 'Ya perteneces a una empresa.',
    company_creation_restricted:
      'Esta dirección no puede crear una empresa aquí. Pide una invitación a tu empresa.',
    malformed_invite_code: 'Escribe las 8 letras y cifras del código de invitación.',
    invalid_invite_code: 'El código es incorrecto o no es para {{email}}. Revisa tu invitación.',
    invite_expired: 'Esta invitación ha caducado. Pide a tu administrador que la reenvíe.',
    already_invited: 'Esta dirección ya está invitada. Reenvía la invitación.',
    member_email_taken: 'Alguien de la empresa ya tiene esta dirección. Búscala en Personas.',
    member_email_locked: 'La dirección no se puede cambiar cuando la persona ya se ha unido.',
    employee_number_taken: 'Otra persona ya tiene este número de empleado. Usa otro.',
    team_name_taken: 'Ya existe un equipo con este nombre. Usa otro.',
    team_not_found: 'Este equipo ya no existe. Elige otro.',
    manager_not_eligible: 'Elige a una persona activa con el rol Responsable o Administrador.',
    reporting_loop:
      'Así alguien dependería de sí mismo, directamente o a través de otros. Elige otro responsable.',
    member_has_reports: 'Aún hay personas a su cargo. Asígnales primero otro responsable.',
    last_admin:
      'La empresa necesita un administrador. Da primero ese rol a otra persona que ya se haya unido.',
    whole_or_half_days: 'Usa días completos o medios días.',
  },
  terms: {},
};
