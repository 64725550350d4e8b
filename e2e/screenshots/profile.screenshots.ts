import { buildCharge } from '../support/transactions';
import { expect, test } from './fixtures';
import { LONG_NAME } from './longName';

test('settings', async ({ app, capture, createOwner, page, t }) => {
  const pressButton = (name: string) =>
    page.getByRole('button', { name }).click();
  await app.launch(await createOwner({ business_type: 'hospitality' }));
  await page.getByTestId('tab-Profile').click();
  await expect(page.getByText(t('common.business.type'))).toBeVisible();
  await capture('overview', { height: 1000 });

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

test('a long name and an unsent edit', async ({
  app,
  capture,
  context,
  createOwner,
  page,
  t,
}) => {
  const owner = await createOwner({ business_name: LONG_NAME });
  await owner.linkBank({
    accounts: [{ transactions: [buildCharge('GUSTO')] }],
  });
  await app.launch(owner);
  await page.getByTestId('tab-Review').click();
  await page.getByTestId('review-card').waitFor();
  await context.setOffline(true);
  await page
    .getByRole('button', { name: t('review.accept'), exact: true })
    .click();
  await page.getByTestId('tab-Profile').click();
  await capture('long-name');

  await page.getByRole('button', { name: t('profile.signOut.action') }).click();
  await expect(page.getByText(t('profile.signOut.title'))).toBeVisible();
  await capture('sign-out');
});
