import type { Page } from '@playwright/test';

import { unwrap } from '../../src/api/client';
import { getDateInMonth } from '../support/dates';
import {
  buildFundedAccount,
  buildMonthlyTransactions,
} from '../support/histories';
import { expect, test } from './fixtures';
import { LONG_NAME } from './longName';

function openRunway(page: Page) {
  return page.getByTestId('runway-card').click();
}

function getMonth(monthOffset: number): string {
  return getDateInMonth(monthOffset, 1).slice(0, 'YYYY-MM'.length);
}

test('restaurant with a plan', async ({
  app,
  capture,
  page,
  restaurant,
  t,
}) => {
  const { owner } = restaurant;
  const label = t('common.categories.equipment');
  const { cash } = await unwrap(owner.api.GET('/runway'));
  const amount = (-Number(cash.amount) / 5).toFixed(0);
  await owner.api.POST('/planned-items', {
    body: { label, month: getMonth(3), amount },
  });
  await app.launch(owner);
  await openRunway(page);
  await expect(page.getByText(t('runway.chart.baseline'))).toBeVisible();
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

  await page.getByText(label).click();
  await capture('edit-item');
  await page
    .getByRole('button', { name: t('runway.plannedItem.delete') })
    .click();
  await capture('delete-item');
  await page.getByRole('button', { name: t('common.actions.cancel') }).click();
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

test('a shortfall with extreme values', async ({
  app,
  capture,
  createOwner,
  page,
  t,
}) => {
  const owner = await createOwner();
  const transactions = buildMonthlyTransactions('GUSTO', [-9e7, -9e7, -9e7]);
  await owner.linkBank({
    accounts: [{ balance: '999999999.99', transactions }],
  });
  await owner.api.POST('/planned-items', {
    body: { label: LONG_NAME, month: getMonth(2), amount: '-999999999.99' },
  });
  await app.launch(owner);
  await openRunway(page);
  await expect(page.getByText(t('runway.chart.baseline'))).toBeVisible();
  await capture('extremes', { height: 1200 });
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

test('no accounts', async ({ app, capture, createOwner, page, t }) => {
  await app.launch(await createOwner());
  await openRunway(page);
  await expect(page.getByText(t('runway.noAccounts.title'))).toBeVisible();
  await capture('empty');
});
