import { fireEvent, screen } from '@testing-library/react-native';

import { setDeviceConnected } from '../../../dev/jest/device';
import { FakeServer } from '../../../dev/jest/FakeServer';
import {
  buildRecurringItem,
  buildRecurringItemsReport,
} from '../../../dev/jest/forecastFixtures';
import { renderScreen } from '../../../dev/jest/renderScreen';
import type { RecurringItem } from '../../api/forecast';
import { RecurringItemsScreen } from './RecurringItemsScreen';

const DISMISSAL_PATH = '/recurring-items/{item_key}/dismissal';
const DISMISSED_HEADING = 'Left out of the forecast';

function renderItem(fields: Partial<RecurringItem> = {}) {
  let item = buildRecurringItem(fields);
  const createDismissalHandler = (isDismissed: boolean) => () => {
    item = { ...item, is_dismissed: isDismissed };
    return new Response(null, { status: 204 });
  };
  const server = new FakeServer()
    .reply('GET', '/recurring-items', () => buildRecurringItemsReport([item]))
    .reply('PUT', DISMISSAL_PATH, createDismissalHandler(true))
    .reply('DELETE', DISMISSAL_PATH, createDismissalHandler(false));
  return renderScreen(RecurringItemsScreen, { server });
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('lists an item with its next date and amount', async () => {
  await renderItem();

  expect(await screen.findByText('Next Jun 19')).toBeOnTheScreen();
  expect(screen.getByText('−$6,000.00')).toBeOnTheScreen();
});

test('requests the yearly and half-yearly items', async () => {
  const { server } = await renderItem();
  await screen.findByText('Gusto');

  const [request] = server.getRequests('GET', '/recurring-items');

  expect(request?.query).toEqual({ include_long_intervals: 'true' });
});

test.each([
  ['semiannual', 'Every 6 months'],
  ['annual', 'Yearly'],
] as const)('labels the %s frequency', async (frequency, label) => {
  await renderItem({ frequency });

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test('shows the year of the next date of a yearly item', async () => {
  await renderItem({ frequency: 'annual', next_date: '2027-06-04' });

  expect(await screen.findByText('Next Jun 4, 2027')).toBeOnTheScreen();
});

test('shows the year of the last date of a yearly item', async () => {
  await renderItem({ frequency: 'annual', last_date: '2025-06-19' });

  await pressButton(/Gusto/);

  expect(screen.getByText('Thu, Jun 19, 2025')).toBeOnTheScreen();
});

test('marks a price rise', async () => {
  await renderItem({ previous_amount: '-5500.00' });

  expect(await screen.findByText('Up from $5,500.00')).toBeOnTheScreen();
});

test('moves a dismissed item to its own group', async () => {
  await renderItem();

  await pressButton(/Gusto/);
  await pressButton('Leave out of the forecast');

  expect(await screen.findByText(DISMISSED_HEADING)).toBeOnTheScreen();
});

test('undoes a dismissal from its toast', async () => {
  await renderItem();
  await pressButton(/Gusto/);
  await pressButton('Leave out of the forecast');

  await pressButton('Undo');

  expect(await screen.findByText('Bills')).toBeOnTheScreen();
});

test('restores a dismissed item', async () => {
  await renderItem({ is_dismissed: true });

  await pressButton(/Gusto/);
  await pressButton('Restore');

  expect(await screen.findByText('Bills')).toBeOnTheScreen();
});

test('reports a failed dismissal and keeps the item', async () => {
  const { server } = await renderItem();
  server.replyWithError('PUT', DISMISSAL_PATH, 500, 'internal_error');

  await pressButton(/Gusto/);
  await pressButton('Leave out of the forecast');

  expect(await screen.findByTestId('toast')).toHaveTextContent(/went wrong/);
  expect(
    screen.queryByText(DISMISSED_HEADING, { includeHiddenElements: true }),
  ).toBeNull();
});

test('disables dismissal while offline', async () => {
  await renderItem();
  await pressButton(/Gusto/);

  await setDeviceConnected(false);

  expect(
    screen.getByRole('button', { name: 'Leave out of the forecast' }),
  ).toBeDisabled();
});

test('explains an empty list', async () => {
  const server = new FakeServer().reply(
    'GET',
    '/recurring-items',
    buildRecurringItemsReport([]),
  );

  await renderScreen(RecurringItemsScreen, { server });

  expect(await screen.findByText('Nothing recurring yet')).toBeOnTheScreen();
});
