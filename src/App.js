import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { DialogHost, SheetHost, ToastHost } from './components/ui';
import { ClockProvider } from './contexts/ClockContext';
import { FormatterProvider } from './contexts/FormatterContext';
import { ServicesContext } from './contexts/ServicesContext';
import { DoseRefresher } from './features/doses/DoseRefresher';
import { ReminderRefresher } from './features/reminders/ReminderRefresher';
import { AppEffects } from './features/startup/AppEffects';
import { StartupGate } from './features/startup/StartupGate';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ services, store }) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StartupGate>
              <AppEffects />
              <DoseRefresher />
              <ReminderRefresher />
              <FormatterProvider>
                <ClockProvider>
                  <DialogHost>
                    <ToastHost>
                      <SheetHost>
                        <RootNavigator />
                      </SheetHost>
                    </ToastHost>
                  </DialogHost>
                </ClockProvider>
              </FormatterProvider>
            </StartupGate>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
