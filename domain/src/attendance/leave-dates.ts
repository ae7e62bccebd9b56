import type { ApprovedLeave } from '../schemas/approved-leave';
import type { LocalDate } from '../time/units';

export type LeaveDates = Pick<ApprovedLeave, 'type' | 'startDate' | 'endDate'>;

export function findLeaveOnDate<Leave extends LeaveDates>(
  leave: readonly Leave[],
  date: LocalDate,
): Leave | undefined {
  return leave.find(({ startDate, endDate }) => startDate <= date && date <= endDate);
}
