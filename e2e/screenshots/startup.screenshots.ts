import { expect, test } from './fixtures';

test('unreadable storage', async ({ app, capture, page, t }) => {
  await page.addInitScript(() =>
    localStorage.setItem('persist:preferences', '{corrupt'),
  );
  await app.launch();
  await expect(page.getByText(t('common.startup.title'))).toBeVisible();
  await capture('error');

  await page.getByRole('button', { name: t('common.startup.reset') }).click();
  await capture('reset');
});
