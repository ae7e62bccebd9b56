import { HomeScreen } from '../../screens/home/HomeScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { NotFoundScreen } from '../NotFoundScreen';
import type { ScreenDefinitions } from '../screen-definition';

export type AccountScreenParams = {
  Home: undefined;
  Profile: undefined;
  NotFound: undefined;
};

export const accountScreens: ScreenDefinitions<AccountScreenParams> = {
  Home: { getComponent: () => HomeScreen, path: '', hue: 'clocks' },
  Profile: { getComponent: () => ProfileScreen, path: 'profile', hue: 'profile' },
  NotFound: { getComponent: () => NotFoundScreen, path: '*', hue: 'brand' },
};
