export function buildNewMember(id, values = {}) {
  return { id, email: `${id}@example.test`, displayName: id, role: 'employee', ...values };
}

function buildMember(id, values) {
  const defaults = {
    authUserId: id,
    teamId: null,
    managerId: null,
    hasIndividualManager: false,
    employeeNumber: null,
    active: true,
  };
  return buildNewMember(id, { ...defaults, ...values });
}

/** `bar` has a member but no manager. */
export const ORGANIZATION = {
  teams: [
    { id: 'kitchen', name: 'Kitchen', managerId: 'marta' },
    { id: 'reception', name: 'Receção', managerId: 'otto' },
    { id: 'bar', name: 'Bar', managerId: null },
  ],
  members: [
    buildMember('ada', { role: 'admin' }),
    buildMember('marta', { role: 'manager', teamId: 'kitchen' }),
    buildMember('otto', { role: 'manager', teamId: 'reception' }),
    buildMember('eva', { teamId: 'kitchen', managerId: 'marta', employeeNumber: '1' }),
    buildMember('caio', {
      teamId: 'kitchen',
      managerId: 'ada',
      hasIndividualManager: true,
      employeeNumber: '2',
    }),
    buildMember('bia', { teamId: 'bar' }),
  ],
};

function mergeRevisions(records, revisions) {
  const allRecords = [...records, ...revisions.map(({ after }) => after)];
  return [...new Map(allRecords.map((record) => [record.id, record])).values()];
}

/** The organization after `plan` is saved. */
export function applyPlan(organization, plan) {
  const teams = organization.teams.filter((team) => !plan.deletedTeams.includes(team));
  return {
    members: mergeRevisions(organization.members, plan.members),
    teams: mergeRevisions(teams, plan.teams),
  };
}
