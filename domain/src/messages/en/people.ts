export const people = {
  errors: {
    already_member: 'You already belong to a company.',
    company_creation_restricted:
      'This address cannot create a company here. Ask your employer for an invitation.',
    malformed_invite_code: 'Enter the 8 letters and digits of your invite code.',
    invalid_invite_code: 'That code is wrong, or is not for {{email}}. Check your invitation.',
    invite_expired: 'This invitation has expired. Ask your admin to send it again.',
    already_invited: 'This address is already invited. Resend the invitation instead.',
    member_email_taken: 'Someone in the company already has this address. Find them in People.',
    member_email_locked: 'The address cannot change after the person has joined.',
    employee_number_taken: 'Someone else already has this employee number. Use another.',
    team_name_taken: 'A team with this name already exists. Use another name.',
    team_not_found: 'This team no longer exists. Choose another.',
    manager_not_eligible: 'Choose an active person with the Manager or Admin role.',
    reporting_loop:
      'This would make someone report to themselves, directly or through others. Choose another manager.',
    member_has_reports: 'People still report to this person. Give them another manager first.',
    last_admin: 'The company needs an admin. First give that role to someone else who has joined.',
    whole_or_half_days: 'Use whole or half days.',
  },
  terms: {},
};
