import { createOrganization, createSignedInMember } from '@shiftlark/dev/factories';
import { ROLES } from '@shiftlark/domain/enums';
import { planOrganizationChange } from '@shiftlark/domain/organization/plan';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { selectAffectedOrganization, selectOrganization } from '../../src/db/queries/organization';
import { startTestServer } from '../support/server';

const server = await startTestServer();

function planWithoutOrder(organization, change) {
  return Object.values(planOrganizationChange(organization, change)).map((list) => new Set(list));
}

test('planning on the affected members equals planning on all of them', async () => {
  const { db } = server.context;
  const { admin, company } = await createOrganization(server);
  const { body: unmanagedTeam } = await admin.api.post('/teams', { name: 'Bar' });
  await createSignedInMember(server, company, { teamId: unmanagedTeam.id });
  await createSignedInMember(server, company, { employeeNumber: '7' });
  const organization = await selectOrganization(db, company.id);

  const pickFrom = (records, field) => fc.constantFrom(...records.map((record) => record[field]));
  const memberId = pickFrom(organization.members, 'id');
  const teamId = pickFrom(organization.teams, 'id');
  const memberFields = {
    email: pickFrom(organization.members, 'email'),
    employeeNumber: fc.constant('7'),
    active: fc.boolean(),
    managerId: fc.option(memberId),
    teamId: fc.option(teamId),
    role: fc.constantFrom(...ROLES),
  };
  const anyChange = fc.oneof(
    fc.record({
      memberUpdates: fc.tuple(
        fc.record({ id: memberId, ...memberFields }, { requiredKeys: ['id'] }),
      ),
    }),
    fc.record({ teamUpdates: fc.tuple(fc.record({ id: teamId, managerId: fc.option(memberId) })) }),
    fc.record({ deletedTeamIds: fc.tuple(teamId) }),
  );

  const property = fc.asyncProperty(anyChange, async (change) => {
    const affected = await selectAffectedOrganization(db, company.id, change);
    expect(planWithoutOrder(affected, change)).toEqual(planWithoutOrder(organization, change));
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
