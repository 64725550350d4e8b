import { expect, test } from './fixtures';

const LONG_NAME =
  'Juniper Kitchen, Bakery & Neighborhood Catering Company of Northern California L';

test('settings', async ({ app, capture, createOwner, page, t }) => {
  const pressButton = (name: string) =>
    page.getByRole('button', { name }).click();
  await app.launch(await createOwner({ business_type: 'hospitality' }));
  await page.getByTestId('tab-Profile').click();
  await expect(page.getByText(t('common.business.type'))).toBeVisible();
  await capture('overview');

  await pressButton(t('profile.language'));
  await capture('language');
  await pressButton(t('common.actions.close'));

  await pressButton(t('common.business.type'));
  await capture('business-type');
  await page
    .getByRole('radio', { name: t('common.business.types.freelance.name') })
    .click();
  await expect(page.getByText(t('profile.saved'))).toBeVisible();
  await capture('saved');

  await pressButton(t('profile.deleteAccount.action'));
  await capture('delete-account');
  await pressButton(t('common.actions.cancel'));

  await pressButton('Juniper Kitchen');
  await page.getByLabel(t('common.business.name')).fill(LONG_NAME);
  await capture('business-details');
  await pressButton(t('common.actions.back'));
  await capture('discard');
});

test('offline with a long name', async ({
  app,
  capture,
  context,
  createOwner,
  page,
  t,
}) => {
  await app.launch(await createOwner({ business_name: LONG_NAME }));
  await page.getByTestId('tab-Profile').click();
  await expect(page.getByText(t('common.business.type'))).toBeVisible();
  await context.setOffline(true);
  await capture('offline');
});
