import { answerPrompt, enableLock } from '../support/lock';
import { Owner } from '../support/Owner';
import { expect, test } from './fixtures';

test('locked', async ({ app, capture, context, createOwner, page, t }) => {
  const pressButton = (name: string) =>
    page.getByRole('button', { name, exact: true }).click();
  const owner = await createOwner();
  await app.launch(owner);
  await enableLock(page, t);
  await capture('setting-on');

  await page.reload();
  await answerPrompt(page, 'biometrics', 'Cancel');
  await capture('cancelled');

  for (const answer of ['Fail', 'Fail'] as const) {
    await pressButton(t('lock.faceId.retry'));
    await answerPrompt(page, 'biometrics', answer);
  }
  await capture('three-failures');

  await pressButton(t('lock.usePasscode'));
  await answerPrompt(page, 'passcode', 'Cancel');
  await capture('passcode-cancelled');

  await pressButton(t('lock.faceId.retry'));
  await answerPrompt(page, 'biometrics', 'Lock out');
  await answerPrompt(page, 'passcode', 'Cancel');
  await capture('locked-out');

  await pressButton(t('lock.usePasscode'));
  await answerPrompt(page, 'passcode', 'Lock out');
  await context.setOffline(true);
  await capture('sign-in-required-offline');

  await context.setOffline(false);
  await pressButton(t('lock.signInByEmail'));
  await app.signIn(owner.email);
  await expect(page.getByText(t('lock.setup.title'))).toBeVisible();
  await capture('setup');

  await page.goto('/?biometry=none');
  await expect(page.getByText(t('lock.setup.unavailable'))).toBeVisible();
  await capture('setup-unavailable');

  await pressButton(t('lock.setup.skip'));
  await page.getByTestId('tab-Profile').click();
  await capture('setting-unavailable', { height: 900 });
});

test('onboarding offer', async ({ app, capture, page, t }) => {
  await app.launch(await Owner.signIn());
  await page.getByLabel(t('common.business.name')).fill('Juniper Kitchen');
  for (const step of ['type', 'currency', 'lock'] as const) {
    await page.getByRole('button', { name: t('onboarding.continue') }).click();
    await page.getByText(t(`onboarding.steps.${step}.title`)).waitFor();
  }
  await capture('offer');
});
