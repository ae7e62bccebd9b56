import { randomUUID } from 'node:crypto';
import type { AuditSnapshot } from '@shiftlark/domain/audit';
import { hasRole, isModuleEnabled } from '@shiftlark/domain/access';
import { getExpiry } from '@shiftlark/domain/records/expiry';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { NewPolicy, Policy, PolicyChanges } from '@shiftlark/domain/schemas/policies';
import type { RecordQuery } from '@shiftlark/domain/schemas/records';
import { getCurrentDate, type Actor, type Context } from '../../core/context';
import { createNotFoundError } from '../../core/errors';
import { getScopedMember } from '../../core/scope';
import {
  findPolicy,
  insertPolicy,
  selectPolicyPage,
  updatePolicy,
  type StoredPolicy,
} from '../../db/queries/policies';
import { createRecordWriter } from './record-writer';

const writer = createRecordWriter({
  type: 'policy',
  resource: 'policies',
  getRecord: getPolicy,
  getLabel: (policy) => policy.insurer,
  getSnapshot: ({ insurer, policyNumber, coverage, expiresOn }): AuditSnapshot => ({
    insurer,
    policyNumber,
    coverage,
    expiresOn,
  }),
});

function buildPolicy(context: Context, { company, member }: Actor, policy: StoredPolicy): Policy {
  return {
    ...policy,
    expiry: getExpiry(policy.expiresOn, getCurrentDate(context, company), company.alertLeadDays),
    canEdit: hasRole(member, 'admin') && isModuleEnabled(company, 'insurance'),
  };
}

export async function listPolicies(
  context: Context,
  actor: Actor,
  query: RecordQuery,
): Promise<Page<Policy>> {
  if (query.memberId) await getScopedMember(context, actor, query.memberId);
  const page = await selectPolicyPage(context.db, actor.member, query);
  return { ...page, items: page.items.map((item) => buildPolicy(context, actor, item)) };
}

export async function getPolicy(context: Context, actor: Actor, id: string): Promise<Policy> {
  const policy = await findPolicy(context.db, actor.member, id);
  if (!policy) throw createNotFoundError();
  return buildPolicy(context, actor, policy);
}

export async function createPolicy(
  context: Context,
  actor: Actor,
  input: NewPolicy,
): Promise<Policy> {
  const row = { ...input, id: input.id ?? randomUUID() };
  return writer.createRecord(context, actor, row, ({ db }) => insertPolicy(db, row));
}

export async function changePolicy(
  context: Context,
  actor: Actor,
  id: string,
  changes: PolicyChanges,
): Promise<Policy> {
  return writer.changeRecord(context, actor, id, ({ db }, current) =>
    updatePolicy(db, { ...current, ...changes }),
  );
}

export async function deletePolicy(context: Context, actor: Actor, id: string): Promise<void> {
  await writer.deleteRecord(context, actor, id);
}
