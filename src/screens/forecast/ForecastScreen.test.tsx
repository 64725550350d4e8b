import { fireEvent, screen } from '@testing-library/react-native';

import { setAppState, setDeviceConnected } from '../../../dev/jest/device';
import { FakeServer } from '../../../dev/jest/FakeServer';
import {
  buildCashProjection,
  buildForecastReport,
  buildUpcomingItem,
} from '../../../dev/jest/forecastFixtures';
import { renderScreen } from '../../../dev/jest/renderScreen';
import { relaunchRuntime } from '../../../dev/jest/testRuntime';
import type { CashProjection, ForecastReport } from '../../api/forecast';
import { ForecastScreen } from './ForecastScreen';

function renderReport(fields: Partial<ForecastReport> = {}) {
  const server = new FakeServer().reply(
    'GET',
    '/forecast',
    buildForecastReport(fields),
  );
  return renderScreen(ForecastScreen, { server });
}

function renderProjection(fields: Partial<CashProjection>) {
  return renderReport({ projection: buildCashProjection(fields) });
}

test('leads with the lowest point and its date', async () => {
  await renderReport();

  expect(await screen.findByText('$4,000')).toBeOnTheScreen();
  expect(
    screen.getByText('Lowest in 13 weeks · Fri, Jun 19'),
  ).toBeOnTheScreen();
});

test.each([
  [
    '4000.00',
    'Should be covered, with $4,000 left across checking and savings',
  ],
  ['-2000.00', 'You may be $2,000 short that day'],
])('with %s after the largest bill, says "%s"', async (balance, message) => {
  await renderProjection({
    largest_bill: buildUpcomingItem({ balance_after: balance }),
  });

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('reveals later upcoming items on request', async () => {
  await renderProjection({
    upcoming_items: Array.from({ length: 13 }, (_, index) =>
      buildUpcomingItem({ balance_after: `${index + 1}00.00` }),
    ),
  });
  expect(await screen.findByText('Balance $1,200')).toBeOnTheScreen();
  expect(screen.queryByText('Balance $1,300')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Show more' }));

  expect(screen.getByText('Balance $1,300')).toBeOnTheScreen();
});

test('discloses dismissed items and opens their list', async () => {
  const { navigation } = await renderReport({ dismissed_item_count: 2 });

  fireEvent.press(await screen.findByText('1 in the forecast, 2 left out'));

  expect(navigation.getCurrentRoute()?.name).toBe('RecurringItems');
});

test.each([
  ['no_accounts', 'No cash to forecast yet'],
  ['not_enough_history', 'Not enough history'],
  ['out_of_date', 'Your data is out of date'],
] as const)('explains the status %s', async (status, title) => {
  await renderReport({ status, projection: null });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('shows the saved forecast after an offline relaunch', async () => {
  const runtime = await renderReport();
  await screen.findByText('$4,000');
  await setAppState('background');
  screen.unmount();
  await setDeviceConnected(false);

  await renderScreen(ForecastScreen, {
    runtime: await relaunchRuntime(runtime),
  });

  expect(screen.getByText('$4,000')).toBeOnTheScreen();
});
