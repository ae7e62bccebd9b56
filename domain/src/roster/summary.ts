import { findLeaveOnDate } from '../attendance/leave-dates';
import { groupBy } from '../collections';
import type { Language } from '../enums';
import { translateError } from '../messages/catalog';
import type { ApprovedLeave } from '../schemas/approved-leave';
import type { RosterSummary } from '../schemas/roster';
import type { NewShift } from '../schemas/shift';
import type { LocalDate } from '../time/units';
import { describeRejection } from './rejections';
import { isRejected, type ShiftOutcome } from './shift-plan';

const MAX_LISTED_SHIFT_COUNT = 100;

interface SummaryInput {
  outcomes: readonly ShiftOutcome[];
  holidayCount: number;
  members: readonly { id: string; displayName: string }[];
  leave: readonly ApprovedLeave[];
  today: LocalDate;
}

function takeEarliest<Item extends { shift: NewShift }>(items: readonly Item[]): Item[] {
  const itemsByDate = groupBy(items, ({ shift }) => shift.date);
  return [...itemsByDate.keys()]
    .sort()
    .flatMap((date) => itemsByDate.get(date) ?? [])
    .slice(0, MAX_LISTED_SHIFT_COUNT);
}

export function summarizeOutcomes(
  { outcomes, holidayCount, members, leave, today }: SummaryInput,
  language: Language,
): RosterSummary {
  const namesById = new Map(members.map(({ id, displayName }) => [id, displayName]));
  const addMemberName = (shift: NewShift): NewShift & { memberName: string } => ({
    ...shift,
    memberName: namesById.get(shift.memberId) ?? '',
  });

  const added = outcomes.filter(({ status }) => status === 'added');
  const rejections = outcomes.filter(isRejected);
  const leaveByMemberId = groupBy(leave, ({ memberId }) => memberId);
  const onLeave = added.flatMap(({ shift }) => {
    const coveringLeave = findLeaveOnDate(leaveByMemberId.get(shift.memberId) ?? [], shift.date);
    return coveringLeave ? [{ shift, leaveType: coveringLeave.type }] : [];
  });

  return {
    addedCount: added.length,
    firstAddedDate: takeEarliest(added)[0]?.shift.date ?? null,
    memberCount: new Set(added.map(({ shift }) => shift.memberId)).size,
    pastCount: added.filter(({ shift }) => shift.date < today).length,
    unchangedCount: outcomes.filter(({ status }) => status === 'unchanged').length,
    changedBreakCount: outcomes.filter(({ status }) => status === 'break_changed').length,
    holidayCount,
    skippedCount: rejections.length,
    skipped: takeEarliest(rejections).map((rejection) => {
      const error = describeRejection(rejection, language);
      const message = translateError(error, language);
      return { ...addMemberName(rejection.shift), code: error.code, message };
    }),
    onLeaveCount: onLeave.length,
    onLeave: takeEarliest(onLeave).map(({ shift, leaveType }) => ({
      ...addMemberName(shift),
      leaveType,
    })),
  };
}
