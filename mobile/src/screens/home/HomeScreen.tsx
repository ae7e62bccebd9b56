import { isModuleEnabled } from '@shiftlark/domain/access';
import { capitalize, formatDate } from '@shiftlark/domain/format';
import { RESOURCES } from '@shiftlark/domain/realtime';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { baseApi } from '../../api/base';
import { BrandMark } from '../../components/BrandMark';
import { Deferred } from '../../components/Deferred';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Column } from '../../components/layout/Stack';
import type { Stat } from '../../components/layout/StatStrip';
import { useAttendance } from '../../hooks/useAttendance';
import { useHourStats } from '../../hooks/useHourStats';
import { useLanguage } from '../../hooks/useLanguage';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useNow';
import { switchToScreen } from '../../navigation/navigate';
import { syncClockQueue } from '../../store/clock-queue/sync';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import { HomeAlerts } from '../alerts/HomeAlerts';
import { SetupGuide } from '../company/SetupGuide';
import { HomeRequests } from '../requests/HomeRequests';
import { QuickRequests } from '../requests/QuickRequests';
import { ClockCard } from './ClockCard';
import { NextShiftCard } from './NextShiftCard';
import { SyncNotices } from './SyncNotices';
import { TileLauncher } from './TileLauncher';
import { useCountStats } from './useCountStats';

const MAX_STAT_COUNT = 3;
const MIN_TWO_COLUMN_WIDTH = 1100;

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
  const hasTwoColumns = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
  const stats = [...hourStats, ...useCountStats()].slice(0, MAX_STAT_COUNT);

  async function refreshHome(): Promise<void> {
    void dispatch(syncClockQueue());
    dispatch(baseApi.util.invalidateTags([...RESOURCES]));
    await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
  }

  return (
    <Screen
      title={t('home.greeting', { name: member.displayName.split(' ')[0] })}
      subtitle={`${capitalize(formatDate(today, language, 'weekdayLongDayMonth'))} · ${company.name}`}
      isWide={hasTwoColumns}
      leading={<BrandMark size={44} />}
      stats={stats.length > 0 ? stats : undefined}
    >
      <ScrollBody onRefresh={refreshHome}>
        <Column gap="md" style={hasTwoColumns && styles.columns}>
          <Column gap="md" isFlexible={hasTwoColumns}>
            {children}
            <Deferred>
              <SetupGuide />
              <TileLauncher section="management" />
              <QuickRequests />
            </Deferred>
          </Column>
          <Column gap="md" isFlexible={hasTwoColumns}>
            <Deferred>
              <HomeRequests />
              <HomeAlerts />
              <TileLauncher section="personal" />
            </Deferred>
          </Column>
        </Column>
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

const styles = StyleSheet.create({ columns: { flexDirection: 'row', gap: spacing.xxl } });
