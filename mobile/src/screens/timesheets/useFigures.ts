import { isModuleEnabled } from '@shiftlark/domain/access';
import { formatDifference, formatMoney, formatShortDuration } from '@shiftlark/domain/format';
import type { Money } from '@shiftlark/domain/money';
import type { TimesheetTotals } from '@shiftlark/domain/schemas/timesheets';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { useMembership } from '../../hooks/useMembership';
import type { Colors } from '../../theme/palettes';

interface Figure {
  key:
    'worked' | 'scheduled' | 'difference' | 'leave' | 'inconsistencies' | 'expenses' | 'allowances';
  label: string;
  /** Empty when there is nothing to report. */
  value: string;
  /** A part of `value`, shown below it. */
  note?: string;
  color?: keyof Colors;
}

/** A shortfall that rounds to zero minutes is not highlighted. */
export function getDifferenceColor(seconds: number): keyof Colors | undefined {
  return Math.round(-seconds / 60) > 0 ? 'error' : undefined;
}

/** `totals` as labelled text, in the same order wherever they are shown. */
export function useFigures(totals: TimesheetTotals): Figure[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasSchedule = isModuleEnabled(useMembership().company, 'schedule');
  const formatAmounts = (items: Money[]): string =>
    items.map(({ amount, currency }) => formatMoney(amount, currency, language)).join('\n');

  const { scheduledSeconds, differenceSeconds, vacationDays, openInconsistencyCount } = totals;
  const dueSeconds = scheduledSeconds - totals.leaveSeconds - totals.upcomingSeconds;
  const leaveDays = vacationDays + totals.absenceDays;
  const scheduleFigures: Figure[] = [
    {
      key: 'scheduled',
      label: t('timesheets.scheduled'),
      value: formatShortDuration(scheduledSeconds),
      note:
        dueSeconds < scheduledSeconds
          ? t('timesheets.due', { duration: formatShortDuration(dueSeconds) })
          : undefined,
    },
    {
      key: 'difference',
      label: t('timesheets.difference'),
      value: formatDifference(differenceSeconds, formatShortDuration),
      color: getDifferenceColor(differenceSeconds),
    },
  ];
  return [
    {
      key: 'worked',
      label: t('timesheets.worked'),
      value: formatShortDuration(totals.workedSeconds),
    },
    ...(hasSchedule ? scheduleFigures : []),
    {
      key: 'leave',
      label: t('timesheets.leave'),
      value: leaveDays > 0 ? t('common.dayCount', { count: leaveDays }) : '',
      note: vacationDays > 0 ? t('timesheets.vacationCount', { count: vacationDays }) : undefined,
    },
    {
      key: 'inconsistencies',
      label: t('navigation.destinations.Inconsistencies'),
      value: String(totals.inconsistencyCount || ''),
      note:
        openInconsistencyCount > 0
          ? t('timesheets.openCount', { count: openInconsistencyCount })
          : undefined,
    },
    { key: 'expenses', label: t('terms.modules.expenses'), value: formatAmounts(totals.expenses) },
    {
      key: 'allowances',
      label: t('timesheets.allowances'),
      value: formatAmounts(totals.allowances),
    },
  ];
}
