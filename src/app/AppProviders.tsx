import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { ApiContext } from '../api/ApiContext';
import { ServicesContext } from '../services/ServicesContext';
import type { Services } from '../services/types';
import { useAppSelector } from '../state/hooks';
import { AppThemeProvider } from '../theme';
import type { Runtime } from './runtime/createRuntime';
import { RuntimeContext } from './runtime/RuntimeContext';

interface Props {
  runtime: Runtime;
  services: Services;
  children: ReactNode;
}

function PreferredThemeProvider({ children }: { children: ReactNode }) {
  const appearance = useAppSelector(state => state.preferences.appearance);
  return (
    <AppThemeProvider appearance={appearance}>{children}</AppThemeProvider>
  );
}

export function AppProviders({ runtime, services, children }: Props) {
  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <ApiContext value={runtime.api}>
          <StoreProvider store={runtime.store}>
            <QueryClientProvider client={runtime.queryClient}>
              <PreferredThemeProvider>{children}</PreferredThemeProvider>
            </QueryClientProvider>
          </StoreProvider>
        </ApiContext>
      </RuntimeContext>
    </ServicesContext>
  );
}
