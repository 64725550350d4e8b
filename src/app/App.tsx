import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '../services/types';
import { AppThemeProvider } from '../theme';
import { AppContent } from './AppContent';
import { AppProviders } from './AppProviders';
import type { AppConfig } from './config';
import { CrashBoundary } from './CrashBoundary';
import { StartupErrorScreen } from './StartupErrorScreen';
import { useRuntimeLoader } from './useRuntimeLoader';

// The sheet and chart libraries trigger warnings that the app cannot act on.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

interface Props {
  services: Services;
  config: AppConfig;
}

export function App({ services, config }: Props) {
  const { state, retryLoad, resetStorage } = useRuntimeLoader(services, config);
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      void services.splash.hide();
    }
  }, [isLoading, services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {state.status === 'failed' && (
          <AppThemeProvider appearance="system">
            <StartupErrorScreen onRetry={retryLoad} onReset={resetStorage} />
          </AppThemeProvider>
        )}
        {state.status === 'ready' && (
          <AppProviders runtime={state.runtime} services={services}>
            <CrashBoundary crashReporter={services.crashReporter}>
              <AppContent />
            </CrashBoundary>
          </AppProviders>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
