import { previewManualClock } from '@shiftlark/domain/attendance/manual-clocks';
import type { RequestRecord } from '@shiftlark/domain/schemas/requests';
import { toLocalDate } from '@shiftlark/domain/time/zones';
import type { ReactNode } from 'react';
import { PairingNote } from '../../components/clock-forms/PairingNote';
import { PreviewedWorkDay } from '../../components/clock-forms/PreviewedWorkDay';
import {
  buildWorkDaysTimeline,
  useNearbyWorkDays,
} from '../../components/clock-forms/useNearbyWorkDays';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';

/** What approving a pending correction would count, above the work day that it changes. */
export function CorrectionPreview({ request }: { request: RequestRecord }): ReactNode {
  const { memberId, clockType: type, clockAt: at } = request;
  const { timezone } = useMembership().company;
  const now = useNow();
  const calendarDate = request.startDate ?? undefined;
  const removedClockId = request.wrongClockId ?? undefined;
  const query = useNearbyWorkDays(
    memberId,
    at ? toLocalDate(Date.parse(at), timezone) : calendarDate,
  );
  const days = query.currentData;
  const timeline = days && buildWorkDaysTimeline(days, { removedClockId });
  const preview =
    timeline && type && at ? previewManualClock(timeline, { type, at, timezone }, now) : undefined;
  const removedClockDay = days?.find(({ events }) =>
    events.some(({ id }) => id === removedClockId),
  );

  return (
    <>
      <PairingNote preview={preview} />
      <PreviewedWorkDay
        query={query}
        date={preview?.date ?? removedClockDay?.date ?? calendarDate}
      />
    </>
  );
}
