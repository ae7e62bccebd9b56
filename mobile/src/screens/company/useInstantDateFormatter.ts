import { formatDate } from '@shiftlark/domain/format';
import type { Instant } from '@shiftlark/domain/time/units';
import { toLocalDate } from '@shiftlark/domain/time/zones';
import { useLanguage } from '../../hooks/useLanguage';
import { useMembership } from '../../hooks/useMembership';

/** Returns a function that formats the date of an instant in the company's time zone. */
export function useInstantDateFormatter(): (instant: Instant) => string {
  const language = useLanguage();
  const { timezone } = useMembership().company;
  return (instant) => formatDate(toLocalDate(Date.parse(instant), timezone), language);
}
