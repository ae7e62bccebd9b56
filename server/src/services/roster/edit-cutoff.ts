import type { EditCutoff } from '@shiftlark/domain/roster/edit-cutoff';
import type { Actor, Context } from '../../core/context';
import { hasSelfAuthority } from '../../core/scope';
import type { MemberRow } from '../../db/tables/members';

/** Undefined when no shift of `members` can be read-only for the actor. */
export async function loadEditCutoff(
  context: Context,
  actor: Actor,
  members: readonly MemberRow[],
): Promise<EditCutoff | undefined> {
  const memberId = actor.member.id;
  const includesActor = members.some(({ id }) => id === memberId);
  if (!includesActor || (await hasSelfAuthority(context, actor))) return undefined;
  return { memberId, time: context.clock.getTime() };
}
