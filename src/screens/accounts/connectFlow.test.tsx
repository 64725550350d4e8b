import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildConnection,
  createAccountsServer,
  HARBOR_BANK,
  replyWithAccounts,
} from '../../../dev/jest/accountFixtures';
import { setDeviceConnected } from '../../../dev/jest/device';
import type { FakeServer } from '../../../dev/jest/FakeServer';
import { renderScreen } from '../../../dev/jest/renderScreen';
import { createFakeServices } from '../../../dev/services/createFakeServices';
import type { Connection } from '../../api/accounts';
import type { AuthSessionResult } from '../../services/authBrowser';
import { AccountsScreen } from './AccountsScreen';

const AUTHORIZATION_URL = 'https://bank.test/authorize';
const REDIRECT_URI = 'cashvane://bank-link';

function redirectWith(query: string): AuthSessionResult {
  return { type: 'redirect', url: `${REDIRECT_URI}?${query}` };
}

function createServer(connections: Connection[] = []) {
  return createAccountsServer(connections)
    .reply('POST', '/link-sessions', {
      authorization_url: AUTHORIZATION_URL,
      redirect_uri: REDIRECT_URI,
    })
    .reply('POST', '/connections', { id: 'connection-1', status: 'linking' });
}

async function renderAccounts(
  server: FakeServer,
  authResult = redirectWith('code=c1&state=s1'),
) {
  const openAuthSession = jest.fn(async () => authResult);
  const services = {
    ...createFakeServices(),
    authBrowser: { openAuthSession },
  };
  const runtime = await renderScreen(AccountsScreen, { server, services });
  await screen.findByRole('button', { name: 'Import a statement' });
  return { ...runtime, openAuthSession };
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('the only institution opens without a choice', async () => {
  const { openAuthSession } = await renderAccounts(createServer());

  await pressButton('Connect');

  expect(
    await screen.findByText('Harbor Bank is connected.'),
  ).toBeOnTheScreen();
  expect(openAuthSession).toHaveBeenCalledWith(AUTHORIZATION_URL);
});

test('one of several institutions is chosen first', async () => {
  const server = createServer().reply('GET', '/institutions', {
    institutions: [HARBOR_BANK, { id: 'summit', name: 'Summit' }],
  });
  await renderAccounts(server);

  await pressButton('Connect');
  await pressButton(/Summit/);

  await screen.findByText('Summit is connected.');
  expect(server.getRequests('POST', '/link-sessions')).toMatchObject([
    { body: { institution_id: 'summit' } },
  ]);
});

test('the code reaches the server exactly as the bank issued it', async () => {
  const server = createServer();
  await renderAccounts(server, redirectWith('state=s1&code=a%2Fb==#_'));

  await pressButton('Connect');

  await screen.findByText('Harbor Bank is connected.');
  expect(server.getRequests('POST', '/connections')).toMatchObject([
    { body: { code: 'a/b==', state: 's1' } },
  ]);
});

test.each<[AuthSessionResult, RegExp]>([
  [{ type: 'cancelled' }, /was canceled/],
  [redirectWith('error=access_denied&state=s1'), /didn’t allow access/],
  [redirectWith('error=server_error&state=s1'), /couldn’t finish/],
  [redirectWith('code=c1'), /couldn’t finish/],
])('%j connects nothing and says so', async (authResult, expectedMessage) => {
  const server = createServer();
  await renderAccounts(server, authResult);

  await pressButton('Connect');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(server.getRequests('POST', '/connections')).toEqual([]);
});

test('a failed code exchange is reported and can be tried again', async () => {
  await renderAccounts(
    createServer().replyWithError(
      'POST',
      '/connections',
      424,
      'bank_unavailable',
    ),
  );

  await pressButton('Connect');

  expect(await screen.findByText(/bank isn’t responding/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: 'Connect', disabled: false }),
  ).toBeOnTheScreen();
});

test('the first sync shows its progress, then leads to the runway', async () => {
  const server = createServer();
  const { navigation } = await renderAccounts(server);
  replyWithAccounts(server, [
    buildConnection({ status: 'linking', accounts: [] }),
  ]);
  await pressButton('Connect');
  await screen.findByText('Getting your transactions');

  replyWithAccounts(server, [buildConnection()]);
  act(() => server.sendEvent(['accounts']));
  await screen.findByText('40 transactions are in.');
  await pressButton('See runway');

  expect(navigation.getCurrentRoute()?.name).toBe('Runway');
});

test('Reconnect names the connection to repair', async () => {
  const server = createServer([buildConnection({ status: 'needs_reauth' })]);
  await renderAccounts(server);

  await pressButton('Reconnect');

  await screen.findByText('Harbor Bank is connected.');
  expect(server.getRequests('POST', '/link-sessions')).toMatchObject([
    { body: { institution_id: 'harbor', connection_id: 'connection-1' } },
  ]);
});

test('a list of institutions that failed to load is requested again', async () => {
  const server = createServer();
  server.replyWithError('GET', '/institutions', 400, 'invalid_request');
  await renderAccounts(server);
  server.reply('GET', '/institutions', { institutions: [HARBOR_BANK] });

  await pressButton('Connect');

  expect(
    await screen.findByText('Harbor Bank is connected.'),
  ).toBeOnTheScreen();
});

test('Connect stops waiting for the institutions when the network fails', async () => {
  const server = createServer();
  server.reply('GET', '/institutions', () => new Promise<never>(() => {}));
  await renderAccounts(server);
  await pressButton('Connect');

  await setDeviceConnected(false);

  expect(screen.getByRole('button', { name: 'Connect' })).not.toBeBusy();
});

test('without institutions, importing is the only action', async () => {
  const { navigation } = await renderAccounts(
    createServer().reply('GET', '/institutions', { institutions: [] }),
  );
  await screen.findByText(/connections aren’t available/);
  expect(screen.queryByRole('button', { name: 'Connect' })).toBeNull();

  await pressButton('Import a statement');

  expect(navigation.getCurrentRoute()?.name).toBe('StatementImport');
});

test('Connect is disabled offline, with the reason', async () => {
  await renderAccounts(createServer());

  await setDeviceConnected(false);

  expect(screen.getByRole('button', { name: 'Connect' })).toBeDisabled();
  expect(screen.getByText(/when you’re back online/)).toBeOnTheScreen();
});

test('Reconnect is disabled offline, with the reason', async () => {
  await renderAccounts(
    createServer([buildConnection({ status: 'needs_reauth' })]),
  );

  await setDeviceConnected(false);

  expect(screen.getByRole('button', { name: 'Reconnect' })).toBeDisabled();
  expect(screen.getByText(/once you’re online/)).toBeOnTheScreen();
});

test('a new link asks whether a remaining imported account is one of its own', async () => {
  const imported = [
    buildAccount({ id: 'imported-1', name: 'Main', mask: null }),
  ];
  const server = replyWithAccounts(createServer(), [], imported);
  await renderAccounts(server);
  replyWithAccounts(server, [buildConnection()], imported);

  await pressButton('Connect a bank');

  expect(
    await screen.findByText(/Is this one of your connected accounts/),
  ).toBeOnTheScreen();
});
