import type { Page } from '@playwright/test';

import { getDateInMonth } from '../support/dates';
import {
  buildFundedAccount,
  buildMonthlyTransactions,
} from '../support/histories';
import { expect, test } from './fixtures';

function openRunway(page: Page) {
  return page.getByTestId('runway-card').click();
}

function getMonth(monthOffset: number): string {
  return getDateInMonth(monthOffset, 1).slice(0, 'YYYY-MM'.length);
}

test('restaurant with a plan', async ({
  app,
  capture,
  createOwner,
  page,
  t,
}) => {
  const owner = await createOwner({ business_type: 'hospitality' });
  await owner.linkBank({ template: 'restaurant' });
  await owner.api.POST('/planned-items', {
    body: { label: 'New oven', month: getMonth(3), amount: '-15000' },
  });
  await app.launch(owner);
  await openRunway(page);
  await expect(page.getByText(t('runway.whatIf.withPlan'))).toBeVisible();
  await capture('restaurant');
  await page.getByTestId('cash-chart').click();
  await capture('restaurant-full', { height: 1200 });

  const closeButton = page.getByRole('button', {
    name: t('common.actions.close'),
  });
  await page
    .getByRole('button', { name: t('runway.explanation.title') })
    .click();
  await capture('explanation');
  await closeButton.click();

  await page.getByTestId('burn-month').last().click();
  await capture('burn-month');
  await closeButton.click();

  await page.getByText('New oven').click();
  await capture('edit-item');
  await closeButton.click();

  await page
    .getByRole('button', { name: t('runway.plannedItem.addTitle') })
    .click();
  await page.getByRole('button', { name: t('common.actions.save') }).click();
  await capture('add-item-invalid');
});

test('cash-flow positive after a funding round', async ({
  app,
  capture,
  createOwner,
  page,
  t,
}) => {
  const owner = await createOwner();
  await owner.linkBank({ accounts: [buildFundedAccount()] });
  await app.launch(owner);
  await openRunway(page);
  await expect(page.getByText(t('runway.unusual.title'))).toBeVisible();
  await capture('unusual-transaction', { height: 1200 });

  await page.getByRole('button', { name: t('runway.unusual.exclude') }).click();
  await expect(page.getByText(t('runway.burn.oneTimeNote'))).toBeVisible();
  await capture('one-time-excluded');
});

test('short history', async ({ app, capture, createOwner, page, t }) => {
  const owner = await createOwner();
  const transactions = buildMonthlyTransactions('GUSTO PAYROLL', [-4_000]);
  await owner.linkBank({ accounts: [{ balance: '8200.00', transactions }] });
  await app.launch(owner);
  await openRunway(page);
  await expect(page.getByText(t('runway.shortHistory.message'))).toBeVisible();
  await capture('short-history');
});

test('no accounts, and loading', async ({
  app,
  capture,
  createOwner,
  page,
  t,
}) => {
  await app.launch(await createOwner());
  await page.route('**/api/runway', () => {});
  await openRunway(page);
  await capture('loading');

  await page.unrouteAll();
  await page.reload();
  await openRunway(page);
  await expect(page.getByText(t('runway.noAccounts.title'))).toBeVisible();
  await capture('empty');
});
