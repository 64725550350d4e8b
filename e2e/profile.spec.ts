import { unwrap } from '../src/api/client';
import { expect, test } from './support/fixtures';

test('a base currency found by search is saved to the profile', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner();
  await app.launch(owner);
  await page.getByRole('tab', { name: 'Profile' }).click();

  await page.getByRole('button', { name: 'Base currency' }).click();
  await page.getByLabel('Search currencies').pressSequentially('taiwan');
  await page.getByRole('radio', { name: 'New Taiwan dollar' }).click();

  await expect(
    page.getByRole('button', { name: 'Base currency' }),
  ).toContainText('TWD');
  expect(await unwrap(owner.api.GET('/profile'))).toMatchObject({
    base_currency: 'TWD',
  });
});

test('deleting the account returns to Welcome and revokes the session', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner();
  await app.launch(owner);
  await page.getByRole('tab', { name: 'Profile' }).click();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByText('Sign in to Cashvane')).toBeVisible();
  await expect(owner.api.GET('/profile')).rejects.toThrow('401');
});
