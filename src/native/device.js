import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, BackHandler, Linking } from 'react-native';

const EXPO_MONDAY = 2;

function getTimeZone() {
  return getCalendars()[0].timeZone;
}

export function createDevice() {
  const launchTimeZone = getTimeZone();

  return {
    getLocale() {
      const [{ languageTag, regionCode }] = getLocales();
      const [{ uses24hourClock, firstWeekday }] = getCalendars();
      return {
        languageTag,
        regionCode,
        uses24HourClock: uses24hourClock ?? true,
        // expo-localization numbers the weekdays from Sunday = 1.
        firstIsoWeekday: (firstWeekday ?? EXPO_MONDAY) - 1 || 7,
      };
    },

    /** Hermes caches the time zone, so Date keeps using the old one until the app reloads. */
    hasTimeZoneChanged: () => getTimeZone() !== launchTimeZone,
    reloadApp: () => reloadAppAsync(),

    /** Applies the theme to native views: pickers, the keyboard and the root background. */
    applyTheme(themeMode, backgroundColor) {
      Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
      setBackgroundColorAsync(backgroundColor);
    },

    /** Sends Android's back button to `listener` alone. Returns the unsubscribe function. */
    interceptBackButton(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },

    moveScreenReaderFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    hideSplashScreen: () => hide(),
    openSystemSettings: () => Linking.openSettings(),
  };
}
