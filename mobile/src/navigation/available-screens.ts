import { hasRole, isModuleEnabled } from '@shiftlark/domain/access';
import { createContext, useContext } from 'react';
import type { Membership } from '../hooks/useMembership';
import type { ScreenDefinition } from './screen-definition';
import type { ScreenName } from './screens';

const EMPLOYEE_TABS: ScreenName[] = ['Home', 'MyClocks', 'MyRequests', 'Alerts', 'Profile'];
const MANAGER_TABS: ScreenName[] = ['Home', 'TeamDashboard', 'MyRequests', 'Alerts', 'Profile'];

export type NamedScreen = ScreenDefinition & { name: ScreenName };

/** The screens that a member's role and their company's modules allow. No other is registered. */
export interface AvailableScreens {
  tabs: NamedScreen[];
  stack: NamedScreen[];
}

export function selectAvailableScreens(
  definitions: Record<ScreenName, ScreenDefinition>,
  { member, company }: Membership,
): AvailableScreens {
  const screens = Object.entries(definitions)
    .map(([name, definition]) => ({ ...definition, name: name as ScreenName }))
    .filter(({ role = 'employee' }) => hasRole(member, role))
    .filter(({ modules }) => modules?.some((module) => isModuleEnabled(company, module)) ?? true);
  const tabNames = hasRole(member, 'manager') ? MANAGER_TABS : EMPLOYEE_TABS;
  return {
    tabs: tabNames.flatMap((name) => screens.filter((screen) => screen.name === name)),
    stack: screens.filter((screen) => !tabNames.includes(screen.name)),
  };
}

export const AvailableScreensContext = createContext<AvailableScreens>({ tabs: [], stack: [] });

/** Returns a check for hiding a link to a screen that the member cannot open. */
export function useCanOpenScreen(): (name: ScreenName) => boolean {
  const { tabs, stack } = useContext(AvailableScreensContext);
  return (name) => [...tabs, ...stack].some((screen) => screen.name === name);
}
