import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../components/layout/Flex';
import { useAppTheme } from '../hooks/useAppTheme';
import { useIsWide } from '../hooks/useIsWide';
import { useAppServices } from '../platform/appServices';
import { PushBanner } from '../screens/messages/PushBanner';
import { BackgroundTasks } from './BackgroundTasks';
import { LINKING_CONFIG, type RootParams } from './linking';
import { findRoute, STACK_ROUTES, TAB_ROUTES } from './routeRegistry';
import { RouteScreen } from './RouteScreen';
import { Sidebar, type FocusedRoute } from './Sidebar';
import { TabBar } from './TabBar';
import { useSessionRedirect } from './useSessionRedirect';

// The navigators are built from the route table. Destination types every link into them.
const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function TabNavigator(): ReactNode {
  const isWide = useIsWide();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !isWide && <TabBar activeTabName={state.routeNames[state.index]} />}
    >
      {TAB_ROUTES.map(route => (
        <Tab.Screen key={route.name} name={route.name}>
          {() => <RouteScreen definition={route} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

export function AppNavigator(): ReactNode {
  const { t } = useTranslation();
  const { serverUrl, browserTab } = useAppServices();
  const { colors, isDark, isRightToLeft } = useAppTheme();
  const isWide = useIsWide();
  const navigationRef = useNavigationContainerRef<RootParams>();
  const [focusedRoute, setFocusedRoute] = useState<FocusedRoute>();
  const updateFocusedRoute = (): void => setFocusedRoute(navigationRef.getCurrentRoute());
  useSessionRedirect(navigationRef, focusedRoute !== undefined);

  function handleStateChange(): void {
    if (navigationRef.getCurrentRoute()?.name !== focusedRoute?.name) {
      browserTab?.focusContent();
    }
    updateFocusedRoute();
  }

  const linking = useMemo(
    () => ({ prefixes: ['riwaq://', serverUrl], config: LINKING_CONFIG }),
    [serverUrl],
  );
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme}
      direction={isRightToLeft ? 'rtl' : 'ltr'}
      documentTitle={{
        formatter: options => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
      onReady={updateFocusedRoute}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isWide ? 'none' : 'default',
          statusBarStyle: isDark ? 'light' : 'dark',
        }}
        layout={({ children }) => (
          <Row isExpanded align="stretch" gap={0}>
            {isWide && focusedRoute && !findRoute(focusedRoute.name)?.isSidebarHidden && (
              <Sidebar focusedRoute={focusedRoute} />
            )}
            <Column isExpanded gap={0} role="main">
              {children}
            </Column>
            {focusedRoute && <BackgroundTasks />}
            {focusedRoute && <PushBanner />}
          </Row>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {STACK_ROUTES.map(route => (
          <Stack.Screen key={route.name} name={route.name}>
            {() => <RouteScreen definition={route} />}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
