import { expect, test } from './fixtures';

test('render error', async ({ app, capture, createOwner, page, t }) => {
  await page.route('**/api/home', route => route.fulfill({ json: {} }));
  await app.launch(await createOwner());
  await expect(page.getByText(t('common.recovery.restart'))).toBeVisible();
  await capture('crash');
});
