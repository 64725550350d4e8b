import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { emulateFontScale } from './support/fontScale';
import {
  buildCharge,
  dragReviewCard,
  getTransactionRow,
  listTransactions,
} from './support/transactions';

const SYSCO = buildCharge('Sysco food supply', 1);
const GUSTO = buildCharge('GUSTO PAYROLL', 2);
const COSTCO_ROWS = [
  buildCharge('COSTCO WHSE #0144', 3),
  buildCharge('COSTCO WHSE #0278', 4),
];

async function changeCategory(page: Page, name: string) {
  await page.getByRole('button', { name: 'Change' }).click();
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance 7: a restaurant’s Sysco charge is in Review as Food cost', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner({ business_type: 'hospitality' });
  await owner.linkBank({ accounts: [{ transactions: [SYSCO] }] });
  await app.launch(owner);

  await page.getByRole('tab', { name: 'Review, 1 waiting' }).click();

  await expect(page.getByTestId('review-card')).toContainText(
    /Sysco food supply.*Suggested.*Food cost/,
  );
});

test('the card follows the finger and a swipe accepts it', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner({ business_type: 'hospitality' });
  await owner.linkBank({ accounts: [{ transactions: [SYSCO, GUSTO] }] });
  await app.launch(owner);
  await page.getByTestId('tab-Review').click();
  const card = page.getByTestId('review-card');
  const getCardOffset = () =>
    card.evaluate(
      element => new DOMMatrix(getComputedStyle(element).transform).e,
    );

  await dragReviewCard(page, 150);
  await expect.poll(getCardOffset).toBeGreaterThan(110);
  expect(await getCardOffset()).toBeLessThanOrEqual(150);
  await page.mouse.up();

  await expect(card).toContainText('GUSTO');
  await expect
    .poll(() => listTransactions(owner))
    .toMatchObject([
      { review_state: 'reviewed' },
      { review_state: 'unreviewed' },
    ]);
});

test('acceptance 8: two corrections of a merchant categorize its next import', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner({ business_type: 'hospitality' });
  const login = await owner.linkBank({
    accounts: [{ transactions: COSTCO_ROWS }],
  });
  await app.launch(owner);
  await page.getByTestId('tab-Review').click();

  await changeCategory(page, 'Marketing');
  await changeCategory(page, 'Marketing');
  await expect(page.getByTestId('toast')).toContainText(
    /New rule: Costco.* Marketing/,
  );
  await login.putTransactions([buildCharge('COSTCO WHSE #0901', 0, '-77.70')]);
  await owner.syncBank(login);

  await expect(page.getByTestId('review-card')).toContainText(
    'Your rule for this merchant',
  );
  await page.getByTestId('tab-Transactions').click();
  await expect(getTransactionRow(page, '77.70')).toContainText('Marketing');
});

test('undoing the second correction withdraws the rule', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner({ business_type: 'hospitality' });
  await owner.linkBank({ accounts: [{ transactions: COSTCO_ROWS }] });
  await app.launch(owner);
  await page.getByTestId('tab-Review').click();
  const countRules = async () =>
    (await owner.api.GET('/rules')).data?.items.length;
  await changeCategory(page, 'Marketing');
  await changeCategory(page, 'Marketing');
  await expect.poll(countRules).toBe(1);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByTestId('review-card')).toContainText('#0278');
  await expect.poll(countRules).toBe(0);
});

test('accepting the confident rows leaves the uncertain ones', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner({ business_type: 'hospitality' });
  const transactions = [SYSCO, GUSTO, ...COSTCO_ROWS];
  await owner.linkBank({ accounts: [{ transactions }] });
  await app.launch(owner);
  await page.getByTestId('tab-Review').click();

  await page.getByRole('button', { name: 'Accept 2 confident' }).click();

  await expect(
    page.getByRole('tab', { name: 'Review, 2 waiting' }),
  ).toBeVisible();
  await expect
    .poll(async () =>
      (await listTransactions(owner)).map(row => row.review_state),
    )
    .toEqual(['reviewed', 'reviewed', 'unreviewed', 'unreviewed']);
});

test('the card truncates no text on a small phone with large text', async ({
  app,
  createOwner,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await emulateFontScale(page, 1.3);
  const owner = await createOwner({ business_type: 'hospitality' });
  const transactions = [buildCharge('SYSCO FOOD SUPPLY 0482 ACH', 1)];
  await owner.linkBank({ accounts: [{ transactions }] });
  await app.launch(owner);

  await page.getByTestId('tab-Review').click();

  const card = page.getByTestId('review-card');
  await expect(card).toContainText('Sysco Food Supply');
  const truncatedTexts = await card
    .getByText(/sysco|checking/i)
    .evaluateAll(elements =>
      elements
        .filter(
          element =>
            element.scrollWidth > element.clientWidth ||
            element.scrollHeight > element.clientHeight,
        )
        .map(element => element.textContent),
    );
  expect(truncatedTexts).toEqual([]);
});
