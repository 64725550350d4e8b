import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { test } from './fixtures';

async function openCreditCards(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('home.cardsOwed') }).click();
  await page
    .getByRole('heading', { name: t('creditCards.title') })
    .first()
    .waitFor();
}

test('restaurant', async ({ app, capture, page, restaurant, t }) => {
  await app.launch(restaurant.owner);
  await openCreditCards(page, t);
  await page
    .getByText(t('creditCards.balance'), { exact: true })
    .first()
    .waitFor();
  await capture('list');
});

test('unusual cards', async ({ app, capture, createOwner, page, t }) => {
  const owner = await createOwner();
  await owner.linkBank({
    accounts: [
      {
        reference: 'long',
        type: 'CREDITCARD',
        name: 'Platinum Corporate Purchasing Card of the Northern Waterfront Dining Group LLC',
        balance: '999999999.99',
        credit_limit: '900000000',
      },
      {
        reference: 'overpaid',
        type: 'CREDITCARD',
        name: 'Travel',
        mask: null,
        currency: 'EUR',
        balance: '-50',
        credit_limit: '2000',
      },
    ],
  });
  await app.launch(owner);
  await openCreditCards(page, t);
  await page.getByText(t('creditCards.inCredit')).waitFor();
  await capture('unusual', { height: 900 });
});

test('no cards', async ({ app, capture, createOwner, page, t }) => {
  const owner = await createOwner();
  await owner.linkBank({ template: 'acceptance' });
  await app.launch(owner);
  await openCreditCards(page, t);
  await page.getByText(t('creditCards.empty.title')).waitFor();
  await capture('empty');
});
