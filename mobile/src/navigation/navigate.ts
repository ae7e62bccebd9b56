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

function openTab(name: ScreenName, params?: object): void {
  navigationRef.dispatch(StackActions.popTo(TABS_ROUTE_NAME, { screen: name, params }));
}

/** Pushes a screen, or switches to it if it is one of this member's tabs. */
export function openScreen(...[name, params]: ScreenTarget): void {
  const currentRoute = navigationRef.getCurrentRoute();
  const isRepeatedTap =
    currentRoute?.name === name && JSON.stringify(currentRoute.params) === JSON.stringify(params);
  if (isRepeatedTap) return;
  if (isStackScreen(name)) navigationRef.dispatch(StackActions.push(name, params));
  else openTab(name, params);
}

/** Goes back to a stack screen with new params, or opens it in place of the current one. */
export function returnToScreen(...[name, params]: ScreenTarget): void {
  navigationRef.dispatch(StackActions.popTo(name, params));
}

/** Opens a top-level screen and closes the pushed ones, so that the side rail builds no history. */
export function switchToScreen(name: ScreenName): void {
  if (!isStackScreen(name)) return openTab(name);
  // A dispatch callback would get the focused navigator's state, which on Home is the tabs'.
  const tabRoutes = navigationRef.getRootState()?.routes.slice(0, 1) ?? [];
  navigationRef.dispatch({ type: 'RESET', payload: { routes: [...tabRoutes, { name }] } });
}
