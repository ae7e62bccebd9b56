import { formatDateTime, formatInstantDate } from '@shiftlark/domain/format';
import type { Instant } from '@shiftlark/domain/time/units';
import { useLanguage } from './useLanguage';
import { useMembership } from './useMembership';

interface CompanyTime {
  formatCompanyDate: (instant: Instant) => string;
  formatCompanyDateTime: (instant: Instant) => string;
}

/** Formatters for the company's time zone. Clocks and shifts use their own zone instead. */
export function useCompanyTime(): CompanyTime {
  const language = useLanguage();
  const { timezone } = useMembership().company;
  return {
    formatCompanyDate: (instant) => formatInstantDate(instant, timezone, language),
    formatCompanyDateTime: (instant) => formatDateTime(instant, timezone, language),
  };
}
