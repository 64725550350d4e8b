import type { Page } from '@playwright/test';

import { unwrap } from '../src/api/client';
import { BankLogin } from './support/BankLogin';
import { getRelativeDate } from './support/dates';
import { expect, test } from './support/fixtures';
import type { Owner } from './support/Owner';

const ACCEPTANCE_BANK = { template: 'acceptance' } as const;
const RECONNECT_MESSAGE = 'Harbor Bank needs you to sign in again.';

async function openAccounts(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /Accounts/ }).click();
}

async function startConnectFlow(page: Page) {
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await page.getByRole('button', { name: /Harbor Bank/ }).click();
}

async function chooseBankAction(page: Page, name: RegExp) {
  await page.getByRole('button', { name: 'Options for Harbor Bank' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function countTransactions(owner: Owner): Promise<number> {
  const { items } = await unwrap(
    owner.api.GET('/transactions', { params: { query: { limit: 200 } } }),
  );
  return items.length;
}

function getStatusBadge(page: Page, label: string) {
  return page.getByText(label, { exact: true });
}

test('acceptance 2: the first sync brings 40 transactions and a balance of 10,000', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner();
  const login = await BankLogin.create(ACCEPTANCE_BANK);
  await app.launch(owner);
  await openAccounts(page);

  await startConnectFlow(page);
  await app.approveConsent(login);

  const accountRow = page.getByRole('button', { name: /Business Checking/ });
  await expect(getStatusBadge(page, 'Active')).toBeVisible();
  await expect(accountRow).toContainText('$10,000.00');
  await expect(page.getByText('40 transactions are in.')).toBeVisible();
  expect((await login.getStatus()).sync_count).toBe(1);
  expect(await countTransactions(owner)).toBe(40);
  await accountRow.click();
  await expect(
    page.getByRole('button', { name: /Gusto/i }).first(),
  ).toBeVisible();
});

test('acceptance 3: a second sync of the same data leaves 40 transactions', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner();
  const login = await owner.linkBank(ACCEPTANCE_BANK);
  await app.launch(owner);
  await openAccounts(page);
  await login.setFaults({ hang: true });

  await chooseBankAction(page, /Refresh/);
  await expect(getStatusBadge(page, 'Syncing')).toBeVisible();
  await login.setFaults({});

  await expect(getStatusBadge(page, 'Active')).toBeVisible();
  expect((await login.getStatus()).sync_count).toBe(2);
  expect(await countTransactions(owner)).toBe(40);
});

test('acceptance 12: a re-authentication error shows the Reconnect banner', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner();
  const login = await owner.linkBank(ACCEPTANCE_BANK);
  await app.launch(owner);
  await openAccounts(page);
  await login.requireReauthentication();

  await chooseBankAction(page, /Refresh/);

  await expect(getStatusBadge(page, 'Sign in needed')).toBeVisible();
  await expect(
    page.getByText(RECONNECT_MESSAGE).filter({ visible: true }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reconnect' })).toBeEnabled();
  const { connections } = await unwrap(owner.api.GET('/accounts'));
  expect(connections).toMatchObject([{ status: 'needs_reauth' }]);
});

test('Reconnect on Home repairs the connection without duplicates', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner();
  const login = await owner.linkBank(ACCEPTANCE_BANK);
  await login.requireReauthentication();
  await owner.api.POST('/connections/refresh');
  await app.launch(owner);

  await page.getByRole('button', { name: 'Reconnect' }).click();
  await app.approveConsent(login);

  await expect(page.getByText(RECONNECT_MESSAGE)).toBeHidden();
  await owner.waitUntilSynced();
  const { connections } = await unwrap(owner.api.GET('/accounts'));
  expect(connections).toMatchObject([
    { status: 'active', transaction_count: 40 },
  ]);
});

test('a background sync changes the balance on screen without a reload', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner();
  const login = await owner.linkBank(ACCEPTANCE_BANK);
  await app.launch(owner);
  await openAccounts(page);
  const accountRow = page.getByRole('button', { name: /Business Checking/ });
  await expect(accountRow).toContainText('$10,000.00');

  await login.putTransactions([
    { posted_date: getRelativeDate(-1), amount: '-250', description: 'ADOBE' },
  ]);
  await login.updateAccount({ balance: '9750' });
  await owner.syncBank(login);

  await expect(accountRow).toContainText('$9,750.00');
});

test('denying access at the bank connects nothing', async ({
  app,
  createOwner,
  page,
}) => {
  await app.launch(await createOwner());
  await openAccounts(page);
  await startConnectFlow(page);

  await page
    .frameLocator('iframe')
    .getByRole('button', { name: 'Deny' })
    .click();

  await expect(page.getByTestId('toast')).toContainText('didn’t allow access');
  await expect(
    page.getByRole('heading', { name: 'No accounts yet' }),
  ).toBeVisible();
});

test('removing a bank deletes its transactions and revokes its consent', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner();
  const login = await owner.linkBank(ACCEPTANCE_BANK);
  await app.launch(owner);
  await openAccounts(page);

  await chooseBankAction(page, /Remove/);
  const dialog = page.getByRole('alertdialog');
  await expect(dialog).toContainText('40 transactions');
  await dialog.getByRole('button', { name: 'Remove' }).click();

  await expect(
    page.getByRole('heading', { name: 'No accounts yet' }),
  ).toBeVisible();
  expect(await countTransactions(owner)).toBe(0);
  await expect
    .poll(async () => (await login.getStatus()).active_consent_count)
    .toBe(0);
});
