import { findFocusedRoute, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { BASE_PATH } from '../services/address';
import type { AvailableScreens, NamedScreen } from './available-screens';
import { TABS_ROUTE_NAME, type RootParams } from './navigate';

const ID_PARAM_PATTERN = /^id$|Id$/;
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

function hasMalformedId(params: object = {}): boolean {
  return Object.entries(params).some(
    ([name, value]) => ID_PARAM_PATTERN.test(name) && !UUID_PATTERN.test(String(value)),
  );
}

function mapPaths(screens: NamedScreen[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

/** An address that matches none of the screens, or has a malformed id, opens `NotFound`. */
export function buildLinkingOptions({ tabs, stack }: AvailableScreens): LinkingOptions<RootParams> {
  return {
    prefixes: ['shiftlark://'],
    config: {
      path: BASE_PATH,
      // A screen that is opened by its address still has Home behind it.
      initialRouteName: TABS_ROUTE_NAME,
      screens: { [TABS_ROUTE_NAME]: { screens: mapPaths(tabs) }, ...mapPaths(stack) },
    },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      return state && hasMalformedId(findFocusedRoute(state)?.params)
        ? { routes: [{ name: TABS_ROUTE_NAME }, { name: 'NotFound', path }] }
        : state;
    },
  };
}
