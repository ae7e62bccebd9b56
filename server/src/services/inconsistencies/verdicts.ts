import { getDueTime } from '@shiftlark/domain/attendance/due-time';
import { judgeDay, type Finding } from '@shiftlark/domain/attendance/findings';
import { groupBy, splitIntoChunks } from '@shiftlark/domain/collections';
import type { Company } from '@shiftlark/domain/schemas/company';
import { getEnclosingRange } from '@shiftlark/domain/time/ranges';
import { DAY_MS } from '@shiftlark/domain/time/units';
import type { Context } from '../../core/context';
import { selectApprovedLeave } from '../../db/queries/approved-leave';
import { selectJudgedClocks } from '../../db/queries/clock-windows';
import type { MemberDay } from '../../db/queries/judging-progress';
import { loadTimelines } from '../attendance/timelines';

/** Small enough that a batch holds neither the event loop nor its members' locks for long. */
const BATCH_SIZE = 500;
const BATCH_SPAN_MS = 7 * DAY_MS;

export interface Verdict<Day> {
  day: Day;
  /** What is wrong with the day now, whichever modules are on. */
  findings: Finding[];
  isDue: boolean;
}

/** A batch spans at most a week, so one old day does not make it load everyone's history. */
export function splitIntoBatches<Day extends MemberDay>(days: readonly Day[]): Day[][] {
  const daysBySpan = groupBy(days, ({ date }) => Math.floor(Date.parse(date) / BATCH_SPAN_MS));
  return [...daysBySpan.values()].flatMap((spanDays) => splitIntoChunks(spanDays, BATCH_SIZE));
}

/** Judges one batch from `splitIntoBatches`, whose members are locked. Writes nothing. */
export async function loadVerdicts<Day extends MemberDay>(
  context: Context,
  company: Company,
  days: readonly Day[],
): Promise<Verdict<Day>[]> {
  const daysByMember = groupBy(days, ({ member }) => member.id);
  const memberIds = [...daysByMember.keys()];
  const range = getEnclosingRange(days.map(({ date }) => date));
  const getTimeline = await loadTimelines(context, memberIds, range, selectJudgedClocks);
  const leaveByMember = groupBy(
    await selectApprovedLeave(context.db, memberIds, range),
    (leave) => leave.memberId,
  );
  const now = context.clock.getTime();

  return [...daysByMember].flatMap(([memberId, memberDays]) => {
    const timeline = getTimeline(memberId);
    const leave = leaveByMember.get(memberId) ?? [];
    return memberDays.map((day) => {
      const findings = judgeDay({ timeline, leave, member: day.member }, day.date);
      return {
        day,
        findings,
        isDue: now >= getDueTime(timeline, day.date, company.timezone),
      };
    });
  });
}
