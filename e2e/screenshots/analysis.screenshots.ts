import { getRelativeDate } from '../support/dates';
import { expect, test } from './fixtures';

test('restaurant', async ({ app, capture, page, restaurant, t }) => {
  await app.launch(restaurant.owner);
  await page.getByRole('tab', { name: t('common.tabs.Analysis') }).click();
  await expect(page.getByText(t('analysis.total.spend'))).toBeVisible();
  await capture('spend');
  await capture('spend-full', { height: 1600 });

  await page.getByText(t('analysis.total.spend')).click();
  await capture('open-transactions');
  await page.getByRole('button', { name: t('common.actions.close') }).click();

  await page.getByRole('radio', { name: t('analysis.views.costs') }).click();
  await capture('costs', { height: 1200 });

  await page
    .getByRole('button', { name: t('analysis.pickers.first_month') })
    .click();
  await capture('month-picker');
});

test('a first month', async ({ app, capture, createOwner, page, t }) => {
  const owner = await createOwner();
  const transactions = [
    {
      posted_date: getRelativeDate(0),
      amount: '-999999999.99',
      description: 'ADOBE CREATIVE CLOUD',
    },
  ];
  await owner.linkBank({ accounts: [{ balance: '8200.00', transactions }] });
  await app.launch(owner);
  await page.getByRole('tab', { name: t('common.tabs.Analysis') }).click();
  await expect(page.getByText(t('analysis.total.spend'))).toBeVisible();
  await capture('first-month');
});

test('no transactions', async ({ app, capture, createOwner, page, t }) => {
  await app.launch(await createOwner());
  await page.getByRole('tab', { name: t('common.tabs.Analysis') }).click();
  await expect(page.getByText(t('analysis.empty.title'))).toBeVisible();
  await capture('empty');
});
