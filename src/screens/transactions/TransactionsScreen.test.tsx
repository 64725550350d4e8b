import '@shopify/flash-list/jestSetup';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { setDeviceConnected } from '../../../dev/jest/device';
import { renderScreen } from '../../../dev/jest/renderScreen';
import {
  buildTransaction,
  buildTransactions,
  TransactionServer,
} from '../../../dev/jest/transactionFixtures';
import { createRowEdit, type Transaction } from '../../api/editOverlay';
import type { TransactionFilters } from '../../app/navigation/types';
import { editQueued } from '../../state/editQueueSlice';
import { FilteredTransactionsScreen } from './FilteredTransactionsScreen';
import { TransactionsScreen } from './TransactionsScreen';

async function renderList(rows: Transaction[], filters?: TransactionFilters) {
  const server = new TransactionServer(rows);
  const runtime = await (filters
    ? renderScreen(FilteredTransactionsScreen, { server, params: { filters } })
    : renderScreen(TransactionsScreen, { server }));
  await screen.findAllByTestId('transaction-row');
  return { ...runtime, server };
}

const waitForListQuery = (server: TransactionServer, expected: object) =>
  waitFor(() =>
    expect(server.getRequests('GET', '/transactions').at(-1)?.query).toEqual(
      expected,
    ),
  );

const typeSearch = (text: string) =>
  fireEvent.changeText(screen.getByLabelText('Search transactions'), text);

it('shows one heading for each day', async () => {
  await renderList([
    ...buildTransactions(2),
    buildTransaction(2, { posted_date: '2026-03-09' }),
  ]);
  expect(screen.getAllByRole('heading', { name: /Mar \d/ })).toHaveLength(2);
});

it('shows a foreign amount in its own currency', async () => {
  await renderList([buildTransaction(0, { currency: 'EUR' })]);
  expect(screen.getByText('−€120.50')).toBeOnTheScreen();
});

it('names the other account of a transfer', async () => {
  await renderList([
    buildTransaction(0, {
      is_transfer: true,
      transfer_account_name: 'Visa',
      transfer_account_mask: '7730',
    }),
  ]);
  expect(screen.getByText('To Visa 7730')).toBeOnTheScreen();
});

it('opens the detail of a row', async () => {
  const { navigation } = await renderList(buildTransactions(1));
  fireEvent.press(screen.getByText('Merchant 0'));
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'TransactionDetail',
    params: { transactionId: buildTransaction(0).id },
  });
});

it.each([
  ['Account', 'Business Checking 4821', { account: 'account-1' }],
  ['Category', 'Labor', { category: 'labor' }],
  ['Category', 'Uncategorized', { uncategorized: 'true' }],
])('filters by %s: %s', async (chip, option, expected) => {
  const { server } = await renderList(buildTransactions(1));
  fireEvent.press(screen.getByText(chip));
  fireEvent.press(await screen.findByText(option));
  await waitForListQuery(server, expected);
});

it.each<[TransactionFilters, string]>([
  [{ month: '2026-03' }, 'Mar 2026'],
  [{ account: 'account-1' }, 'Business Checking 4821'],
  [{ category: 'food_cost' }, 'Food cost'],
  [{ review: 'unreviewed' }, 'Needs review'],
  [{ flow: 'spend' }, 'Spend'],
  [{ pending: false }, 'Posted'],
  [{ one_time: false }, 'Not one-time'],
  [{ start_date: '2026-03-08' }, 'Since Mar 8'],
])('removes the initial filter %j', async (filters, label) => {
  const { server } = await renderList(buildTransactions(1), filters);
  fireEvent.press(
    await screen.findByLabelText(new RegExp(`^Remove filter: ${label}`)),
  );
  await waitForListQuery(server, {});
});

it('removes a row from a filtered list when an offline edit stops it matching', async () => {
  const { store } = await renderList(buildTransactions(2), {
    review: 'unreviewed',
  });
  await setDeviceConnected(false);
  const edit = createRowEdit(buildTransaction(0), { review_state: 'reviewed' });
  await act(async () => store.dispatch(editQueued(edit)));
  expect(screen.queryByText('Merchant 0')).toBeNull();
});

it('keeps an unsent edit on screen through a refetch', async () => {
  const { server, store } = await renderList(buildTransactions(1));
  server.reply(
    'PATCH',
    '/transactions/{transaction_id}',
    () => new Promise(() => {}),
  );
  const edit = createRowEdit(buildTransaction(0), { category_id: 'labor' });
  await act(async () => store.dispatch(editQueued(edit)));

  server.rows = [buildTransaction(0, { merchant_name: 'Renamed by the bank' })];
  await act(async () => server.sendEvent(['transactions']));

  await screen.findByText('Renamed by the bank');
  expect(screen.getByText('Labor · Checking 4821')).toBeOnTheScreen();
});

it('clears a search that has no results', async () => {
  await renderList(buildTransactions(1));
  typeSearch('nothing');
  fireEvent.press(await screen.findByText('Clear filters'));
  await screen.findByText('Merchant 0');
  expect(screen.getByLabelText('Search transactions')).toHaveDisplayValue('');
});

it('does not show unfiltered rows for a filter that is not cached offline', async () => {
  await renderList(buildTransactions(1));
  await setDeviceConnected(false);
  fireEvent.press(screen.getByText('Needs review'));
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

it('asks for a bank sync on a pull', async () => {
  const { server } = await renderList(buildTransactions(1));
  server.reply('POST', '/connections/refresh', undefined);
  await act(async () =>
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'),
  );
  expect(server.getRequests('POST', '/connections/refresh')).toHaveLength(1);
});

it('leads to Accounts when there are no transactions', async () => {
  const server = new TransactionServer([]);
  const { navigation } = await renderScreen(TransactionsScreen, { server });
  fireEvent.press(await screen.findByText('Go to Accounts'));
  expect(navigation.getCurrentRoute()?.name).toBe('Accounts');
});
