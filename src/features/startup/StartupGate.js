import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { ThemeProvider, useTheme } from '../../contexts/ThemeContext';
import { SCHEMA_VERSION_ERROR_NAME } from '../../db/migrate';
import { useGetSettingsQuery } from '../../store/settings.api';
import { FONT_ASSETS } from '../../styles/fonts';
import { useGetHouseholdQuery } from '../profiles/profiles.api';
import { ErrorBoundary } from './ErrorBoundary';
import { FailureScreen } from './FailureScreen';

const SCHEMA_VERSION_FAILURE = {
  icon: 'arrow-alt-circle-up',
  title: 'Update Yarrow to continue',
  message:
    'Your records were saved by a newer version of Yarrow. They haven’t been changed, and will open after you update the app.',
};

const OPEN_FAILURE = {
  icon: 'database',
  title: 'Couldn’t open your records',
  message:
    'Nothing has been deleted. Check that this phone has free space, then try again. Don’t uninstall Yarrow: that would remove your records.',
};

function ThemedStatusBar() {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}

/** Keeps the splash screen up until the fonts, the settings and the profiles are loaded. */
export function StartupGate({ children }) {
  const { device } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const settingsQuery = useGetSettingsQuery();
  const householdQuery = useGetHouseholdQuery();

  const databaseError = settingsQuery.error ?? householdQuery.error;
  const hasData = Boolean(settingsQuery.data && householdQuery.data);
  const isSettled = Boolean((areFontsLoaded || fontError) && (hasData || databaseError));

  useEffect(() => {
    if (isSettled) {
      device.hideSplashScreen();
    }
  }, [device, isSettled]);

  if (!isSettled) {
    return null;
  }

  const retryQueries = () => Promise.all([settingsQuery.refetch(), householdQuery.refetch()]);
  const failure =
    databaseError?.name === SCHEMA_VERSION_ERROR_NAME ? SCHEMA_VERSION_FAILURE : OPEN_FAILURE;

  return (
    <ThemeProvider themeMode={settingsQuery.data?.themeMode ?? 'system'}>
      <ThemedStatusBar />
      {/* A later failed read must not unmount the app, which would discard an open form. */}
      {hasData ? (
        <ErrorBoundary>{children}</ErrorBoundary>
      ) : (
        <FailureScreen {...failure} error={databaseError} onRetry={retryQueries} />
      )}
    </ThemeProvider>
  );
}
