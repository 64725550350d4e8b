import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildAccount,
  buildConnection,
  createAccountsServer,
  replyWithAccounts,
} from '../../../dev/jest/accountFixtures';
import { setDeviceConnected } from '../../../dev/jest/device';
import { renderScreen } from '../../../dev/jest/renderScreen';
import type { Account } from '../../api/accounts';
import { AccountsScreen } from './AccountsScreen';

const MERGE_PATH = '/accounts/{account_id}/merge';
const NOTICE_PATH = '/accounts/{account_id}/merge-notice';
const MERGE_ACTION = /Same as a connected account/;
const PROMPT = /Is this one of your connected accounts/;
const NOTICE = /Your imported “Main” is Business Checking/;

function buildImportedAccount(overrides: Partial<Account> = {}) {
  return buildAccount({
    id: 'imported-1',
    name: 'Main',
    mask: null,
    ...overrides,
  });
}

async function renderAccounts(connected: Account[], imported: Account[] = []) {
  const server = createAccountsServer(
    [buildConnection({ accounts: connected })],
    imported,
  );
  await renderScreen(AccountsScreen, { server });
  await screen.findByRole('button', { name: 'Import a statement' });
  return server;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function chooseTarget() {
  await pressButton('Options for Main');
  await pressButton(MERGE_ACTION);
  await pressButton(/Harbor Bank · 4821/);
}

describe('merging on request', () => {
  test('asks before it sends anything', async () => {
    const server = await renderAccounts(
      [buildAccount()],
      [buildImportedAccount()],
    );

    await chooseTarget();

    expect(
      await screen.findByText(/“Main” becomes part of Business Checking/),
    ).toBeOnTheScreen();
    expect(server.getRequests('POST', MERGE_PATH)).toEqual([]);
  });

  test('merges into the chosen account and removes the imported one', async () => {
    const server = await renderAccounts(
      [buildAccount()],
      [buildImportedAccount()],
    );
    server.reply('POST', MERGE_PATH, () => new Response(null, { status: 204 }));
    await chooseTarget();
    replyWithAccounts(server, [buildConnection()]);

    await pressButton('Combine');

    expect(
      await screen.findByText('“Main” is now part of Business Checking.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Imported statement')).toBeNull();
    expect(server.getRequests('POST', MERGE_PATH)).toMatchObject([
      { body: { target_account_id: 'account-1' } },
    ]);
  });

  test('explains a refusal', async () => {
    const server = await renderAccounts(
      [buildAccount()],
      [buildImportedAccount()],
    );
    server.replyWithError(
      'POST',
      MERGE_PATH,
      409,
      'account_transactions_differ',
    );
    await chooseTarget();

    await pressButton('Combine');

    expect(
      await screen.findByText(/looks like another account/),
    ).toBeOnTheScreen();
  });

  test.each<Partial<Account>>([{ type: 'credit' }, { currency: 'EUR' }])(
    'is not offered when the only connected account has %j',
    async fields => {
      await renderAccounts([buildAccount(fields)], [buildImportedAccount()]);

      await pressButton('Options for Main');

      await screen.findByRole('button', { name: /Import a newer statement/ });
      expect(screen.queryByRole('button', { name: MERGE_ACTION })).toBeNull();
    },
  );
});

describe('the prompt on an imported account', () => {
  test('shows when a connected account has the same last digits', async () => {
    await renderAccounts(
      [buildAccount()],
      [buildImportedAccount({ mask: '4821' })],
    );

    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  });

  test.each([null, '9999'])('is absent for the last digits %s', async mask => {
    await renderAccounts([buildAccount()], [buildImportedAccount({ mask })]);

    expect(screen.queryByText(PROMPT)).toBeNull();
  });

  test('is disabled while offline', async () => {
    await renderAccounts(
      [buildAccount()],
      [buildImportedAccount({ mask: '4821' })],
    );

    await act(async () => setDeviceConnected(false));

    expect(screen.getByRole('button', { name: 'Combine' })).toBeDisabled();
  });
});

describe('a merged account', () => {
  test('has a notice until the owner dismisses it', async () => {
    const server = await renderAccounts([
      buildAccount({ merged_account_name: 'Main' }),
    ]);
    server.reply(
      'DELETE',
      NOTICE_PATH,
      () => new Response(null, { status: 204 }),
    );
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
    replyWithAccounts(server, [buildConnection()]);

    await pressButton('Got it');

    await waitFor(() => expect(screen.queryByText(NOTICE)).toBeNull());
  });

  test('says that it includes statements', async () => {
    await renderAccounts([buildAccount({ imported_row_count: 15 })]);

    expect(screen.getByText(/Includes statements/)).toBeOnTheScreen();
  });

  test('keeps its statement rows out of the count that a removal deletes', async () => {
    await renderAccounts([buildAccount({ imported_row_count: 15 })]);

    await pressButton('Options for Harbor Bank');
    await pressButton(/^Remove/);

    expect(
      await screen.findByText(
        /deletes its 25 transactions.*The 15 transactions from your statements stay/s,
      ),
    ).toBeOnTheScreen();
  });
});
