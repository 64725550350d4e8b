import { getDateInMonth, getRelativeDate } from '../support/dates';
import { buildMonthlyTransactions } from '../support/histories';
import { expect, test } from './fixtures';

test('restaurant', async ({ app, capture, page, restaurant, t }) => {
  const { login, owner } = restaurant;
  await app.launch(owner);
  await expect(page.getByText(t('home.topCategories.title'))).toBeVisible();
  await capture('restaurant');
  await capture('restaurant-full', { height: 1150 });

  await login.requireReauthentication();
  await owner.api.POST('/connections/refresh');
  await expect(page.getByText(/Harbor Bank/)).toBeVisible();
  await capture('reconnect');
});

test('no accounts', async ({ app, capture, createOwner, page, t }) => {
  await app.launch(await createOwner());
  await expect(page.getByText(t('home.empty.title'))).toBeVisible();
  await capture('empty');
});

test('a long name, large amounts and foreign currencies', async ({
  app,
  capture,
  createOwner,
  page,
  t,
}) => {
  const owner = await createOwner({
    business_name:
      'The Extraordinarily Long-Named Neighborhood Bakery and Catering Company Limited',
  });
  const today = getRelativeDate(0);
  await owner.linkBank({
    accounts: [
      {
        balance: '999999999.99',
        transactions: [
          ...buildMonthlyTransactions('GUSTO PAYROLL', [-9e7, -9e7, -9e7]),
          {
            posted_date: today,
            amount: '-999999999.99',
            description: 'ADOBE CREATIVE CLOUD',
          },
          {
            posted_date: today,
            amount: '999999999.99',
            description: 'STRIPE PAYOUT',
          },
        ],
      },
      {
        reference: 'euro',
        mask: '2001',
        currency: 'EUR',
        balance: '100.00',
        transactions: [
          {
            posted_date: getDateInMonth(0, 1),
            amount: '-80.00',
            description: 'HOTEL',
          },
        ],
      },
      { reference: 'franc', mask: '2002', currency: 'XOF', balance: '5000' },
    ],
  });
  await app.launch(owner);
  await expect(page.getByText(t('home.topCategories.title'))).toBeVisible();
  await capture('extremes', { height: 1100 });
});
