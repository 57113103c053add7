import '@/platform/intl';
import '@/locales/i18n';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PreferencesProvider, usePreferences } from '@/components/format/use-format';
import { ServicesContext } from '@/components/store/services';
import { ReadProvider } from '@/components/store/use-read';
import { TodayProvider } from '@/components/store/use-today';
import { ThemeProvider } from '@/ui/theme';
import { ToastProvider } from '@/ui/toast';
import { BackgroundWork } from './background-work';
import { CrashScreen } from './crash-screen';
import { Navigator } from './navigation/navigator';
import { StartupGate } from './startup/startup-gate';

function OnceOpen(): ReactNode {
  return !usePreferences().areGuessed && <BackgroundWork />;
}

function OpenDiary(): ReactNode {
  return (
    <ErrorBoundary fallbackRender={({ resetErrorBoundary }) => <CrashScreen onRetry={resetErrorBoundary} />}>
      <ReadProvider>
        <TodayProvider>
          <PreferencesProvider>
            <ToastProvider>
              <Navigator />
              <OnceOpen />
            </ToastProvider>
          </PreferencesProvider>
        </TodayProvider>
      </ReadProvider>
    </ErrorBoundary>
  );
}

export function App(): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <StatusBar style="auto" />
        <StartupGate>
          {(services) => (
            <ServicesContext value={services}>
              <OpenDiary />
            </ServicesContext>
          )}
        </StartupGate>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
