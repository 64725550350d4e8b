import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { unwrap } from '../../src/api/client';
import { BankLogin, type BankAccount } from '../support/BankLogin';
import { expect, test } from './fixtures';

const UNUSUAL_ACCOUNTS: BankAccount[] = [
  {
    reference: 'long',
    name: 'Payroll and Operating Reserve Account of the Northern Waterfront Dining Group LLC',
    balance: '999999999.99',
  },
  { reference: 'yen', mask: null, currency: 'JPY', balance: '250000' },
  { reference: 'closed', name: 'Old Savings', type: 'SAVINGS', closed: true },
  { reference: 'card', name: 'Travel', type: 'CREDITCARD', balance: '-50' },
];

async function openAccounts(page: Page, t: TFunction) {
  await page.getByRole('tab', { name: t('common.tabs.Profile') }).click();
  await page
    .getByRole('button', { name: t('profile.accounts') })
    .first()
    .click();
}

test('connecting', async ({ app, capture, createOwner, page, t }) => {
  const login = await BankLogin.create({ template: 'restaurant' });
  await login.setFaults({ hang: true });
  await app.launch(await createOwner());
  await openAccounts(page, t);
  const connectButton = page.getByRole('button', {
    name: t('accounts.empty.connect'),
    exact: true,
  });
  await connectButton.waitFor();
  await capture('empty');

  await connectButton.click();
  await capture('institutions');
  await page.getByRole('button', { name: 'Harbor Bank' }).click();
  await page.frameLocator('iframe').getByText('Juniper Kitchen').waitFor();
  await capture('consent');
  await app.approveConsent(login);
  await page.getByText(t('accounts.firstSync.title')).waitFor();
  await capture('first-sync');

  await login.setFaults({});
  await page.getByText(t('accounts.firstSync.openRunway')).waitFor();
  await expect(page.getByTestId('toast')).not.toBeInViewport();
  await capture('connected');

  await page.getByRole('button', { name: t('accounts.actions.add') }).click();
  await capture('add');
  await page.getByText(t('accounts.hints.connect')).click();
  await expect(page.getByText('Summit Credit Union')).toBeInViewport();
});

test('managing', async ({ app, capture, context, createOwner, page, t }) => {
  const owner = await createOwner();
  await owner.linkBank({ template: 'acceptance' });
  const login = await owner.linkBank({ template: 'startup' }, 'second-bank');
  await login.requireReauthentication();
  await owner.api.POST('/connections/refresh');
  await owner.waitUntilSynced();
  await app.launch(owner);
  await openAccounts(page, t);
  const menuButton = page.getByRole('button', {
    name: t('accounts.actions.menu', { name: 'Harbor Bank' }),
  });
  await menuButton.waitFor();
  await capture('reconnect');

  await menuButton.click();
  await capture('menu');
  await page.getByText(t('accounts.actions.remove'), { exact: true }).click();
  await capture('remove');
  await page.getByRole('button', { name: t('common.actions.cancel') }).click();

  await context.setOffline(true);
  await page.getByRole('button', { name: t('accounts.actions.add') }).click();
  await capture('offline');
});

test('unusual states', async ({ app, capture, createOwner, page, t }) => {
  const owner = await createOwner();
  await owner.linkBank({ accounts: UNUSUAL_ACCOUNTS });
  const { connections } = await unwrap(owner.api.GET('/accounts'));
  const connection = connections[0]!;
  // A real sync reaches `error` only after the delays between its retries.
  await page.route('**/api/accounts', route =>
    route.fulfill({
      json: {
        connections: [{ ...connection, status: 'error' }],
        imported_accounts: [
          {
            ...connection.accounts[0],
            name: '玉山銀行 活存',
            currency: 'TWD',
            current_balance: '482150',
            data_end_date: '2026-11-30',
          },
        ],
      },
    }),
  );
  await app.launch(owner);
  await openAccounts(page, t);
  await page.getByText(t('accounts.status.error')).waitFor();
  await capture('unusual', { height: 1100 });
});
