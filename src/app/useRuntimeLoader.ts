import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import type { Services } from '../services/types';
import type { Stop } from '../state/observeStore';
import type { AppConfig } from './config';
import { applyLanguage } from './runtime/applyLanguage';
import { createRuntime, type Runtime } from './runtime/createRuntime';
import { startBackgroundTasks } from './runtime/startBackgroundTasks';

type LoadState =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'ready'; runtime: Runtime };

/** Creates the runtime and runs its background tasks while the component is mounted. */
export function useRuntimeLoader(services: Services, { apiUrl }: AppConfig) {
  const [state, setState] = useState<LoadState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCancelled = false;
    let stopTasks: Stop | undefined;
    createRuntime(services, { apiUrl }).then(
      runtime => {
        if (!isCancelled) {
          stopTasks = startBackgroundTasks(runtime);
          setState({ status: 'ready', runtime });
        }
      },
      () => {
        if (!isCancelled) {
          applyLanguage(null);
          setState({ status: 'failed' });
        }
      },
    );
    return () => {
      isCancelled = true;
      stopTasks?.();
    };
  }, [apiUrl, attemptCount, services]);

  function retryLoad(): void {
    setAttemptCount(count => count + 1);
  }

  /** Without a stored user, the next load also clears the token. */
  function resetStorage(): void {
    AsyncStorage.clear().then(retryLoad, retryLoad);
  }

  return { state, retryLoad, resetStorage };
}
