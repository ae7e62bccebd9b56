import type { DayHours, TimesheetTotals } from '@shiftlark/domain/schemas/timesheets';
import type { DateRange } from '@shiftlark/domain/time/units';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { HoursChart } from './HoursChart';
import { TotalsGrid } from './TotalsGrid';

interface TotalsCardProps {
  totals: TimesheetTotals;
  days: DayHours[];
  period: DateRange;
}

export const TotalsCard = memo(function TotalsCard({
  totals,
  days,
  period,
}: TotalsCardProps): ReactNode {
  const { t } = useTranslation();
  const excludedSeconds = totals.leaveSeconds + totals.upcomingSeconds;
  return (
    <Section title={t('timesheets.totals')}>
      <Card>
        <HoursChart days={days} period={period} />
        <TotalsGrid totals={totals} hasDivider={totals.workedSeconds + excludedSeconds > 0} />
        {excludedSeconds > 0 && (
          <AppText variant="hint" color="muted">
            {t('timesheets.differenceNote')}
          </AppText>
        )}
      </Card>
    </Section>
  );
});
