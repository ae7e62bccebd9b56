import { MINUTE_MS, type EpochMs, type LocalDate } from '@shiftlark/domain/time/units';
import { toLocalDate } from '@shiftlark/domain/time/zones';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useMembership } from './useMembership';

/** The current time, updated at each multiple of `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = MINUTE_MS, { isPaused = false } = {}): EpochMs {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (isPaused) return undefined;
    const updateNow = (): void => setNow(Date.now());
    const isStale = Math.floor(now / intervalMs) !== Math.floor(Date.now() / intervalMs);
    const timer = setTimeout(updateNow, isStale ? 0 : intervalMs - (Date.now() % intervalMs));
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [intervalMs, isPaused, now]);

  return now;
}

/** Today's date in the company's time zone. */
export function useToday(): LocalDate {
  return toLocalDate(useNow(), useMembership().company.timezone);
}
