import { LEAVE_TYPES, type LeaveType, type RequestType } from './enums';
import type { RequestRecord } from './schemas/requests';
import type { DateRange } from './time/units';

export const MAX_LEAVE_DAY_COUNT = 731;
export const MAX_BULK_APPROVAL_COUNT = 100;

type RequestState = Pick<RequestRecord, 'type' | 'status' | 'cancelledAt'>;

export function isLeaveType(type: RequestType): type is LeaveType {
  return LEAVE_TYPES.some((leaveType) => leaveType === type);
}

export function isJustifiable({ type, status }: RequestState): boolean {
  return type === 'absence' && status !== 'withdrawn';
}

export function isCancellable({ type, status, cancelledAt }: RequestState): boolean {
  return isLeaveType(type) && status === 'approved' && cancelledAt === null;
}

/** Throws for the types that have no dates: `expense`, `allowance` and `other`. */
export function getRequestRange({
  type,
  startDate,
  endDate,
}: Pick<RequestRecord, 'type' | 'startDate' | 'endDate'>): DateRange {
  if (!startDate || !endDate) throw new Error(`A request of type ${type} has no date range`);
  return { from: startDate, to: endDate };
}
