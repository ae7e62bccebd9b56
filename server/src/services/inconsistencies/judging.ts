import { isModuleEnabled } from '@shiftlark/domain/access';
import { getLatestDueDate } from '@shiftlark/domain/attendance/due-time';
import { isRosterKind, type Finding } from '@shiftlark/domain/attendance/findings';
import { removeDuplicates, splitIntoChunks } from '@shiftlark/domain/collections';
import type { Company } from '@shiftlark/domain/schemas/company';
import { addDays, listDates } from '@shiftlark/domain/time/dates';
import { getEnclosingRange } from '@shiftlark/domain/time/ranges';
import type { EpochMs, LocalDate } from '@shiftlark/domain/time/units';
import { toLocalDate } from '@shiftlark/domain/time/zones';
import { getCurrentDate, getCurrentInstant, type Context } from '../../core/context';
import { runInTransaction } from '../../core/transaction';
import {
  deletePendingDays,
  findJudgingCursor,
  insertPendingDays,
  insertRosterExemptDates,
  selectJudgedMembers,
  selectPendingDays,
  selectRosterExemptDates,
  upsertJudgingCursor,
  type JudgedMember,
  type MemberDay,
} from '../../db/queries/judging-progress';
import { lockMembers } from '../../db/queries/locks';
import { raiseInconsistencies } from './raise';
import { loadVerdicts, splitIntoBatches } from './verdicts';

/** Bounds the memory of a catch-up after a long downtime. */
const CATCH_UP_STEP_DAY_COUNT = 7;

interface Run {
  company: Company;
  /** Shared by the run's alerts, so that a manager gets one notification. */
  groupKey: string;
  ignoresDueTime: boolean;
}

function createRun(context: Context, company: Company): Run {
  return { company, groupKey: `nightly:${getCurrentInstant(context)}`, ignoresDueTime: false };
}

function hadAccountAt({ authUserId, rejoinedAt }: JudgedMember, time: EpochMs): boolean {
  return authUserId !== null && (!rejoinedAt || Date.parse(rejoinedAt) <= time);
}

/** A member who could not follow the roster, for lack of a module or an account, is not flagged. */
function canRaise(
  { member, date }: MemberDay,
  { kind, shift }: Finding,
  company: Company,
  exemptDates: Set<LocalDate>,
): boolean {
  if (!isRosterKind(kind)) return true;
  if (kind === 'no_show' && shift && !hadAccountAt(member, shift.startTime)) return false;
  return isModuleEnabled(company, 'schedule') && !exemptDates.has(date);
}

/** The locks make it safe against concurrent clocks and against a run on another server. */
async function judgeBatch(context: Context, run: Run, days: readonly MemberDay[]): Promise<void> {
  const { company } = run;
  await lockMembers(
    context.db,
    days.map(({ member }) => member.id),
  );
  const range = getEnclosingRange(days.map(({ date }) => date));
  const exemptDates = await selectRosterExemptDates(context.db, company.id, range);

  const verdicts = await loadVerdicts(context, company, days);
  const dueVerdicts = verdicts.filter(({ isDue }) => isDue);
  const items = (run.ignoresDueTime ? verdicts : dueVerdicts).flatMap(({ day, findings }) => {
    const raisable = findings.filter((finding) => canRaise(day, finding, company, exemptDates));
    return removeDuplicates(raisable.map(({ kind }) => kind)).map((kind) => ({ ...day, kind }));
  });
  await raiseInconsistencies(context, company, items, run.groupKey);

  const deferredDays = verdicts.filter(({ isDue }) => !isDue).map(({ day }) => day);
  await insertPendingDays(context.db, deferredDays);
  await deletePendingDays(
    context.db,
    dueVerdicts.map(({ day }) => day),
  );
}

async function judgeDays(context: Context, run: Run, days: readonly MemberDay[]): Promise<void> {
  for (const batch of splitIntoBatches(days)) {
    await runInTransaction(context, (context) => judgeBatch(context, run, batch));
  }
}

async function judgeAllMembers(
  context: Context,
  run: Run,
  dates: readonly LocalDate[],
): Promise<void> {
  const members = await selectJudgedMembers(context.db, run.company.id);
  const days = members.flatMap((member) => dates.map((date) => ({ member, date })));
  await judgeDays(context, run, days);
}

async function getFirstUnjudgedDate(context: Context, company: Company): Promise<LocalDate> {
  const cursor = await findJudgingCursor(context.db, company.id);
  return cursor ? addDays(cursor, 1) : toLocalDate(Date.parse(company.createdAt), company.timezone);
}

/** Judges every work day that has become due, or has changed, since the previous run. */
export async function judgeDueDays(context: Context, company: Company): Promise<void> {
  const from = await getFirstUnjudgedDate(context, company);
  const to = getLatestDueDate(context.clock.getTime(), company.timezone);

  if (!isModuleEnabled(company, 'clock') || !isModuleEnabled(company, 'schedule')) {
    const dates = listDates({ from, to: getCurrentDate(context, company) });
    await insertRosterExemptDates(context.db, company.id, dates);
  }
  if (isModuleEnabled(company, 'clock')) {
    const run = createRun(context, company);
    await judgeDays(context, run, await selectPendingDays(context.db, company.id, to));
    for (const dates of splitIntoChunks(listDates({ from, to }), CATCH_UP_STEP_DAY_COUNT)) {
      await judgeAllMembers(context, run, dates);
    }
  }
  await upsertJudgingCursor(context.db, company.id, to);
}

/** Judges `date`, which defaults to yesterday, whether or not it is due. */
export async function judgeDate(
  context: Context,
  company: Company,
  date?: LocalDate,
): Promise<void> {
  if (!isModuleEnabled(company, 'clock')) return;
  const run = { ...createRun(context, company), ignoresDueTime: true };
  await judgeAllMembers(context, run, [date ?? addDays(getCurrentDate(context, company), -1)]);
}
