import type { Page } from '@shiftlark/domain/schemas/common';
import type { Member, MemberQuery } from '@shiftlark/domain/schemas/members';
import type { Actor, Context } from '../core/context';
import { getScopedMember } from '../core/scope';
import { selectMember, selectMemberPage } from '../db/queries/members';

export async function listMembers(
  context: Context,
  actor: Actor,
  query: MemberQuery,
): Promise<Page<Member>> {
  return selectMemberPage(context.db, actor.member, query);
}

export async function getMember(context: Context, actor: Actor, memberId: string): Promise<Member> {
  const member = await getScopedMember(context, actor, memberId);
  return selectMember(context.db, member.id);
}
