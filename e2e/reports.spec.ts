import type { Page } from '@playwright/test';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';

import { unwrap } from '../src/api/client';
import { getDateInMonth } from './support/dates';
import { expect, test } from './support/fixtures';
import {
  buildBurningAccount,
  buildFundedAccount,
  buildMonthlyTransactions,
} from './support/histories';

/** Home stays mounted below Runway, and shows the same headline. */
function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function openRunway(page: Page) {
  await page.getByTestId('runway-card').click();
  await expect(page.getByRole('heading', { name: 'Runway' })).toBeVisible();
}

test('acceptance 4: cash of 12,000 at a mean burn of 4,000 lasts 3.0 months', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner();
  await owner.linkBank({ accounts: [buildBurningAccount()] });
  await app.launch(owner);

  await openRunway(page);

  const zeroDate = format(addMonths(new Date(), 3), 'MMM d, yyyy');
  await expect(getVisibleText(page, '3.0 months')).toBeVisible();
  await expect(
    getVisibleText(page, `Cash lasts until ${zeroDate}`),
  ).toBeVisible();
});

test('acceptance 5: income above spend in every month is cash-flow positive', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner();
  const transactions = [
    ...buildMonthlyTransactions(
      'MAIN STREET PROPERTIES RENT',
      [-3_000, -4_000, -5_000],
    ),
    ...buildMonthlyTransactions('STRIPE PAYOUT', [6_000, 6_000, 6_000]),
  ];
  await owner.linkBank({ accounts: [{ balance: '12000.00', transactions }] });
  await app.launch(owner);

  await openRunway(page);

  await expect(getVisibleText(page, 'Cash-flow positive')).toBeVisible();
  await expect(getVisibleText(page, /Cash lasts until/)).toHaveCount(0);
});

test('acceptance 6: a card payment is a transfer on both sides and leaves spend unchanged', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner();
  const login = await owner.linkBank({
    accounts: [
      buildBurningAccount(),
      {
        reference: 'card',
        name: 'Visa',
        type: 'CREDITCARD',
        mask: '7730',
        balance: '500.00',
      },
    ],
  });
  await app.launch(owner);
  await page.getByRole('tab', { name: 'Analysis' }).click();
  const spendTotals = page.getByRole('button', { name: /Total spend/ });
  await expect(spendTotals).toContainText('$4,000 → $5,000');

  await login.putTransactions([
    {
      posted_date: getDateInMonth(-1, 20),
      amount: '-500.00',
      description: 'ONLINE PAYMENT TO VISA',
    },
  ]);
  await login.putTransactions(
    [
      {
        posted_date: getDateInMonth(-1, 21),
        amount: '500.00',
        description: 'PAYMENT THANK YOU',
      },
    ],
    'card',
  );
  await owner.syncBank(login);

  await page.getByRole('tab', { name: 'Transactions' }).click();
  for (const amount of ['−$500.00', '+$500.00']) {
    await expect(
      page.getByRole('button').filter({ hasText: amount }),
    ).toContainText('Transfer');
  }
  const analysis = await unwrap(owner.api.GET('/analysis'));
  expect(analysis.second_month.spend.amount).toBe('5000.00');
  await page.getByRole('tab', { name: 'Analysis' }).click();
  await expect(spendTotals).toContainText('$4,000 → $5,000');
});

test('a planned outflow shortens the what-if and leaves the headline', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner();
  await owner.linkBank({ accounts: [buildBurningAccount()] });
  await app.launch(owner);
  await openRunway(page);

  await page.getByRole('button', { name: 'Add a planned item' }).click();
  await page.getByLabel('Name').fill('New oven');
  await page.getByLabel('Amount').fill('2,000');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getVisibleText(page, /^2\.5 months · /)).toBeVisible();
  await expect(getVisibleText(page, '3.0 months')).toBeVisible();
});

test('one tap leaves a funding round out of the runway', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner();
  await owner.linkBank({ accounts: [buildFundedAccount()] });
  await app.launch(owner);
  await openRunway(page);
  await expect(getVisibleText(page, 'Cash-flow positive')).toBeVisible();

  await page.getByRole('button', { name: 'Leave it out' }).click();

  await expect(getVisibleText(page, /^Cash lasts until/)).toBeVisible();
  await expect(getVisibleText(page, '28.0 months')).toBeVisible();
});
