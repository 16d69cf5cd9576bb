import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {QueryProvider} from './features/common/QueryProvider';
import {ServicesContext} from './features/common/ServicesContext';
import {ErrorBoundary} from './features/startup/ErrorBoundary';
import {StartupGate} from './features/startup/StartupGate';
import {StorageFaultModal} from './features/startup/StorageFaultModal';
import {RootNavigator} from './navigation/RootNavigator';
import type {Services} from './services/createServices';
import {ToastHost} from './shared/components/ToastHost';
import {i18n} from './shared/i18n/i18n';
import {ThemeProvider, useTheme} from './shared/theme/ThemeProvider';

export function App({services}: {services: Services}) {
  const themePreference = useStore(
    services.settings.store,
    settings => settings.theme,
  );
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider preference={themePreference}>
            <ServicesContext value={services}>
              <ThemedStatusBar />
              <StartupGate>
                <QueryProvider>
                  <ErrorBoundary
                    onError={error =>
                      void services.diagnostics.recordCrash(error, false)
                    }>
                    <RootNavigator />
                  </ErrorBoundary>
                </QueryProvider>
                <StorageFaultModal />
              </StartupGate>
              <ToastHost />
            </ServicesContext>
          </ThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedStatusBar() {
  const {isDark} = useTheme();
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}

const styles = StyleSheet.create({root: {flex: 1}});
