import type { Page } from '@playwright/test';

import type { BankLogin } from './support/BankLogin';
import { expect, test } from './support/fixtures';
import { Owner } from './support/Owner';
import {
  buildCharge,
  editTransactions,
  getTransactionRow,
  listTransactions,
} from './support/transactions';

const SYSCO = { ...buildCharge('Sysco food supply'), reference: 'sysco' };

let owner: Owner;
let login: BankLogin;

test.beforeEach(async ({ app, createOwner, page }) => {
  owner = await createOwner({ business_type: 'hospitality' });
  login = await owner.linkBank({ accounts: [{ transactions: [SYSCO] }] });
  await editTransactions(owner, { note: 'old note' });
  await app.launch(owner);
  await page.getByTestId('tab-Transactions').click();
  await expect(getTransactionRow(page, 'Sysco')).toBeVisible();
});

async function chooseLabor(page: Page) {
  await getTransactionRow(page, 'Sysco').click();
  await page.getByTestId('category-row').click();
  await page.getByRole('radio', { name: 'Labor' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

const getOfflineNotice = (page: Page) =>
  page.getByText('Offline — last updated').filter({ visible: true }).first();

const expectStoredRow = (expected: object) =>
  expect.poll(() => listTransactions(owner)).toMatchObject([expected]);

test('acceptance 11: a category changed offline reaches the server after reconnecting', async ({
  context,
  page,
}) => {
  await context.setOffline(true);

  await chooseLabor(page);

  await expect(getOfflineNotice(page)).toBeVisible();
  await expect(page.getByTestId('category-row')).toContainText('Labor');
  await expectStoredRow({ categoryKey: 'food_cost' });
  await context.setOffline(false);
  await expectStoredRow({ categoryKey: 'labor' });
});

test('a bank sync does not undo edits made offline', async ({
  context,
  page,
}) => {
  await context.setOffline(true);
  await chooseLabor(page);
  await page.getByLabel('Note').clear();
  await page.getByRole('button', { name: 'Back' }).click();

  await login.putTransactions([{ ...SYSCO, description: 'SYSCO METRO NY' }]);
  await owner.syncBank(login);
  await context.setOffline(false);

  await expectStoredRow({
    categoryKey: 'labor',
    note: null,
    description: 'SYSCO METRO NY',
  });
});

test('the later edit of each field wins between two devices', async ({
  context,
  page,
}) => {
  await context.setOffline(true);
  await chooseLabor(page);
  await page.getByLabel('Note').fill('earlier');
  await page.getByLabel('Note').blur();

  await editTransactions(await Owner.signIn(owner.email), { note: 'later' });
  await context.setOffline(false);

  await expect(page.getByLabel('Note')).toHaveValue('later');
  await expectStoredRow({ categoryKey: 'labor', note: 'later' });
});

test('a cold start without the server shows the cache and its unsent edit', async ({
  app,
  page,
}) => {
  // The preview's own files still have to load, so only the API is cut off.
  await page.route('**/api/**', route => route.abort());
  await page.routeWebSocket('**/api/**', socket => socket.close());
  await chooseLabor(page);
  await app.setAppState('background');

  await page.reload();

  await page.getByRole('tab', { name: 'Review, 1 waiting' }).click();
  await expect(page.getByTestId('review-card')).toContainText('Labor');
  await page.getByTestId('tab-Transactions').click();
  await expect(getTransactionRow(page, 'Sysco')).toContainText('Labor');
  await expect(getOfflineNotice(page)).toBeVisible();
  await page.unroute('**/api/**');
  await expectStoredRow({ categoryKey: 'labor' });
});
