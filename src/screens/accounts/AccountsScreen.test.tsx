import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  buildAccount,
  buildConnection,
  createAccountsServer,
  replyWithAccounts,
} from '../../../dev/jest/accountFixtures';
import { setDeviceConnected } from '../../../dev/jest/device';
import { renderScreen } from '../../../dev/jest/renderScreen';
import type { Account, Connection } from '../../api/accounts';
import { AccountsScreen } from './AccountsScreen';

const REFRESH_PATH = '/connections/{connection_id}/refresh';
const CONNECTION_PATH = '/connections/{connection_id}';

async function renderAccounts(connections: Connection[], imported?: Account[]) {
  const server = createAccountsServer(connections, imported);
  const runtime = await renderScreen(AccountsScreen, { server });
  await screen.findByRole('button', { name: 'Import a statement' });
  return runtime;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('the list', () => {
  test.each([
    ['linking', 'Connecting'],
    ['syncing', 'Syncing'],
    ['active', 'Active'],
    ['needs_reauth', 'Sign in needed'],
    ['error', 'Sync failed'],
  ] as const)('shows status %s as "%s"', async (status, label) => {
    await renderAccounts([buildConnection({ status })]);

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  test.each<[Partial<Account>, RegExp]>([
    [{}, /Checking · 4821\$10,000\.00$/],
    [{ mask: null, current_balance: '-25.00' }, /Checking−\$25\.00$/],
    [{ currency: 'JPY', current_balance: '250000' }, /¥250,000$/],
    [{ type: 'credit', current_balance: '750.25' }, /\$750\.25owed$/],
    [{ type: 'credit', current_balance: '-50.00' }, /\$50\.00in credit$/],
    [{ is_closed: true }, /4821 · Closed/],
    [
      { is_unavailable: true, data_end_date: '2020-03-05' },
      /Not updated since Mar 5, 2020/,
    ],
  ])('describes an account with %j', async (fields, expectedText) => {
    await renderAccounts([
      buildConnection({ accounts: [buildAccount(fields)] }),
    ]);

    expect(
      screen.getByRole('button', { name: /Business Checking/ }),
    ).toHaveTextContent(expectedText);
  });

  test('opens the transactions of an account', async () => {
    const { navigation } = await renderAccounts([buildConnection()]);

    await pressButton(/Business Checking/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'FilteredTransactions',
      params: { filters: { account: 'account-1' } },
    });
  });

  test('explains a login that has no supported account', async () => {
    await renderAccounts([buildConnection({ accounts: [] })]);

    expect(screen.getByText(/shared no checking/)).toBeOnTheScreen();
  });

  test('disables the menu offline and gives the reason', async () => {
    await renderAccounts([buildConnection()]);
    await setDeviceConnected(false);

    await pressButton('Options for Harbor Bank');

    expect(screen.getByRole('button', { name: /^Refresh/ })).toBeDisabled();
    expect(screen.getByText(/back online/)).toBeOnTheScreen();
  });
});

describe('refreshing', () => {
  test('starts a sync of the chosen connection', async () => {
    const { server } = await renderAccounts([buildConnection()]);
    server.reply('POST', REFRESH_PATH, undefined);
    replyWithAccounts(server, [buildConnection({ status: 'syncing' })]);

    await pressButton('Options for Harbor Bank');
    await pressButton(/^Refresh/);

    expect(await screen.findByText('Syncing')).toBeOnTheScreen();
    expect(server.getRequests('POST', REFRESH_PATH)).toMatchObject([
      { path: '/connections/connection-1/refresh' },
    ]);
  });

  test('is disabled while a sync runs', async () => {
    await renderAccounts([buildConnection({ status: 'syncing' })]);

    await pressButton('Options for Harbor Bank');

    expect(screen.getByRole('button', { name: /^Refresh/ })).toBeDisabled();
  });

  test('reports a refused retry', async () => {
    const { server } = await renderAccounts([
      buildConnection({ status: 'error' }),
    ]);
    server.replyWithError('POST', REFRESH_PATH, 500, 'internal_error');

    await pressButton('Retry');

    expect(await screen.findByText(/wrong on our side/)).toBeOnTheScreen();
  });

  test('a pull starts a sync of every connection', async () => {
    const { server } = await renderAccounts([buildConnection()]);
    server.reply('POST', '/connections/refresh', undefined);

    await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

    expect(server.getRequests('POST', '/connections/refresh')).toHaveLength(1);
  });
});

describe('removing a connection', () => {
  async function openRemovalDialog() {
    const runtime = await renderAccounts([
      buildConnection({ transaction_count: 1588 }),
    ]);
    await pressButton('Options for Harbor Bank');
    await pressButton(/^Remove/);
    await screen.findByText('Remove Harbor Bank?');
    return runtime;
  }

  test('first states how many transactions are deleted', async () => {
    const { server } = await openRemovalDialog();

    expect(screen.getByText(/its 1,588 transactions/)).toBeOnTheScreen();
    expect(server.getRequests('DELETE', CONNECTION_PATH)).toEqual([]);
  });

  test('takes it off the list once confirmed', async () => {
    const { server } = await openRemovalDialog();
    replyWithAccounts(server, []).reply('DELETE', CONNECTION_PATH, undefined);

    await pressButton('Remove');

    expect(await screen.findByText('No accounts yet')).toBeOnTheScreen();
    expect(
      await screen.findByText('Harbor Bank was removed.'),
    ).toBeOnTheScreen();
  });

  test('closes the dialog when the network fails during the refetch', async () => {
    const { server } = await openRemovalDialog();
    server
      .reply('DELETE', CONNECTION_PATH, undefined)
      .reply('GET', '/accounts', () => new Promise<never>(() => {}));
    await pressButton('Remove');
    await waitFor(() =>
      expect(server.getRequests('GET', '/accounts')).toHaveLength(2),
    );

    await setDeviceConnected(false);
    server.dropConnections();

    expect(
      await screen.findByText('Harbor Bank was removed.'),
    ).toBeOnTheScreen();
  });

  test('keeps the dialog open when it fails', async () => {
    const { server } = await openRemovalDialog();
    server.replyWithError('DELETE', CONNECTION_PATH, 500, 'internal_error');

    await pressButton('Remove');

    expect(await screen.findByText(/wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove' })).toBeEnabled();
  });
});

describe('an imported account', () => {
  const renderImportedAccount = () =>
    renderAccounts([], [buildAccount({ data_end_date: '2020-03-31' })]);

  test('shows the date on which its data ends', async () => {
    await renderImportedAccount();

    expect(screen.getByText('Data through Mar 31, 2020')).toBeOnTheScreen();
  });

  test('is preselected for a newer statement', async () => {
    const { navigation } = await renderImportedAccount();

    await pressButton('Options for Business Checking');
    await pressButton(/^Import a newer statement/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'StatementImport',
      params: { accountId: 'account-1' },
    });
  });

  test('is deleted after confirmation', async () => {
    const { server } = await renderImportedAccount();
    server.reply('DELETE', '/accounts/{account_id}', undefined);

    await pressButton('Options for Business Checking');
    await pressButton(/^Remove/);
    await pressButton('Remove');

    await waitFor(() =>
      expect(
        server.getRequests('DELETE', '/accounts/{account_id}'),
      ).toMatchObject([{ path: '/accounts/account-1' }]),
    );
  });
});
