import { formatDate } from '@shiftlark/domain/format';
import type { TimesheetRecord } from '@shiftlark/domain/schemas/timesheets';
import type { DateRange, Instant } from '@shiftlark/domain/time/units';
import { toLocalDate } from '@shiftlark/domain/time/zones';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Row } from '../../components/layout/Stack';
import { Pill } from '../../components/Pill';
import { useLanguage } from '../../hooks/useLanguage';
import { useMembership } from '../../hooks/useMembership';
import { openScreen } from '../../navigation/navigate';
import { TotalsGrid } from './TotalsGrid';

export interface TimesheetItemProps {
  timesheet: TimesheetRecord;
  period: DateRange;
}

export function LeaverPill({ leftAt }: { leftAt: Instant }): ReactNode {
  const { t } = useTranslation();
  const leftOn = toLocalDate(Date.parse(leftAt), useMembership().company.timezone);
  const date = formatDate(leftOn, useLanguage(), 'dayMonth');
  return <Pill tone="neutral" label={t('timesheets.leftOn', { date })} />;
}

export function TimesheetPills({ timesheet }: { timesheet: TimesheetRecord }): ReactNode {
  const { t } = useTranslation();
  const { leftAt, warningCount } = timesheet;
  if (!leftAt && warningCount === 0) return null;
  return (
    <Row gap="xs" isWrapping>
      {leftAt ? <LeaverPill leftAt={leftAt} /> : null}
      {warningCount > 0 && (
        <Pill
          tone="warning"
          icon="warning"
          label={t('timesheets.warnings.count', { count: warningCount })}
        />
      )}
    </Row>
  );
}

export function describeTimesheetMember({ teamName, employeeNumber }: TimesheetRecord): string {
  return [teamName, employeeNumber].filter(Boolean).join(' · ');
}

export const TimesheetCard = memo(function TimesheetCard({
  timesheet,
  period,
}: TimesheetItemProps): ReactNode {
  const { memberId, memberName, totals } = timesheet;
  return (
    <Card onPress={() => openScreen('MemberTimesheet', { memberId, ...period })}>
      <CardHeading
        leading={<Avatar name={memberName} />}
        title={memberName}
        hint={describeTimesheetMember(timesheet)}
      />
      <TimesheetPills timesheet={timesheet} />
      <TotalsGrid totals={totals} />
    </Card>
  );
});
