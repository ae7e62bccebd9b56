import { isModuleEnabled } from '@shiftlark/domain/access';
import { formatDate } from '@shiftlark/domain/format';
import { RESOURCES } from '@shiftlark/domain/realtime';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { baseApi } from '../../api/base';
import { BrandMark } from '../../components/BrandMark';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import type { Stat } from '../../components/layout/StatStrip';
import { useAttendance } from '../../hooks/useAttendance';
import { useHourStats } from '../../hooks/useHourStats';
import { useLanguage } from '../../hooks/useLanguage';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useNow';
import { switchToScreen } from '../../navigation/navigate';
import { syncClockQueue } from '../../store/clock-queue/sync';
import { useAppDispatch } from '../../store/hooks';
import { HomeAlerts } from '../alerts/HomeAlerts';
import { SetupGuide } from '../company/SetupGuide';
import { HomeRequests } from '../requests/HomeRequests';
import { ClockCard } from './ClockCard';
import { NextShiftCard } from './NextShiftCard';
import { SyncNotices } from './SyncNotices';
import { TileLauncher } from './TileLauncher';
import { useCountStats } from './useCountStats';

const MAX_STAT_COUNT = 3;

function HomeLayout({
  hourStats = [],
  children,
}: {
  hourStats?: Stat[];
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { member, company } = useMembership();
  const today = useToday();
  const stats = [...hourStats, ...useCountStats()].slice(0, MAX_STAT_COUNT);

  async function refreshHome(): Promise<void> {
    void dispatch(syncClockQueue());
    dispatch(baseApi.util.invalidateTags([...RESOURCES]));
    await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
  }

  return (
    <Screen
      title={t('home.greeting', { name: member.displayName.split(' ')[0] })}
      subtitle={`${formatDate(today, language, 'weekdayDayMonth')} · ${company.name}`}
      leading={<BrandMark size={44} />}
      stats={stats.length > 0 ? stats : undefined}
    >
      <ScrollBody onRefresh={refreshHome}>
        {children}
        <SetupGuide />
        <HomeRequests />
        <HomeAlerts />
        <TileLauncher />
      </ScrollBody>
    </Screen>
  );
}

function HomeWithClock(): ReactNode {
  const attendance = useAttendance(useMembership().member.id, useToday());
  const { week, month } = useHourStats(attendance);
  const hourStats = [week, month].map((stat) => ({
    ...stat,
    onPress: () => switchToScreen('MyClocks'),
  }));
  return (
    <HomeLayout hourStats={hourStats}>
      <ClockCard attendance={attendance} />
    </HomeLayout>
  );
}

export function HomeScreen(): ReactNode {
  const { company } = useMembership();
  if (isModuleEnabled(company, 'clock')) return <HomeWithClock />;
  return (
    <HomeLayout>
      {isModuleEnabled(company, 'schedule') && <NextShiftCard />}
      <SyncNotices />
    </HomeLayout>
  );
}
