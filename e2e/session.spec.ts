import { expect, test } from './support/fixtures';
import { Owner } from './support/Owner';

test('a stored session opens on the tabs', async ({
  app,
  createOwner,
  page,
}) => {
  await app.launch(await createOwner());

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a language changed on another phone applies without a reload', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner();
  await app.launch(owner);

  await owner.api.PATCH('/profile', { body: { language: 'zh-Hans' } });

  await expect(page.getByRole('tab', { name: '首页' })).toBeVisible();
});

test('deleting the account on another phone signs this one out', async ({
  app,
  createOwner,
  page,
}) => {
  const owner = await createOwner();
  await app.launch(owner);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await (await Owner.signIn(owner.email)).api.DELETE('/account');

  await expect(
    page.getByText('Please sign in again to continue.'),
  ).toBeVisible();
  await expect(page.getByRole('tablist')).toBeHidden();
});
