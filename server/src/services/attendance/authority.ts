import { isModuleEnabled } from '@shiftlark/domain/access';
import type { Actor, Context } from '../../core/context';
import { hasSelfAuthority } from '../../core/scope';

/**
 * Returns a lookup of whether the actor may add, void and confirm the clocks, and archive the
 * inconsistencies, of each of `memberIds`, who are in the actor's scope.
 */
export async function loadAttendanceAuthority(
  context: Context,
  actor: Actor,
  memberIds: readonly string[],
): Promise<(memberId: string) => boolean> {
  if (!isModuleEnabled(actor.company, 'clock')) return () => false;
  const canSuperviseSelf =
    memberIds.includes(actor.member.id) && (await hasSelfAuthority(context, actor));
  return (memberId) => memberId !== actor.member.id || canSuperviseSelf;
}
