import { unwrap } from '../../src/api/client';
import { getRelativeDate } from '../support/dates';
import { buildCharge, getTransactionRow } from '../support/transactions';
import { expect, test } from './fixtures';
import { LONG_NAME } from './longName';

test('list and detail', async ({
  app,
  capture,
  context,
  page,
  restaurant,
  t,
}) => {
  const pressButton = (name: string) =>
    page.getByRole('button', { name, exact: true }).click();
  await app.launch(restaurant.owner);
  await page.getByTestId('tab-Transactions').click();
  await expect(page.getByTestId('transaction-row').first()).toBeVisible();
  await capture('list');

  await pressButton(t('transactions.filters.category'));
  await capture('category-filter');
  await pressButton(t('common.actions.close'));
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByLabel(t('transactions.search')).fill('zzz');
  await expect(page.getByText(t('transactions.noResults.title'))).toBeVisible();
  await capture('no-results');

  await page.getByLabel(t('transactions.search')).fill('');
  await page.getByTestId('transaction-row').first().click();
  await capture('detail');
  await context.setOffline(true);
  await page.getByLabel(t('transactions.detail.note')).fill('Lunar New Year');
  await capture('detail-offline');
  await page.getByTestId('category-row').click();
  await capture('picker');
  await page.getByLabel(t('categories.picker.search')).fill('zzz');
  await capture('picker-no-results');
  await pressButton(t('common.actions.close'));
  await context.setOffline(false);
  await pressButton(t('common.actions.back'));

  await page.getByTestId('tab-Home').click();
  await page
    .getByRole('button', { name: t('home.spend') })
    .first()
    .click();
  await expect(
    page.getByText(t('transactions.filters.flow.spend')).last(),
  ).toBeVisible();
  await capture('filtered');
});

test('extreme values', async ({ app, capture, createOwner, page, t }) => {
  const owner = await createOwner();
  await app.launch(owner);
  await page.getByTestId('tab-Transactions').click();
  await expect(page.getByText(t('transactions.empty.title'))).toBeVisible();
  await capture('empty');

  await owner.linkBank({
    accounts: [
      {
        name: 'Business Advantage Relationship Checking for the Second Location',
        transactions: [
          buildCharge(LONG_NAME, 0, '-999999999.99'),
          { ...buildCharge('ADOBE CREATIVE CLOUD'), pending: true },
          buildCharge('ONLINE TRANSFER TO SAVINGS', 2, '-500.00'),
        ],
      },
      {
        reference: 'savings',
        name: 'Reserve',
        type: 'SAVINGS',
        transactions: [buildCharge('ONLINE TRANSFER FROM CHK', 2, '500.00')],
      },
      {
        reference: 'taipei',
        name: '台北分店',
        currency: 'TWD',
        transactions: [
          {
            description: '全聯福利中心',
            amount: '-2380',
            posted_date: getRelativeDate(-1),
          },
        ],
      },
    ],
  });
  await expect(page.getByTestId('transaction-row')).toHaveCount(5);
  await capture('extreme-list');
  await getTransactionRow(page, '999,999,999.99').click();
  await capture('extreme-detail');

  const { connections } = await unwrap(owner.api.GET('/accounts'));
  await owner.api.DELETE('/connections/{connection_id}', {
    params: { path: { connection_id: connections[0]!.id } },
  });
  await page.getByText(t('transactions.detail.removed.title')).waitFor();
  await capture('detail-removed');
});
