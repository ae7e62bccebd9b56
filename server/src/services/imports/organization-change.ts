import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { planOrganizationChange } from '@shiftlark/domain/organization/plan';
import type {
  Organization,
  OrganizationChange,
  OrganizationTeam,
} from '@shiftlark/domain/organization/types';
import type { MemberInput } from '@shiftlark/domain/schemas/members';
import { normalizeSearchText } from '@shiftlark/domain/search';
import { forEachWithYield } from '../../core/iteration';
import type { ImportedPerson } from './people-rows';

type NamedTeam = Pick<OrganizationTeam, 'id' | 'name'>;

interface MemberEdit {
  person: ImportedPerson;
  input: MemberInput & { id: string };
}

function hasMixedCase(text: string): boolean {
  return text !== text.toLowerCase() && text !== text.toUpperCase();
}

/** Finds or creates a team by name. A new team is spelled "Kitchen" if any row does, not "KITCHEN". */
function createTeamResolver(existingTeams: readonly NamedTeam[]): {
  resolveTeamId: (name: string) => string;
  listNewTeams: () => NamedTeam[];
} {
  const existingIdsByKey = new Map(
    existingTeams.map(({ id, name }) => [normalizeSearchText(name), id]),
  );
  const newTeamsByKey = new Map<string, NamedTeam>();
  return {
    resolveTeamId(name) {
      const key = normalizeSearchText(name);
      const existingId = existingIdsByKey.get(key);
      if (existingId) return existingId;
      const team = newTeamsByKey.get(key) ?? { id: randomUUID(), name };
      if (!hasMixedCase(team.name) && hasMixedCase(name)) team.name = name;
      newTeamsByKey.set(key, team);
      return team.id;
    },
    listNewTeams: () => [...newTeamsByKey.values()],
  };
}

function toChange(edits: readonly MemberEdit[], newTeams: NamedTeam[]): OrganizationChange {
  const teamIdByMemberId = new Map(edits.map(({ input }) => [input.id, input.teamId]));
  const reportsWithinTeam = ({ managerId, teamId }: MemberInput): boolean =>
    Boolean(managerId && teamIdByMemberId.get(managerId) === teamId);
  const newMembers = edits.filter(({ person }) => !person.existingMember).map(({ input }) => input);
  return {
    newTeams,
    // The first manager put in a team becomes its manager, so the most senior ones go first.
    newMembers: [
      ...newMembers.filter((input) => !reportsWithinTeam(input)),
      ...newMembers.filter(reportsWithinTeam),
    ],
    memberUpdates: edits.filter(({ person }) => person.existingMember).map(({ input }) => input),
  };
}

/** The manager that each team has after `change`. */
function planTeamManagers(
  organization: Organization,
  change: OrganizationChange,
): Map<string, string | null> {
  const changedTeams = planOrganizationChange(organization, change).teams.map(({ after }) => after);
  return new Map(
    [...organization.teams, ...changedTeams].map(({ id, managerId }) => [id, managerId]),
  );
}

/** The change that gives `people` the values of their rows, and keeps what a row leaves empty. */
export async function buildOrganizationChange(
  organization: Organization,
  people: readonly ImportedPerson[],
  managerIdByPersonId: ReadonlyMap<string, string>,
): Promise<OrganizationChange> {
  const { resolveTeamId, listNewTeams } = createTeamResolver(organization.teams);
  const managerIds = new Set(managerIdByPersonId.values());
  const edits: MemberEdit[] = [];
  await forEachWithYield(people, (person) => {
    const { id, email, displayName, employeeNumber, existingMember, teamName } = person;
    const role =
      person.role ?? existingMember?.role ?? (managerIds.has(id) ? 'manager' : 'employee');
    const teamId = teamName ? resolveTeamId(teamName) : existingMember?.teamId;
    const managerId = managerIdByPersonId.get(id);
    edits.push({
      person,
      input: { id, email, displayName, employeeNumber, role, teamId, managerId },
    });
  });

  // A row that names its team's manager follows the team, and so moves when that manager changes.
  const managerIdByTeamId = planTeamManagers(organization, toChange(edits, listNewTeams()));
  await setImmediate();
  await forEachWithYield(edits, ({ person: { existingMember }, input }) => {
    if (!input.teamId || !input.managerId) return;
    const isAlreadyIndividual =
      existingMember?.hasIndividualManager && existingMember.managerId === input.managerId;
    if (!isAlreadyIndividual && input.managerId === managerIdByTeamId.get(input.teamId))
      input.managerId = null;
  });
  const teamUpdates = [...managerIdByTeamId].map(([id, managerId]) => ({ id, managerId }));
  return { ...toChange(edits, listNewTeams()), teamUpdates };
}
