import { removeDuplicates } from '@shiftlark/domain/collections';
import { selectActiveSupervisors, selectScopedMembers } from '../db/queries/scope';
import { getOnlyRow } from '../db/sql';
import type { MemberRow } from '../db/tables/members';
import type { Actor, Context } from './context';
import { ApiError, createNotFoundError } from './errors';

/** The fields of a record's member that decide who may see the record. */
export type Subject = Pick<MemberRow, 'id' | 'companyId' | 'managerId'>;

/** Throws a 404 unless every one of `memberIds` is in the actor's scope. */
export async function getScopedMembers(
  context: Context,
  actor: Actor,
  memberIds: readonly string[],
): Promise<MemberRow[]> {
  const uniqueIds = removeDuplicates(memberIds);
  const members = await selectScopedMembers(context.db, actor.member, uniqueIds);
  if (members.length < uniqueIds.length) throw createNotFoundError();
  return members;
}

/** Throws a 404 unless `memberId` is in the actor's scope. */
export async function getScopedMember(
  context: Context,
  actor: Actor,
  memberId: string,
): Promise<MemberRow> {
  if (memberId === actor.member.id) return actor.member;
  return getOnlyRow(await getScopedMembers(context, actor, [memberId]));
}

/** Whether the actor may decide on their own records: an admin with no manager and no other admin. */
export async function hasSelfAuthority(context: Context, { member }: Actor): Promise<boolean> {
  if (member.role !== 'admin') return false;
  const getSupervisorIds = await loadSupervisors(context, member.companyId, [member]);
  return getSupervisorIds(member).length === 0;
}

/**
 * For deciding a request, adding or voiding a clock and archiving an inconsistency: `memberId` must
 * be in scope (else 404) and, without self-authority, not the actor (else 403).
 */
export async function getSupervisedMember(
  context: Context,
  actor: Actor,
  memberId: string,
): Promise<MemberRow> {
  if (memberId === actor.member.id && !(await hasSelfAuthority(context, actor))) {
    throw new ApiError(403, 'own_record');
  }
  return getScopedMember(context, actor, memberId);
}

/** Returns a lookup of who is alerted about each of `subjects`: the active manager, else the admins. */
export async function loadSupervisors(
  context: Context,
  companyId: string,
  subjects: readonly Subject[],
): Promise<(subject: Subject) => string[]> {
  const managerIds = removeDuplicates(subjects.flatMap((subject) => subject.managerId ?? []));
  const supervisors = await selectActiveSupervisors(context.db, companyId, managerIds);
  const activeIds = new Set(supervisors.map(({ id }) => id));
  const adminIds = supervisors.filter(({ role }) => role === 'admin').map(({ id }) => id);

  return ({ id, managerId }) =>
    managerId && activeIds.has(managerId)
      ? [managerId]
      : adminIds.filter((adminId) => adminId !== id);
}
