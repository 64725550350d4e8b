import { fireEvent, screen } from '@testing-library/react-native';

import { setAppState } from '../../../dev/jest/device';
import { FakeServer } from '../../../dev/jest/FakeServer';
import { renderScreen } from '../../../dev/jest/renderScreen';
import {
  buildHomeReport,
  buildTotal,
  buildUndatedRunway,
  LABOR,
} from '../../../dev/jest/reportFixtures';
import { relaunchRuntime } from '../../../dev/jest/testRuntime';
import type { HomeReport } from '../../api/reports';
import { HomeScreen } from './HomeScreen';

async function renderHome(overrides?: Partial<HomeReport>) {
  const server = new FakeServer().reply(
    'GET',
    '/home',
    buildHomeReport(overrides),
  );
  const runtime = await renderScreen(HomeScreen, { server });
  await screen.findByText('Cash on hand');
  return runtime;
}

test('leads with cash and the runway', async () => {
  await renderHome();

  expect(screen.getByText('$12,000.50')).toBeOnTheScreen();
  expect(screen.getByText('3.0 months')).toBeOnTheScreen();
  expect(screen.getByText('Cash lasts until Apr 24, 2027')).toBeOnTheScreen();
});

test('draws from the cache after a restart, without waiting for a reply', async () => {
  const firstRuntime = await renderHome();
  await setAppState('background');
  screen.unmount();
  firstRuntime.server.reply('GET', '/home', () => new Promise(() => {}));

  await renderScreen(HomeScreen, {
    runtime: await relaunchRuntime(firstRuntime),
  });

  expect(screen.getByText('$12,000.50')).toBeOnTheScreen();
});

test('without accounts shows zero cash, no runway and a way to add one', async () => {
  const { navigation } = await renderHome({
    cash: buildTotal(0),
    runway: buildUndatedRunway('no_accounts'),
    chart: null,
  });

  expect(screen.getByText('$0.00')).toBeOnTheScreen();
  expect(screen.getByText('No runway yet')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Add an account' }));

  expect(navigation.getCurrentRoute()?.name).toBe('Accounts');
});

test.each([
  ['Income', { flow: 'income' }],
  ['Spend', { flow: 'spend' }],
  ['Labor', { flow: 'spend', category: LABOR.id }],
  ['Uncategorized', { flow: 'spend', uncategorized: true }],
  ['Pending spend', { flow: 'spend', pending: true }],
])('%s opens the transactions behind it', async (label, filters) => {
  const { navigation } = await renderHome({ pending_spend: buildTotal(40) });

  fireEvent.press(screen.getByText(label));

  expect(navigation.getCurrentRoute()?.params).toEqual({
    filters: { month: '2027-01', ...filters },
  });
});

test.each([
  ['Cash on hand', 'Accounts'],
  ['Runway', 'Runway'],
  ['Cards owed', 'CreditCards'],
])('%s opens %s', async (label, routeName) => {
  const { navigation } = await renderHome();

  fireEvent.press(screen.getByText(label));

  expect(navigation.getCurrentRoute()?.name).toBe(routeName);
});

test('has no pending line when nothing is pending', async () => {
  await renderHome();

  expect(screen.queryByText(/Pending/)).toBeNull();
});

test('marks approximate figures', async () => {
  await renderHome({
    spend: buildTotal(110, true),
    is_runway_approximate: true,
  });

  expect(screen.getByText('approx. $110')).toBeOnTheScreen();
  expect(screen.getByText('approx. 3.0 months')).toBeOnTheScreen();
});

test('names an omitted currency', async () => {
  await renderHome({ omitted_currencies: ['XOF'] });

  expect(screen.getByText(/XOF/)).toBeOnTheScreen();
});

test('names an out-of-date source and the date its data ends', async () => {
  await renderHome({
    outdated_sources: [
      { name: 'Harbor Bank', data_end_date: '2020-11-20', is_imported: false },
    ],
  });

  expect(
    screen.getByText('Harbor Bank is out of date: its data ends Nov 20, 2020.'),
  ).toBeOnTheScreen();
});

test('says how long ago the banks were synced', async () => {
  await renderHome({
    last_synced_at: new Date(Date.now() - 4 * 60_000).toISOString(),
  });

  expect(screen.getByText('Synced 4 min ago')).toBeOnTheScreen();
});

test('follows a change announced by the server', async () => {
  const { server } = await renderHome();
  server.reply('GET', '/home', buildHomeReport({ cash: buildTotal(7) }));

  server.sendEvent(['accounts']);

  expect(await screen.findByText('$7.00')).toBeOnTheScreen();
});
