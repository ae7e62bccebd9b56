import {
  createNavigationContainerRef,
  StackActions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import type { ScreenName, ScreenParams } from './screens';

export const TABS_ROUTE_NAME = 'Tabs';

/** Which screens are tabs depends on the member, so `ScreenTarget` does the checking instead. */
export type RootParams = { [TABS_ROUTE_NAME]: NavigatorScreenParams<ParamListBase> };

export const navigationRef = createNavigationContainerRef<RootParams>();

/** A screen's name, then its params, which may be left out if the screen needs none. */
export type ScreenTarget = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[ScreenName];

function isStackScreen(name: ScreenName): boolean {
  return navigationRef.getRootState()?.routeNames.includes(name) ?? false;
}

function isCurrentRoute(name: ScreenName, params: object = {}): boolean {
  const route = navigationRef.getCurrentRoute();
  return route?.name === name && JSON.stringify(route.params ?? {}) === JSON.stringify(params);
}

function openTab(name: ScreenName, options: { params?: object; merge?: boolean }): void {
  navigationRef.dispatch(StackActions.popTo(TABS_ROUTE_NAME, { screen: name, ...options }));
}

/** Pushes a screen, or switches to it if it is one of this member's tabs. */
export function openScreen(...[name, params]: ScreenTarget): void {
  if (isCurrentRoute(name, params)) return;
  if (isStackScreen(name)) navigationRef.dispatch(StackActions.push(name, params));
  else openTab(name, { params });
}

/** Goes back to a stack screen and merges `params` into its own, or opens it in place of the current one. */
export function returnToScreen(...[name, params]: ScreenTarget): void {
  navigationRef.dispatch(StackActions.popTo(name, params, { merge: true }));
}

/** Opens a top-level screen above the open ones, so that the browser's Back returns to them. */
export function switchToScreen(name: ScreenName, { keepsTabFilters = false } = {}): void {
  const route = navigationRef.getCurrentRoute();
  // With `memberId`, the open screen shows another member's records.
  const { memberId }: { memberId?: string } = route?.params ?? {};
  if (route?.name === name && !memberId) return;

  if (isStackScreen(name)) navigationRef.dispatch(StackActions.push(name));
  else if (navigationRef.getRootState()?.routes.at(-1)?.name === TABS_ROUTE_NAME)
    openTab(name, { merge: keepsTabFilters });
  else navigationRef.dispatch(StackActions.push(TABS_ROUTE_NAME, { screen: name }));
}
