import { unwrap } from '../src/api/client';
import { BankLogin } from './support/BankLogin';
import { expect, test } from './support/fixtures';
import {
  createPurchaseAccount,
  createPurchaseStatement,
  importAccount,
} from './support/purchases';

test('connecting the bank of an imported account counts its money once', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner();
  await importAccount(owner, 'Main', createPurchaseStatement(-90, -10));
  const login = await BankLogin.create({
    accounts: [createPurchaseAccount(-40)],
  });
  await app.launch(owner);
  const cash = page.getByTestId('cash-on-hand');
  await expect(cash).toContainText('$9,000');

  await cash.click();
  await page.getByRole('button', { name: 'Connect a bank' }).click();
  await page.getByRole('button', { name: /Harbor Bank/ }).click();
  await app.approveConsent(login);
  await expect(page.getByText('Includes statements')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).last().click();

  await expect(cash).toContainText('$10,000');
  const notice = page.getByText(/Your imported “Main”/);
  await expect(notice).toBeVisible();
  await page.getByRole('button', { name: 'Got it' }).click();
  await expect(notice).toBeHidden();
  expect(await unwrap(owner.api.GET('/accounts'))).toMatchObject({
    connections: [{ transaction_count: 90 }],
    imported_accounts: [],
  });
});
