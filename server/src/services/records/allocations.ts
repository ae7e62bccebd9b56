import { randomUUID } from 'node:crypto';
import type { AuditSnapshot } from '@shiftlark/domain/audit';
import { hasRole, isModuleEnabled } from '@shiftlark/domain/access';
import { groupBy } from '@shiftlark/domain/collections';
import {
  getAllocationPeak,
  getAllocationStatus,
  isValidPeriod,
} from '@shiftlark/domain/records/allocations';
import type {
  Allocation,
  AllocationChanges,
  NewAllocation,
} from '@shiftlark/domain/schemas/allocations';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { RecordQuery } from '@shiftlark/domain/schemas/records';
import { getCurrentDate, type Actor, type Context } from '../../core/context';
import { createFieldError, createNotFoundError } from '../../core/errors';
import { getScopedMember } from '../../core/scope';
import {
  findAllocation,
  insertAllocation,
  selectAllocationPage,
  selectMemberAllocations,
  updateAllocation,
  type StoredAllocation,
} from '../../db/queries/allocations';
import { getOnlyRow } from '../../db/sql';
import { createRecordWriter } from './record-writer';

const writer = createRecordWriter({
  type: 'allocation',
  resource: 'allocations',
  getRecord: getAllocation,
  getLabel: (allocation) => allocation.projectName,
  getSnapshot: ({ projectName, percent, from, to }): AuditSnapshot => ({
    projectName,
    percent,
    from,
    to,
  }),
});

async function loadAllocationDetails(
  context: Context,
  { company, member }: Actor,
  allocations: readonly StoredAllocation[],
): Promise<Allocation[]> {
  const memberIds = allocations.map((allocation) => allocation.memberId);
  const rows = await selectMemberAllocations(context.db, memberIds);
  const rowsByMemberId = groupBy(rows, (row) => row.memberId);

  return allocations.map((allocation) => ({
    ...allocation,
    status: getAllocationStatus(allocation, getCurrentDate(context, company)),
    peak: getAllocationPeak(rowsByMemberId.get(allocation.memberId) ?? [], allocation),
    canEdit: hasRole(member, 'admin') && isModuleEnabled(company, 'projects'),
  }));
}

export async function listAllocations(
  context: Context,
  actor: Actor,
  query: RecordQuery,
): Promise<Page<Allocation>> {
  if (query.memberId) await getScopedMember(context, actor, query.memberId);
  const page = await selectAllocationPage(context.db, actor.member, query);
  return { ...page, items: await loadAllocationDetails(context, actor, page.items) };
}

export async function getAllocation(
  context: Context,
  actor: Actor,
  id: string,
): Promise<Allocation> {
  const allocation = await findAllocation(context.db, actor.member, id);
  if (!allocation) throw createNotFoundError();
  return getOnlyRow(await loadAllocationDetails(context, actor, [allocation]));
}

export async function createAllocation(
  context: Context,
  actor: Actor,
  input: NewAllocation,
): Promise<Allocation> {
  const row = { ...input, id: input.id ?? randomUUID() };
  return writer.createRecord(context, actor, row, ({ db }) => insertAllocation(db, row));
}

export async function changeAllocation(
  context: Context,
  actor: Actor,
  id: string,
  changes: AllocationChanges,
): Promise<Allocation> {
  return writer.changeRecord(context, actor, id, async ({ db }, current) => {
    const row = { ...current, ...changes };
    if (!isValidPeriod(row)) throw createFieldError('to', 'end_before_start');
    await updateAllocation(db, row);
  });
}

export async function deleteAllocation(context: Context, actor: Actor, id: string): Promise<void> {
  await writer.deleteRecord(context, actor, id);
}
