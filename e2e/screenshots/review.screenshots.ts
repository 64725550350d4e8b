import { buildCharge, dragReviewCard } from '../support/transactions';
import { expect, test } from './fixtures';
import { LONG_NAME } from './longName';

test('deck', async ({ app, capture, createOwner, page, t }) => {
  const acceptCard = () =>
    page.getByRole('button', { name: t('review.accept'), exact: true }).click();
  const owner = await createOwner({ business_type: 'hospitality' });
  const transactions = [
    buildCharge('GUSTO PAYROLL 7731', 0, '-9740.00'),
    buildCharge('SYSCO FOOD SUPPLY 0482 ACH', 1, '-1284.50'),
    buildCharge('COSTCO WHSE #0144', 2, '-386.40'),
    buildCharge('CON EDISON BILL PAY', 3, '-642.19'),
  ];
  const login = await owner.linkBank({ accounts: [{ transactions }] });
  await app.launch(owner);
  await page.getByTestId('tab-Review').click();
  await acceptCard();
  await capture('card');

  await dragReviewCard(page, 130);
  await capture('dragging');
  await page.mouse.up();
  await expect(page.getByTestId('review-card')).toContainText('COSTCO');
  await capture('best-guess');

  await acceptCard();
  await acceptCard();
  await expect(page.getByText(t('review.empty.title'))).toBeVisible();
  await capture('all-caught-up');

  const extremeCharge = buildCharge(LONG_NAME, 0, '-999999999.99');
  await login.putTransactions([extremeCharge]);
  await owner.syncBank(login);
  await expect(page.getByTestId('review-card')).toContainText('999,999,999.99');
  await capture('extremes');
});
