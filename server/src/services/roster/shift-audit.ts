import type { AuditSnapshot } from '@shiftlark/domain/audit';
import { groupBy } from '@shiftlark/domain/collections';
import { formatShiftTimes } from '@shiftlark/domain/format';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import type { AuditedWrite } from '../audit/record-audit';

function toEntity({ id, memberId, date }: Shift): AuditedWrite {
  return { entityType: 'shift', entityId: id, entityLabel: date, memberId };
}

function toSnapshot({ date, start, end, breakMinutes }: Shift): AuditSnapshot {
  return { date, start, end, breakMinutes };
}

/** The same in every language: "2026-10-12 09:00–17:00 (−60 min)". */
function describeShift({ date, start, end, breakMinutes }: Shift): string {
  const times = `${date} ${formatShiftTimes({ start, end })}`;
  return breakMinutes > 0 ? `${times} (−${breakMinutes} min)` : times;
}

export function buildUpdateAudit(previousShift: Shift, shift: Shift): AuditedWrite {
  return { ...toEntity(shift), before: toSnapshot(previousShift), after: toSnapshot(shift) };
}

/**
 * The entries for `shifts` that were created (`after`) or deleted (`before`). Several shifts of one
 * member are listed in one entry, so that a roster does not add thousands to the audit trail.
 */
export function buildGroupedAudit(
  shifts: readonly Shift[],
  side: 'before' | 'after',
): AuditedWrite[] {
  const groups = [...groupBy(shifts, ({ memberId }) => memberId)];
  return groups.flatMap(([memberId, memberShifts]): AuditedWrite[] => {
    if (memberShifts.length === 1) {
      return memberShifts.map((shift) => ({ ...toEntity(shift), [side]: toSnapshot(shift) }));
    }
    const snapshot: AuditSnapshot = { shifts: memberShifts.map(describeShift) };
    return [{ entityType: 'shift', entityId: memberId, memberId, [side]: snapshot }];
  });
}
