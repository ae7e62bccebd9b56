import { useTranslation } from 'react-i18next';
import { useBadgeCounts } from '../../api/account';
import type { Stat } from '../../components/layout/StatStrip';
import { useCanOpenScreen } from '../../navigation/available-screens';
import { switchToScreen } from '../../navigation/navigate';

const COUNTS = [
  { name: 'pendingApprovals', screen: 'Approvals' },
  { name: 'pendingRequests', screen: 'MyRequests' },
  { name: 'unreadAlerts', screen: 'Alerts' },
] as const;

/** Header figures for what awaits the member, the most urgent first. */
export function useCountStats(): Stat[] {
  const { t } = useTranslation();
  const counts = useBadgeCounts();
  const canOpenScreen = useCanOpenScreen();
  return COUNTS.filter(({ screen }) => canOpenScreen(screen)).map(({ name, screen }) => ({
    label: t(`home.counts.${name}`),
    value: counts?.[name],
    onPress: () => switchToScreen(screen),
  }));
}
