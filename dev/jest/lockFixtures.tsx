import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppContent } from '../../src/app/AppContent';
import { AppProviders } from '../../src/app/AppProviders';
import type { PromptResult } from '../../src/services/biometrics';
import { createFakeServices } from '../services/createFakeServices';
import {
  createFakeBiometrics,
  createFakePhone,
} from '../services/fakeBiometrics';
import type { TestRuntime } from './testRuntime';

/** Returns services on a phone whose prompts give `results` in order, then are cancelled. */
export function createPromptScript(...results: PromptResult[]) {
  const showPrompt = jest.fn(async () => results.shift() ?? 'cancelled');
  const phone = { ...createFakePhone(), showPrompt };
  const services = {
    ...createFakeServices(),
    biometrics: createFakeBiometrics(phone),
  };
  return { phone, services };
}

/** Renders the real navigator behind the lock gate. */
export async function renderAppContent(runtime: TestRuntime): Promise<void> {
  render(
    <GestureHandlerRootView>
      <AppProviders runtime={runtime} services={runtime.services}>
        <AppContent />
      </AppProviders>
    </GestureHandlerRootView>,
  );
  await act(async () => {});
}
