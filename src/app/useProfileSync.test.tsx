import { act, screen, waitFor } from '@testing-library/react-native';
import { getTimeZone } from 'react-native-localize';

import { setDeviceConnected } from '../../dev/jest/device';
import { renderScreen } from '../../dev/jest/renderScreen';
import {
  relaunchRuntime,
  TEST_PROFILE,
  type TestRuntime,
} from '../../dev/jest/testRuntime';
import { i18n, type Language } from '../i18n';
import { languageChosen } from '../state/preferencesSlice';
import { useProfileSync } from './useProfileSync';

function ProfileSync() {
  useProfileSync();
  return null;
}

const getUpdates = ({ server }: TestRuntime) =>
  server.getRequests('PATCH', '/profile').map(request => request.body);

function chooseLanguage({ store }: TestRuntime, language: Language): void {
  act(() => {
    store.dispatch(languageChosen(language));
  });
}

async function renderSyncedProfile() {
  const runtime = await renderScreen(ProfileSync);
  await waitFor(() =>
    expect(
      runtime.store.getState().preferences.reportedTimeZone,
    ).not.toBeNull(),
  );
  return runtime;
}

test("adopts the profile's language at sign-in", async () => {
  await renderScreen(ProfileSync, { profile: { language: 'zh-Hant' } });

  await waitFor(() => expect(i18n.language).toBe('zh-Hant'));
});

test('applies a language chosen offline at once', async () => {
  const runtime = await renderSyncedProfile();
  await setDeviceConnected(false);

  chooseLanguage(runtime, 'zh-Hans');

  expect(i18n.language).toBe('zh-Hans');
});

test('sends a language chosen offline after a restart', async () => {
  const firstRuntime = await renderSyncedProfile();
  await setDeviceConnected(false);
  chooseLanguage(firstRuntime, 'zh-Hans');
  screen.unmount();
  const runtime = await renderScreen(ProfileSync, {
    runtime: await relaunchRuntime(firstRuntime),
  });

  await setDeviceConnected(true);

  await waitFor(() =>
    expect(runtime.store.getState().preferences.isLanguagePending).toBe(false),
  );
  expect(getUpdates(runtime)).toContainEqual({ language: 'zh-Hans' });
  expect(i18n.language).toBe('zh-Hans');
});

test("sends the phone's time zone once, even if another phone changes it", async () => {
  const runtime = await renderSyncedProfile();
  runtime.server.reply('GET', '/profile', {
    ...TEST_PROFILE,
    language: 'zh-Hant',
    time_zone: 'Asia/Taipei',
  });

  runtime.server.sendEvent(['profile']);

  await waitFor(() => expect(i18n.language).toBe('zh-Hant'));
  expect(getUpdates(runtime)).toEqual([{ time_zone: getTimeZone() }]);
});

test('leaves onboarding for Accounts once the profile exists', async () => {
  const { server, store } = await renderScreen(ProfileSync, { profile: null });
  expect(store.getState().session.isOnboarded).toBe(false);
  server.reply('GET', '/profile', TEST_PROFILE);

  server.sendEvent(['profile']);

  await waitFor(() =>
    expect(store.getState().session).toMatchObject({
      isOnboarded: true,
      shouldOpenAccounts: true,
    }),
  );
});
