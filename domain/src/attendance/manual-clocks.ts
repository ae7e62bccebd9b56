import type { ClockType } from '../enums';
import { HOUR_MS, toInstant, type EpochMs, type Instant, type LocalDate } from '../time/units';
import { judgePeriod, judgeShift, type Finding } from './findings';
import {
  buildTimeline,
  createPeriod,
  findOpenPeriod,
  isPair,
  listPeriodClocks,
  type ClockTimes,
  type Timeline,
} from './timeline';
import { getDurationSeconds } from './work-days';

const LONG_PAIR_MS = 16 * HOUR_MS;
const TYPICAL_DAY_MS = 8 * HOUR_MS;

export interface ManualClockPreview {
  /** The work day that the clock would count on. */
  date: LocalDate;
  /** The clock that it would pair with. */
  pairedClock: ClockTimes | undefined;
  /** The length of that pair, or 0. */
  pairSeconds: number;
  /** Whether it is an `in` whose `out` should exist by now, and does not. */
  isOutMissing: boolean;
  /** Why the manager should confirm before saving. `splits_pair` leaves another clock unpaired. */
  warning: 'unpaired' | 'long_pair' | 'splits_pair' | undefined;
}

export interface ClockSuggestion {
  type: ClockType;
  /** Null when no time is evident, so the manager has to choose one. */
  at: Instant | null;
  /** Whether `at` assumes a typical day's length, for lack of a shift. */
  isEstimate: boolean;
}

/** What adding `candidate` to `timeline` would do. An `in` that is still open at `now` is normal. */
export function previewManualClock(
  timeline: Timeline,
  candidate: ClockTimes,
  now: EpochMs,
): ManualClockPreview {
  const clocks = [...timeline.periods.flatMap(listPeriodClocks), candidate];
  const preview = buildTimeline(clocks, timeline.shifts);
  const period =
    preview.periods.find((other) => listPeriodClocks(other).includes(candidate)) ??
    createPeriod(candidate, preview.shifts);

  const pairedClock = candidate.type === 'in' ? period.clockOut : period.clockIn;
  const pairedClocks = timeline.periods.filter(isPair).flatMap(listPeriodClocks);
  let warning: ManualClockPreview['warning'];
  if (period.endTime - period.startTime > LONG_PAIR_MS) warning = 'long_pair';
  else if (!isPair(period) && period !== findOpenPeriod(preview, now)) warning = 'unpaired';
  else if (pairedClock && pairedClocks.includes(pairedClock)) warning = 'splits_pair';
  return {
    date: period.date,
    pairedClock,
    pairSeconds: getDurationSeconds(period),
    isOutMissing: !period.clockOut && now > (period.shift?.endTime ?? period.deadline),
    warning,
  };
}

/** The manual clock that would start to fix `finding`, if adding one can. */
function suggestFindingClock(
  timeline: Timeline,
  { kind, shift, clock }: Finding,
  now: EpochMs,
): ClockSuggestion | undefined {
  if (kind === 'no_show' && shift)
    return { type: 'in', at: toInstant(shift.startTime), isEstimate: false };
  if (!clock || (kind !== 'missing_out' && kind !== 'missing_in')) return undefined;

  const type = kind === 'missing_out' ? 'out' : 'in';
  const time =
    type === 'out'
      ? (shift?.endTime ?? Date.parse(clock.at) + TYPICAL_DAY_MS)
      : (shift?.startTime ?? Date.parse(clock.at) - TYPICAL_DAY_MS);
  const at = toInstant(time);
  const { pairedClock } = previewManualClock(timeline, { type, at, timezone: clock.timezone }, now);
  return { type, at: time <= now && pairedClock === clock ? at : null, isEstimate: !shift };
}

/** The clocks that the work day `date` lacks: those of its unpaired clocks, then of its missed shifts. */
export function suggestClocks(
  timeline: Timeline,
  date: LocalDate,
  now: EpochMs,
): ClockSuggestion[] {
  const periods = timeline.periods.filter((period) => period.date === date);
  const shifts = timeline.shifts.filter((shift) => shift.date === date && shift.startTime <= now);
  return [
    ...periods.flatMap(judgePeriod),
    ...shifts.flatMap((shift) => judgeShift(shift, timeline.periods)),
  ].flatMap((finding) => suggestFindingClock(timeline, finding, now) ?? []);
}
