import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { API_URL } from '../../dev/jest/FakeServer';
import { launchRuntime, signInUser } from '../../dev/jest/testRuntime';
import type { Services } from '../services/types';
import { App } from './App';

const STARTUP_ERROR = 'Couldn’t open your saved data';

async function storeSession(): Promise<Services> {
  const runtime = await launchRuntime();
  await signInUser(runtime);
  await runtime.stop();
  return runtime.services;
}

function renderApp(services: Services): void {
  render(<App services={services} config={{ apiUrl: API_URL }} />);
}

afterEach(() => jest.restoreAllMocks());

test('hides the splash once the stored session is on screen', async () => {
  const services = await storeSession();
  const hideSplash = jest.spyOn(services.splash, 'hide');

  renderApp(services);

  expect(hideSplash).not.toHaveBeenCalled();
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect(hideSplash).toHaveBeenCalled();
});

test('keeps the session when an unreadable keychain recovers on Retry', async () => {
  const services = await storeSession();
  jest
    .spyOn(services.tokenStorage, 'getToken')
    .mockRejectedValueOnce(new Error('Keychain is locked'));
  renderApp(services);
  await screen.findByText(STARTUP_ERROR);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('resetting corrupt storage signs the user out', async () => {
  const services = await storeSession();
  await AsyncStorage.setItem('persist:preferences', '{corrupt');
  renderApp(services);

  fireEvent.press(
    await screen.findByRole('button', { name: 'Reset this phone’s data' }),
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Reset' }));

  await waitFor(() =>
    expect(
      screen.queryByText(STARTUP_ERROR, { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
  expect(await services.tokenStorage.getToken()).toBeNull();
});
