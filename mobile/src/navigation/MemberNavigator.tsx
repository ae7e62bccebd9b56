import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useContext, useMemo, type ComponentType, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Column, layoutStyles } from '../components/layout/Stack';
import { useIsWideWindow } from '../hooks/useIsWideWindow';
import { useMembership } from '../hooks/useMembership';
import { useTheme } from '../theme/theme';
import {
  AvailableScreensContext,
  selectAvailableScreens,
  type NamedScreen,
} from './available-screens';
import { buildLinkingOptions } from './linking';
import { StackRoutesContext } from './MountLimit';
import { navigationRef, TABS_ROUTE_NAME } from './navigate';
import { ScreenLayout } from './ScreenLayout';
import { SCREENS } from './screens';
import { SideRail } from './SideRail';
import { STACK_PRESENTATION, StackScene } from './StackScene';
import { TabBar } from './TabBar';
import { useRemovedScreenNotice } from './useRemovedScreenNotice';
import { useScreenPreloading } from './useScreenPreloading';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

function getComponentLoader({ getComponent }: NamedScreen): () => ComponentType {
  // `ScreenDefinitions` has already matched each component's props to its name.
  return getComponent as () => ComponentType;
}

function TabNavigator(): ReactNode {
  const { tabs } = useContext(AvailableScreensContext);
  const isWideWindow = useIsWideWindow();
  return (
    <Tabs.Navigator
      // A browser's Back retraces every step, and Android's skips repeated tabs.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => !isWideWindow && <TabBar {...props} />}
    >
      {tabs.map((screen) => (
        <Tabs.Screen
          key={screen.name}
          name={screen.name}
          getComponent={getComponentLoader(screen)}
          layout={({ children }) => <ScreenLayout screen={screen}>{children}</ScreenLayout>}
        />
      ))}
    </Tabs.Navigator>
  );
}

function WindowLayout({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactNode {
  const isWideWindow = useIsWideWindow();
  const openRouteNames = state.routes.map((route) =>
    route.name === TABS_ROUTE_NAME ? (getFocusedRouteNameFromRoute(route) ?? 'Home') : route.name,
  );
  return (
    <View style={[layoutStyles.flexible, styles.window]}>
      {isWideWindow && <SideRail openRouteNames={openRouteNames} />}
      <Column role="main" isFlexible>
        <StackRoutesContext value={state.routes}>{children}</StackRoutesContext>
      </Column>
    </View>
  );
}

/** `children` render above every screen, and can navigate. */
export const MemberNavigator = memo(function MemberNavigator({
  children,
}: {
  children?: ReactNode;
}): ReactNode {
  const membership = useMembership();
  const { scheme, colors } = useTheme();
  const screens = useMemo(() => selectAvailableScreens(SCREENS, membership), [membership]);
  const linking = useMemo(() => buildLinkingOptions(screens), [screens]);
  useRemovedScreenNotice(screens);
  useScreenPreloading(screens);

  return (
    <AvailableScreensContext value={screens}>
      <NavigationContainer
        ref={navigationRef}
        linking={linking}
        theme={scheme === 'dark' ? DarkTheme : DefaultTheme}
        documentTitle={{ enabled: false }}
      >
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            presentation: STACK_PRESENTATION,
            contentStyle: { backgroundColor: colors.page },
          }}
          layout={(props) => <WindowLayout {...props} />}
        >
          <Stack.Screen
            name={TABS_ROUTE_NAME}
            component={TabNavigator}
            layout={({ children }) => <StackScene>{children}</StackScene>}
          />
          {screens.stack.map((screen) => (
            <Stack.Screen
              key={screen.name}
              name={screen.name}
              getComponent={getComponentLoader(screen)}
              layout={({ children }) => (
                <StackScene>
                  <ScreenLayout screen={screen}>{children}</ScreenLayout>
                </StackScene>
              )}
            />
          ))}
        </Stack.Navigator>
        {children}
      </NavigationContainer>
    </AvailableScreensContext>
  );
});

const styles = StyleSheet.create({ window: { flexDirection: 'row' } });
