import { listPeriodClocks } from '@shiftlark/domain/attendance/timeline';
import { getCalendarRange } from '@shiftlark/domain/attendance/work-days';
import type { ClockEvent, SelfClock } from '@shiftlark/domain/schemas/clock-events';
import type { Actor, Context } from '../../core/context';
import { ApiError, createFieldError } from '../../core/errors';
import { runInTransaction } from '../../core/transaction';
import { selectJudgedClocks } from '../../db/queries/clock-windows';
import { loadTimelines } from '../attendance/timelines';
import { attachFiles } from '../files/uploads';
import { raiseInconsistencies } from '../inconsistencies/raise';
import { storeClock } from './store-clock';

async function attachPhoto(
  context: Context,
  actor: Actor,
  clockId: string,
  path: string,
): Promise<void> {
  const files = await attachFiles(context, actor, {
    field: 'photoPath',
    paths: [path],
    ownerType: 'clock',
    ownerId: clockId,
    memberId: actor.member.id,
  });
  if (files.some((file) => file.mime === 'application/pdf')) {
    throw createFieldError('photoPath', 'clock_photo_not_image');
  }
}

async function raiseLocationMissing(
  context: Context,
  { company, member }: Actor,
  clock: ClockEvent,
): Promise<void> {
  const range = getCalendarRange([clock]);
  const getTimeline = await loadTimelines(context, [member.id], range, selectJudgedClocks);
  const items = getTimeline(member.id)
    .periods.filter((period) => listPeriodClocks(period).some(({ id }) => id === clock.id))
    .map(({ date }) => ({ member, date, kind: 'location_missing' as const }));
  await raiseInconsistencies(context, company, items, `location_missing:${range.from}`);
}

export async function addSelfClock(
  context: Context,
  actor: Actor,
  input: SelfClock,
): Promise<ClockEvent> {
  // On a shared phone, one person's queued clock must never post as the next person's.
  if (input.memberId !== actor.member.id) throw new ApiError(403, 'clock_member_mismatch');

  return runInTransaction(context, async (context) => {
    const { clock, isReplay } = await storeClock(context, actor, actor.member, input);
    if (isReplay) return clock;
    if (clock.photoPath) await attachPhoto(context, actor, clock.id, clock.photoPath);
    if (clock.isLocationMissing) await raiseLocationMissing(context, actor, clock);
    return clock;
  });
}
