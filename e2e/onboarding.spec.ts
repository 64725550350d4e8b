import { expect, test } from './support/fixtures';
import { createEmailAddress } from './support/Owner';

test('acceptance 1: a new account has no accounts, zero cash and no runway', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.signIn(createEmailAddress());

  await page.getByLabel('Business name').fill('Juniper Kitchen');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: 'Hospitality' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Finish' }).click();

  await expect(
    page.getByRole('heading', { name: 'Accounts', exact: true }),
  ).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'No accounts yet' }),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('cash-on-hand')).toContainText('$0.00');
  await expect(page.getByTestId('runway-card')).toContainText('No runway yet');
});
