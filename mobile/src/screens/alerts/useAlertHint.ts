import { isAlertModuleEnabled } from '@shiftlark/domain/alerts/availability';
import { formatDateTime, formatTime } from '@shiftlark/domain/format';
import type { AlertRecord } from '@shiftlark/domain/schemas/alerts';
import { addDays } from '@shiftlark/domain/time/dates';
import type { Instant } from '@shiftlark/domain/time/units';
import { toLocalDate } from '@shiftlark/domain/time/zones';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useNow';

/** Returns a formatter of the line under an alert's title: its time, and whether its module is off. */
export function useAlertHint(): (alert: AlertRecord) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  const { company } = useMembership();
  const today = useToday();

  function formatInstant(instant: Instant): string {
    const date = toLocalDate(Date.parse(instant), company.timezone);
    const time = formatTime(instant, company.timezone);
    if (date === today) return t('alerts.todayAt', { time });
    if (date === addDays(today, -1)) return t('alerts.yesterdayAt', { time });
    return formatDateTime(instant, company.timezone, language);
  }

  return (alert) =>
    isAlertModuleEnabled(company, alert)
      ? formatInstant(alert.at)
      : `${formatInstant(alert.at)} · ${t('alerts.moduleOff')}`;
}
