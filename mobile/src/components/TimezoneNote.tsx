import { getOffsetMinutes } from '@shiftlark/domain/time/zones';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../hooks/useMembership';
import { useNow } from '../hooks/useNow';
import { AppText } from './AppText';

export function formatTimezoneName(timezone: string): string {
  return timezone.replaceAll('_', ' ');
}

/** Names the company's time zone on a screen of times, when the device shows another time. */
export function TimezoneNote(): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useMembership().company;
  const now = useNow();
  if (getOffsetMinutes(now, timezone) === -new Date(now).getTimezoneOffset()) return null;
  return (
    <AppText variant="hint" color="muted" isCentered>
      {t('common.timezoneNote', { timezone: formatTimezoneName(timezone) })}
    </AppText>
  );
}
