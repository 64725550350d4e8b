import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppContent } from '../../src/app/AppContent';
import { AppProviders } from '../../src/app/AppProviders';
import type { PromptResult } from '../../src/services/biometrics';
import { TRANSITION_DURATION_MS } from '../../src/theme';
import { createFakeServices } from '../services/createFakeServices';
import {
  createFakeBiometrics,
  createFakePhone,
} from '../services/fakeBiometrics';
import { waitForReplies, type TestRuntime } from './testRuntime';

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

/** Renders the real navigator behind the lock gate, and waits until its launch has ended. */
export async function renderAppContent(runtime: TestRuntime): Promise<void> {
  render(
    <GestureHandlerRootView>
      <AppProviders runtime={runtime} services={runtime.services}>
        <AppContent />
      </AppProviders>
    </GestureHandlerRootView>,
  );
  await waitForReplies(runtime);
  // The tab navigator ends its first transition from a timer, with no visible change to wait for.
  await act(
    () =>
      new Promise<void>(resolve => setTimeout(resolve, TRANSITION_DURATION_MS)),
  );
}
