import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { useTheme } from '../contexts/ThemeContext';
import { cabinetRoutes } from '../features/cabinet/cabinet.routes';
import { healthRoutes } from '../features/health/health.routes';
import { exportRoutes, importRoutes } from '../features/importExport/importExport.routes';
import { ActiveProfileContext } from '../features/profiles/ActiveProfileContext';
import { FirstRunScreen } from '../features/profiles/FirstRunScreen';
import { useHousehold } from '../features/profiles/profiles.api';
import { profileRoutes } from '../features/profiles/profiles.routes';
import { reminderRoutes } from '../features/reminders/reminders.routes';
import { useNotificationNavigation } from '../features/reminders/useNotificationNavigation';
import { reportRoutes } from '../features/report/report.routes';
import { settingsRoutes } from '../features/settings/settings.routes';
import { statsRoutes } from '../features/stats/stats.routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const FIRST_RUN_ROUTES = [{ name: 'FirstRun', component: FirstRunScreen }, ...importRoutes];

const MAIN_ROUTES = [
  { name: 'Tabs', component: TabNavigator },
  ...profileRoutes,
  ...cabinetRoutes,
  ...healthRoutes,
  ...statsRoutes,
  ...reportRoutes,
  ...reminderRoutes,
  ...exportRoutes,
  ...importRoutes,
  ...settingsRoutes,
];

// A route with `isModal` slides up but stays a card in the stack. A native modal would be presented
// above the toasts and sheets, and iOS would refuse to present a dialog from beneath it.
const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
  // On iOS 26 a swipe anywhere goes back, which would close a form or a zoomed photo.
  fullScreenGestureEnabled: false,
};

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const { activeProfile } = useHousehold();
  const routes = activeProfile ? MAIN_ROUTES : FIRST_RUN_ROUTES;
  const navigationRef = useNavigationContainerRef();
  useNotificationNavigation(navigationRef);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  return (
    <ActiveProfileContext value={activeProfile}>
      <NavigationContainer
        ref={navigationRef}
        theme={navigationTheme}
        documentTitle={{ enabled: false }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Group navigationKey={activeProfile ? 'main' : 'firstRun'}>
            {routes.map(({ name, component, isModal }) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                options={isModal ? MODAL_OPTIONS : undefined}
              />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </ActiveProfileContext>
  );
}
