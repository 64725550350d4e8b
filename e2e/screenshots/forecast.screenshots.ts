import {
  buildBiweeklyRows,
  buildShortfallAccount,
} from '../support/forecastAccount';
import { buildCharge } from '../support/transactions';
import { expect, test } from './fixtures';

const LONG_NAME =
  'NORTHERN CALIFORNIA COMMERCIAL KITCHEN EQUIPMENT LEASING AND MAINTENANCE GROUP';

test('restaurant', async ({ app, capture, page, restaurant, t }) => {
  const pressButton = (name: string) =>
    page.getByRole('button', { name }).last().click();
  await app.launch(restaurant.owner);
  await pressButton(t('forecast.entry.title'));
  await expect(page.getByText(t('forecast.upcoming.title'))).toBeVisible();
  await capture('overview');
  await capture('overview-full', { height: 1500 });

  await pressButton(t('forecast.recurring.title'));
  await expect(
    page.getByText(t('forecast.recurring.frequency.monthly')).first(),
  ).toBeVisible();
  await capture('recurring', { height: 1500 });

  await pressButton(t('forecast.recurring.frequency.biweekly'));
  await capture('item');
  await pressButton(t('forecast.recurring.dismiss'));
  await expect(page.getByTestId('toast')).toBeVisible();
  await capture('dismissed');
});

test('shortfall with long values', async ({
  app,
  capture,
  createOwner,
  page,
  t,
}) => {
  const account = buildShortfallAccount();
  const amounts = ['-900000000.00', '-900000000.00', '-999999999.99'];
  account.transactions?.push(...buildBiweeklyRows(LONG_NAME, amounts, 12));
  const owner = await createOwner();
  await owner.linkBank({ accounts: [account] });
  await app.launch(owner);
  const viewButton = page.getByRole('button', {
    name: t('forecast.view'),
    exact: true,
  });
  await expect(viewButton).toBeVisible();
  await capture('warning');

  await viewButton.click();
  await capture('shortfall', { height: 1500 });
  await page
    .getByRole('button', { name: t('forecast.recurring.title') })
    .click();
  await expect(
    page.getByText(t('forecast.recurring.frequency.biweekly')).first(),
  ).toBeVisible();
  await capture('price-rise');
});

test('yearly bills', async ({ app, capture, createOwner, page, t }) => {
  const pressButton = (name: string) =>
    page.getByRole('button', { name }).last().click();
  const account = { ...buildShortfallAccount(), balance: '90000.00' };
  account.transactions?.push(
    ...[345, 710].map(age => buildCharge('THE HARTFORD', age, '-12400.00')),
    ...[140, 322, 505].map(age =>
      buildCharge('OAK PROPERTIES', age, '-36000.00'),
    ),
  );
  const owner = await createOwner();
  await owner.linkBank({ accounts: [account] });
  await app.launch(owner);
  await pressButton(t('forecast.entry.title'));
  await expect(page.getByText(t('forecast.upcoming.title'))).toBeVisible();
  await capture('yearly-overview', { height: 1100 });

  await pressButton(t('forecast.recurring.title'));
  await page.getByText(t('forecast.recurring.frequency.semiannual')).waitFor();
  await capture('yearly-recurring', { height: 900 });

  await pressButton(t('forecast.recurring.frequency.annual'));
  await capture('yearly-item');
});

test('nothing recurring', async ({ app, capture, createOwner, page, t }) => {
  const owner = await createOwner();
  const transactions = [buildCharge('COSTCO', 100), buildCharge('STAPLES', 3)];
  await owner.linkBank({ accounts: [{ balance: '8200.00', transactions }] });
  await app.launch(owner);
  await page.getByRole('button', { name: t('forecast.entry.title') }).click();
  await expect(page.getByText(t('forecast.upcoming.none'))).toBeVisible();
  await capture('nothing-upcoming');

  await page
    .getByRole('button', { name: t('forecast.recurring.title') })
    .click();
  await page.getByText(t('forecast.recurring.empty.title')).waitFor();
  await capture('nothing-recurring');
});

test('short history', async ({ app, capture, createOwner, page, t }) => {
  const owner = await createOwner();
  const transactions = buildBiweeklyRows('GUSTO', ['-6000.00', '-6000.00'], 4);
  await owner.linkBank({ accounts: [{ transactions }] });
  await app.launch(owner);
  await page.getByRole('button', { name: t('forecast.entry.title') }).click();
  await capture('short-history');
});
