import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { buildCharge, getTransactionRow } from './support/transactions';

const ROW_COUNT = 360;

function scrollListToEnd(page: Page): Promise<void> {
  return page.getByTestId('transaction-list').evaluate(list => {
    list.scrollTop = list.scrollHeight;
  });
}

test('an edit at the end of a long list shows in place', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner();
  const transactions = Array.from({ length: ROW_COUNT }, (_, index) =>
    buildCharge('ADOBE', Math.floor(index / 6)),
  );
  transactions.push(buildCharge('OLDEST VENDOR', 70));
  await owner.linkBank({ accounts: [{ transactions }] });
  await app.launch(owner);
  await page.getByTestId('tab-Transactions').click();
  const oldestRow = getTransactionRow(page, 'Oldest Vendor');
  await expect(async () => {
    await scrollListToEnd(page);
    await expect(oldestRow).toBeInViewport({ timeout: 500 });
  }).toPass();

  await oldestRow.click();
  await page.getByTestId('category-row').click();
  await page.getByRole('radio', { name: 'Insurance' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(oldestRow).toContainText('Insurance');
  await expect(oldestRow).toBeInViewport();
  expect(await page.getByTestId('transaction-row').count()).toBeLessThan(60);
});

test('search finds text composed with an input method', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner();
  const transactions = [buildCharge('全聯福利中心'), buildCharge('ADOBE')];
  await owner.linkBank({ accounts: [{ transactions }] });
  await app.launch(owner);
  await page.getByTestId('tab-Transactions').click();
  const searchField = page.getByLabel('Search transactions');
  const devtools = await page.context().newCDPSession(page);

  await searchField.focus();
  await devtools.send('Input.imeSetComposition', {
    text: 'ㄑㄩㄢ',
    selectionStart: 3,
    selectionEnd: 3,
  });
  await devtools.send('Input.insertText', { text: '全聯' });

  await expect(searchField).toHaveValue('全聯');
  await expect(
    page.getByTestId('transaction-row').filter({ visible: true }),
  ).toHaveText([/全聯福利中心/]);
});
