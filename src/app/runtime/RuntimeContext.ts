import { createContext, useContext } from 'react';

import type { Runtime } from './createRuntime';
import type { SessionManager } from './SessionManager';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) {
    throw new Error('useRuntime requires a RuntimeContext provider.');
  }
  return runtime;
}

export function useSessionActions(): SessionManager {
  return useRuntime().session;
}
