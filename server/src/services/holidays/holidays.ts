import { randomUUID } from 'node:crypto';
import type { AuditSnapshot } from '@shiftlark/domain/audit';
import type { Language } from '@shiftlark/domain/enums';
import type { Page } from '@shiftlark/domain/schemas/common';
import type {
  Holiday,
  HolidayChanges,
  HolidayFill,
  HolidayFillResult,
  NewHoliday,
} from '@shiftlark/domain/schemas/holidays';
import { getYear } from '@shiftlark/domain/time/dates';
import { getYearRange } from '@shiftlark/domain/time/ranges';
import { getCurrentDate, type Actor, type Context } from '../../core/context';
import { createFieldError, createNotFoundError } from '../../core/errors';
import { publishCompanyChange } from '../../core/events';
import {
  deleteHoliday,
  findHoliday,
  insertHolidays,
  selectHolidays,
  updateHoliday,
} from '../../db/queries/holidays';
import { recordAudit, type AuditedWrite } from '../audit/record-audit';
import { runWithCompanyLock } from '../organization/company-lock';
import { listPublicHolidays } from './public-holidays';

function toAuditEntity({ id, name }: Holiday): AuditedWrite {
  return { entityType: 'holiday', entityId: id, entityLabel: name };
}

function toSnapshot({ date, name }: Holiday): AuditSnapshot {
  return { date, name };
}

/** Runs `operation` under the company's lock, then makes open apps refetch what holidays affect. */
async function runHolidayWrite<Result>(
  context: Context,
  { company }: Actor,
  operation: (context: Context) => Promise<Result>,
): Promise<Result> {
  return runWithCompanyLock(context, company.id, async (context) => {
    const result = await operation(context);
    publishCompanyChange(context, company.id, 'holidays');
    publishCompanyChange(context, company.id, 'vacationBalances');
    return result;
  });
}

async function getHoliday(context: Context, actor: Actor, holidayId: string): Promise<Holiday> {
  const holiday = await findHoliday(context.db, actor.company.id, holidayId);
  if (!holiday) throw createNotFoundError();
  return holiday;
}

async function assertDateAvailable(
  context: Context,
  actor: Actor,
  { id, date }: Holiday,
): Promise<void> {
  const [existing] = await selectHolidays(context.db, actor.company.id, { from: date, to: date });
  if (existing && existing.id !== id) {
    throw createFieldError('date', 'holiday_date_taken', { name: existing.name });
  }
}

async function addHolidays(context: Context, actor: Actor, holidays: Holiday[]): Promise<void> {
  await insertHolidays(context.db, actor.company.id, holidays);
  await recordAudit(
    context,
    actor,
    holidays.map((holiday) => ({ ...toAuditEntity(holiday), after: toSnapshot(holiday) })),
  );
}

export async function listHolidays(
  context: Context,
  { company }: Actor,
  year = getYear(getCurrentDate(context, company)),
): Promise<Page<Holiday>> {
  const items = await selectHolidays(context.db, company.id, getYearRange(year));
  return { items, nextCursor: null };
}

export async function createHoliday(
  context: Context,
  actor: Actor,
  newHoliday: NewHoliday,
): Promise<Holiday> {
  return runHolidayWrite(context, actor, async (context) => {
    const holiday = { id: randomUUID(), ...newHoliday };
    await assertDateAvailable(context, actor, holiday);
    await addHolidays(context, actor, [holiday]);
    return holiday;
  });
}

export async function changeHoliday(
  context: Context,
  actor: Actor,
  holidayId: string,
  changes: HolidayChanges,
): Promise<Holiday> {
  return runHolidayWrite(context, actor, async (context) => {
    const previous = await getHoliday(context, actor, holidayId);
    const holiday = { ...previous, ...changes };
    await assertDateAvailable(context, actor, holiday);
    await updateHoliday(context.db, holiday);
    await recordAudit(context, actor, [
      { ...toAuditEntity(holiday), before: toSnapshot(previous), after: toSnapshot(holiday) },
    ]);
    return holiday;
  });
}

export async function removeHoliday(
  context: Context,
  actor: Actor,
  holidayId: string,
): Promise<void> {
  await runHolidayWrite(context, actor, async (context) => {
    const holiday = await getHoliday(context, actor, holidayId);
    await deleteHoliday(context.db, holidayId);
    await recordAudit(context, actor, [{ ...toAuditEntity(holiday), before: toSnapshot(holiday) }]);
  });
}

/** Adds a year's public holidays. A date that is already a holiday keeps its name. */
export async function fillHolidays(
  context: Context,
  actor: Actor,
  fill: HolidayFill,
  language: Language,
): Promise<HolidayFillResult> {
  const publicHolidays = await listPublicHolidays(fill, language);
  return runHolidayWrite(context, actor, async (context) => {
    const existing = await selectHolidays(context.db, actor.company.id, getYearRange(fill.year));
    const existingDates = new Set(existing.map(({ date }) => date));
    const added = publicHolidays
      .filter(({ date }) => !existingDates.has(date))
      .map((holiday) => ({ id: randomUUID(), ...holiday }));
    await addHolidays(context, actor, added);
    return { addedCount: added.length, existingCount: publicHolidays.length - added.length };
  });
}
