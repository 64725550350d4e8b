import { useQueryClient } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { setDeviceConnected } from '../../dev/jest/device';
import { renderElement } from '../../dev/jest/renderScreen';
import { launchRuntime } from '../../dev/jest/testRuntime';
import { AppText } from '../components';
import { languageChosen } from '../state/preferencesSlice';
import { CrashBoundary } from './CrashBoundary';

const INVALID_QUERY_KEY = ['invalid'];
const RENDER_ERROR = new TypeError('The cached reply is invalid.');

function CacheReader() {
  if (useQueryClient().getQueryData(INVALID_QUERY_KEY)) {
    throw RENDER_ERROR;
  }
  return <AppText>Recovered</AppText>;
}

async function renderCrash() {
  const crashReporter = { reportCrash: jest.fn() };
  const runtime = await launchRuntime();
  runtime.queryClient.setQueryData(INVALID_QUERY_KEY, true);
  await renderElement(
    <CrashBoundary crashReporter={crashReporter}>
      <CacheReader />
    </CrashBoundary>,
    { runtime },
  );
  return { ...runtime, crashReporter };
}

const pressRestart = () =>
  fireEvent.press(screen.getByText('Restart Cashvane'));

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

test('reports the error', async () => {
  const { crashReporter } = await renderCrash();
  expect(crashReporter.reportCrash.mock.calls).toEqual([[RENDER_ERROR]]);
});

test("shows the recovery screen in the user's language", async () => {
  const { store } = await renderCrash();
  act(() => {
    store.dispatch(languageChosen('zh-Hant'));
  });
  expect(screen.getByText('發生錯誤')).toBeOnTheScreen();
});

test('restarting recovers from an invalid cached reply', async () => {
  await renderCrash();
  pressRestart();
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

test('restarting offline keeps the cache', async () => {
  const { queryClient } = await renderCrash();
  await setDeviceConnected(false);
  pressRestart();
  expect(queryClient.getQueryData(INVALID_QUERY_KEY)).toBe(true);
});
