import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

import { unwrap } from '../src/api/client';
import { expect, test } from './support/fixtures';
import { createTextFile, pickFile } from './support/statementFiles';

const HEADER = 'Date,Description,Amount';
const MARCH_ROWS = [
  '02/03/2026,大台北瓦斯,-18.50',
  '05/03/2026,=Client,100.00',
];

const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name }).last();

async function importMarch(page: Page) {
  await page.getByTestId('cash-on-hand').click();
  await getButton(page, 'Import a statement').click();
  const file = createTextFile('march.csv', [HEADER, ...MARCH_ROWS]);
  await pickFile(page, getButton(page, 'Choose a file'), file);
  await getButton(page, 'Checking').click();
  await getButton(page, 'Day comes first').click();
  await page.getByLabel('Account name').fill('Main');
  await page.getByLabel('Balance on Mar 5, 2026').fill('1,000');
  await getButton(page, 'Import 2 transactions').click();
  await getButton(page, 'Done').click();
}

test('an overlapping statement adds only its new rows, without asking again', async ({
  app,
  createOwner,
  page,
  t,
}) => {
  const owner = await createOwner();
  await app.launch(owner);
  await importMarch(page);

  await getButton(page, t('accounts.actions.menu', { name: 'Main' })).click();
  await getButton(page, 'Import a newer statement').click();
  const rows = [HEADER, ...MARCH_ROWS, '01/04/2026,Parking,-10.00'];
  const file = createTextFile('april.csv', rows);
  await pickFile(page, getButton(page, 'Choose a file'), file);
  await expect(getButton(page, 'Already in this account')).toContainText('2');
  await getButton(page, 'Import 1 transaction').click();

  await expect(page.getByText('Main Data through Apr 1, 2026')).toBeVisible();
  const accounts = await unwrap(owner.api.GET('/accounts'));
  expect(accounts.imported_accounts).toMatchObject([
    { name: 'Main', current_balance: '990.00', transaction_count: 3 },
  ]);
});

test('an export holds the imported text and no formula', async ({
  app,
  createOwner,
  page,
}) => {
  await app.launch(await createOwner());
  await importMarch(page);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Transactions' }).click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Export this list as CSV').click();

  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toMatch(/^\uFEFFDate,Account,Description,/);
  expect(text).toContain('2026-03-02,Main,大台北瓦斯,');
  expect(text).toContain("2026-03-05,Main,'=Client,");
});
