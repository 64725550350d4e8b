import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setAppState, setDeviceConnected } from '../../../dev/jest/device';
import { createPromptScript } from '../../../dev/jest/lockFixtures';
import { renderScreen } from '../../../dev/jest/renderScreen';
import { useProfileSync } from '../../app/useProfileSync';
import type { PromptResult } from '../../services/biometrics';
import { LockRow } from './LockRow';

function SyncedLockRow() {
  useProfileSync();
  return <LockRow />;
}

async function renderRow(...results: PromptResult[]) {
  const { phone, services } = createPromptScript(...results);
  return { phone, ...(await renderScreen(SyncedLockRow, { services })) };
}

const getSwitch = () => screen.getByRole('switch');
const pressSwitch = () => act(async () => fireEvent.press(getSwitch()));

async function returnFromSettings() {
  await setAppState('background');
  await setAppState('active');
}

test('turns on after a successful prompt', async () => {
  await renderRow('succeeded');
  await pressSwitch();
  expect(getSwitch()).toBeChecked();
});

test('stays off after a failed prompt, and says so', async () => {
  await renderRow('failed');
  await pressSwitch();
  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(/the lock wasn’t changed/)).toBeOnTheScreen();
});

test('stays on when the prompt to turn it off is cancelled', async () => {
  await renderRow('succeeded', 'cancelled');
  await pressSwitch();
  await pressSwitch();
  expect(getSwitch()).toBeChecked();
});

test('turns off with the passcode when biometrics are denied', async () => {
  const { phone } = await renderRow('succeeded', 'succeeded');
  await pressSwitch();
  phone.biometryType = null;
  await returnFromSettings();

  await pressSwitch();

  expect(phone.showPrompt).toHaveBeenLastCalledWith(
    'passcode',
    'Turn off the Cashvane lock',
  );
  expect(getSwitch()).not.toBeChecked();
});

test('is disabled with an explanation when nothing is enrolled', async () => {
  const { phone } = await renderRow();
  phone.biometryType = null;

  await returnFromSettings();

  expect(getSwitch()).toBeDisabled();
  expect(screen.getByText(/Set up face or fingerprint/)).toBeOnTheScreen();
});

test('a change made offline reaches the profile after reconnecting', async () => {
  const { server } = await renderRow('succeeded');
  await setDeviceConnected(false);
  await pressSwitch();

  await setDeviceConnected(true);

  await waitFor(() =>
    expect(server.getRequests('PATCH', '/profile')).toContainEqual(
      expect.objectContaining({ body: { lock_enabled: true } }),
    ),
  );
});

test("signing out deletes the lock's credentials", async () => {
  const { phone, session } = await renderRow('succeeded');
  await pressSwitch();

  await act(session.signOut);

  expect(phone.hasCredentials).toBe(false);
});
