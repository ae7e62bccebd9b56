import { getDurationSeconds, type WorkDay } from '../attendance/work-days';

/** When a work day started, paused and ended. */
export interface DaySpan<Clock> {
  /** Undefined when the first event is not an `in`. */
  firstIn: Clock | undefined;
  /** Undefined when the last event is not an `out`. */
  lastOut: Clock | undefined;
  /** Each `out` that is directly followed by an `in`. */
  breaks: { start: Clock; end: Clock }[];
  breakSeconds: number;
}

export function getDaySpan<Clock>({ periods }: WorkDay<Clock>): DaySpan<Clock> {
  const breaks: DaySpan<Clock>['breaks'] = [];
  let breakSeconds = 0;
  for (const [index, period] of periods.entries()) {
    const next = periods[index + 1];
    if (!period.clockOut || !next?.clockIn) continue;
    breaks.push({ start: period.clockOut, end: next.clockIn });
    breakSeconds += getDurationSeconds({ startTime: period.endTime, endTime: next.startTime });
  }
  return { firstIn: periods[0]?.clockIn, lastOut: periods.at(-1)?.clockOut, breaks, breakSeconds };
}
