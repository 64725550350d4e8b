import type { Services } from '../../src/services/types';
import { createFakeBiometrics, createFakePhone } from './fakeBiometrics';
import { createFakeTokenStorage } from './fakeTokenStorage';

/** In-memory services. The preview replaces those that need a visible UI. */
export function createFakeServices(): Services {
  return {
    authBrowser: { openAuthSession: async () => ({ type: 'cancelled' }) },
    biometrics: createFakeBiometrics(createFakePhone()),
    crashReporter: { reportCrash: () => {} },
    documentPicker: { pickDocument: async () => null },
    fileCache: { deleteFiles: async () => {} },
    shareSheet: { shareFile: async () => {} },
    splash: { hide: async () => {} },
    tokenStorage: createFakeTokenStorage(),
  };
}
