import { Owner } from '../support/Owner';
import { expect, test } from './fixtures';

test('steps', async ({ app, capture, page, t }) => {
  const continueButton = page.getByRole('button', {
    name: t('onboarding.continue'),
  });
  await app.launch(await Owner.signIn());
  await continueButton.click();
  await capture('name-missing');

  await page.getByLabel(t('common.business.name')).fill('Juniper Kitchen');
  await capture('name');

  await continueButton.click();
  await page
    .getByText(t('common.business.types.hospitality.name'), { exact: true })
    .click();
  await capture('type');

  await continueButton.click();
  await capture('currency');

  await page
    .getByRole('button', { name: t('common.business.currency') })
    .click();
  await expect(page.getByRole('radio', { name: 'TWD' })).toBeVisible();
  await capture('currency-sheet');
});
