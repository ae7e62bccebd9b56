import { getShiftInterval, type ShiftTimes } from '../attendance/shift-times';
import type { EpochMs } from '../time/units';

/** An editor without self-authority, and the current time. */
export interface EditCutoff {
  memberId: string;
  time: EpochMs;
}

/**
 * Whether `shift` is the editor's own and has started. They may not add, change or remove such a
 * shift, because a roster change archives the inconsistencies that it disproves.
 */
export function isShiftReadOnly(
  shift: ShiftTimes & { memberId: string },
  editCutoff: EditCutoff | undefined,
): boolean {
  return (
    shift.memberId === editCutoff?.memberId && getShiftInterval(shift).startTime <= editCutoff.time
  );
}
