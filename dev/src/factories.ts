import { randomBytes } from 'node:crypto';
import type { Company } from '@shiftlark/domain/schemas/company';
import { getSessionId } from '@shiftlark/server/core/sessions';
import { upsertAccount } from '@shiftlark/server/db/queries/accounts';
import { insertCompany } from '@shiftlark/server/db/queries/companies';
import { insertMember } from '@shiftlark/server/db/queries/members';
import { insertSession } from '@shiftlark/server/db/queries/sessions';
import { getOnlyRow } from '@shiftlark/server/db/sql';
import { companies, type NewCompanyRow } from '@shiftlark/server/db/tables/companies';
import {
  teams,
  type MemberRow,
  type NewMemberRow,
  type TeamRow,
} from '@shiftlark/server/db/tables/members';
import type { RunningServer } from '@shiftlark/server/server';
import { eq } from 'drizzle-orm';
import { createApiClient, type ApiClient } from './api-client';

// These write straight to the database, so that a test does not repeat sign-in and invitations.

const CREATION_INSTANT = '2025-01-01T00:00:00.000Z';
/** Late enough that a test can move the server's clock without ending its sessions. */
const SESSION_EXPIRY = '2199-01-01T00:00:00.000Z';

type Server = Pick<RunningServer, 'url' | 'context'>;

export type SignedInMember = MemberRow & { token: string; api: ApiClient };

/** Two teams: `employee` and `colleague` report to `manager`, and `otherEmployee` to `otherManager`. */
export interface Organization extends Record<
  'admin' | 'manager' | 'employee' | 'colleague' | 'otherManager' | 'otherEmployee',
  SignedInMember
> {
  company: Company;
  team: TeamRow;
  otherTeam: TeamRow;
}

export async function createCompany(
  { context }: Server,
  values: Partial<NewCompanyRow> = {},
): Promise<Company> {
  return insertCompany(context.db, {
    name: 'Hotel Aurora',
    timezone: 'Europe/Lisbon',
    currency: 'EUR',
    createdAt: CREATION_INSTANT,
    ...values,
  });
}

export async function overwriteCompany(
  { context }: Server,
  company: Company,
  values: Partial<NewCompanyRow>,
): Promise<void> {
  await context.db.update(companies).set(values).where(eq(companies.id, company.id));
}

export async function signInMember(
  { context, url }: Server,
  member: MemberRow,
): Promise<SignedInMember> {
  if (!member.authUserId) throw new Error(`Member ${member.id} has no account`);
  const token = randomBytes(32).toString('base64url');
  await insertSession(context.db, {
    id: getSessionId(token),
    accountId: member.authUserId,
    expiresAt: SESSION_EXPIRY,
  });
  return { ...member, token, api: createApiClient(url, token) };
}

export async function createSignedInMember(
  { context, url }: Server,
  company: Company,
  values: Partial<NewMemberRow> = {},
): Promise<SignedInMember> {
  const email = values.email ?? `${randomBytes(6).toString('hex')}@example.test`;
  const account = await upsertAccount(context.db, {
    email,
    language: 'en',
    createdAt: CREATION_INSTANT,
  });
  const member = await insertMember(context.db, {
    companyId: company.id,
    authUserId: account.id,
    email,
    displayName: 'Sam Silva',
    role: 'employee',
    joinedAt: CREATION_INSTANT,
    ...values,
  });
  return signInMember({ context, url }, member);
}

export async function createTeamWithManager(
  server: Server,
  company: Company,
  name: string,
  managerValues: Partial<NewMemberRow>,
): Promise<{ team: TeamRow; manager: SignedInMember }> {
  const { db } = server.context;
  const team = getOnlyRow(
    await db.insert(teams).values({ companyId: company.id, name }).returning(),
  );
  const manager = await createSignedInMember(server, company, {
    role: 'manager',
    teamId: team.id,
    ...managerValues,
  });
  await db.update(teams).set({ managerId: manager.id }).where(eq(teams.id, team.id));
  return { team: { ...team, managerId: manager.id }, manager };
}

export async function createOrganization(
  server: Server,
  companyValues: Partial<NewCompanyRow> = {},
): Promise<Organization> {
  const company = await createCompany(server, companyValues);
  const kitchen = await createTeamWithManager(server, company, 'Kitchen', {
    displayName: 'Marta Lopes',
  });
  const reception = await createTeamWithManager(server, company, 'Reception', {
    displayName: 'Otto Weber',
  });
  const createEmployee = (displayName: string, team: TeamRow): Promise<SignedInMember> =>
    createSignedInMember(server, company, {
      displayName,
      teamId: team.id,
      managerId: team.managerId,
    });

  return {
    company,
    team: kitchen.team,
    otherTeam: reception.team,
    admin: await createSignedInMember(server, company, { displayName: 'Ada Nunes', role: 'admin' }),
    manager: kitchen.manager,
    otherManager: reception.manager,
    employee: await createEmployee('Eva Pinto', kitchen.team),
    colleague: await createEmployee('Caio Brandão', kitchen.team),
    otherEmployee: await createEmployee('Olga Reis', reception.team),
  };
}
