import { formatDate, formatShiftTimes } from '@shiftlark/domain/format';
import type { RemovalSummary, RosterSummary } from '@shiftlark/domain/schemas/roster';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useLanguage } from '../../../hooks/useLanguage';
import type { ToneName } from '../../../theme/palettes';

const COLLAPSED_SHIFT_COUNT = 3;

const TONE_BY_NOTE = {
  unchanged: 'neutral',
  changedBreak: 'neutral',
  holiday: 'neutral',
  kept: 'neutral',
  skipped: 'warning',
  pastAdded: 'warning',
  pastRemoved: 'warning',
  onLeave: 'info',
} satisfies Record<string, ToneName>;

/** Renders nothing for zero. */
function CountNote({ name, count }: { name: keyof typeof TONE_BY_NOTE; count: number }): ReactNode {
  const { t } = useTranslation();
  if (count === 0) return null;
  return <Banner tone={TONE_BY_NOTE[name]} message={t(`schedule.preview.${name}`, { count })} />;
}

interface ShiftListProps {
  /** The earliest of `totalCount` shifts. */
  shifts: Omit<RosterSummary['skipped'][number], 'code'>[];
  totalCount: number;
}

function ShiftList({ shifts, totalCount }: ShiftListProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);
  if (totalCount === 0) return null;
  const visibleShifts = isExpanded ? shifts : shifts.slice(0, COLLAPSED_SHIFT_COUNT);

  return (
    <>
      <RowGroup>
        {visibleShifts.map((shift, index) => (
          <ListRow
            key={index}
            title={`${shift.memberName} · ${formatDate(shift.date, language, 'weekdayDayMonth')}`}
            hint={`${formatShiftTimes(shift)} · ${shift.message}`}
          />
        ))}
      </RowGroup>
      {visibleShifts.length < shifts.length && (
        <Button
          variant="text"
          size="small"
          label={t('common.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isExpanded && shifts.length < totalCount && (
        <AppText variant="hint" color="muted" isCentered>
          {t('schedule.preview.truncated', { listedCount: shifts.length })}
        </AppText>
      )}
    </>
  );
}

export function AdditionDetails({ summary }: { summary: RosterSummary }): ReactNode {
  const { t } = useTranslation();
  const shiftsOnLeave = summary.onLeave.map((shift) => ({
    ...shift,
    message: t(`terms.requestTypes.${shift.leaveType}`),
  }));
  return (
    <>
      {summary.addedCount > 0 && summary.skippedCount === 0 && (
        <Banner tone="success" message={t('schedule.preview.noClashes')} />
      )}
      <CountNote name="pastAdded" count={summary.pastCount} />
      <CountNote name="unchanged" count={summary.unchangedCount} />
      <CountNote name="changedBreak" count={summary.changedBreakCount} />
      <CountNote name="holiday" count={summary.holidayCount} />
      <CountNote name="skipped" count={summary.skippedCount} />
      <ShiftList shifts={summary.skipped} totalCount={summary.skippedCount} />
      <CountNote name="onLeave" count={summary.onLeaveCount} />
      <ShiftList shifts={shiftsOnLeave} totalCount={summary.onLeaveCount} />
    </>
  );
}

export function RemovalDetails({ summary }: { summary: RemovalSummary }): ReactNode {
  return (
    <>
      <CountNote name="pastRemoved" count={summary.pastCount} />
      <CountNote name="kept" count={summary.keptCount} />
    </>
  );
}
