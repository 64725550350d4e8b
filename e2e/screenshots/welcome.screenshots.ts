import { readSignInCode } from '../support/mailbox';
import { createEmailAddress } from '../support/Owner';
import { expect, test } from './fixtures';

test('sign-in', async ({ app, capture, page, t }) => {
  const email = createEmailAddress();
  const sendButton = page.getByRole('button', { name: t('welcome.sendCode') });
  await app.launch();
  await expect(sendButton).toBeVisible();
  await capture('start');

  await page.getByLabel(t('welcome.email')).fill('owner@');
  await sendButton.click();
  await capture('invalid-email');

  await page.getByLabel(t('welcome.email')).fill(email);
  await sendButton.click();
  await page.getByLabel(t('welcome.code.label')).fill('481');
  await capture('code');

  const wrongCode =
    (await readSignInCode(email)) === '000000' ? '111111' : '000000';
  await page.getByLabel(t('welcome.code.label')).fill(wrongCode);
  await expect(page.getByText(t('errors.codes.code_invalid'))).toBeVisible();
  await capture('code-wrong');

  // The real refusals need a 10-minute wait and five wrong codes.
  for (const code of ['code_expired', 'too_many_attempts'] as const) {
    await page.route('**/api/auth/verify', route =>
      route.fulfill({ status: 400, json: { code } }),
    );
    await page.getByLabel(t('welcome.code.label')).fill(wrongCode);
    await expect(page.getByText(t(`errors.codes.${code}`))).toBeVisible();
    await capture(code.replaceAll('_', '-'));
  }
});
