import { isModuleEnabled } from '@shiftlark/domain/access';
import { formatDifference, formatDuration, formatMoney } from '@shiftlark/domain/format';
import type { Money } from '@shiftlark/domain/money';
import type { TimesheetTotals } from '@shiftlark/domain/schemas/timesheets';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { useMembership } from '../../hooks/useMembership';
import type { Colors } from '../../theme/palettes';

export interface Figure {
  label: string;
  /** Empty when there is nothing to report. */
  value: string;
  color?: keyof Colors;
}

interface Figures {
  /** Worked time, and with the schedule module, scheduled time and the difference. */
  hours: Figure[];
  others: Figure[];
}

/** A shortfall that rounds to zero minutes is not highlighted. */
export function getDifferenceColor(seconds: number): keyof Colors | undefined {
  return Math.round(-seconds / 60) > 0 ? 'error' : undefined;
}

/** `totals` as labelled text, in the same order wherever they are shown. */
export function useFigures(totals: TimesheetTotals, formatSeconds = formatDuration): Figures {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasSchedule = isModuleEnabled(useMembership().company, 'schedule');
  const formatDays = (count: number): string => (count > 0 ? t('common.dayCount', { count }) : '');
  const formatAmounts = (items: Money[]): string => items.map(({ amount, currency }) => formatMoney(amount, currency, language)).join('\n');

  const { differenceSeconds, inconsistencyCount: total, openInconsistencyCount: count } = totals;
  const worked = { label: t('timesheets.worked'), value: formatSeconds(totals.workedSeconds) };
  const comparison = [
    { label: t('timesheets.scheduled'), value: formatSeconds(totals.scheduledSeconds) },
    { label: t('timesheets.difference'), value: formatDifference(differenceSeconds, formatSeconds), color: getDifferenceColor(differenceSeconds) },
  ];
  return {
    hours: hasSchedule ? [worked, ...comparison] : [worked],
    others: [
      { label: t('terms.requestTypes.vacation'), value: formatDays(totals.vacationDays) },
      { label: t('terms.requestTypes.absence'), value: formatDays(totals.absenceDays) },
      { label: t('navigation.destinations.Inconsistencies'), value: count > 0 ? t('timesheets.openOfTotal', { total, count }) : String(total || '') },
      { label: t('terms.modules.expenses'), value: formatAmounts(totals.expenses) },
      { label: t('timesheets.allowances'), value: formatAmounts(totals.allowances) },
    ],
  };
}
