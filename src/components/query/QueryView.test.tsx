import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { setAppState, setDeviceConnected } from '../../../dev/jest/device';
import { FakeServer } from '../../../dev/jest/FakeServer';
import { renderScreen } from '../../../dev/jest/renderScreen';
import { relaunchRuntime } from '../../../dev/jest/testRuntime';
import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import { createQueryKey } from '../../api/queryKeys';
import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { QueryView } from './QueryView';

const QUERY_KEY = createQueryKey('health', ['accounts']);
const HEALTH = { redis_available: true };

function SampleScreen() {
  const api = useApi();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => unwrap(api.GET('/health')),
  });
  return (
    <Screen header={null}>
      <QueryView query={query} skeleton={<AppText>Skeleton</AppText>}>
        {() => <AppText>Content</AppText>}
      </QueryView>
    </Screen>
  );
}

async function renderLoadedScreen() {
  const server = new FakeServer().reply('GET', '/health', HEALTH);
  const runtime = await renderScreen(SampleScreen, { server });
  await screen.findByText('Content');
  return runtime;
}

test('shows the skeleton while loading', async () => {
  const server = new FakeServer().reply(
    'GET',
    '/health',
    () => new Promise<never>(() => {}),
  );

  await renderScreen(SampleScreen, { server });

  expect(screen.getByText('Skeleton')).toBeOnTheScreen();
});

test('recovers from an error through Retry', async () => {
  const server = new FakeServer().replyWithError(
    'GET',
    '/health',
    500,
    'internal_error',
  );
  await renderScreen(SampleScreen, { server });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.reply('GET', '/health', HEALTH);

  fireEvent.press(retryButton);

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});

test('offline with no cache, says so and loads on reconnection', async () => {
  const server = new FakeServer().reply('GET', '/health', HEALTH);
  await setDeviceConnected(false);
  await renderScreen(SampleScreen, { server });
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();

  await setDeviceConnected(true);

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});

test('draws cached data at once on a cold start without a network', async () => {
  const firstRuntime = await renderLoadedScreen();
  await setAppState('background');
  screen.unmount();
  await setDeviceConnected(false);

  await renderScreen(SampleScreen, {
    runtime: await relaunchRuntime(firstRuntime),
  });

  expect(screen.getByText('Content')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline — last updated/)).toBeOnTheScreen();
});

test("dates the offline notice by the screen's own data", async () => {
  const { queryClient } = await renderLoadedScreen();
  await setDeviceConnected(false);

  act(() => {
    queryClient.setQueryData(QUERY_KEY, HEALTH, {
      updatedAt: new Date(2020, 2, 4, 9, 30).getTime(),
    });
  });

  expect(
    await screen.findByText('Offline — last updated Mar 4, 2020 9:30 AM'),
  ).toBeOnTheScreen();
});

test('keeps the data and warns when a refetch fails', async () => {
  const { server } = await renderLoadedScreen();
  server.replyWithError('GET', '/health', 500, 'internal_error');

  server.sendEvent(['accounts']);

  expect(await screen.findByText(/^Couldn’t update/)).toBeOnTheScreen();
  expect(screen.getByText('Content')).toBeOnTheScreen();
});
