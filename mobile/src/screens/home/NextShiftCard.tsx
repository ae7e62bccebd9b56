import { getClockState } from '@shiftlark/domain/attendance/clock-state';
import { buildTimeline } from '@shiftlark/domain/attendance/timeline';
import { addDays } from '@shiftlark/domain/time/dates';
import type { ReactNode } from 'react';
import { useListShiftsQuery } from '../../api/shifts';
import { Card } from '../../components/Card';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { LOOKAHEAD_DAY_COUNT } from '../../hooks/useAttendance';
import { useMembership } from '../../hooks/useMembership';
import { useNow, useToday } from '../../hooks/useNow';
import { ShiftLine } from './ShiftLine';

/** Takes the clock card's place in a company that schedules shifts but does not clock. */
export function NextShiftCard(): ReactNode {
  const { member, company } = useMembership();
  const now = useNow();
  const today = useToday();
  // Yesterday's night shift can still be in progress.
  const range = { from: addDays(today, -1), to: addDays(today, LOOKAHEAD_DAY_COUNT) };
  const query = useListShiftsQuery({ memberId: member.id, ...range });
  const shifts = query.data;

  if (!shifts) return <QueryPlaceholder query={query} />;
  return (
    <Card>
      <ShiftLine shift={getClockState(buildTimeline([], shifts), now, company.timezone).shift} />
    </Card>
  );
}
