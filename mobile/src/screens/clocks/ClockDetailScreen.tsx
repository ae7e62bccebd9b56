import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetClockQuery } from '../../api/clock-events';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ParkedClockCard } from '../../components/clocks/ParkedClockCard';
import { QueryBody } from '../../components/layout/QueryBody';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useMembership } from '../../hooks/useMembership';
import { openScreen } from '../../navigation/navigate';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { useScreenExit } from '../../navigation/useScreenExit';
import type { ClockEntry } from '../../services/clocks/clock-entry';
import { selectClockQueue } from '../../store/clock-queue/slice';
import { useAppSelector } from '../../store/hooks';
import { selectRecentWorkDays } from '../../store/recent-work-days';
import { ClockFacts } from './ClockFacts';
import { ClockHeadline } from './ClockHeadline';
import { ReviewButtons } from './ReviewButtons';

function ClockContent({ clock }: { clock: ClockEntry }): ReactNode {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  return (
    <>
      {clock.canConfirm && <Banner tone="warning" message={t('clocks.detail.needsConfirmation')} />}
      {clock.syncState === 'parked' && (
        <ParkedClockCard
          clock={clock}
          title={t('clocks.needsAttention')}
          onDiscarded={closeScreen}
        />
      )}
      <ClockHeadline clock={clock} />
      <ClockFacts clock={clock} />
      <TimezoneNote />
    </>
  );
}

export function ClockDetailScreen({ route }: ScreenComponentProps<'ClockDetail'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const { member } = useMembership();
  const queue = useAppSelector(selectClockQueue);
  const queuedClock = queue.clocks.find((clock) => clock.id === id);
  const query = useGetClockQuery(queue.isLoaded && !queuedClock ? id : skipToken);
  const recentDays = useAppSelector((state) => selectRecentWorkDays(state, member.id));
  const storedClock =
    query.currentData ?? recentDays?.flatMap((day) => day.events).find((clock) => clock.id === id);

  function renderFooter(): ReactNode {
    if (storedClock?.canVoid) return <ReviewButtons clock={storedClock} />;
    if (storedClock?.memberId !== member.id || storedClock.voidedAt) return null;
    return (
      <Button
        variant="tinted"
        icon="create-outline"
        label={t('clocks.askCorrection')}
        onPress={() => openScreen('NewCorrection', { clockId: id })}
      />
    );
  }

  return (
    <Screen
      title={t('clocks.detail.title')}
      subtitle={queuedClock ? member.displayName : storedClock?.memberName}
      footer={renderFooter()}
    >
      {queuedClock ? (
        <ScrollBody>
          <ClockContent clock={queuedClock} />
        </ScrollBody>
      ) : (
        <QueryBody query={{ ...query, currentData: storedClock }}>
          {(clock) => <ClockContent clock={clock} />}
        </QueryBody>
      )}
    </Screen>
  );
}
