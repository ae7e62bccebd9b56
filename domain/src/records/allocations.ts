import type { LocalDate } from '../time/units';

export const FULL_ALLOCATION_PERCENT = 100;

export const ALLOCATION_STATUSES = ['current', 'upcoming', 'ended'] as const;
export type AllocationStatus = (typeof ALLOCATION_STATUSES)[number];

/** Both bounds are inclusive. A null `to` has no end. */
export interface AllocationPeriod {
  from: LocalDate;
  to: LocalDate | null;
}

export interface AllocationPeak {
  /** The highest daily total. */
  percent: number;
  /** The first date with that total. */
  date: LocalDate;
  isOverallocated: boolean;
}

export function isValidPeriod({ from, to }: AllocationPeriod): boolean {
  return to === null || from <= to;
}

export function getAllocationStatus(
  { from, to }: AllocationPeriod,
  date: LocalDate,
): AllocationStatus {
  if (date < from) return 'upcoming';
  return to !== null && to < date ? 'ended' : 'current';
}

/** The peak of one member's `allocations` within `period`. */
export function getAllocationPeak(
  allocations: readonly (AllocationPeriod & { percent: number })[],
  period: AllocationPeriod,
): AllocationPeak {
  const changes = allocations.flatMap(({ from, to, percent }) => {
    const startDate = from > period.from ? from : period.from;
    const hasOverlap = [to, period.to].every((endDate) => endDate === null || startDate <= endDate);
    if (!hasOverlap) return [];
    const start = { date: startDate, delta: percent };
    return to === null ? [start] : [start, { date: to, delta: -percent }];
  });
  // On the same date, starts come before ends, because an allocation includes its last day.
  changes.sort((a, b) => a.date.localeCompare(b.date) || b.delta - a.delta);

  let total = 0;
  let peak = { percent: 0, date: period.from };
  for (const { date, delta } of changes) {
    total += delta;
    if (total > peak.percent) peak = { percent: total, date };
  }
  return { ...peak, isOverallocated: peak.percent > FULL_ALLOCATION_PERCENT };
}
