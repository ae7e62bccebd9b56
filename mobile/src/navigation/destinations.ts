import type { BadgeCounts } from '@shiftlark/domain/schemas/account';
import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useBadgeCounts } from '../api/account';
import type { IconName } from '../components/Icon';
import type { en } from '../i18n/en';
import type { HueName } from '../theme/hues';
import { AvailableScreensContext } from './available-screens';

/** In the side rail's order. A `general` destination has no tile. */
export const DESTINATION_SECTIONS = ['general', 'management', 'personal'] as const;
type DestinationSection = (typeof DESTINATION_SECTIONS)[number];

interface DestinationEntry {
  name: keyof typeof en.navigation.destinations;
  icon: IconName;
  badge?: keyof BadgeCounts;
  /** Defaults to `management` for a screen that needs a role, else to `personal`. */
  section?: DestinationSection;
}

/** Every tab, tile and side rail item, in order. Hue, role and module come from the screen. */
const DESTINATIONS: DestinationEntry[] = [
  { name: 'Home', icon: 'home', section: 'general' },
  { name: 'MyClocks', icon: 'time' },
  { name: 'TeamDashboard', icon: 'people' },
  { name: 'MyRequests', icon: 'paper-plane' },
  { name: 'Schedule', icon: 'calendar' },
  { name: 'Documents', icon: 'document-text' },
  { name: 'Insurance', icon: 'shield-checkmark' },
  { name: 'Projects', icon: 'briefcase' },
  { name: 'Alerts', icon: 'notifications', badge: 'unreadAlerts', section: 'general' },
  { name: 'Profile', icon: 'person-circle', section: 'general' },
  { name: 'Approvals', icon: 'checkmark-done-circle', badge: 'pendingApprovals' },
  { name: 'Inconsistencies', icon: 'warning', badge: 'openInconsistencies' },
  { name: 'AddClock', icon: 'add-circle' },
  { name: 'Roster', icon: 'grid' },
  { name: 'LeaveCalendar', icon: 'airplane' },
  { name: 'Timesheets', icon: 'bar-chart' },
  { name: 'EmployeeDocuments', icon: 'folder-open' },
  { name: 'CompanySettings', icon: 'settings' },
];

export interface Destination extends DestinationEntry {
  label: string;
  accessibleName: string;
  hue: HueName;
  count: number;
  section: DestinationSection;
  isTab: boolean;
}

/** The destinations that the member can open. */
export function useDestinations(): Destination[] {
  const { t } = useTranslation();
  const { tabs, stack } = useContext(AvailableScreensContext);
  const counts = useBadgeCounts();

  return useMemo(
    () =>
      DESTINATIONS.flatMap((entry) => {
        const screen = [...tabs, ...stack].find(({ name }) => name === entry.name);
        if (!screen) return [];
        const label = t(`navigation.destinations.${entry.name}`);
        const count = (entry.badge && counts?.[entry.badge]) ?? 0;
        return {
          ...entry,
          label,
          accessibleName: count > 0 ? t('navigation.badgeLabel', { label, count }) : label,
          hue: screen.hue,
          count,
          section: entry.section ?? (screen.role ? 'management' : 'personal'),
          isTab: tabs.includes(screen),
        };
      }),
    [t, tabs, stack, counts],
  );
}
