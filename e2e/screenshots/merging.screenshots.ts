import type { Page } from '@playwright/test';

import { BankLogin } from '../support/BankLogin';
import {
  createPurchaseAccount,
  createPurchaseStatement,
  importAccount,
} from '../support/purchases';
import { createTextFile, pickFile } from '../support/statementFiles';
import { getRelativeDate } from '../support/dates';
import { expect, test } from './fixtures';

const ACCOUNT_NAME = 'Main 營運帳戶';
const BANK_ACCOUNTS = [
  createPurchaseAccount(-40),
  {
    reference: 'savings',
    name: 'Tax Reserve',
    type: 'SAVINGS',
    mask: '7702',
    balance: '4200',
  } as const,
];

const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name }).last();

test('after a sync', async ({ app, capture, createOwner, page, t }) => {
  const owner = await createOwner();
  await importAccount(owner, ACCOUNT_NAME, createPurchaseStatement(-150, -10));
  await owner.linkBank({ accounts: BANK_ACCOUNTS });
  await app.launch(owner);
  await getButton(page, t('accounts.merge.dismiss')).waitFor();
  await capture('home');

  await page.getByTestId('cash-on-hand').click();
  const menuButton = getButton(
    page,
    t('accounts.actions.menu', { name: 'Harbor Bank' }),
  );
  await menuButton.waitFor();
  await capture('accounts');
  await menuButton.click();
  await page.getByText(t('accounts.actions.remove'), { exact: true }).click();
  await capture('remove');
});

test('on request', async ({ app, capture, createOwner, page, t }) => {
  const owner = await createOwner();
  await importAccount(owner, ACCOUNT_NAME, createPurchaseStatement(-150, -41));
  const login = await BankLogin.create({ accounts: BANK_ACCOUNTS });
  await app.launch(owner);
  await page.getByTestId('cash-on-hand').click();
  await getButton(page, t('accounts.actions.connect')).click();
  await getButton(page, 'Harbor Bank').click();
  await app.approveConsent(login);
  await page.getByText(t('accounts.merge.prompt')).waitFor();
  await expect(page.getByTestId('toast')).not.toBeInViewport();
  await capture('prompt', { height: 900 });

  await getButton(
    page,
    t('accounts.actions.menu', { name: ACCOUNT_NAME }),
  ).click();
  await capture('menu');
  await getButton(page, t('accounts.actions.merge')).click();
  await capture('targets');
  await getButton(page, 'Harbor Bank · 1234').click();
  await capture('confirm');
});

test('a statement of a connected account', async ({
  app,
  capture,
  createOwner,
  page,
  t,
}) => {
  const owner = await createOwner();
  await owner.linkBank({ accounts: BANK_ACCOUNTS });
  await app.launch(owner);
  await page.getByTestId('cash-on-hand').click();
  await getButton(page, t('accounts.actions.import')).click();
  const chooseButton = getButton(page, t('statements.intro.chooseFile'));
  await pickFile(page, chooseButton, createPurchaseStatement(-150, -10));
  await page.getByText(t('statements.account.connected')).waitFor();
  await capture('import-choice');
  await getButton(page, t('statements.account.hints.checking')).click();
  await page.getByText(t('statements.connected.message')).waitFor();
  await capture('import-recognized');

  await getButton(page, t('common.actions.back')).click();
  await getButton(page, t('common.actions.back')).click();
  const otherRows = [-9, -8, -7].map(
    offset => `${getRelativeDate(offset)},Parking,-12.00`,
  );
  await pickFile(
    page,
    chooseButton,
    createTextFile('other.csv', ['Date,Description,Amount', ...otherRows]),
  );
  await getButton(page, 'Business Checking').click();
  await page
    .getByText(t('statements.warnings.different_transactions'))
    .waitFor();
  await capture('import-refused');
});
