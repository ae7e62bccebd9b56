import {
  previewManualClock,
  type ManualClockPreview,
} from '@shiftlark/domain/attendance/manual-clocks';
import { resolveClockTime } from '@shiftlark/domain/schemas/clock-time';
import { dateSchema } from '@shiftlark/domain/schemas/common';
import type { WorkDayRecord } from '@shiftlark/domain/schemas/work-days';
import type { LocalDate } from '@shiftlark/domain/time/units';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import type { ClockDraft } from './clock-draft';
import {
  buildWorkDaysTimeline,
  useNearbyWorkDays,
  type ProposedChanges,
  type WorkDaysQuery,
} from './useNearbyWorkDays';

export interface ClockPreview {
  query: WorkDaysQuery;
  /** The work day that the draft counts on, or its calendar date while it has no time. */
  date: LocalDate | undefined;
  /** Undefined while the draft is incomplete or the work days are loading. */
  preview: ManualClockPreview | undefined;
  /** `preview` from refetched clocks, less `clockId`, which an attempt that timed out may have stored. */
  fetchPreview: (clockId: string) => Promise<ManualClockPreview | undefined>;
}

/** What adding `draft` would do to a member's hours. */
export function useClockPreview(
  memberId: string | null,
  draft: ClockDraft,
  changes?: ProposedChanges,
): ClockPreview {
  const { timezone } = useMembership().company;
  const now = useNow();
  const calendarDate = dateSchema.safeParse(draft.at.date).data;
  const query = useNearbyWorkDays(memberId, calendarDate);

  function buildPreview(
    days: WorkDayRecord[] | undefined,
    previewChanges = changes,
  ): ManualClockPreview | undefined {
    const { at } = resolveClockTime(draft.at, timezone);
    if (!days || !at) return undefined;
    return previewManualClock(
      buildWorkDaysTimeline(days, previewChanges),
      { type: draft.type, at, timezone },
      now,
    );
  }

  const preview = buildPreview(query.currentData);
  return {
    query,
    date: preview?.date ?? calendarDate,
    preview,
    fetchPreview: async (clockId) =>
      buildPreview(await query.refetch().unwrap(), { removedClockId: clockId }),
  };
}
