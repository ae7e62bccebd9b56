import { getClockState } from '@shiftlark/domain/attendance/clock-state';
import { createPeriod } from '@shiftlark/domain/attendance/timeline';
import { CLOCK_TYPES } from '@shiftlark/domain/enums';
import { formatTime } from '@shiftlark/domain/format';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { APPEARANCE_BY_CLOCK_TYPE } from '../../components/clocks/clock-appearance';
import { TimezoneNote } from '../../components/TimezoneNote';
import type { Attendance } from '../../hooks/useAttendance';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { openScreen } from '../../navigation/navigate';
import type { ClockEntry } from '../../services/clocks/clock-entry';
import { ClockCapture } from './ClockCapture';
import { ClockFailure } from './ClockFailure';
import { ClockStatus } from './ClockStatus';
import { LocationOffer } from './LocationOffer';
import { SyncNotices } from './SyncNotices';
import { useClockAction } from './useClockAction';

function MissingOutNotice({ clock, workDate }: { clock: ClockEntry; workDate: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="neutral"
      icon="time-outline"
      message={t('home.noClockOut', { time: formatTime(clock.at, clock.timezone) })}
      action={{
        label: t('home.correct'),
        onPress: () => openScreen('NewCorrection', { type: 'out', date: workDate }),
      }}
    />
  );
}

export function ClockCard({ attendance }: { attendance: Attendance }): ReactNode {
  const { t } = useTranslation();
  const { query, days, clocks, timeline } = attendance;
  const { company } = useMembership();
  const now = useNow();
  const state = useMemo(
    () => getClockState(timeline, now, company.timezone),
    [timeline, now, company.timezone],
  );
  const { startClock, isBusy, blockedAttempt, captureType, closeCapture, saveClock } =
    useClockAction(clocks);
  const isKnown = days !== undefined || clocks.length > 0;
  // With no data on the device and no server, only the person knows which clock is next.
  const offeredTypes = !isKnown && query.error ? CLOCK_TYPES : [state.nextType];
  const isLocating = isBusy && company.locationRequired;

  return (
    <>
      <Card>
        <ClockStatus state={state} isKnown={isKnown} />
        {offeredTypes.map((type, index) => (
          <Button
            // Keyed by index, so that the button keeps the focus when its type changes.
            key={index}
            {...APPEARANCE_BY_CLOCK_TYPE[type]}
            size="large"
            label={isLocating ? t('clocks.capture.locating') : t(`home.clockButton.${type}`)}
            isBusy={isBusy || (!isKnown && !query.error)}
            onPress={() => startClock(type)}
          />
        ))}
        {blockedAttempt && offeredTypes.includes(blockedAttempt.type) && (
          <ClockFailure
            failure={blockedAttempt.failure}
            onRetry={() => startClock(blockedAttempt.type)}
          />
        )}
        <TimezoneNote />
      </Card>
      <SyncNotices workDayQuery={query} />
      {state.expiredClock && (
        <MissingOutNotice
          clock={state.expiredClock}
          workDate={createPeriod(state.expiredClock, timeline.shifts).date}
        />
      )}
      {!isLocating && !blockedAttempt && !captureType && <LocationOffer />}
      {captureType && (
        <ClockCapture type={captureType} onCapture={saveClock} onClose={closeCapture} />
      )}
    </>
  );
}
