import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ROLES } from '../../src/enums';
import { planOrganizationChange } from '../../src/organization/plan';
import { buildReassignment } from '../../src/organization/reporting-lines';
import { applyPlan, ORGANIZATION } from './fixtures';

const memberId = fc.constantFrom(...ORGANIZATION.members.map(({ id }) => id));
const teamId = fc.constantFrom(...ORGANIZATION.teams.map(({ id }) => id));
const memberUpdate = fc.record(
  {
    id: memberId,
    role: fc.constantFrom(...ROLES),
    teamId: fc.option(teamId),
    managerId: fc.option(memberId),
    active: fc.boolean(),
  },
  { requiredKeys: ['id'] },
);
const teamUpdate = fc.record({ id: teamId, managerId: fc.option(memberId) });
const changeSequence = fc.array(
  fc.record({
    memberUpdates: fc.array(memberUpdate, { maxLength: 2 }),
    teamUpdates: fc.array(teamUpdate, { maxLength: 1 }),
  }),
  { maxLength: 40, size: 'max' },
);

/** Applies random changes, and calls `assertState` after each one that has no issues. */
function assertAfterEveryChange(assertState) {
  const property = fc.property(changeSequence, (changes) => {
    let organization = ORGANIZATION;
    for (const change of changes) {
      const plan = planOrganizationChange(organization, change);
      if (plan.issues.length > 0) continue;
      organization = applyPlan(organization, plan);
      assertState(organization);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
}

const findById = (records, id) => records.find((record) => record.id === id);

test('an active admin remains', () => {
  assertAfterEveryChange(({ members }) => {
    expect(members.some(({ role, active }) => role === 'admin' && active)).toBe(true);
  });
});

test('every manager is active and has the manager or admin role', () => {
  assertAfterEveryChange(({ members, teams }) => {
    const managers = [...members, ...teams].flatMap(
      ({ managerId }) => findById(members, managerId) ?? [],
    );
    expect(managers.filter(({ role, active }) => role === 'employee' || !active)).toEqual([]);
  });
});

test('every chain of managers ends', () => {
  assertAfterEveryChange(({ members }) => {
    let ancestors = members;
    for (let depth = 0; depth < members.length; depth++) {
      ancestors = ancestors.flatMap(({ managerId }) => findById(members, managerId) ?? []);
    }
    expect(ancestors).toEqual([]);
  });
});

test("a member without an individual manager reports to the team's", () => {
  assertAfterEveryChange(({ members, teams }) => {
    for (const member of members.filter(({ hasIndividualManager }) => !hasIndividualManager)) {
      const teamManagerId = findById(teams, member.teamId)?.managerId ?? null;
      expect(member.managerId).toBe(teamManagerId === member.id ? null : teamManagerId);
    }
  });
});

test('an empty change affects nothing', () => {
  assertAfterEveryChange((organization) => {
    expect(planOrganizationChange(organization, {})).toEqual({
      members: [],
      teams: [],
      deletedTeams: [],
      issues: [],
    });
  });
});

test('a reassignment leaves the manager without reports', () => {
  assertAfterEveryChange((organization) => {
    for (const { id } of organization.members) {
      const { teamUpdates, memberUpdates } = buildReassignment(organization, id, null);
      const change = { teamUpdates, memberUpdates: [...memberUpdates, { id, active: false }] };
      const { issues } = planOrganizationChange(organization, change);
      expect(issues.map(({ code }) => code)).not.toContain('member_has_reports');
    }
  });
});
