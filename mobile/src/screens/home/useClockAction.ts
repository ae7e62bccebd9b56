import type { ClockType } from '@shiftlark/domain/enums';
import { formatTime } from '@shiftlark/domain/format';
import { toInstant } from '@shiftlark/domain/time/units';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import type { ClockEntry } from '../../services/clocks/clock-entry';
import { toFailure, type Failure } from '../../services/failure';
import { showErrorToast, showHapticToast } from '../../services/feedback';
import { assertNotDuplicate, recordClock, type ClockInput } from '../../store/clock-queue/record';
import { useAppDispatch } from '../../store/hooks';

interface ClockAction {
  /** Records the clock, or opens the camera where the company requires a photo. */
  startClock: (type: ClockType) => Promise<void>;
  isBusy: boolean;
  /** The last attempt, if it was blocked. */
  blockedAttempt: { type: ClockType; failure: Failure } | undefined;
  /** The type of the clock that the camera is open for. */
  captureType: ClockType | undefined;
  closeCapture: () => void;
  /** Records the clock, closes the camera and confirms. Rejects with a `Failure`. */
  saveClock: (input: ClockInput) => Promise<void>;
}

export function useClockAction(clocks: readonly ClockEntry[]): ClockAction {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { company } = useMembership();
  const [isBusy, setIsBusy] = useState(false);
  const [blockedAttempt, setBlockedAttempt] = useState<ClockAction['blockedAttempt']>();
  const [captureType, setCaptureType] = useState<ClockType>();

  function closeCapture(): void {
    setCaptureType(undefined);
  }

  async function saveClock(input: ClockInput): Promise<void> {
    await dispatch(recordClock(input));
    closeCapture();
    showHapticToast(
      t(`home.clocked.${input.type}`, { time: formatTime(input.at, company.timezone) }),
    );
  }

  async function startClock(type: ClockType): Promise<void> {
    const input = { type, at: toInstant(Date.now()) };
    setBlockedAttempt(undefined);
    setIsBusy(true);
    try {
      assertNotDuplicate(input, clocks);
      if (company.photoRequired) setCaptureType(type);
      else await saveClock(input);
    } catch (error) {
      const failure = toFailure(error);
      // After a duplicate the person is clocked. Any other failure stays on screen.
      if (failure.code === 'duplicate_clock') showErrorToast(failure);
      else setBlockedAttempt({ type, failure });
    } finally {
      setIsBusy(false);
    }
  }

  return { startClock, isBusy, blockedAttempt, captureType, closeCapture, saveClock };
}
