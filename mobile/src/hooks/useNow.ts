import { MINUTE_MS, type EpochMs, type LocalDate } from '@shiftlark/domain/time/units';
import { toLocalDate } from '@shiftlark/domain/time/zones';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useMembership } from './useMembership';

/** The current time, updated at each multiple of `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = MINUTE_MS): EpochMs {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = (): void => setNow(Date.now());
    const timer = setTimeout(updateNow, intervalMs - (Date.now() % intervalMs));
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [intervalMs, now]);

  return now;
}

/** Today's date in the company's time zone. */
export function useToday(): LocalDate {
  return toLocalDate(useNow(), useMembership().company.timezone);
}
